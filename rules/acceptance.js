import { closedSpans } from './availability.js';
import { holdsPlace, statusAt } from './bookingStates.js';
import { occupancySteps, peakOf, spansWithAtLeast } from './capacity.js';
import { MINUTE } from './durations.js';
import { overlaps } from './intervals.js';

/** An individual is warned when less than this separates two families. */
export const TRAVEL_MARGIN = 30 * MINUTE;

const touchesAny = (booking, spans) => spans.some((span) => overlaps(booking, span));

/**
 * The acceptance check. `held` are the provider's accepted and active bookings around the request.
 * A refusal carries its evidence: the `closed` spans, or the `full` ones and who fills them.
 */
export function checkAcceptance(request, { provider, held, now }) {
  if (statusAt(request, now) === 'expired') return { ok: false, code: 'expired' };
  if (provider.status !== 'approved') return { ok: false, code: 'not_approved' };

  const closed = closedSpans(provider.availability, provider.timeZone, request);
  if (closed.length > 0) return { ok: false, code: 'outside_availability', closed };

  const steps = occupancySteps(held, request);
  const full = spansWithAtLeast(steps, provider.capacity);
  if (full.length > 0) {
    const filledBy = held.filter((booking) => touchesAny(booking, full));
    return { ok: false, code: 'fully_booked', full, filledBy };
  }
  return { ok: true, steps };
}

function tightestGap(request, held) {
  const gaps = held
    .filter((booking) => booking.parentId !== request.parentId)
    .map((booking) => Math.max(booking.start - request.end, request.start - booking.end))
    .filter((gap) => gap < TRAVEL_MARGIN);
  return gaps.length > 0 ? Math.min(...gaps) / MINUTE : null;
}

/**
 * Returns a function that gives a request its verdict and, if it fits, what accepting would
 * mean. `nearby` are the provider's waiting, accepted and active bookings around the requests.
 */
export function createAssessor({ provider, nearby, now }) {
  const held = nearby.filter(holdsPlace);
  const waiting = nearby.filter((booking) => booking.status === 'requested');
  const verdicts = new Map();
  const verdictOf = (request) => {
    if (!verdicts.has(request.id)) {
      verdicts.set(request.id, checkAcceptance(request, { provider, held, now }));
    }
    return verdicts.get(request.id);
  };

  return (request) => {
    const verdict = verdictOf(request);
    if (!verdict.ok) return verdict;

    const { steps } = verdict;
    const { capacity, type } = provider;
    const wouldFill = capacity === 1 ? [request] : spansWithAtLeast(steps, capacity - 1);
    const peakChildren = peakOf(steps, 'children') + request.childCount;
    return {
      ok: true,
      wouldBlock: waiting.filter(
        (other) => other.id !== request.id && touchesAny(other, wouldFill) && verdictOf(other).ok,
      ),
      peakBookings: peakOf(steps, 'bookings') + 1,
      peakChildren,
      tooManyChildren: type === 'centre' && peakChildren > capacity,
      gapMinutes: type === 'centre' ? null : tightestGap(request, held),
    };
  };
}

/** The accepted or active bookings that the provider's hours and capacity no longer cover. */
export function findMisfits(held, { availability, timeZone, capacity }) {
  const always = { start: -Infinity, end: Infinity };
  const overfull = spansWithAtLeast(occupancySteps(held, always), capacity + 1);
  return held.flatMap((booking) => {
    if (closedSpans(availability, timeZone, booking).length > 0) {
      return { booking, code: 'outside_availability' };
    }
    return touchesAny(booking, overfull) ? { booking, code: 'over_capacity' } : [];
  });
}

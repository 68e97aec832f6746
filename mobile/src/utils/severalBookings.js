import { occupancySteps, peakOf } from '@childcare/rules/capacity';
import { MINUTE } from '@childcare/rules/durations';
import { overlaps } from '@childcare/rules/intervals';
import { MAX_COUNT } from '@childcare/rules/limits';

import { canTake, endsAfter, inMilliseconds, outlineOf } from './bookings';

// Families come a little early.
const PICK_UP_FROM = 15 * MINUTE;

const spanOf = (booking) => inMilliseconds(outlineOf(booking));
const fits = ({ acceptance }) => acceptance?.ok;

/** When places run out, they go to those who asked first. */
export const inOrderOfAsking = (requests) =>
  [...requests].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));

/**
 * Those of `requests` that are sure to fit side by side, and the most children in care with them.
 * A verdict gives only the peak of what is already booked, so this errs towards fewer.
 */
export function fitTogether(requests, { bookings = Infinity, children = Infinity }) {
  const taken = { requests: [], mostChildren: 0 };
  for (const request of inOrderOfAsking(requests.filter(fits))) {
    const steps = occupancySteps(taken.requests.map(spanOf), spanOf(request));
    const { peakBookings, peakChildren } = request.acceptance;
    const childCount = peakChildren + peakOf(steps, 'children');
    if (peakBookings + peakOf(steps, 'bookings') > bookings || childCount > children) continue;
    taken.requests.push(request);
    taken.mostChildren = Math.max(taken.mostChildren, childCount);
  }
  return taken;
}

/** The `waiting` requests that have no place at a time which one of `accepted` took. */
export const crowdedOutBy = (accepted, waiting) =>
  waiting.filter(
    (request) =>
      request.acceptance?.code === 'fully_booked' &&
      accepted.some((booking) => overlaps(spanOf(booking), spanOf(request))),
  );

const SHORTCUTS = {
  accept: (requests, { capacity }) => fitTogether(requests, { bookings: capacity }).requests,
  start: (bookings, { now }) => bookings.filter((booking) => canTake(booking, 'start', now)),
  complete: (bookings, { now }) => bookings.filter((one) => !endsAfter(one, now + PICK_UP_FROM)),
};

/** What "Select all" picks: those ready for `action`, or else all, where that is of any use. */
export function shortcutFor(action, bookings, context) {
  const ready = SHORTCUTS[action](bookings, context);
  const [name, picked] =
    ready.length > 0 || action === 'start' ? [action, ready] : ['every', bookings];
  return { name, picked: picked.slice(0, MAX_COUNT.bookingsAtOnce) };
}

import { createAssessor, TRAVEL_MARGIN } from '#rules/acceptance';
import { HOLDING_STATUSES } from '#rules/bookingStates';
import { readProvider } from '../support/transactions.js';
import { presentSpan } from './present.js';
import { byStart, findOverlapping } from './queries.js';

// A centre's full slot can involve hundreds of bookings; the first few explain it.
const MOST_NAMED = 50;

const DECIDING_FIELDS = { type: 1, status: 1, capacity: 1, timeZone: 1, availability: 1 };

const nameBookings = (bookings) =>
  bookings
    .toSorted(byStart)
    .slice(0, MOST_NAMED)
    .map(({ id, parentName, start, end }) => ({ id, parentName, start, end }));

/** Why a request cannot be accepted: its closed minutes, or its full ones and who fills them. */
export const evidenceOf = ({ closed, full, filledBy }) => ({
  closed: closed?.map(presentSpan),
  full: full?.map(presentSpan),
  filledBy: filledBy && nameBookings(filledBy),
});

function presentVerdict(verdict, t) {
  const { ok, code, wouldBlock } = verdict;
  if (ok) return { ...verdict, wouldBlock: nameBookings(wouldBlock) };
  return { ok, code, message: t(`errors.${code}`), ...evidenceOf(verdict) };
}

/** Adds `acceptance` to the requests among presented bookings. */
export async function addVerdicts(actor, bookings, now) {
  const requests = bookings.filter(({ status }) => status === 'requested');
  if (requests.length === 0) return;

  const windows = requests.map(({ start, end }) => ({
    start: start - TRAVEL_MARGIN,
    end: +end + TRAVEL_MARGIN,
  }));
  const [provider, nearby] = await Promise.all([
    readProvider(actor.id, DECIDING_FIELDS),
    findOverlapping(actor.id, windows, ['requested', ...HOLDING_STATUSES]),
  ]);
  // Another phone may have accepted one of these between the two reads: it never blocks itself.
  const listed = requests.map((request) => ({
    ...request,
    parentName: request.parent.displayName,
    childCount: request.children.length,
  }));
  const others = nearby.filter(({ id }) => !listed.some((request) => request.id === id));
  const assess = createAssessor({ provider, nearby: [...listed, ...others], now });
  requests.forEach((request, index) => {
    request.acceptance = presentVerdict(assess(listed[index]), actor.t);
  });
}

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
    .map(({ id, parentName, start, end }) => presentSpan({ start, end, id, parentName }));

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

/** One small shape with numeric instants, since every pair of these gets compared. */
const toWeigh = ({ id, parentId, status, start, end, expiresAt }, parentName, childCount) => ({
  id,
  parentId,
  parentName,
  childCount,
  status,
  start: +start,
  end: +end,
  expiresAt: +expiresAt,
});

/** Adds `acceptance` to the requests among presented bookings. */
export async function addVerdicts(actor, bookings, now) {
  const requests = bookings.filter(({ status }) => status === 'requested');
  if (requests.length === 0) return;

  const windows = requests.map(({ start, end }) => ({
    start: start - TRAVEL_MARGIN,
    end: +end + TRAVEL_MARGIN,
  }));
  // Another phone may accept one of these between the two reads: it must not block itself.
  const exceptIds = requests.map(({ id }) => id);
  const [provider, others] = await Promise.all([
    readProvider(actor.id, DECIDING_FIELDS),
    findOverlapping(actor.id, windows, ['requested', ...HOLDING_STATUSES], { exceptIds }),
  ]);
  const nearby = [
    ...requests.map((request) =>
      toWeigh(request, request.parent.displayName, request.children.length),
    ),
    ...others.map((other) => toWeigh(other, other.parentName, other.childCount)),
  ];
  const assess = createAssessor({ provider, nearby, now });
  requests.forEach((request, index) => {
    request.acceptance = presentVerdict(assess(nearby[index]), actor.t);
  });
}

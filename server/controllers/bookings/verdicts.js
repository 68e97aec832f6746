import { createAssessor } from '#rules/acceptance';
import { presentBooking, presentSpan } from './present.js';
import { byStart } from './queries.js';
import { readSurroundings } from './surroundings.js';

// A centre's full slot can involve hundreds of bookings; the first few explain it.
const MOST_NAMED = 50;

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

/** A stored request in the shape of the bookings around it. */
const outlineOf = ({ _id, parentId, parent, childCount, status, start, end, expiresAt }) => ({
  id: _id,
  parentId,
  parentName: parent.displayName,
  childCount,
  status,
  start: +start,
  end: +end,
  expiresAt: +expiresAt,
});

/** A provider's stored bookings as they are sent, the waiting ones with their `acceptance`. */
export async function presentWithVerdicts(actor, stored, now) {
  const bookings = stored.map((booking) => presentBooking(booking, actor, now));
  const requests = bookings.filter(({ status }) => status === 'requested');
  if (requests.length === 0) return bookings;

  const outlines = stored
    .filter((_, index) => bookings[index].status === 'requested')
    .map(outlineOf);
  const { provider, others } = await readSurroundings(actor.id, outlines);
  const assess = createAssessor({ provider, nearby: [...outlines, ...others], now });
  requests.forEach((request, index) => {
    request.acceptance = presentVerdict(assess(outlines[index]), actor.t);
  });
  return bookings;
}

import { createAssessor } from '#rules/acceptance';
import { presentSpan } from './present.js';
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

/** A presented request in the shape of the bookings around it. */
const outlineOf = ({ id, parent, children, status, start, end, expiresAt }) => ({
  id,
  parentId: parent.id,
  parentName: parent.displayName,
  childCount: children.length,
  status,
  start: +start,
  end: +end,
  expiresAt: +expiresAt,
});

/** Adds `acceptance` to the requests among presented bookings. */
export async function addVerdicts(actor, bookings, now) {
  const requests = bookings.filter(({ status }) => status === 'requested');
  if (requests.length === 0) return;

  const outlines = requests.map(outlineOf);
  const { provider, others } = await readSurroundings(actor.id, outlines);
  const assess = createAssessor({ provider, nearby: [...outlines, ...others], now });
  requests.forEach((request, index) => {
    request.acceptance = presentVerdict(assess(outlines[index]), actor.t);
  });
}

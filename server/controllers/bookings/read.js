import { BOOKING_STATUSES, careNotesWindow } from '#rules/bookingStates';
import { localDateOf, localDayOf } from '#rules/zones';
import { Booking, BY_CLOSING, BY_DAY, BY_STATUS } from '../../models/Booking.js';
import { Child } from '../../models/Child.js';
import { readPage } from '../support/paging.js';
import { readProvider } from '../support/transactions.js';
import { presentBooking } from './present.js';
import { findOwnBooking, ON_CALENDAR, utcDaysOf } from './queries.js';
import { presentWithVerdicts } from './verdicts.js';

const CARE_NOTES = ['birthDate', 'allergies', 'medicalNotes', 'emergencyName', 'emergencyPhone'];

const SOONEST_FIRST = { by: 'start', ascending: true, hint: BY_STATUS };
const LAST_CLOSED_FIRST = { by: 'closedAt', hint: BY_CLOSING };
const REQUEST_ORDERS = {
  newest: { by: 'createdAt', hint: BY_STATUS },
  expiring: { by: 'expiresAt', ascending: true, hint: BY_STATUS },
};
const SEGMENT_STATUSES = { upcoming: 'accepted', active: 'active' };

export const waitingAt = (now) => ({ status: 'requested', expiresAt: { $gt: now } });

const notLapsedAt = (now) => ({ $nor: [{ status: 'requested', expiresAt: { $lte: now } }] });

function statusFilter(status, now) {
  if (status === 'requested') return waitingAt(now);
  if (status !== 'expired') return { status };
  return { status: { $in: ['expired', 'requested'] }, closedAt: { $lte: now } };
}

/** The filter and order of one of a provider's lists. */
async function chooseList(actor, { status, segment, date, order }, now) {
  const wanted = status ?? SEGMENT_STATUSES[segment];
  if (date) {
    const shown =
      segment === 'past'
        ? { closedAt: { $lte: now } }
        : { status: { $in: ON_CALENDAR }, ...notLapsedAt(now) };
    const day = localDayOf(date, (await readProvider(actor.id, { timeZone: 1 })).timeZone);
    const filter = {
      utcDays: { $in: utcDaysOf(day) },
      start: { $lt: new Date(day.end) },
      end: { $gt: new Date(day.start) },
      ...(wanted ? statusFilter(wanted, now) : shown),
    };
    return [filter, { ...SOONEST_FIRST, hint: BY_DAY }];
  }
  if (wanted === 'requested') return [waitingAt(now), REQUEST_ORDERS[order ?? 'newest']];
  if (wanted === 'accepted' || wanted === 'active') return [{ status: wanted }, SOONEST_FIRST];
  if (wanted) return [statusFilter(wanted, now), LAST_CLOSED_FIRST];
  if (segment === 'past') return [{ closedAt: { $lte: now } }, LAST_CLOSED_FIRST];
  return [{ status: { $in: BOOKING_STATUSES } }, { ...SOONEST_FIRST, ascending: false }];
}

export async function listBookings(actor, query) {
  const now = new Date();
  const [filter, order] = await chooseList(actor, query, now);
  const own = { providerId: actor.id, ...filter };
  const options = { ...order, projection: { utcDays: 0 } };
  const { rows, nextCursor } = await readPage(Booking, own, query, options);
  return { items: await presentWithVerdicts(actor, rows, now), nextCursor };
}

/** For the repeat of an action, which like the action itself carries no medical data. */
export const rereadBooking = async (actor, { id }) =>
  presentBooking(await findOwnBooking(actor, id), actor);

async function addCareNotes(children) {
  const ids = children.map(({ id }) => id);
  const records = await Child.collection.find({ _id: { $in: ids } }).toArray();
  for (const child of children) {
    const record = records.find(({ _id }) => _id === child.id);
    for (const field of CARE_NOTES) child[field] = record[field];
  }
}

/** The one way in which a provider gets a child's medical and emergency data. */
export async function readBookingInFull(actor, { id }) {
  const now = new Date();
  const stored = await findOwnBooking(actor, id);
  const [booking] = await presentWithVerdicts(actor, [stored], now);
  const { open, closesAt } = careNotesWindow(booking, now);
  if (open) await addCareNotes(booking.children);
  return {
    ...booking,
    date: localDateOf(stored.start, stored.timeZone),
    careNotes: { open, closesAt: closesAt && new Date(closesAt) },
  };
}

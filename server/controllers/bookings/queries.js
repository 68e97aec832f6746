import { HOLDING_STATUSES } from '#rules/bookingStates';
import { DAY } from '#rules/durations';
import { overlaps } from '#rules/intervals';
import { Booking, BY_DAY, BY_STATUS } from '../../models/Booking.js';
import { found } from '../../utils/Refusal.js';

const OUTLINE = {
  _id: 0,
  id: '$_id',
  parentId: 1,
  parentName: '$parent.displayName',
  childCount: 1,
  start: 1,
  end: 1,
  status: 1,
  expiresAt: 1,
};

// Without it the driver fetches 101 rows and comes back for the rest.
export const ONE_BATCH = 10_000;

export const ON_CALENDAR = ['requested', 'accepted', 'active', 'completed'];

export function utcDaysOf({ start, end }) {
  const first = Math.floor(start / DAY);
  return Array.from({ length: Math.ceil(end / DAY) - first }, (_, offset) => first + offset);
}

/** A booking of the acting provider or parent. */
export const findOwnBooking = async (actor, id, session) =>
  found(await Booking.collection.findOne({ _id: id, [`${actor.role}Id`]: actor.id }, { session }));

/** Just enough of each booking to place it in time. */
export const findOutlines = (filter, options) =>
  Booking.collection
    .find(filter, { projection: OUTLINE, hint: BY_STATUS, batchSize: ONE_BATCH, ...options })
    .toArray();

/** Matches a provider's bookings in `statuses` on the UTC days of `spans`, through BY_DAY. */
export const onDaysOf = (providerId, spans, statuses) => ({
  providerId,
  utcDays: { $in: [...new Set(spans.flatMap(utcDaysOf))] },
  status: { $in: statuses },
});

/** Outlines of a provider's bookings in `statuses` that overlap `window`. */
export async function findOverlapping(providerId, window, statuses, session) {
  const filter = onDaysOf(providerId, [window], statuses);
  const onThoseDays = await findOutlines(filter, { hint: BY_DAY, session });
  return onThoseDays.filter((booking) => overlaps(booking, window));
}

export const findHeldFrom = (providerId, now, session) =>
  findOutlines({ providerId, status: { $in: HOLDING_STATUSES }, end: { $gt: now } }, { session });

export const byStart = (a, b) => a.start - b.start || (a.id < b.id ? -1 : 1);

import {
  ANSWER_BEFORE_START,
  ANSWER_WITHIN,
  BOOKABLE_AHEAD,
  expiryOf,
  HOLDING_STATUSES,
} from '#rules/bookingStates';
import { MAX_COUNT } from '#rules/limits';
import { priceBooking } from '#rules/pricing';
import { Account } from '../../models/Account.js';
import { Booking, BY_PARENT } from '../../models/Booking.js';
import { Child } from '../../models/Child.js';
import { Provider } from '../../models/Provider.js';
import { fieldRefusal, requireRoom } from '../../utils/Refusal.js';
import { inTurn, lockAccount } from '../auth/accountLock.js';
import { presentBooking } from '../bookings/present.js';
import { findOwnBooking, utcDaysOf } from '../bookings/queries.js';
import { waitingAt } from '../bookings/read.js';
import { announceBooking } from '../bookings/transition.js';
import { presentWithProviders } from '../bookings/withProviders.js';
import { openConversation } from '../chat/openConversation.js';
import { readPage } from '../support/paging.js';
import { readProvider, withProvider } from '../support/transactions.js';
import { requireBookable } from './directory.js';
import { requireParent } from './parentProfile.js';

async function checkRequest(actor, { providerId, start }) {
  const notice = start - Date.now();
  if (notice <= ANSWER_BEFORE_START) throw fieldRefusal('start', 'starts_too_soon');
  if (notice > BOOKABLE_AHEAD) throw fieldRefusal('start', 'starts_too_late');
  const accounts = await Account.find({ _id: [actor.id, providerId] }, 'target').lean();
  if (accounts.length === 2 && accounts[0].target === accounts[1].target) {
    throw fieldRefusal('providerId', 'own_booking');
  }
}

/** What a booking copies of each of the parent's children. */
async function findChildren(actor, { childIds }, session) {
  const own = { _id: childIds, parentId: actor.id };
  const children = await Child.find(own, 'name birthDate', { session }).lean();
  if (children.length < childIds.length) throw fieldRefusal('childIds', 'unknown_child');
  return childIds.map((id) => {
    const { name, birthDate } = children.find(({ _id }) => _id === id);
    return { id, name, birthDate };
  });
}

const countWaiting = ({ actor, now, session }) =>
  Booking.collection.countDocuments(
    { parentId: actor.id, createdAt: { $gt: new Date(now - ANSWER_WITHIN) }, ...waitingAt(now) },
    { hint: BY_PARENT, session },
  );

function quoteFrom(provider, { start, end, childIds, serviceIds }) {
  const { baseHourlyRate, currency } = requireBookable(provider);
  const services = provider.services.filter(({ id, active }) => active && serviceIds.includes(id));
  if (services.length < serviceIds.length) throw fieldRefusal('serviceIds', 'unknown_service');
  const childCount = childIds.length;
  return { currency, ...priceBooking({ baseHourlyRate, start, end, childCount, services }) };
}

export async function quoteBooking(actor, input) {
  await checkRequest(actor, input);
  await findChildren(actor, input);
  return quoteFrom(await readProvider(input.providerId), input);
}

export async function placeRequest(actor, input) {
  const { providerId, start, end } = input;
  const pair = { providerId, parentId: actor.id };
  const [, earlier] = await Promise.all([
    checkRequest(actor, input),
    Booking.exists({ ...pair, status: [...HOLDING_STATUSES, 'completed'] }).hint(BY_PARENT),
  ]);

  async function place(unit, provider) {
    await lockAccount(unit);
    const children = await findChildren(actor, input, unit.session);
    const { displayName, photoUrl } = await requireParent(actor, unit.session);
    requireRoom((await countWaiting(unit)) + 1, MAX_COUNT.waitingPerParent, 'waiting');

    const expiresAt = new Date(expiryOf(unit.now, start));
    const booking = unit.insert(Booking, {
      ...pair,
      parent: { displayName, photoUrl },
      children,
      childCount: children.length,
      returning: Boolean(earlier),
      start,
      end,
      utcDays: utcDaysOf(input),
      timeZone: provider.timeZone,
      ...quoteFrom(provider, input),
      status: 'requested',
      statusHistory: [{ status: 'requested', at: unit.now, by: 'parent' }],
      paymentStatus: 'authorized',
      expiresAt,
      closedAt: expiresAt,
      createdAt: unit.now,
    });
    if (!provider.currencyLocked) {
      unit.update(Provider, { _id: providerId }, { $set: { currencyLocked: true } });
    }
    openConversation(unit, booking);
    await announceBooking(unit, provider, booking);
    return presentBooking(booking, actor, unit.now);
  }
  return inTurn(actor, () => withProvider(actor, providerId, place));
}

export async function listFamilyBookings(actor, query) {
  const own = { parentId: actor.id };
  const { rows, nextCursor } = await readPage(Booking, own, query, { by: 'createdAt' });
  return { items: await presentWithProviders(rows, actor), nextCursor };
}

export const readFamilyBooking = async (actor, { id }) =>
  (await presentWithProviders([await findOwnBooking(actor, id)], actor))[0];

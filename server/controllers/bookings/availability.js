import { findMisfits } from '#rules/acceptance';
import { exceptionsOpening } from '#rules/availability';
import { stillNeeded, withoutDates } from '#rules/hours';
import { MAX_COUNT } from '#rules/limits';
import { localDateOf } from '#rules/zones';
import { fieldRefusal, Refusal, requireRoom } from '../../utils/Refusal.js';
import { changeProvider } from '../profile/profile.js';
import { asProvider, readProvider } from '../support/transactions.js';
import { byStart, findHeldFrom, findOwnBooking } from './queries.js';

const byDate = (a, b) => a.date.localeCompare(b.date);

/** Rules and exceptions have no life of their own, so their ids come from what they say. */
export const presentHours = ({ _id: providerId, availability, capacity }) => ({
  rules: availability.rules.map((rule) => ({
    id: `${rule.weekday}-${rule.start}`,
    providerId,
    ...rule,
  })),
  exceptions: availability.exceptions.map((day) => ({ id: day.date, providerId, ...day })),
  capacity,
});

async function presentAvailability(provider, now, session) {
  const held = await findHeldFrom(provider._id, now, session);
  return {
    ...presentHours(provider),
    paused: provider.paused,
    timeZone: provider.timeZone,
    today: localDateOf(now, provider.timeZone),
    misfits: findMisfits(held.sort(byStart), provider).map(({ booking, code }) => ({
      ...booking,
      code,
    })),
  };
}

export const readAvailability = async (actor) =>
  presentAvailability(await readProvider(actor.id), new Date());

function store(unit, provider, { rules, exceptions, capacity }) {
  const availability = { rules, exceptions: exceptions.toSorted(byDate) };
  const changed = changeProvider(unit, provider, { availability, capacity });
  return presentAvailability(changed, unit.now, unit.session);
}

/** Accepted bookings stay as they are. The reply lists those that no longer fit. */
export const saveAvailability = (actor, input) =>
  asProvider(actor, (unit, provider) => {
    if (provider.type !== 'centre' && input.capacity > 1) {
      throw fieldRefusal('capacity', 'individual_capacity');
    }
    return store(unit, provider, {
      ...provider.availability,
      capacity: provider.capacity,
      ...input,
    });
  });

/** Opens the closed minutes of a booking, on its own dates only. */
export const openHoursFor = (actor, { id }) =>
  asProvider(actor, async (unit, provider) => {
    const { availability, timeZone, capacity } = provider;
    const booking = await findOwnBooking(actor, id, unit.session);
    const opened = exceptionsOpening(availability, timeZone, booking);
    if (opened.some(({ ranges }) => ranges.length > MAX_COUNT.rangesPerDay)) {
      throw new Refusal(409, 'too_many_ranges');
    }
    const kept = stillNeeded({ ...availability, today: localDateOf(unit.now, timeZone) });
    const dates = opened.map(({ date }) => date);
    const exceptions = [...withoutDates(kept, dates), ...opened];
    requireRoom(exceptions.length, MAX_COUNT.exceptions);
    return store(unit, provider, { rules: availability.rules, exceptions, capacity });
  });

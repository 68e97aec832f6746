import { openStretches } from '#rules/availability';
import { holdsPlace, statusAt } from '#rules/bookingStates';
import { occupancySteps } from '#rules/capacity';
import { clipIntervals } from '#rules/intervals';
import { shiftDate } from '#rules/localDates';
import { localDateOf, startOfLocalDate } from '#rules/zones';
import { readProvider } from '../support/transactions.js';
import { presentSpan } from './present.js';
import { byStart, findOverlapping, ON_CALENDAR } from './queries.js';

/** Local days as instants, ready to draw: open hours, occupancy and bookings. */
export async function readTimeline(actor, { date, days }) {
  const now = Date.now();
  const { availability, timeZone, capacity } = await readProvider(actor.id);
  const first = date ?? localDateOf(now, timeZone);
  const window = {
    start: startOfLocalDate(first, timeZone),
    end: startOfLocalDate(shiftDate(first, days), timeZone),
  };
  const bookings = (await findOverlapping(actor.id, window, ON_CALENDAR))
    .filter((booking) => statusAt(booking, now) !== 'expired')
    .sort(byStart);
  return {
    date: first,
    ...presentSpan(window),
    capacity,
    open: clipIntervals(openStretches(availability, timeZone, window), window).map(presentSpan),
    occupancy: occupancySteps(bookings.filter(holdsPlace), window).map(presentSpan),
    bookings,
  };
}

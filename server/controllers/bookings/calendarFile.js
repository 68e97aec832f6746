import ical from 'ical-generator';

import { findOwnBooking } from './queries.js';

/** A booking as an iCalendar file. Calendars sync to other companies, so it names no child. */
export async function writeCalendarFile(actor, { id }) {
  const { start, end, parent } = await findOwnBooking(actor, id);
  const summary = actor.t('calendar.summary', { name: parent.displayName });
  const prodId = { company: 'Childcare Provider Booking', product: 'bookings' };
  return ical({ prodId, events: [{ id, start, end, summary }] }).toString();
}

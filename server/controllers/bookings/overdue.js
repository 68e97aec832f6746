import { HOLDING_STATUSES, OVERDUE_FOR_OPERATOR_AFTER } from '#rules/bookingStates';
import { Booking } from '../../models/Booking.js';
import { readPage } from '../support/paging.js';
import { presentWithProviders } from './withProviders.js';

export async function listOverdueBookings(actor, query) {
  const endedBy = new Date(Date.now() - OVERDUE_FOR_OPERATOR_AFTER);
  const filter = { status: { $in: HOLDING_STATUSES }, end: { $lte: endedBy } };
  const { rows, nextCursor } = await readPage(Booking, filter, query, {
    by: 'end',
    ascending: true,
  });
  return { items: await presentWithProviders(rows, actor), nextCursor };
}

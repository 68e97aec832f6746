import { Provider } from '../../models/Provider.js';
import { withId } from '../support/paging.js';
import { presentBooking } from './present.js';

/** Bookings for a reader who deals with many providers, so each names its own. */
export async function presentWithProviders(bookings, actor) {
  const ids = [...new Set(bookings.map(({ providerId }) => providerId))];
  const providers = await Provider.find({ _id: ids }, 'displayName photoUrl').lean();
  return bookings.map((booking) => ({
    ...presentBooking(booking, actor),
    provider: withId(providers.find(({ _id }) => _id === booking.providerId)),
  }));
}

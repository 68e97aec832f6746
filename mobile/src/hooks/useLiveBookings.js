import { noteBookingChange, refreshBookings } from '../api/bookingCache';
import { useHeldBookings } from './useBookings';
import { useSocketEvent } from './useSocketEvent';

/** Keeps lists and verdicts in step with other phones, parents and the operator. */
export function useLiveBookings() {
  useSocketEvent('booking:changed', noteBookingChange);
  useSocketEvent('profile:changed', refreshBookings);

  // Always synced, so that the day's bookings open in a home with no signal.
  useHeldBookings();
}

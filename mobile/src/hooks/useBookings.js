import { statusAt } from '@childcare/rules/bookingStates';
import { useQuery } from '@tanstack/react-query';

import { findListedBooking } from '../api/bookingCache';
import { readBooking, readBookings, readTimeline } from '../api/bookings';
import { useFromClock } from './useNow';
import { itemsOf, usePagedQuery } from './usePagedQuery';

export const useBookingList = (filter) =>
  usePagedQuery({
    queryKey: ['bookings', filter],
    readPage: (cursor) => readBookings(filter, cursor),
  });

/** The waiting requests. One leaves as its countdown ends, without waiting for the server. */
export function useRequests(order) {
  const query = useBookingList({ status: 'requested', order });
  const listed = itemsOf(query.data);
  const lapsedIds = useFromClock((now) =>
    listed.flatMap((request) => (statusAt(request, now) === 'expired' ? request.id : [])).join(),
  );
  return { query, requests: listed.filter(({ id }) => !lapsedIds.includes(id)) };
}

/**
 * One booking in full. Its medical data stays in memory, and only while the screen is open.
 * Until it arrives, and offline, `booking` is the copy from a list.
 */
export function useBooking(id) {
  const query = useQuery({
    queryKey: ['booking', id],
    queryFn: () => readBooking(id),
    meta: { persist: false },
    gcTime: 0,
  });
  const known = query.data ?? findListedBooking(id);
  const status = useFromClock((now) => known && statusAt(known, now));
  return { query, booking: known && { ...known, status } };
}

export const useTimeline = (date, days = 1) =>
  useQuery({ queryKey: ['timeline', date, days], queryFn: () => readTimeline(date, days) });

/** The accepted and the active bookings, as far as they are loaded. */
export function useHeldBookings() {
  const upcoming = itemsOf(useBookingList({ segment: 'upcoming' }).data);
  const active = itemsOf(useBookingList({ segment: 'active' }).data);
  const byId = new Map([...upcoming, ...active].map((booking) => [booking.id, booking]));
  return {
    upcoming,
    active,
    /** Adds the children, whom an outline only counts. */
    withChildren: (outline) => ({ ...outline, children: byId.get(outline.id)?.children }),
  };
}

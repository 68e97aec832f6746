import { wipeAtSignOut } from '../stores/session';
import { queryClient } from './queryClient';

const SHOWS_BOOKINGS = ['bookings', 'booking', 'timeline', 'availability', 'home'];
const GATHER_MS = 100;

let timer = null;

function forgetRefresh() {
  clearTimeout(timer);
  timer = null;
}
wipeAtSignOut(forgetRefresh);

/** Refetches all that shows bookings or verdicts, once for a whole burst of changes. */
export function refreshBookings() {
  timer ??= setTimeout(async () => {
    forgetRefresh();
    const affected = { predicate: ({ queryKey }) => SHOWS_BOOKINGS.includes(queryKey[0]) };
    // A first fetch is not restarted by invalidation, and its answer may predate the change.
    await queryClient.cancelQueries(affected);
    queryClient.invalidateQueries(affected);
  }, GATHER_MS);
}

/** Shows a new status at once, ahead of the refetch. `change` is `{id, status}` or a booking. */
export function noteBookingChange({ children, ...change }) {
  refreshBookings();
  // Nothing returns to being a request, so this event can only be late or about a new one.
  if (change.status === 'requested') return;

  const hasLeft = ({ id, status }) => id === change.id && status !== change.status;
  queryClient.setQueriesData({ queryKey: ['bookings'] }, (list) => {
    if (!list?.pages.some(({ items }) => items.some(hasLeft))) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter((booking) => !hasLeft(booking)),
    }));
    return { ...list, pages };
  });
  queryClient.setQueryData(['booking', change.id], (shown) => shown && { ...shown, ...change });
}

/** A booking from the most recently synced list that has it. Lists hold no medical data. */
export const findListedBooking = (id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['bookings'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages.flatMap(({ items }) => items) ?? [])
    .find((booking) => booking.id === id);

import { TRANSITIONS } from '@childcare/rules/bookingStates';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { noteBookingChange, refreshBookings } from '../api/bookingCache';
import { actOnBooking, actOnBookings } from '../api/bookings';
import { haptics } from '../services/haptics';
import { serverNow } from '../stores/clock';
import { showToast } from '../stores/toast';
import { cautionsOf, endsAfter } from '../utils/bookings';

const mutationKey = ['booking-action'];

async function send({ ids, action, reason }) {
  if (ids.length === 1) {
    noteBookingChange(await actOnBooking(ids[0], action, reason));
    return [];
  }
  const { results } = await actOnBookings(ids, action, reason);
  for (const { id, ok, status } of results) if (ok) noteBookingChange({ id, status });
  return results;
}

/** The sheet that an action opens first, or null if one tap is enough. */
function questionFor(action, bookings) {
  if (TRANSITIONS[action].needsReason) return 'reason';
  if (bookings.length > 1) return 'many';
  const [booking] = bookings;
  if (action === 'accept' && cautionsOf(booking.acceptance).length > 0) return 'cautions';
  return action === 'complete' && endsAfter(booking, serverNow()) ? 'early' : null;
}

/** The sheet that follows an action, or null. */
function sequelOf(action, bookings, results) {
  if (bookings.length > 1) {
    return results.every(({ ok }) => ok) && action === 'reject'
      ? null
      : { sheet: 'results', action, bookings, results };
  }
  const blocked = action === 'accept' ? (bookings[0].acceptance?.wouldBlock ?? []) : [];
  return blocked.length > 0 ? { sheet: 'blocked', action: 'reject', bookings: blocked } : null;
}

/**
 * Takes one booking or several through an action: its question, the call and its sequel.
 * `<ActionSheets>` draws the `step`, which follows `shown`, the bookings that the screen now has.
 */
export function useBookingActions(shown = [], onDone = undefined) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [opened, setOpened] = useState(null);
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: send,
    onSettled: refreshBookings,
  });
  const underWay = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  async function perform(action, bookings, reason) {
    const ids = bookings.map(({ id }) => id);
    const clashes = ({ state }) => state.variables.ids.some((id) => ids.includes(id));
    if (queryClient.isMutating({ mutationKey, predicate: clashes })) return;

    const results = await mutateAsync({ ids, action, reason });
    const sequel = sequelOf(action, bookings, results);
    haptics[results.every(({ ok }) => ok) ? 'success' : 'warning']();
    if (!sequel) showToast(t(`bookings.done.${action}`, { count: ids.length }));
    // A sheet that was opened for another booking in the meantime stays.
    setOpened((open) => (open && open !== opened ? open : sequel));
    onDone?.();
  }

  function begin(action, bookings) {
    const sheet = questionFor(action, bookings);
    if (sheet) return setOpened({ sheet, action, bookings });
    return perform(action, bookings).catch((error) => {
      haptics.error();
      showToast(error.message, 'error');
    });
  }

  const newest = (booking) => shown.find(({ id }) => id === booking.id) ?? booking;
  const step = opened && { ...opened, bookings: opened.bookings.map(newest) };
  return {
    step,
    begin,
    /** Answers the open sheet with yes. A failure is thrown, for the sheet to show. */
    confirm: (reason) => perform(step.action, step.bookings, reason),
    dismiss: () => setOpened(null),
    /** The action that is on its way to the server for a booking, if any. */
    pendingOn: (id) => underWay.find(({ ids }) => ids.includes(id))?.action,
  };
}

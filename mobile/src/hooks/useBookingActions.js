import { TRANSITIONS } from '@childcare/rules/bookingStates';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { noteBookingChange, refreshBookings } from '../api/bookingCache';
import { actOnBooking, actOnBookings, readBookings } from '../api/bookings';
import { haptics } from '../services/haptics';
import { serverNow } from '../stores/clock';
import { showToast } from '../stores/toast';
import { cautionsOf, endsAfter } from '../utils/bookings';
import { crowdedOutBy, inOrderOfAsking } from '../utils/severalBookings';
import { useFormat } from './useFormat';

const mutationKey = ['booking-action'];

/** Resolves to a result for each booking. */
async function send({ ids, action, reason }) {
  if (ids.length === 1) {
    const booking = await actOnBooking(ids[0], action, reason);
    noteBookingChange(booking);
    return [{ id: booking.id, ok: true, providerNet: booking.providerNet }];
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

/** The requests that accepting has left without a place. Not knowing them is no failure. */
async function blockedBy(accepted) {
  if (accepted.length === 1) return accepted[0].acceptance?.wouldBlock ?? [];
  const waiting = await readBookings({ status: 'requested', order: 'expiring' }).catch(() => null);
  return crowdedOutBy(accepted, waiting?.items ?? []);
}

/** The sheet that follows an action, or null. Closing it opens its `next`. */
async function sequelOf(action, bookings, results) {
  const doneCount = results.filter(({ ok }) => ok).length;
  const blocked = action === 'accept' && doneCount > 0 ? await blockedBy(bookings) : [];
  const next =
    blocked.length > 0
      ? { sheet: 'blocked', action: 'reject', bookings: blocked, doneCount }
      : null;
  return doneCount < results.length ? { sheet: 'results', action, bookings, results, next } : next;
}

const earnedFrom = (bookings, results) =>
  results.reduce(
    (sum, result, index) => sum + (result.providerNet ?? bookings[index].providerNet),
    0,
  );

/**
 * Takes one booking or several through an action: its question, the call and its sequel.
 * `<ActionSheets>` draws the `step`, which follows `shown`, the bookings that the screen now has.
 */
export function useBookingActions(shown = [], onDone = undefined) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const queryClient = useQueryClient();
  const [opened, setOpened] = useState(null);
  const { mutateAsync } = useMutation({
    mutationKey,
    async mutationFn({ bookings, ...call }) {
      const results = await send(call);
      return { results, sequel: await sequelOf(call.action, bookings, results) };
    },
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

    const { results, sequel } = await mutateAsync({ ids, action, reason, bookings });
    haptics[results.every(({ ok }) => ok) ? 'success' : 'warning']();
    if (!sequel) {
      const done = t(`bookings.done.${action}`, { count: ids.length });
      const amount = action === 'complete' && money(earnedFrom(bookings, results));
      showToast(amount ? t('bookings.earned', { done, amount }) : done);
    }
    // A sheet that was opened for another booking in the meantime stays.
    setOpened((open) => (open && open !== opened ? open : sequel));
    onDone?.();
  }

  function begin(action, chosen) {
    const bookings = action === 'accept' ? inOrderOfAsking(chosen) : chosen;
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
    /** Leaves the open sheet with only these bookings. */
    narrow: (bookings) => setOpened({ ...opened, bookings }),
    dismiss: () => setOpened(opened.next ?? null),
    /** The action that is on its way to the server for a booking, if any. */
    pendingOn: (id) => underWay.find(({ ids }) => ids.includes(id))?.action,
  };
}

import { holdsPlace } from '#rules/bookingStates';
import { Booking } from '../../models/Booking.js';
import { postBookingOutcome } from '../money/ledger.js';
import { recordOutcome } from '../notifications/inbox.js';
import { notify } from '../notifications/notify.js';
import { changesAfter } from './present.js';

/** Tells both sides' devices, and stores a notification for whoever did not cause the change. */
export async function announceBooking(unit, provider, booking) {
  const { _id, status, providerId, parentId, start, timeZone, total, currency } = booking;
  const { by, reasonCode } = booking.statusHistory.at(-1);
  const sides = [
    { id: providerId, role: 'provider', fromId: parentId, name: booking.parent.displayName },
    { id: parentId, role: 'parent', fromId: providerId, name: provider.displayName },
  ];
  const facts =
    status === 'requested' ? { total, currency, expiresAt: booking.expiresAt } : { reasonCode };

  for (const { id, role, fromId, name } of sides) {
    unit.emit(id, 'booking:changed', { id: _id, status });
    if (role === by) continue;
    await notify(
      unit,
      { id, role },
      {
        kind: status === 'requested' ? 'request' : 'bookingChange',
        refId: _id,
        textKey: `booking_${status}`,
        params: { name, start, timeZone, ...facts },
        fromId,
      },
    );
  }
}

/**
 * Stores a transition, with its history `row` and all that follows from it, under the provider's
 * lock. The caller has checked that it is allowed. Resolves to the changed booking.
 */
export async function applyTransition(unit, provider, booking, action, row) {
  const changes = changesAfter(booking, action, row);
  changes.closedAt = holdsPlace(changes) ? null : row.at;
  unit.update(Booking, { _id: booking._id }, { $set: changes });

  const changed = { ...booking, ...changes };
  if (booking.status === 'requested') await recordOutcome(unit, changed);
  await postBookingOutcome(unit, provider, changed);
  await announceBooking(unit, provider, changed);
  return changed;
}

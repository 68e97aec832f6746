import { MINUTE } from './durations.js';

export const COMPLETE_NUDGE_AFTER = 30 * MINUTE;

const BOOKING_REMINDERS = [
  { textKey: 'reminder_30_left', statuses: ['requested'], from: 'expiresAt', shift: -30 * MINUTE },
  { textKey: 'reminder_10_left', statuses: ['requested'], from: 'expiresAt', shift: -10 * MINUTE },
  { textKey: 'reminder_starting', statuses: ['accepted'], from: 'start', shift: -30 * MINUTE },
  {
    textKey: 'reminder_unfinished',
    statuses: ['accepted', 'active'],
    from: 'end',
    shift: COMPLETE_NUDGE_AFTER,
  },
];

/** The reminders that a booking calls for as long as its status stays as it is. */
export const remindersOfBooking = (booking) =>
  BOOKING_REMINDERS.filter(({ statuses }) => statuses.includes(booking.status)).map(
    ({ textKey, from, shift }) => ({
      kind: booking.status === 'requested' ? 'request' : 'bookingChange',
      refId: booking.id,
      textKey,
      at: +booking[from] + shift,
      params: { name: booking.parentName, start: booking.start },
    }),
  );

export const reminderOfEarning = ({ _id, amount, releaseAt }) => ({
  kind: 'settlement',
  refId: _id,
  textKey: 'earning_released',
  at: +releaseAt,
  params: { amount, count: 1 },
});

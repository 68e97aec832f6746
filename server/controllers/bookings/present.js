import { statusAt, TRANSITIONS } from '#rules/bookingStates';
import { ageInMonths } from '#rules/localDates';
import { localDateOf } from '#rules/zones';
import { conversationIdOf } from '../../models/Conversation.js';

/** A preset reason comes in the reader's language, followed by any free text. */
const presentChange = ({ status, at, by, reasonCode, reason }, t) => ({
  status,
  at: at.toISOString(),
  by,
  reasonCode,
  reason: reasonCode ? [t(`reasons.${reasonCode}`), reason].filter(Boolean).join(': ') : reason,
});

/** The fields that an action changes, given its history row without the status. */
export function changesAfter(booking, action, row) {
  const { to, payment } = TRANSITIONS[action];
  return {
    status: to,
    paymentStatus: payment,
    statusHistory: [...booking.statusHistory, { status: to, ...row }],
  };
}

export const expiryRowOf = ({ expiresAt }) => ({ at: expiresAt, by: 'system' });

/** A request past its time reads as expired even before the sweep has stored that. */
const asOf = (booking, now) =>
  statusAt(booking, now) === booking.status
    ? booking
    : { ...booking, ...changesAfter(booking, 'expire', expiryRowOf(booking)) };

/**
 * A booking as lists, actions and parents get it. It names no medical field and no birth date.
 * Its many instants are text already, since JSON.stringify takes twice as long over a Date.
 */
export function presentBooking(stored, { t }, now = Date.now()) {
  const booking = asOf(stored, now);
  const today = localDateOf(now, booking.timeZone);
  return {
    id: booking._id,
    providerId: booking.providerId,
    parentId: booking.parentId,
    parent: { id: booking.parentId, ...booking.parent },
    conversationId: conversationIdOf(booking),
    returning: booking.returning,
    childIds: booking.children.map(({ id }) => id),
    children: booking.children.map(({ id, name, birthDate }) => ({
      id,
      name,
      ageMonths: ageInMonths(birthDate, today),
    })),
    start: booking.start.toISOString(),
    end: booking.end.toISOString(),
    timeZone: booking.timeZone,
    minutes: booking.minutes,
    currency: booking.currency,
    baseHourlyRate: booking.baseHourlyRate,
    baseAmount: booking.baseAmount,
    addOns: booking.addOns,
    subtotal: booking.subtotal,
    platformFee: booking.platformFee,
    total: booking.total,
    providerNet: booking.providerNet,
    status: booking.status,
    statusHistory: booking.statusHistory.map((row) => presentChange(row, t)),
    paymentStatus: booking.paymentStatus,
    reviewed: booking.reviewed ?? false,
    expiresAt: booking.expiresAt.toISOString(),
    createdAt: booking.createdAt.toISOString(),
  };
}

export const presentSpan = ({ start, end, ...rest }) => ({
  start: new Date(start),
  end: new Date(end),
  ...rest,
});

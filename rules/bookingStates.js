// Instants may be Dates, numbers or ISO texts, so that the app can pass what the API sent.
import { DAY, HOUR, MINUTE } from './durations.js';

export const ANSWER_WITHIN = 2 * HOUR;
export const ANSWER_BEFORE_START = HOUR;
const START_OPENS_BEFORE = 15 * MINUTE;
const CARE_NOTES_KEPT_FOR = DAY;
export const OVERDUE_FOR_OPERATOR_AFTER = DAY;
export const BOOKING_LENGTH = { min: 15 * MINUTE, max: 7 * DAY };
export const BOOKABLE_AHEAD = 365 * DAY;

/** Every change that a booking can go through. There are no others. */
export const TRANSITIONS = {
  accept: { from: 'requested', to: 'accepted', by: ['provider'], payment: 'captured' },
  reject: {
    from: 'requested',
    to: 'rejected',
    by: ['provider'],
    payment: 'refunded',
    needsReason: true,
  },
  expire: { from: 'requested', to: 'expired', by: ['system'], payment: 'refunded' },
  start: { from: 'accepted', to: 'active', by: ['provider'], payment: 'captured' },
  complete: { from: 'active', to: 'completed', by: ['provider'], payment: 'captured' },
  cancel: {
    from: 'accepted',
    to: 'cancelled',
    by: ['provider', 'parent'],
    payment: 'refunded',
    needsReason: true,
  },
};

export const BOOKING_STATUSES = ['requested', ...Object.values(TRANSITIONS).map(({ to }) => to)];
export const HOLDING_STATUSES = ['accepted', 'active'];

/** Preset reasons. Each is worded under `reasons` in the reader's language. */
export const REASON_CODES = {
  reject: ['fully_booked', 'not_working', 'too_far', 'age_group', 'short_notice'],
  cancel: ['illness', 'emergency', 'closed', 'parent_asked', 'no_show'],
};

const timeOf = (instant) => +new Date(instant);

export const holdsPlace = ({ status }) => HOLDING_STATUSES.includes(status);

export const expiryOf = (requestedAt, start) =>
  Math.min(timeOf(requestedAt) + ANSWER_WITHIN, timeOf(start) - ANSWER_BEFORE_START);

export const startOpensAt = ({ start }) => timeOf(start) - START_OPENS_BEFORE;

/** A request is expired from `expiresAt` on, whether or not that has been stored yet. */
export const statusAt = ({ status, expiresAt }, now) =>
  status === 'requested' && now >= timeOf(expiresAt) ? 'expired' : status;

/** The actions that the booking's state offers to a role. */
export function actionsFor(booking, role, now) {
  const status = statusAt(booking, now);
  return Object.keys(TRANSITIONS).filter(
    (action) => TRANSITIONS[action].from === status && TRANSITIONS[action].by.includes(role),
  );
}

/** Why a role cannot take an action now, as an error code, or null if it can. */
export function transitionRefusal(booking, action, role, now) {
  if (!actionsFor(booking, role, now).includes(action)) {
    const missedIt =
      TRANSITIONS[action].from === 'requested' && statusAt(booking, now) === 'expired';
    return missedIt ? 'expired' : 'invalid_transition';
  }
  return action === 'start' && now < startOpensAt(booking) ? 'too_early' : null;
}

/** Whether medical and emergency data may be shown, and until when if the end is known. */
export function careNotesWindow({ status, statusHistory }, now) {
  if (status !== 'completed') return { open: holdsPlace({ status }), closesAt: null };
  const closesAt = timeOf(statusHistory.at(-1).at) + CARE_NOTES_KEPT_FOR;
  return { open: now < closesAt, closesAt };
}

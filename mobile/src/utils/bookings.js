import { transitionRefusal } from '@childcare/rules/bookingStates';
import { DAY } from '@childcare/rules/durations';

/** A span with its instants as numbers, which the shared rules compare. */
export const inMilliseconds = (span) => ({
  ...span,
  start: +new Date(span.start),
  end: +new Date(span.end),
});

/** The few fields that a row shows, from a whole booking or from an outline. */
export const outlineOf = ({ id, start, end, status, expiresAt, ...booking }) => ({
  id,
  start,
  end,
  status,
  expiresAt,
  parentName: booking.parentName ?? booking.parent.displayName,
  childCount: booking.childCount ?? booking.children?.length,
});

/** How many of the provider's midnights a span runs past. Ending at midnight passes none. */
export const nightsOf = ({ start, end }, format) =>
  (Date.parse(format.dayKey(Date.parse(end) - 1)) - Date.parse(format.dayKey(start))) / DAY;

export const canTake = (booking, action, now) =>
  transitionRefusal(booking, action, 'provider', now) === null &&
  (action !== 'accept' || booking.acceptance?.ok === true);

/** Of a timeline's bookings, those that were agreed. */
export const isBooked = ({ status }) => status !== 'requested';

export const endsAfter = ({ end }, now) => now < Date.parse(end);

/** What a provider should weigh before accepting a request that fits, gravest first. */
export const cautionsOf = (acceptance) =>
  acceptance?.ok
    ? [
        acceptance.tooManyChildren && 'children',
        acceptance.wouldBlock.length > 0 && 'blocks',
        acceptance.gapMinutes !== null && 'gap',
      ].filter(Boolean)
    : [];

/** What a provider quotes to a parent or to support. The id in a statement ends with it. */
export const referenceOf = (bookingId) => bookingId.slice(-6).toUpperCase();

export const childrenIn = (bookings) =>
  bookings.reduce((sum, { children }) => sum + children.length, 0);

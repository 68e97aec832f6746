// When a notification may make a sound. For the server only, as it needs zone arithmetic.
import { DAY } from './durations.js';
import { NOTIFICATION_KINDS } from './inputs/notifications.js';
import { instantOfWallClock, wallClockOf } from './zones.js';

const ALL_KINDS_ON = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, true]));

const sinceMidnight = (time) => Date.parse(`1970-01-01T${time}Z`) % DAY;

/** An account's choices, with the defaults for what it never changed. */
export const alertSettingsOf = ({ alerts }) => ({
  fallback: true,
  quietHours: { enabled: false, start: '22:00', end: '07:00' },
  ...alerts,
  kinds: { ...ALL_KINDS_ON, ...alerts?.kinds },
});

/** The end of the quiet hours that hold back this notice at `instant`, or null if none do. */
export function quietUntil({ alerts, timeZone }, { textKey }, instant) {
  if (!alerts?.quietHours?.enabled || textKey === 'booking_cancelled') return null;
  const { start, end } = alerts.quietHours;
  const wallClock = wallClockOf(instant, timeZone);
  const untilEnd = (from) => (sinceMidnight(end) - (from % DAY) + DAY) % DAY;
  const left = untilEnd(wallClock);
  if (left === 0 || left > untilEnd(sinceMidnight(start))) return null;
  return instantOfWallClock(wallClock + left, timeZone, { isEnd: true });
}

export const wantsKind = ({ alerts }, { kind }) => alerts?.kinds?.[kind] !== false;

export const shouldAlert = (owner, notice, instant) =>
  wantsKind(owner, notice) && quietUntil(owner, notice, instant) === null;

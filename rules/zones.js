// Between instants and a zone's wall clock. For the server only: Hermes cannot compute offsets.
import { tzOffset } from '@date-fns/tz';

import { DAY, MINUTE } from './durations.js';
import { dateOfUtc, shiftDate } from './localDates.js';

const REMEMBERED_DAYS_PER_ZONE = 2000;
const midnightOffsets = new Map();

const askOffset = (zone, instant) => tzOffset(zone, new Date(instant)) * MINUTE;

// Intl is slow, and every verdict asks about the same few days.
function offsetAtUtcMidnight(zone, dayNumber) {
  const days = midnightOffsets.get(zone) ?? midnightOffsets.set(zone, new Map()).get(zone);
  if (!days.has(dayNumber)) {
    if (days.size >= REMEMBERED_DAYS_PER_ZONE) days.clear();
    days.set(dayNumber, askOffset(zone, dayNumber * DAY));
  }
  return days.get(dayNumber);
}

function offsetAt(zone, instant) {
  const dayNumber = Math.floor(instant / DAY);
  const offset = offsetAtUtcMidnight(zone, dayNumber);
  return offset === offsetAtUtcMidnight(zone, dayNumber + 1) ? offset : askOffset(zone, instant);
}

/** What the zone's clock shows, as if that were a time in UTC. */
export const wallClockOf = (instant, zone) => +instant + offsetAt(zone, +instant);

export const localDateOf = (instant, zone) => dateOfUtc(wallClockOf(instant, zone));

/** `YYYY-MM-DD HH:mm`. */
export const localTimeOf = (instant, zone) =>
  new Date(wallClockOf(instant, zone)).toISOString().slice(0, 16).replace('T', ' ');

function firstInstantAfterGap(zone, before, after) {
  const newOffset = offsetAt(zone, after);
  while (after - before > MINUTE) {
    const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
    if (offsetAt(zone, middle) === newOffset) after = middle;
    else before = middle;
  }
  return after;
}

/**
 * When the zone's clock shows `wallClock`. A skipped time is the first instant after the gap;
 * a repeated one is the earlier, or the later for the end of a range.
 */
export function instantOfWallClock(wallClock, zone, { isEnd = false } = {}) {
  const byOldOffset = wallClock - offsetAt(zone, wallClock - DAY);
  const byNewOffset = wallClock - offsetAt(zone, wallClock + DAY);
  if (byOldOffset === byNewOffset) return byOldOffset;

  const real = [byOldOffset, byNewOffset].filter((at) => wallClockOf(at, zone) === wallClock);
  if (real.length === 0) return firstInstantAfterGap(zone, byNewOffset, byOldOffset);
  return isEnd ? Math.max(...real) : Math.min(...real);
}

export const startOfLocalDate = (date, zone) => instantOfWallClock(Date.parse(date), zone);

/** The half-open interval of a local date: 23, 24 or 25 hours. */
export const localDayOf = (date, zone) => ({
  start: startOfLocalDate(date, zone),
  end: startOfLocalDate(shiftDate(date, 1), zone),
});

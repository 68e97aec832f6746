import { DAY, MINUTE } from './durations.js';
import { rangesOn } from './hours.js';
import { gapsIn, joinIntervals } from './intervals.js';
import { clockOfMinutes, dateOfUtc, minutesOfClock } from './localDates.js';
import { instantOfWallClock, wallClockOf } from './zones.js';

const wallMidnightOf = (instant, zone) => Math.floor(wallClockOf(instant, zone) / DAY) * DAY;

/** The joined stretches in which a provider is open, on the local dates around `window`. */
export function openStretches(availability, zone, window) {
  const stretches = [];
  // Where clocks go back at midnight, a neighbouring date's range can reach into the window.
  const reach = 120 * MINUTE;
  const last = wallMidnightOf(+window.end + reach, zone);
  for (let day = wallMidnightOf(window.start - reach, zone); day <= last; day += DAY) {
    for (const range of rangesOn(availability, dateOfUtc(day))) {
      const start = instantOfWallClock(day + minutesOfClock(range.start) * MINUTE, zone);
      const end = instantOfWallClock(day + minutesOfClock(range.end) * MINUTE, zone, {
        isEnd: true,
      });
      if (start < end) stretches.push({ start, end });
    }
  }
  return joinIntervals(stretches);
}

/** The parts of `window` in which the provider is closed. None means that it fits. */
export const closedSpans = (availability, zone, window) =>
  gapsIn(openStretches(availability, zone, window), window);

/** One exception for each local date on which `window` is partly closed, opening just that part. */
export function exceptionsOpening(availability, zone, window) {
  const added = new Map();
  for (const span of closedSpans(availability, zone, window)) {
    const from = wallClockOf(span.start, zone);
    const lastMinute = wallClockOf(span.end - MINUTE, zone);
    // Inside a repeated hour the wall clock can end before it starts.
    const [start, end] = [Math.min(from, lastMinute), Math.max(from, lastMinute) + MINUTE];
    for (let day = Math.floor(start / DAY) * DAY; day < end; day += DAY) {
      const date = dateOfUtc(day);
      const range = {
        start: clockOfMinutes(Math.floor(Math.max(start - day, 0) / MINUTE)),
        end: clockOfMinutes(Math.ceil(Math.min(end - day, DAY) / MINUTE)),
      };
      added.set(date, [...(added.get(date) ?? rangesOn(availability, date)), range]);
    }
  }
  return [...added].map(([date, ranges]) => ({
    date,
    closed: false,
    ranges: joinIntervals(ranges),
  }));
}

import { joinIntervals, overlaps } from './intervals.js';

/**
 * How many bookings and children are in care through `window`, as consecutive steps
 * `{start, end, bookings, children}`. Moments with nobody have no step.
 */
export function occupancySteps(bookings, window) {
  const changes = [];
  for (const booking of bookings) {
    if (!overlaps(booking, window)) continue;
    const children = booking.childCount;
    changes.push(
      { at: Math.max(booking.start, window.start), bookings: 1, children },
      { at: Math.min(booking.end, window.end), bookings: -1, children: -children },
    );
  }
  changes.sort((a, b) => a.at - b.at);

  const steps = [];
  const present = { bookings: 0, children: 0 };
  changes.forEach((change, index) => {
    present.bookings += change.bookings;
    present.children += change.children;
    const end = changes[index + 1]?.at;
    if (present.bookings > 0 && end > change.at) steps.push({ start: change.at, end, ...present });
  });
  return steps;
}

/** The spans of `steps` with `count` bookings or more. */
export const spansWithAtLeast = (steps, count) =>
  joinIntervals(steps.filter((step) => step.bookings >= count));

export const peakOf = (steps, measure) =>
  steps.reduce((peak, step) => Math.max(peak, step[measure]), 0);

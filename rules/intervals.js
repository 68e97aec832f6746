// Intervals are half-open `{start, end}`, of numbers, Dates or `HH:mm` texts.

export const overlaps = (one, other) => one.start < other.end && other.start < one.end;

/** Sorted, with overlapping and touching intervals joined. */
export function joinIntervals(intervals) {
  const joined = [];
  for (const { start, end } of [...intervals].sort((a, b) => (a.start < b.start ? -1 : 1))) {
    const last = joined.at(-1);
    if (!last || start > last.end) joined.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return joined;
}

/** The parts of `intervals` inside `window`, as numbers. */
export const clipIntervals = (intervals, window) =>
  intervals
    .filter((interval) => overlaps(interval, window))
    .map(({ start, end }) => ({
      start: Math.max(start, window.start),
      end: Math.min(end, window.end),
    }));

/** The parts of `window` that sorted, disjoint `intervals` leave uncovered. */
export function gapsIn(intervals, window) {
  const gaps = [];
  let reached = +window.start;
  for (const { start, end } of clipIntervals(intervals, window)) {
    if (start > reached) gaps.push({ start: reached, end: start });
    reached = end;
  }
  if (reached < window.end) gaps.push({ start: reached, end: +window.end });
  return gaps;
}

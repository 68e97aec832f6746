import { HOUR } from '@childcare/rules/durations';

import { inMilliseconds } from './bookings';

const STEPS = [1, 2, 3, 4, 6, 12, 24, 48].map((hours) => hours * HOUR);
const MOST_STEPS = 5;

/** The part of a timeline worth drawing: all of `spans` with an hour to spare, on round hours. */
export function axisAround(timeline, spans) {
  const whole = inMilliseconds(timeline);
  const shown = spans.length > 0 ? spans.map(inMilliseconds) : [whole];
  const from = Math.max(whole.start, Math.min(...shown.map(({ start }) => start)) - HOUR);
  const to = Math.min(whole.end, Math.max(...shown.map(({ end }) => end)) + HOUR);

  const step = STEPS.find((size) => to - from <= size * MOST_STEPS);
  const roundWith = (round, time) => whole.start + round((time - whole.start) / step) * step;
  const start = roundWith(Math.floor, from);
  const end = Math.min(whole.end, roundWith(Math.ceil, to));
  const length = Math.floor((end - start) / step) + 1;
  return { start, end, step, ticks: Array.from({ length }, (_, index) => start + index * step) };
}

/** The style that lays a span of numbers along an axis, cut off at its ends. */
export function placeOn(axis, span) {
  const percentAt = (time) =>
    Math.min(100, Math.max(0, ((time - axis.start) / (axis.end - axis.start)) * 100));
  const from = percentAt(span.start);
  return { start: `${from}%`, width: `${percentAt(span.end) - from}%` };
}

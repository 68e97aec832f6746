// Reading and editing working hours as `HH:mm` text. It needs no time zone, so the app can use it.
import { BOOKING_LENGTH } from './bookingStates.js';
import { DAY } from './durations.js';
import { joinIntervals } from './intervals.js';
import { shiftDate, weekdayOf } from './localDates.js';

export const nextWeekday = (weekday) => (weekday % 7) + 1;

export const rangesOfWeekday = (rules, weekday) =>
  rules
    .filter((rule) => rule.weekday === weekday)
    .map(({ start, end }) => ({ start, end }))
    .sort((a, b) => (a.start < b.start ? -1 : 1));

/** A date's ranges: its exception if it has one, else the weekly template. */
export function rangesOn({ rules, exceptions }, date) {
  const exception = exceptions.find((candidate) => candidate.date === date);
  if (exception) return exception.ranges;
  const weekday = weekdayOf(date);
  return rules.filter((rule) => rule.weekday === weekday);
}

/** An editor's row that ends before it starts is a night, once it is marked `overnight`. */
export const isSplitNight = ({ start, end, overnight }) => Boolean(overnight) && end < start;

/** The part of an editor's row that lies on its own day. */
export const beforeMidnight = (row) => ({
  start: row.start,
  end: isSplitNight(row) ? '24:00' : row.end,
});

/** The ranges of each of `days` once they have `rows`, and of each day that a night runs into. */
function spread(rows, days, dayAfter, storedRangesOf) {
  const changed = new Map(days.map((day) => [day, rows.map(beforeMidnight)]));
  const mornings = rows.filter(isSplitNight).map(({ end }) => ({ start: '00:00', end }));
  for (const day of mornings.length > 0 ? days.map(dayAfter) : []) {
    changed.set(day, joinIntervals([...(changed.get(day) ?? storedRangesOf(day)), ...mornings]));
  }
  return changed;
}

/** The weekly rules with `rows` on each of `weekdays`. */
export function withWeekdayHours(rules, weekdays, rows) {
  const changed = spread(rows, weekdays, nextWeekday, (day) => rangesOfWeekday(rules, day));
  return [
    ...rules.filter(({ weekday }) => !changed.has(weekday)),
    ...[...changed].flatMap(([weekday, ranges]) => ranges.map((range) => ({ weekday, ...range }))),
  ];
}

/** Exceptions pile up towards their limit, so those that no booking can still touch are dropped. */
export function stillNeeded({ exceptions, today }) {
  const oldest = shiftDate(today, -BOOKING_LENGTH.max / DAY);
  return exceptions.filter(({ date }) => date >= oldest);
}

export const withoutDates = (exceptions, dates) =>
  exceptions.filter(({ date }) => !dates.includes(date));

/** The exceptions with `rows` on each of `dates`. No rows closes them. */
export function withDateHours(hours, dates, rows) {
  const dayAfter = (date) => shiftDate(date, 1);
  const changed = spread(rows, dates, dayAfter, (date) => rangesOn(hours, date));
  return [
    ...withoutDates(hours.exceptions, [...changed.keys()]),
    ...[...changed].map(([date, ranges]) => ({ date, closed: ranges.length === 0, ranges })),
  ];
}

/** Exceptions in date order, with following dates that have the same hours as one span. */
export function exceptionSpans(exceptions) {
  const spans = [];
  const hoursOf = (ranges) => ranges.map(({ start, end }) => start + end).join();
  for (const { date, ranges } of [...exceptions].sort((a, b) => (a.date < b.date ? -1 : 1))) {
    const span = spans.at(-1);
    const continues =
      span && shiftDate(span.last, 1) === date && hoursOf(span.ranges) === hoursOf(ranges);
    if (continues) span.last = date;
    else spans.push({ first: date, last: date, ranges });
  }
  return spans;
}

import {
  nextWeekday,
  rangesOfWeekday,
  stillNeeded,
  withDateHours,
  withoutDates,
  withWeekdayHours,
} from '@childcare/rules/hours';
import {
  clockOfMinutes,
  datesBetween,
  MINUTES_PER_DAY,
  minutesOfClock,
} from '@childcare/rules/localDates';

export const USUAL_HOURS = { start: '09:00', end: '17:00' };

export const weekFrom = (first) => [0, 1, 2, 3, 4, 5, 6].map((day) => ((first - 1 + day) % 7) + 1);

/** A first guess at another range: two hours, an hour after the last one ends. */
export function rangeAfter(rows) {
  if (rows.length === 0) return USUAL_HOURS;
  const start = Math.min(minutesOfClock(rows.at(-1).end) + 60, MINUTES_PER_DAY - 60);
  const end = Math.min(start + 120, MINUTES_PER_DAY);
  return { start: clockOfMinutes(start), end: clockOfMinutes(end) };
}

/** The range after midnight that continues a weekday's evening, if the two fit one editor's row. */
function morningAfter(rules, weekday) {
  const evening = rangesOfWeekday(rules, weekday).find(({ end }) => end === '24:00');
  const opensNextDay = (rule) => rule.weekday === nextWeekday(weekday) && rule.start === '00:00';
  return evening && rules.find((rule) => opensNextDay(rule) && rule.end < evening.start);
}

/** A weekday's ranges as they are edited: a night that was stored as two halves is one row again. */
export function rowsOfWeekday(rules, weekday) {
  const morning = morningAfter(rules, weekday);
  return rangesOfWeekday(rules, weekday).map((range) =>
    morning && range.end === '24:00' ? { ...range, end: morning.end, overnight: true } : range,
  );
}

/** The edit that gives each of `weekdays` these `rows`, in place of its hours and its whole night. */
export const replacingWeekdays =
  (weekdays, rows) =>
  ({ rules }) => {
    const mornings = weekdays.map((weekday) => morningAfter(rules, weekday));
    const kept = rules.filter((rule) => !mornings.includes(rule));
    return { rules: withWeekdayHours(kept, weekdays, rows) };
  };

/** The edit that takes out the span `old` and puts in the span `wanted`. Either may be missing. */
export const replacingSpan = (old, wanted) => (hours) => {
  const exceptions = withoutDates(stillNeeded(hours), old ? datesBetween(old.first, old.last) : []);
  if (!wanted) return { exceptions };
  const dates = datesBetween(wanted.first, wanted.last);
  return { exceptions: withDateHours({ rules: hours.rules, exceptions }, dates, wanted.rows) };
};

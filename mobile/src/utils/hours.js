import { BOOKING_LENGTH } from '@childcare/rules/bookingStates';
import { DAY } from '@childcare/rules/durations';
import { withDateHours, withoutDates } from '@childcare/rules/hours';
import {
  clockOfMinutes,
  datesBetween,
  MINUTES_PER_DAY,
  minutesOfClock,
  shiftDate,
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

/** Exceptions pile up towards their limit, so those that no booking can still touch are dropped. */
function stillNeeded({ exceptions, today }) {
  const oldest = shiftDate(today, -BOOKING_LENGTH.max / DAY);
  return exceptions.filter(({ date }) => date >= oldest);
}

/** The edit that takes out the span `old` and puts in the span `wanted`. Either may be missing. */
export const replacingSpan = (old, wanted) => (hours) => {
  const exceptions = withoutDates(stillNeeded(hours), old ? datesBetween(old.first, old.last) : []);
  if (!wanted) return { exceptions };
  const dates = datesBetween(wanted.first, wanted.last);
  return { exceptions: withDateHours({ rules: hours.rules, exceptions }, dates, wanted.rows) };
};

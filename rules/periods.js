// Calendar periods as `YYYY-MM-DD` texts. They need no time zone, so the app can use them too.
import { dateOfUtc, datesBetween, shiftDate, weekdayOf } from './localDates.js';

export const PERIODS = ['week', 'month', 'year'];

export const monthOfDate = (date) => date.slice(0, 7);

/** The first day of the month that lies `months` after a date's. */
export const startOfMonthAfter = (date, months) =>
  dateOfUtc(Date.UTC(date.slice(0, 4), date.slice(5, 7) - 1 + months));

/** The first and last day of the week, month or year that holds a date. */
export function periodAround(period, date, weekStartsOn) {
  if (period === 'week') {
    const from = shiftDate(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));
    return { from, to: shiftDate(from, 6) };
  }
  if (period === 'month') {
    return { from: startOfMonthAfter(date, 0), to: shiftDate(startOfMonthAfter(date, 1), -1) };
  }
  return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
}

/** A period's bars: its days, or a year's months by their first day. */
export const bucketDatesOf = (period, { from, to }) =>
  period === 'year'
    ? Array.from({ length: 12 }, (_, months) => startOfMonthAfter(from, months))
    : datesBetween(from, to);

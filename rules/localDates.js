// Arithmetic on `YYYY-MM-DD` and `HH:mm` texts. It needs no time zone, so the app can use it too.
import { DAY } from './durations.js';

export const MINUTES_PER_DAY = 24 * 60;

export const dateOfUtc = (milliseconds) => new Date(milliseconds).toISOString().slice(0, 10);
export const shiftDate = (date, days) => dateOfUtc(Date.parse(date) + days * DAY);

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Every date from `first` to `last`, both included. */
export function datesBetween(first, last) {
  const length = (Date.parse(last) - Date.parse(first)) / DAY + 1;
  return Array.from({ length }, (_, offset) => shiftDate(first, offset));
}

export function ageInMonths(birthDate, today) {
  const monthOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const dayIsReached = today.slice(8) >= birthDate.slice(8);
  return Math.max(0, monthOf(today) - monthOf(birthDate) - (dayIsReached ? 0 : 1));
}

export const minutesOfClock = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const clockOfMinutes = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

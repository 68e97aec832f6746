import { HOUR, MINUTE } from '#rules/durations';
import { clockTime } from '#rules/inputs/fields';
import { dateOfUtc, minutesOfClock, shiftDate, weekdayOf } from '#rules/localDates';
import { exponentOf, parseAmount } from '#rules/money';
import { tidyTyped } from '#rules/typed';
import { instantOfWallClock, localDateOf } from '#rules/zones';
import { translatorFor } from '../../i18n/index.js';
import { CommandError } from './CommandError.js';

export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const DAYS_AHEAD = { today: 0, اليوم: 0, tomorrow: 1, غدا: 1, غداً: 1, غدًا: 1 };
const LONGEST_NIGHT = 12 * HOUR;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '24:00'],
]);

export const typedWord = (typed) => tidyTyped(typed).toLowerCase();

/** A record's id, or a conversation's, which is two of them. */
export function typedId(typed) {
  const id = typedWord(typed);
  if (/^[\da-f]{24}(-[\da-f]{24})?$/.test(id)) return id;
  throw new CommandError(
    `"${typed}" is not an id. Copy it whole from a list: it has 24 characters.`,
  );
}

export function typedRating(typed) {
  const [, stars] = typedWord(typed).match(/^([1-5])(\/5)?$/) ?? [];
  if (!stars)
    throw new CommandError(`"${typed}" is not a rating: give a whole number from 1 to 5.`);
  return Number(stars);
}

/** `-25.50`, or `SAR -25.50` as tables show it, in minor units. */
export function typedSignedAmount(typed, currency) {
  const [, sign, digits] = typedWord(typed)
    .replace(currency.toLowerCase(), '')
    .match(/^\s*([-+\u2013\u2212]?)(.*)$/s);
  const { amount, problem } = parseAmount(digits, currency);
  if (problem) {
    const why = translatorFor('en')(`problems.${problem}`, { limit: exponentOf(currency) });
    throw new CommandError(`Amount "${typed}": ${why}.`);
  }
  return sign && sign !== '+' ? -amount : amount;
}

/** A year-first date. Other orders are refused, since 01/02 is read both ways. */
export function typedDate(typed) {
  const parts = tidyTyped(typed).match(/^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/);
  const date = parts
    ?.slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  if (Number.isNaN(Date.parse(date)) || dateOfUtc(Date.parse(date)) !== date) {
    throw new CommandError(`"${typed}" is not a date with the year first, such as 2027-02-15.`);
  }
  return date;
}

function dateOfDay(day, today) {
  if (Object.hasOwn(DAYS_AHEAD, day)) return shiftDate(today, DAYS_AHEAD[day]);
  const index = WEEKDAYS.findIndex((name) => day.length > 2 && name.toLowerCase().startsWith(day));
  return index < 0 ? typedDate(day) : shiftDate(today, ((index - weekdayOf(today) + 7) % 7) + 1);
}

function minutesOfTime(time) {
  const twelveHour = time.match(/^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))?(am|pm|ص|م)$/);
  if (twelveHour) {
    const [, hour, minute = 0, half] = twelveHour;
    return ((hour % 12) + (['pm', 'م'].includes(half) ? 12 : 0)) * 60 + Number(minute);
  }
  const clock = clockTime.safeParse(NAMED_TIMES.get(time) ?? time).data;
  if (!clock) {
    throw new CommandError(`"${time}" is not a time of day, such as 09:30, 17:00 or 5pm.`);
  }
  return minutesOfClock(clock);
}

/** `{instant}` for text with its own offset, else `{day?, minutes}`. */
function readMoment(typed) {
  const text = typedWord(typed);
  const instant = /\dt[\d:.]+(z|[+-]\d\d:\d\d)$/.test(text) && Date.parse(text.toUpperCase());
  if (instant && typedDate(text.slice(0, 10))) return { instant };
  const words = text
    .replace(/(?<=\d)t(?=\d)|,|\bat\b/g, ' ')
    .replace(/\s+(?=(am|pm|ص|م)(\s|$))/, '')
    .trim()
    .split(/\s+/);
  const endsWithDay =
    words.length > 1 && /^\D+$|^\d{4}\D/.test(words.at(-1)) && !NAMED_TIMES.has(words.at(-1));
  const time = endsWithDay ? words.shift() : words.pop();
  return { minutes: minutesOfTime(time), day: words.join(' ') };
}

/** The start and end of a booking, from times typed in the provider's zone. */
export function typedSpan({ from, to, hours }, zone, now) {
  if (!to === !hours) throw new CommandError('Give either --to or --hours.');
  const today = localDateOf(now, zone);
  const instantOf = ({ instant, day, minutes }, impliedDate, isEnd) => {
    if (instant) return instant;
    const date = day ? dateOfDay(day, today) : impliedDate;
    return instantOfWallClock(Date.parse(date) + minutes * MINUTE, zone, { isEnd });
  };
  const start = instantOf(readMoment(from), today);

  function endAfterHours() {
    const length = Number(
      typedWord(hours)
        .replace(/[,\u066b]/, '.')
        .replace(/h(ours?)?$/, ''),
    );
    if (!(length > 0 && length < 10_000)) {
      throw new CommandError(`"${hours}" is not a number of hours, such as 2 or 2.5.`);
    }
    return start + Math.round(length * 60) * MINUTE;
  }

  function endAtTime() {
    const moment = readMoment(to);
    const startDate = localDateOf(start, zone);
    const sameDay = instantOf(moment, startDate, true);
    if (sameDay > start) return sameDay;
    // 20:00 to 01:00 runs overnight, but 9:00 to 5:00 more likely means the afternoon.
    const nextDay = instantOf(moment, shiftDate(startDate, 1), true);
    if (nextDay > start && nextDay - start <= LONGEST_NIGHT) return nextDay;
    throw new CommandError(`"${to}" is not after the start: use 24-hour time, or add its date.`);
  }

  const end = hours ? endAfterHours() : endAtTime();
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

/** The ids of the records that were typed by name or id. */
export function typedIds(typed, records, kind) {
  const ids = typed.map((word) => {
    const found = records.filter(({ id, name }) => [id, typedWord(name)].includes(typedWord(word)));
    if (found.length === 1) return found[0].id;
    const known = records.map(({ id, name }) => `${name} (${id})`).join(', ') || 'none';
    throw new CommandError(`"${word}" does not name exactly one ${kind}. There are: ${known}.`);
  });
  return [...new Set(ids)];
}

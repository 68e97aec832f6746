import { shiftDate } from '@childcare/rules/localDates';
import { currencySignOf, wordMoney } from '@childcare/rules/moneyWords';
import { tidyTyped } from '@childcare/rules/typed';

import { i18n } from './i18n';

// Arabic gets Gregorian dates and the same digits as amounts, codes and phone numbers.
const LOCALES = { en: 'en-GB', ar: 'ar-u-ca-gregory-nu-latn' };

const STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
};
const A_MONDAY = '2024-01-01';

/** Building an Intl formatter costs far more than using one. */
function remembering(build) {
  const built = new Map();
  return (...settings) => {
    const key = settings.join(' ');
    if (!built.has(key)) built.set(key, build(...settings));
    return built.get(key);
  };
}

const intlFormat = remembering(
  (locale, timeZone, style) => new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone }),
);

const isLocalDate = (when) => typeof when === 'string' && when.length === 10;
const twoDigits = (number) => String(number).padStart(2, '0');

/** Each `when` is an instant (ISO text, Date or milliseconds) or a local "YYYY-MM-DD". */
function calendarFormats(t, locale, timeZone) {
  // Hermes on iOS ignores the locale's wish for Latin digits.
  const write = (when, style, inLocale = locale) =>
    tidyTyped(
      intlFormat(inLocale, isLocalDate(when) ? 'UTC' : timeZone, style).format(new Date(when)),
    );
  const time = (when) => write(when, 'time');
  const clockRange = ({ start, end }) => t('format.range', { start, end });

  function dayKey(when) {
    const [month, date, year] = write(when, 'digits', 'en-US').split('/');
    return `${year}-${month}-${date}`;
  }

  function day(when, now) {
    const [key, today] = [dayKey(when), dayKey(now)];
    if (key === today) return t('format.today');
    if (key === shiftDate(today, 1)) return t('format.tomorrow');
    if (key === shiftDate(today, -1)) return t('format.yesterday');
    return write(when, key.slice(0, 4) === today.slice(0, 4) ? 'shortDay' : 'date');
  }

  return {
    time,
    dayKey,
    day,
    date: (when, style = 'date') => write(when, style),
    dayTime: (when, now) => t('format.dayAndTime', { day: day(when, now), time: time(when) }),
    moment: (when) => t('format.dayAndTime', { day: write(when, 'date'), time: time(when) }),
    clockRange,
    timeRange: (start, end) => clockRange({ start: time(start), end: time(end) }),
    weekday: (number, style = 'weekday') => write(shiftDate(A_MONDAY, number - 1), style),
  };
}

function spanFormats(t) {
  const inUnits = (counts) => {
    const [larger, smaller] = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => t(`format.${unit}`, { count }));
    return smaller ? t('format.twoUnits', { larger, smaller }) : larger;
  };

  return {
    duration(minutes) {
      const hours = Math.floor(minutes / 60);
      return (
        inUnits({ hours, minutes: Math.floor(minutes % 60) }) ?? t('format.minutes', { count: 0 })
      );
    },
    countdown(milliseconds) {
      const left = Math.max(0, Math.ceil(milliseconds / 1000));
      const [hours, minutes, seconds] = [
        Math.floor(left / 3600),
        Math.floor(left / 60) % 60,
        twoDigits(left % 60),
      ];
      return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
    },
    age: (months) =>
      inUnits(months < 24 ? { months } : { years: Math.floor(months / 12) }) ?? t('format.newborn'),
  };
}

const moneyFormats = (language, ownCurrency) => ({
  money: (amount, { currency = ownCurrency, signed } = {}) =>
    wordMoney(amount, currency, language, { signed }),
  currency: ownCurrency,
  currencySign: currencySignOf(ownCurrency, language),
});

/** Every way in which the app writes money and time, for one language, zone and currency. */
export const formattersFor = remembering((language, timeZone, currency) => {
  const t = i18n.getFixedT(language);
  return {
    locale: LOCALES[language],
    list: (texts) => texts.join(t('format.comma')),
    ...calendarFormats(t, LOCALES[language], timeZone),
    ...spanFormats(t),
    ...moneyFormats(language, currency),
  };
});

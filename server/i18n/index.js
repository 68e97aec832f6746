import i18next from 'i18next';

import { wordMoney } from '#rules/moneyWords';
import files from '#rules/text/files';
import ledger from '#rules/text/ledger';
import problems from '#rules/text/problems';
import reasons from '#rules/text/reasons';
import accounts from './accounts.js';
import bookings from './bookings.js';
import general from './general.js';
import media from './media.js';
import money from './money.js';
import notifications from './notifications.js';

export const LANGUAGES = ['en', 'ar'];

export const CATALOGUES = [
  files,
  problems,
  reasons,
  ledger,
  general,
  accounts,
  bookings,
  notifications,
  media,
  money,
];

const i18n = i18next.createInstance();
await i18n.init({ lng: 'en', interpolation: { escapeValue: false } });
for (const language of LANGUAGES) {
  for (const catalogue of CATALOGUES) {
    i18n.addResourceBundle(language, 'translation', catalogue[language], true);
  }
}

const momentFormats = new Map();

// `{{start, moment}}` takes `timeZone` from the same values, and `{{amount, money}}` `currency`.
i18n.services.formatter.add('moment', (instant, language, { timeZone }) => {
  const key = language + timeZone;
  if (!momentFormats.has(key)) {
    const locale = language === 'ar' ? 'ar-u-ca-gregory-nu-latn' : 'en-GB';
    const date = { weekday: 'short', day: 'numeric', month: 'short' };
    const time = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone };
    momentFormats.set(key, new Intl.DateTimeFormat(locale, { ...date, ...time }));
  }
  return momentFormats.get(key).format(instant);
});
i18n.services.formatter.add('money', (amount, language, { currency }) =>
  wordMoney(amount, currency, language),
);

export const formatValue = (format, value, language, values) =>
  i18n.services.formatter.format(value, format, language, values);

const translators = new Map(LANGUAGES.map((language) => [language, i18n.getFixedT(language)]));

export const translatorFor = (language) => translators.get(language) ?? translators.get('en');

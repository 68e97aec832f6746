import { CURRENCIES } from '#rules/money';

// World English names a zone by its place, where American and British English abbreviate.
const LOCALES = { en: 'en-001', ar: 'ar' };

const zoneName = (timeZone, locale) =>
  new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;

function nameRegions(locale) {
  const { compare } = new Intl.Collator(locale);
  const currencyNames = new Intl.DisplayNames(locale, { type: 'currency' });
  const named = (ids, nameOf) =>
    ids.map((id) => ({ id, name: nameOf(id) })).sort((a, b) => compare(a.name, b.name));
  return {
    timeZones: named(Intl.supportedValuesOf('timeZone'), (id) => zoneName(id, locale)),
    currencies: named(CURRENCIES, (id) => currencyNames.of(id)),
  };
}

const regionsByLanguage = {};

/** A phone's JavaScript engine can neither list nor name these. */
export const listRegions = ({ language }) =>
  (regionsByLanguage[language] ??= nameRegions(LOCALES[language]));

import { CURRENCIES } from '#rules/money';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const cityOf = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

// A zone is named by its country: a formatter for each zone would take tens of megabytes.
function nameZones(language) {
  const countries = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  return codes
    .filter((code) => countries.of(code))
    .flatMap((code) => {
      const place = new Intl.Locale(`und-${code}`);
      // A retired code resolves to its successor. Later Nodes have a method for the property.
      const zones = place.region === code ? (place.getTimeZones?.() ?? place.timeZones) : [];
      const country = countries.of(code);
      return zones.map((id) => ({
        id,
        name: zones.length > 1 ? `${country} (${cityOf(id)})` : country,
      }));
    });
}

function nameRegions(language) {
  const { compare } = new Intl.Collator(language);
  const byName = (a, b) => compare(a.name, b.name);
  const currencies = new Intl.DisplayNames(language, { type: 'currency' });
  return {
    timeZones: nameZones(language).sort(byName),
    currencies: CURRENCIES.map((id) => ({ id, name: currencies.of(id) })).sort(byName),
  };
}

const regionsByLanguage = {};

/** A phone's JavaScript engine can neither list nor name these. */
export const listRegions = ({ language }) =>
  (regionsByLanguage[language] ??= nameRegions(language));

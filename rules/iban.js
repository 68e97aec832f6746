import { countrySpecs, isValidIBAN } from 'ibantools';

import { compactTyped } from './typed.js';

/** An IBAN as typed, pasted or printed (`IBAN: sa03 8000 …`), in its electronic form. */
export const tidyIban = (typed) =>
  compactTyped(typed)
    .toUpperCase()
    .replace(/^IBAN:?/, '');

/** What is wrong with a tidy IBAN, as a key of `problems` and its values, or null. */
export function ibanProblem(iban) {
  if (iban === '') return { key: 'required' };
  const country = iban.slice(0, 2);
  const expected = countrySpecs[country]?.chars;
  if (!expected) return { key: 'iban_country' };
  if (iban.length !== expected) {
    return { key: 'iban_length', values: { country, expected, typed: iban.length } };
  }
  return isValidIBAN(iban) ? null : { key: 'iban_check' };
}

export const maskIban = (iban) => `${iban.slice(0, 2)}•• •••• ${iban.slice(-4)}`;

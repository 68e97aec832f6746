import iso4217 from 'currency-codes/data.js';

import { MAX_AMOUNT } from './limits.js';
import { tidyTyped } from './typed.js';

// Metals, funds and test codes: ISO gives them no minor unit, which the package reports as 0.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;
const EXPONENTS = new Map(
  iso4217.filter(({ code }) => !NOT_MONEY.test(code)).map(({ code, digits }) => [code, digits]),
);

export const CURRENCIES = [...EXPONENTS.keys()];
export const isCurrency = (code) => EXPONENTS.has(code);
export const exponentOf = (currency) => EXPONENTS.get(currency);
export const toMinorUnits = (wholeUnits, currency) => wholeUnits * 10 ** exponentOf(currency);

/** A non-negative integer divided and rounded half up, without a fractional step. */
export function divideHalfUp(dividend, divisor) {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

/** The same figure in another currency's minor units: 40.00 becomes 40.000, not 4.000. */
export function keepFigure(amount, from, to) {
  const shift = exponentOf(to) - exponentOf(from);
  return shift >= 0 ? amount * 10 ** shift : divideHalfUp(amount, 10 ** -shift);
}

/** 6694 in KWD is `6.694`. */
export function toDecimalText(amount, currency) {
  const exponent = exponentOf(currency);
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const whole = digits.slice(0, digits.length - exponent);
  return `${amount < 0 ? '-' : ''}${whole}${exponent ? `.${digits.slice(-exponent)}` : ''}`;
}

/** `SAR 1,234.50`, with the currency written as `label`. */
export function toMoneyText(amount, currency, label = currency) {
  const [whole, fraction] = toDecimalText(amount, currency).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${label}\u00a0${fraction ? `${grouped}.${fraction}` : grouped}`;
}

// Each is one way to write a number: the whole part, then the fraction.
const PLAIN = /^(\d*)(?:[.,\u066b](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:[.\u066b](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'\u066c]\d{3})+)(?:[.,\u066b](\d*))?$/,
];

/** Reads a typed amount as `{amount}` in minor units, or `{problem}`, a key of `problems`. */
export function parseAmount(typed, currency) {
  const exponent = exponentOf(currency);
  const text = tidyTyped(typed)
    .toUpperCase()
    .replace(currency, '')
    .replace(/\u060c/g, ',')
    .trim();
  if (text === '') return { problem: 'required' };

  const plain = PLAIN.exec(text);
  const grouped = GROUPED.map((form) => form.exec(text)).find(Boolean);
  if (!/\d/.test(text) || !(plain || grouped)) return { problem: 'amount' };

  // `1,250` and `1.250` read both ways. Only the usual reading for the currency is taken.
  const hasThreeDecimals = exponent >= 3;
  if (plain && grouped && text.includes(',') === hasThreeDecimals) {
    return { problem: 'amount_ambiguous' };
  }
  const [, whole, fraction = ''] = hasThreeDecimals ? (plain ?? grouped) : (grouped ?? plain);
  const decimals = fraction.replace(/0+$/, '');
  if (decimals.length > exponent) return { problem: exponent ? 'amount_decimals' : 'whole_number' };

  const amount = Number(whole.replace(/\D/g, '') + decimals.padEnd(exponent, '0'));
  return amount > MAX_AMOUNT ? { problem: 'amount_too_large' } : { amount };
}

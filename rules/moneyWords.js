import { toMoneyText } from './money.js';

const ARABIC_SIGNS = {
  SAR: 'ر.س',
  AED: 'د.إ',
  KWD: 'د.ك',
  BHD: 'د.ب',
  QAR: 'ر.ق',
  OMR: 'ر.ع',
  JOD: 'د.أ',
  EGP: 'ج.م',
};

export const currencySignOf = (currency, language) =>
  (language === 'ar' && ARABIC_SIGNS[currency]) || currency;

/** An amount as a sentence in `language` shows it. `signed` writes a plus too. */
export function wordMoney(amount, currency, language, { signed = false } = {}) {
  const text = toMoneyText(Math.abs(amount), currency, currencySignOf(currency, language));
  const [label, digits] = text.split('\u00a0');
  const plus = signed && amount > 0 ? '+' : '';
  const sign = amount < 0 ? '−' : plus;
  // The marks keep the sign beside the digits, and the whole reading from the right.
  if (language === 'ar') return `\u200f\u200e${sign}${digits}\u200f\u00a0${label}`;
  return `${sign}${text}`;
}

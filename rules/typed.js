// Direction marks, joiners and the byte order mark ride along with pasted text.
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Arabic-Indic, Persian and full-width digits all keep their value in the last four bits.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const SPACERS = /[\s\u2010-\u2015\u2212-]/g;

export const isBlank = (text) => text.replace(INVISIBLE, '').trim() === '';

export const westernDigits = (text) =>
  text.replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf));

/** Typed or pasted text with ASCII digits and nothing invisible. */
export const tidyTyped = (text) => westernDigits(text.replace(INVISIBLE, '')).trim();

/** For codes, phones and IBANs, which people group with spaces and dashes. */
export const compactTyped = (text) => tidyTyped(text).replace(SPACERS, '');

/** `9:00`, `٠٩.٣٠` and `0930` as `HH:mm`. Anything else comes back for the schema to refuse. */
export function tidyClockTime(text) {
  const parts = /^(\d{1,2})[:.\u066b]?(\d{2})$/.exec(compactTyped(text));
  return parts ? `${parts[1].padStart(2, '0')}:${parts[2]}` : text;
}

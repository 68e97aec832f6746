import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import * as z from 'zod';

import { compactTyped, tidyTyped } from '#rules/typed';
import { settings } from '../config/settings.js';

const email = z.email();

/** A typed phone number as E.164, or null. */
export function readPhone(typed) {
  const digits = compactTyped(typed.normalize('NFKC'))
    .replace(/[()]/g, '')
    // In right-to-left text a plus looks right when it is typed last.
    .replace(/^(\d+)\+$/, '+$1')
    .replace(/^\+?00(?=[1-9])/, '+');
  const options = { defaultCountry: settings.defaultRegion, extract: false };
  const phone = parsePhoneNumberFromString(digits, options);
  return phone?.isValid() ? phone.number : null;
}

/** A typed e-mail address in lower case, or null. */
function readEmail(typed) {
  const address = tidyTyped(typed).toLowerCase();
  return email.safeParse(address).success ? address : null;
}

export const readContact = (typed) => (typed.includes('@') ? readEmail(typed) : readPhone(typed));

import * as z from 'zod';

import { MAX_LENGTH, MAX_PRICE } from '../limits.js';
import { exponentOf, parseAmount } from '../money.js';
import { isBlank, tidyClockTime, tidyTyped } from '../typed.js';

/** Options for `.refine()`: the issue is worded as `problems.<key>`. */
export const problem = (key, values) => ({ params: { problem: key, ...values }, abort: true });

/** Reports `problems.<key>` from a `.superRefine()` or `.transform()`. */
export function report(context, path, key, values) {
  context.addIssue({ code: 'custom', path, params: { problem: key, ...values } });
  return z.NEVER;
}

// Half a surrogate pair has no UTF-8 form, and a NUL ends the text for many programs.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const optionalText = (max) =>
  z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE, ''))
    .overwrite((text) => (isBlank(text) ? '' : text.trim()))
    .max(max);

export const requiredText = (max) =>
  optionalText(max).refine(Boolean, problem('required')).meta({ minLength: 1 });

export const recordId = z.string().min(1).max(64);

export const uniqueIds = (max) =>
  z
    .array(recordId)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, problem('repeated'));

export const mediaPath = z
  .string()
  .max(200)
  .refine(Boolean, problem('file_required'))
  .meta({ description: 'The `url` of one of the caller’s own uploads' });

export const personName = requiredText(MAX_LENGTH.name);

export const price = z.int().min(0).max(MAX_PRICE);

const isInOurEra = (text) => text >= '1970' && text < '2200';

export const localDate = z.iso.date({ abort: true }).refine(isInOurEra, problem('date'));

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInOurEra, problem('instant'))
  .transform((text) => new Date(text));

export const clockTime = z
  .string()
  .overwrite(tidyClockTime)
  .refine((time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time), problem('time'))
  .meta({ description: 'HH:mm, 00:00 to 24:00' });

/** For forms and command lines: typed text in, minor units out, checked by `amount`. */
export const typedAmount = (currency, amount = price) =>
  z
    .string()
    .transform((text, context) => {
      const parsed = parseAmount(text, currency);
      if (parsed.problem)
        return report(context, [], parsed.problem, { limit: exponentOf(currency) });
      const tooLarge = parsed.amount > amount.maxValue;
      return tooLarge ? report(context, [], 'amount_too_large') : parsed.amount;
    })
    .pipe(amount);

/** For forms and query strings: typed digits in, a whole number out, checked by `number`. */
export const typedInteger = (number) =>
  z
    .string()
    .overwrite(tidyTyped)
    .refine(Boolean, problem('required'))
    .refine((text) => /^\d{1,15}$/.test(text), problem('whole_number'))
    .transform(Number)
    .pipe(number);

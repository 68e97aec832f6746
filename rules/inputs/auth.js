import * as z from 'zod';

import { CODE_LENGTH, MAX_LENGTH } from '../limits.js';
import { compactTyped } from '../typed.js';
import { problem, requiredText } from './fields.js';

export const ROLES = ['provider', 'parent', 'operator'];

const role = z.enum(ROLES).default('provider');

/** A phone or an e-mail as typed. The server reads it against its numbering plans. */
export const contactText = requiredText(MAX_LENGTH.contact);

export const signInCode = z
  .string()
  .max(64)
  .overwrite(compactTyped)
  .refine((code) => code.length === CODE_LENGTH && /^\d+$/.test(code), problem('code'));

export const codeRequestInput = z
  .object({ phone: contactText.optional(), email: contactText.optional(), role })
  .refine(({ phone, email }) => !phone !== !email, { path: ['phone'], ...problem('one_contact') });

export const codeCheckInput = z.object({ target: contactText, code: signInCode, role });

export const refreshInput = z.object({ refreshToken: z.string().max(512) });

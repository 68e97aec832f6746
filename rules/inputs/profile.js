import * as z from 'zod';

import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { isCurrency } from '../money.js';
import { SERVICE_UNITS } from '../pricing.js';
import {
  mediaPath,
  optionalText,
  personName,
  price,
  problem,
  requiredText,
  uniqueIds,
} from './fields.js';

export const PROVIDER_TYPES = ['nanny', 'babysitter', 'centre'];
export const PROVIDER_STATUSES = ['draft', 'pending', 'approved', 'suspended'];
export const VERIFICATIONS = ['unverified', 'pending', 'verified', 'rejected'];

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

// Intl takes a name in any case, and each spelling would get its own entry in every cache of zones.
const usualSpelling = (timeZone) =>
  /^[A-Z][a-z]+([/_][A-Z][a-z]+)+$/.test(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

export const newProfileInput = z.object({
  type: z.enum(PROVIDER_TYPES),
  displayName: personName,
  city: requiredText(MAX_LENGTH.name),
  bio: optionalText(MAX_LENGTH.bio),
  languages: z.array(requiredText(MAX_LENGTH.name)).max(MAX_COUNT.languages),
  photoUrl: mediaPath.nullish(),
  timeZone: z
    .string()
    .trim()
    .max(64)
    .refine(isTimeZone, problem('time_zone'))
    .overwrite(usualSpelling),
  currency: z.string().trim().toUpperCase().refine(isCurrency, problem('currency')),
  weekStartsOn: z.int().min(1).max(7).optional(),
});

export const profileChangesInput = newProfileInput
  .extend({ baseHourlyRate: price, yearsExperience: z.int().min(0).max(80), paused: z.boolean() })
  .partial();

export const qualificationInput = z.object({
  title: requiredText(MAX_LENGTH.title),
  issuer: requiredText(MAX_LENGTH.title),
  year: z.int().min(1950).max(2100),
  fileUrl: mediaPath,
});

export const serviceInput = z.object({
  name: requiredText(MAX_LENGTH.name),
  price,
  unit: z.enum(SERVICE_UNITS),
  active: z.boolean().optional(),
});

export const serviceOrderInput = z.object({ ids: uniqueIds(MAX_COUNT.services) });

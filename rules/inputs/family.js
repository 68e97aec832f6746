import * as z from 'zod';

import { MAX_LENGTH } from '../limits.js';
import { localDate, mediaPath, optionalText, personName } from './fields.js';

export const parentProfileInput = z.object({
  displayName: personName,
  photoUrl: mediaPath.nullish(),
});

export const childInput = z.object({
  name: personName,
  birthDate: localDate,
  allergies: optionalText(MAX_LENGTH.careNote).optional(),
  medicalNotes: optionalText(MAX_LENGTH.careNote).optional(),
  emergencyName: optionalText(MAX_LENGTH.name).optional(),
  emergencyPhone: optionalText(MAX_LENGTH.name).optional(),
});

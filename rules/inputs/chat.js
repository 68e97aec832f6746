import * as z from 'zod';

import { MAX_LENGTH } from '../limits.js';
import { mediaPath, optionalText, problem, recordId } from './fields.js';

export const messageInput = z
  .object({
    clientId: z
      .string()
      .min(1)
      .max(128)
      .meta({ description: 'Chosen by the sender, and kept for a retry' }),
    text: optionalText(MAX_LENGTH.message).default(''),
    imageUrl: mediaPath.nullish(),
  })
  .refine(({ text, imageUrl }) => text || imageUrl, { path: ['text'], ...problem('required') });

export const readMarkInput = z.object({ upToId: recordId });

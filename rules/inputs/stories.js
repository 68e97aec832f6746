import * as z from 'zod';

import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { mediaPath, optionalText, uniqueIds } from './fields.js';

export const storyInput = z.object({
  mediaUrl: mediaPath,
  caption: optionalText(MAX_LENGTH.caption).default(''),
  audienceBookingIds: uniqueIds(MAX_COUNT.storyAudience).optional(),
});

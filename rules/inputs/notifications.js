import * as z from 'zod';

import { clockTime, problem } from './fields.js';

export const NOTIFICATION_KINDS = [
  'request',
  'bookingChange',
  'message',
  'review',
  'settlement',
  'verification',
];

const midnightAsZero = (time) => time.replace('24:', '00:');

/** They may run past midnight. */
export const quietHoursInput = z
  .object({ enabled: z.boolean(), start: clockTime, end: clockTime })
  .refine(({ start, end }) => midnightAsZero(start) !== midnightAsZero(end), {
    path: ['end'],
    ...problem('quiet_hours_empty'),
  });

/** What is left out stays as it is. */
export const alertSettingsInput = z.object({
  kinds: z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean()).optional(),
  fallback: z.boolean().optional(),
  quietHours: quietHoursInput.optional(),
});

import * as z from 'zod';

import { NOTIFICATION_KINDS } from '#rules/inputs/notifications';
import { count, flag, id, moment, named, text } from './common.js';

const kind = z.enum(NOTIFICATION_KINDS);
const notice = {
  id,
  kind,
  refId: id.meta({ description: 'The record that it is about' }),
  textKey: text,
  title: text,
  body: text,
};

export const notificationReply = named('Notification', {
  ...notice,
  providerId: id.optional(),
  parentId: id.optional(),
  seq: count,
  read: flag,
  alert: flag.meta({ description: 'False if a toggle or quiet hours silenced it' }),
  causedHere: flag.meta({ description: 'Whether the reading device caused it' }),
  expiresAt: moment.optional(),
  outcome: z
    .enum(['accepted', 'rejected', 'expired'])
    .nullable()
    .optional()
    .meta({ description: 'What became of a request; null while it waits' }),
  createdAt: moment,
});

export const reminderReply = named('Reminder', { ...notice, at: moment });

export const alertSettingsReply = named('AlertSettings', {
  kinds: z.record(kind, flag),
  fallback: flag,
  fallbackTo: text.nullable().meta({ description: 'Null if the server has no gateway for it' }),
  quietHours: z.object({ enabled: flag, start: text, end: text }),
});

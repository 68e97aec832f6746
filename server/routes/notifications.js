import * as z from 'zod';

import { problem, recordId, typedInteger, uniqueIds } from '#rules/inputs/fields';
import { alertSettingsInput } from '#rules/inputs/notifications';
import { MAX_COUNT } from '#rules/limits';
import {
  listNotifications,
  markNotificationsRead,
  markNotificationsSeen,
} from '../controllers/notifications/inbox.js';
import { listReminders } from '../controllers/notifications/reminders.js';
import {
  changeAlertSettings,
  readAlertSettings,
  sendTestNotification,
} from '../controllers/notifications/settings.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { count, pageOf, text } from './replies/common.js';
import { alertSettingsReply, notificationReply, reminderReply } from './replies/notifications.js';

const inboxRoutes = [
  {
    on: 'GET /notifications',
    summary: 'List notifications, newest first, or those after a `seq`, oldest first',
    query: pageQuery.extend({
      after: typedInteger(z.int().min(0))
        .optional()
        .meta({ description: 'The last `seq` that the reader has' }),
      unread: z.stringbool().optional(),
    }),
    reply: pageOf(notificationReply, { unreadCount: count, lastSeq: count }),
    run: listNotifications,
  },
  {
    on: 'POST /notifications/read',
    summary: 'Mark as read some notifications, all about one record, or all',
    body: z
      .object({
        ids: uniqueIds(MAX_COUNT.page).optional(),
        refId: recordId.optional(),
        all: z.boolean().optional(),
      })
      .refine(({ ids, refId, all }) => ids || refId || all, {
        path: ['ids'],
        ...problem('required'),
      }),
    run: markNotificationsRead,
  },
  {
    on: 'POST /notifications/seen',
    summary: 'Report what an app in the foreground has shown, so that no text is sent for it',
    body: z.object({ upToSeq: z.int().min(0) }),
    run: markNotificationsSeen,
  },
];

const alertRoutes = [
  {
    on: 'GET /notifications/settings',
    summary: 'Read the alert toggles, quiet hours and fallback',
    reply: alertSettingsReply,
    run: readAlertSettings,
  },
  {
    on: 'PATCH /notifications/settings',
    summary: 'Change the alert toggles, quiet hours or fallback',
    body: alertSettingsInput,
    reply: alertSettingsReply,
    run: changeAlertSettings,
  },
  {
    on: 'POST /notifications/test',
    summary: 'Send a test notification and, at most once an hour, a test text',
    reply: z.object({ textedTo: text.nullable() }),
    run: sendTestNotification,
  },
  {
    on: 'GET /notifications/reminders',
    summary: 'List the next reminders for a phone to schedule, soonest first',
    reply: pageOf(reminderReply),
    run: listReminders,
  },
];

export const notificationRoutes = [
  ...forRoles(['provider', 'parent'], inboxRoutes),
  ...forRoles(['provider'], alertRoutes),
];

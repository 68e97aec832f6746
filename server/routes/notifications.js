import * as z from 'zod';

import { problem, typedInteger, uniqueIds } from '#rules/inputs/fields';
import { MAX_COUNT } from '#rules/limits';
import { listNotifications, markNotificationsRead } from '../controllers/notifications/inbox.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { count, flag, id, moment, named, pageOf, text } from './replies/common.js';

const notificationReply = named('Notification', {
  id,
  providerId: id.optional(),
  parentId: id.optional(),
  seq: count,
  kind: text,
  refId: id,
  textKey: text,
  title: text,
  body: text,
  read: flag,
  createdAt: moment,
});

export const notificationRoutes = forRoles(
  ['provider', 'parent'],
  [
    {
      on: 'GET /notifications',
      summary: 'List notifications, newest first, or those after a `seq`, oldest first',
      query: pageQuery.extend({ after: typedInteger(z.int()).optional() }),
      reply: pageOf(notificationReply, { unreadCount: count }),
      run: listNotifications,
    },
    {
      on: 'POST /notifications/read',
      summary: 'Mark some or all notifications as read',
      body: z
        .object({ ids: uniqueIds(MAX_COUNT.page).optional(), all: z.boolean().optional() })
        .refine(({ ids, all }) => ids || all, { path: ['ids'], ...problem('required') }),
      run: markNotificationsRead,
    },
  ],
);

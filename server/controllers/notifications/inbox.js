import { Notification } from '../../models/Notification.js';
import { wordReason } from '../bookings/present.js';
import { presentPage, readPage } from '../support/paging.js';
import { transact } from '../support/transactions.js';
import { INBOX_OWNERS } from './notify.js';

/** A stored notification, worded for its reader. */
export function presentNotification(notification, { role, t }) {
  const { _id, recipientId, seq, kind, refId, textKey, params, read, createdAt } = notification;
  const values = { ...params, reason: wordReason(params, t) };
  return {
    id: _id,
    [`${role}Id`]: recipientId,
    seq,
    kind,
    refId,
    textKey,
    title: t(`notices.${textKey}.title`, values),
    body: t(`notices.${textKey}.body`, values).trim(),
    read,
    createdAt,
  };
}

export async function listNotifications(actor, query) {
  const catchingUp = query.after !== undefined;
  const filter = { recipientId: actor.id, ...(catchingUp && { seq: { $gt: query.after } }) };
  const [page, owner] = await Promise.all([
    readPage(Notification, filter, query, { by: 'seq', unique: true, ascending: catchingUp }),
    INBOX_OWNERS[actor.role].findById(actor.id, 'inbox').lean(),
  ]);
  return {
    ...presentPage(page, (notification) => presentNotification(notification, actor)),
    unreadCount: owner?.inbox.unread ?? 0,
  };
}

export const markNotificationsRead = (actor, { ids, all }) =>
  transact(actor, async (unit) => {
    const { modifiedCount } = await Notification.updateMany(
      { recipientId: actor.id, read: false, ...(!all && { _id: ids }) },
      { read: true },
      { session: unit.session },
    );
    if (modifiedCount === 0) return;
    const fewer = { $inc: { 'inbox.unread': -modifiedCount } };
    unit.update(INBOX_OWNERS[actor.role], { _id: actor.id }, fewer);
    unit.emit(actor.id, 'notification:read', all ? { all } : { ids });
  });

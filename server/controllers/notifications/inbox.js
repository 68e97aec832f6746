import { valuesOf } from '../../database/valuesOf.js';
import { AWAITING_TEXT, Notification, UNREAD } from '../../models/Notification.js';
import { presentPage, readPage } from '../support/paging.js';
import { transact } from '../support/transactions.js';
import { emptyInbox, INBOX_OWNERS } from './notify.js';
import { presentNotification } from './present.js';

export async function listNotifications(actor, query) {
  const { after, unread } = query;
  const catchingUp = after !== undefined;
  const filter = {
    recipientId: actor.id,
    ...(catchingUp && { seq: { $gt: after } }),
    ...(unread && { read: false }),
  };
  const order = {
    by: 'seq',
    unique: true,
    ascending: catchingUp,
    hint: unread ? UNREAD : undefined,
  };
  const [page, owner] = await Promise.all([
    readPage(Notification, filter, query, order),
    INBOX_OWNERS[actor.role].collection.findOne({ _id: actor.id }, { projection: { inbox: 1 } }),
  ]);
  const inbox = owner?.inbox ?? emptyInbox();
  return {
    ...presentPage(page, (notification) => presentNotification(notification, actor)),
    unreadCount: inbox.unread,
    lastSeq: inbox.seq,
  };
}

function lowerUnread(unit, count) {
  const { id, role } = unit.actor;
  unit.update(INBOX_OWNERS[role], { _id: id }, { $inc: { 'inbox.unread': -count } });
}

/** Marks the actor's notifications that match `filter` as read, or all without one. */
export async function markReadWhere(unit, filter) {
  const { actor, session } = unit;
  const unread = { recipientId: actor.id, read: false };
  const ids = filter && (await valuesOf(Notification, '_id', { ...unread, ...filter }, session));
  const { modifiedCount } = await Notification.updateMany(
    { ...unread, ...(ids && { _id: ids }) },
    { read: true },
    { session },
  );
  if (modifiedCount === 0) return;
  lowerUnread(unit, modifiedCount);
  unit.emit(actor.id, 'notification:read', ids ? { ids } : { all: true });
}

/** Marks all as read, or those with `ids`, or those about the record `refId`. */
export function markNotificationsRead(actor, { ids, refId, all }) {
  const chosen = ids ? { _id: { $in: ids } } : { refId };
  return transact(actor, (unit) => markReadWhere(unit, all ? undefined : chosen));
}

/**
 * Marks a request's notification with the status that it left `requested` for. A provider who
 * answered it has also read it.
 */
export async function recordOutcome(unit, { _id, status, providerId }) {
  const answered = unit.actor.id === providerId;
  const before = await Notification.collection.findOneAndUpdate(
    { _id },
    { $set: { outcome: status, ...(answered && { read: true }) }, $unset: { textDueAt: true } },
    { session: unit.session, projection: { read: 1 } },
  );
  if (answered && before?.read === false) lowerUnread(unit, 1);
}

/** `seenSeq` never goes back, nor past the newest notification, which would silence later ones. */
export async function markNotificationsSeen(actor, { upToSeq }) {
  const seenSeq = { $max: ['$inbox.seenSeq', { $min: ['$inbox.seq', upToSeq] }] };
  const owners = INBOX_OWNERS[actor.role].collection;
  await Promise.all([
    owners.updateOne({ _id: actor.id }, [{ $set: { 'inbox.seenSeq': seenSeq } }]),
    // Spares the fallback's sweep a turn at the provider's lock.
    Notification.collection.updateMany(
      { recipientId: actor.id, textDueAt: { $exists: true }, seq: { $lte: upToSeq } },
      { $unset: { textDueAt: true } },
      { hint: AWAITING_TEXT },
    ),
  ]);
}

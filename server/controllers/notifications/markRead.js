import { Notification } from '../../models/Notification.js';
import { INBOX_OWNERS } from './notify.js';

/** Marks the actor's notifications that match `filter` as read, on all their devices. */
export async function markReadWhere(unit, filter) {
  const { actor, session } = unit;
  const unread = { recipientId: actor.id, read: false, ...filter };
  const ids = await Notification.collection.distinct('_id', unread, { session });
  if (ids.length === 0) return;
  unit.update(Notification, { _id: { $in: ids } }, { $set: { read: true } }, { many: true });
  const fewer = { $inc: { 'inbox.unread': -ids.length } };
  unit.update(INBOX_OWNERS[actor.role], { _id: actor.id }, fewer);
  unit.emit(actor.id, 'notification:read', { ids });
}

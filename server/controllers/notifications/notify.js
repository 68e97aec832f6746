import { Notification } from '../../models/Notification.js';
import { Parent } from '../../models/Parent.js';
import { Provider } from '../../models/Provider.js';

export const INBOX_OWNERS = { provider: Provider, parent: Parent };

export const emptyInbox = () => ({ seq: 0, unread: 0, seenSeq: 0 });

/**
 * Stores a notification with its cause and sends it to the recipient's devices. Raising `seq`
 * inside the transaction orders the recipient's notifications and leaves no gaps.
 */
export async function notify(unit, recipient, { kind, refId, textKey, params, fromId }) {
  const owner = await INBOX_OWNERS[recipient.role].collection.findOneAndUpdate(
    { _id: recipient.id, status: { $ne: 'deleted' } },
    { $inc: { 'inbox.seq': 1, 'inbox.unread': 1 } },
    { session: unit.session, returnDocument: 'after', projection: { inbox: 1 } },
  );
  if (!owner) return;

  const notification = unit.insert(Notification, {
    recipientId: recipient.id,
    seq: owner.inbox.seq,
    kind,
    refId,
    textKey,
    params,
    fromId,
    read: false,
    createdAt: unit.now,
  });
  unit.emit(recipient.id, 'notification:new', notification);
}

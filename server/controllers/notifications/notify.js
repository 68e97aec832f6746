import { shouldAlert } from '#rules/alerts';
import { SECOND } from '#rules/durations';
import { Notification } from '../../models/Notification.js';
import { Parent } from '../../models/Parent.js';
import { Provider } from '../../models/Provider.js';

export const INBOX_OWNERS = { provider: Provider, parent: Parent };

export const TEXT_AFTER = 30 * SECOND;
const WORTH_A_TEXT = ['booking_requested', 'booking_cancelled'];

export const emptyInbox = () => ({ seq: 0, unread: 0, seenSeq: 0 });

/**
 * Stores a notification with its cause and sends it to the recipient's devices. Raising `seq`
 * inside the transaction orders the recipient's notifications and leaves no gaps. Its text shows
 * on lock screens, so `params` hold nothing about a child and no message or reason as typed.
 * `insist` alerts every device, whatever the settings.
 */
export async function notify(unit, recipient, notice, { insist = false } = {}) {
  const { kind, refId, textKey, params, fromId } = notice;
  const { actor, now, session } = unit;
  const owner = await INBOX_OWNERS[recipient.role].collection.findOneAndUpdate(
    { _id: recipient.id, status: { $ne: 'deleted' } },
    { $inc: { 'inbox.seq': 1, 'inbox.unread': 1 } },
    { session, returnDocument: 'after', projection: { inbox: 1, alerts: 1, timeZone: 1 } },
  );
  if (!owner) return;

  const mayText = recipient.role === 'provider' && WORTH_A_TEXT.includes(textKey);
  const notification = unit.insert(Notification, {
    ...(kind === 'request' && { _id: refId }),
    recipientId: recipient.id,
    seq: owner.inbox.seq,
    kind,
    refId,
    textKey,
    params,
    fromId,
    ...(actor.id === recipient.id && !insist && { deviceId: actor.deviceId }),
    alert: insist || shouldAlert(owner, notice, now),
    ...(mayText && { textDueAt: new Date(+now + TEXT_AFTER) }),
    read: false,
    createdAt: now,
  });
  unit.emit(recipient.id, 'notification:new', notification);
}

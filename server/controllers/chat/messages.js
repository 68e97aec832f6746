import { Conversation } from '../../models/Conversation.js';
import { Message, UNREAD_MESSAGES } from '../../models/Message.js';
import { Provider } from '../../models/Provider.js';
import { newId } from '../../utils/ids.js';
import { found, Refusal } from '../../utils/Refusal.js';
import { attachMedia } from '../media/attachments.js';
import { markReadWhere } from '../notifications/inbox.js';
import { notify } from '../notifications/notify.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import {
  findConversation,
  isReadOnly,
  requireMember,
  tellBoth,
  withConversation,
} from './conversations.js';

const OTHER_ROLE = { provider: 'parent', parent: 'provider' };
const PREVIEW_LENGTH = 120;

export async function listMessages(actor, { id, ...query }) {
  requireMember(actor, id);
  const page = await readPage(Message, { conversationId: id }, query, { by: 'seq', unique: true });
  if (page.rows.length === 0) await findConversation(id);
  return presentPage(page);
}

export const readOwnMessage = async (actor, { id }) =>
  withId(found(await Message.collection.findOne({ _id: id, senderId: actor.id })));

/** Home shows how many conversations hold something unread. */
function changeUnread(unit, { _id, providerId, unread }, role, change, more) {
  unit.update(Conversation, { _id }, { $inc: { [`unread.${role}`]: change }, ...more });
  const chats = Math.sign(unread[role] + change) - Math.sign(unread[role]);
  if (role === 'provider' && chats !== 0) {
    unit.update(Provider, { _id: providerId }, { $inc: { unreadChats: chats } });
  }
}

async function attachPhoto(unit, { providerId, parentId }, recordId, url) {
  const use = { recordId, readers: [providerId, parentId] };
  const photo = await attachMedia(unit, { url, field: 'imageUrl', kinds: ['image'], ...use });
  return photo.width / photo.height;
}

const previewOf = ({ _id, seq, senderRole, text, imageUrl, createdAt }) => ({
  id: _id,
  seq,
  senderRole,
  text: [...text].slice(0, PREVIEW_LENGTH).join(''),
  imageUrl,
  createdAt,
});

export const sendMessage = (actor, { id, clientId, text, imageUrl = null }) =>
  withConversation(actor, id, async (unit, conversation, provider) => {
    const identity = { conversationId: id, senderId: actor.id, clientId };
    const earlier = await Message.collection.findOne(identity, { session: unit.session });
    if (earlier) return withId(earlier);
    if (isReadOnly(conversation, unit.now)) {
      const values = conversation.providerLeft && { context: 'deleted' };
      throw new Refusal(409, 'chat_read_only', { values });
    }

    const _id = newId();
    const message = unit.insert(Message, {
      _id,
      ...identity,
      seq: (conversation.lastMessage?.seq ?? 0) + 1,
      senderRole: actor.role,
      text,
      imageUrl,
      imageRatio: imageUrl && (await attachPhoto(unit, conversation, _id, imageUrl)),
      read: false,
      createdAt: unit.now,
    });
    const role = OTHER_ROLE[actor.role];
    const latest = { lastMessage: previewOf(message), activeAt: unit.now };
    changeUnread(unit, conversation, role, 1, { $set: latest });
    tellBoth(unit, conversation, 'message:new', withId(message));

    // A notification can reach a lock screen, so it holds none of the message.
    const sender = actor.role === 'provider' ? provider : conversation.parent;
    const recipient = { role, id: conversation[`${role}Id`] };
    await notify(unit, recipient, {
      kind: 'message',
      refId: id,
      textKey: imageUrl ? 'message_photo' : 'message_text',
      params: { name: sender.displayName, messageSeq: message.seq },
      fromId: actor.id,
    });
    return withId(message);
  });

/** Marks the other member's messages as read up to `upToId`, and their notifications with them. */
export const markMessagesRead = (actor, { id, upToId }) =>
  withConversation(actor, id, async (unit, conversation) => {
    const { session } = unit;
    const { seq } = found(
      await Message.collection.findOne({ _id: upToId, conversationId: id }, { session }),
    );
    const { modifiedCount } = await Message.collection.updateMany(
      { conversationId: id, senderRole: OTHER_ROLE[actor.role], seq: { $lte: seq }, read: false },
      { $set: { read: true } },
      { session, hint: UNREAD_MESSAGES },
    );
    if (modifiedCount === 0) return;

    changeUnread(unit, conversation, actor.role, -modifiedCount);
    const mark = { conversationId: id, upToId, upToSeq: seq, readerRole: actor.role };
    tellBoth(unit, conversation, 'message:read', mark);
    await markReadWhere(unit, { refId: id, 'params.messageSeq': { $lte: seq } });
  });

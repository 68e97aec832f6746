import { DAY } from '#rules/durations';
import { valuesOf } from '../../database/valuesOf.js';
import { Conversation, noMessages, pairOf } from '../../models/Conversation.js';
import { Message } from '../../models/Message.js';
import { found } from '../../utils/Refusal.js';
import { presentWithProviders } from '../bookings/withProviders.js';
import { detachMedia } from '../media/attachments.js';
import { readPage } from '../support/paging.js';
import { withProvider } from '../support/transactions.js';

const OPEN_AFTER_LAST_BOOKING = 14 * DAY;

const closingOf = ({ lastBookingEnd }) => new Date(+lastBookingEnd + OPEN_AFTER_LAST_BOOKING);

export const isReadOnly = (conversation, now) =>
  Boolean(conversation.providerLeft) || closingOf(conversation) <= now;

const presentConversation = (conversation, actor) => ({
  id: conversation._id,
  providerId: conversation.providerId,
  parentId: conversation.parentId,
  parent: { id: conversation.parentId, ...conversation.parent },
  lastMessage: conversation.lastMessage,
  unreadCount: conversation.unread[actor.role],
  readOnly: isReadOnly(conversation, Date.now()),
  readOnlyAt: closingOf(conversation),
  activeAt: conversation.activeAt,
});

const presentAll = (conversations, actor) =>
  actor.role === 'parent'
    ? presentWithProviders(conversations, actor, presentConversation)
    : conversations.map((conversation) => presentConversation(conversation, actor));

/** A conversation's id names its two members, so a stranger is refused without a query. */
export function requireMember(actor, conversationId) {
  const pair = pairOf(conversationId);
  return found(pair[`${actor.role}Id`] === actor.id && pair);
}

export const findConversation = async (_id, session) =>
  found(await Conversation.collection.findOne({ _id }, { session }));

/** Runs `work(unit, conversation, provider)` for a member, in the order of the calls. */
export function withConversation(actor, id, work) {
  const run = async (unit, provider) =>
    work(unit, await findConversation(id, unit.session), provider);
  return withProvider(actor, requireMember(actor, id).providerId, run, { evenDeleted: true });
}

export function tellBoth(unit, { providerId, parentId }, name, payload) {
  for (const id of [providerId, parentId]) unit.emit(id, name, payload);
}

export async function listConversations(actor, query) {
  const own = { [`${actor.role}Id`]: actor.id };
  const { rows, nextCursor } = await readPage(Conversation, own, query, { by: 'activeAt' });
  return { items: await presentAll(rows, actor), nextCursor };
}

export async function readConversation(actor, { id }) {
  requireMember(actor, id);
  return (await presentAll([await findConversation(id)], actor))[0];
}

/** Empties and closes a provider's conversations. What parents wrote to them names them too. */
export async function removeChatsOf(unit, providerId) {
  const { session } = unit;
  const ids = await valuesOf(Conversation, '_id', { providerId }, session);
  const messages = { conversationId: { $in: ids } };
  const parentsPhotos = { ...messages, senderRole: 'parent', imageUrl: { $ne: null } };
  for (const photo of await Message.find(parentsPhotos, 'imageUrl', { session }).lean()) {
    detachMedia(unit, { url: photo.imageUrl, recordId: photo._id });
  }
  unit.remove(Message, messages);
  const closed = { $set: { ...noMessages(), providerLeft: true } };
  unit.update(Conversation, { providerId }, closed, { many: true });
}

import { Conversation, conversationIdOf } from '../../models/Conversation.js';

/** A pair's first booking opens their conversation, and each later one keeps it writable longer. */
export function openConversation(unit, booking) {
  const { providerId, parentId, end } = booking;
  unit.update(
    Conversation,
    { _id: conversationIdOf(booking) },
    { $setOnInsert: { providerId, parentId, activeAt: unit.now }, $max: { lastBookingEnd: end } },
    { upsert: true },
  );
}

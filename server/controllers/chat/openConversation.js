import { Conversation, conversationIdOf, noMessages } from '../../models/Conversation.js';

/** A pair's first booking opens their conversation, and each later one keeps it writable longer. */
export function openConversation(unit, booking) {
  const { providerId, parentId, parent, end } = booking;
  unit.update(
    Conversation,
    { _id: conversationIdOf(booking) },
    {
      $setOnInsert: { providerId, parentId, parent, activeAt: unit.now, ...noMessages() },
      $max: { lastBookingEnd: end },
    },
    { upsert: true },
  );
}

import { defineModel, Mixed } from './defineModel.js';

export const conversationIdOf = ({ providerId, parentId }) => `${providerId}-${parentId}`;

export function pairOf(conversationId) {
  const [providerId, parentId] = conversationId.split('-');
  return { providerId, parentId };
}

export const noMessages = () => ({
  lastMessage: null,
  unread: { provider: 0, parent: 0 },
});

/** One for each pair of provider and parent. It copies what its row in the list shows. */
export const Conversation = defineModel(
  'Conversation',
  {
    providerId: String,
    parentId: String,
    parent: { displayName: String, photoUrl: String },
    lastMessage: Mixed,
    unread: { provider: Number, parent: Number },
    lastBookingEnd: Date,
    providerLeft: Boolean,
    activeAt: Date,
  },
  [[{ providerId: 1, activeAt: 1, _id: 1 }], [{ parentId: 1, activeAt: 1, _id: 1 }]],
);

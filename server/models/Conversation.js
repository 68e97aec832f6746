import { defineModel } from './defineModel.js';

export const conversationIdOf = ({ providerId, parentId }) => `${providerId}-${parentId}`;

/** One for each pair of provider and parent. */
export const Conversation = defineModel(
  'Conversation',
  { providerId: String, parentId: String, lastBookingEnd: Date, activeAt: Date },
  [[{ providerId: 1, activeAt: 1, _id: 1 }], [{ parentId: 1, activeAt: 1, _id: 1 }]],
);

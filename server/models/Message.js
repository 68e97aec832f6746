import { defineModel } from './defineModel.js';

export const UNREAD_MESSAGES = { conversationId: 1, senderRole: 1, seq: 1 };

export const Message = defineModel(
  'Message',
  {
    conversationId: String,
    // Its place in the conversation, from 1. Clocks of different processes could disagree.
    seq: Number,
    senderId: String,
    senderRole: String,
    clientId: String,
    text: String,
    imageUrl: String,
    imageRatio: Number,
    read: Boolean,
    createdAt: Date,
  },
  [
    [{ conversationId: 1, seq: 1 }, { unique: true }],
    [{ conversationId: 1, senderId: 1, clientId: 1 }, { unique: true }],
    [UNREAD_MESSAGES, { partialFilterExpression: { read: false } }],
  ],
);

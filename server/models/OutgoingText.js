import { defineModel, Mixed } from './defineModel.js';

/** A text or e-mail that waits for the gateway. It holds no address: that is read when sending. */
export const OutgoingText = defineModel(
  'OutgoingText',
  {
    accountId: String,
    textKey: String,
    params: Mixed,
    attempts: Number,
    dueAt: Date,
    createdAt: Date,
  },
  [[{ dueAt: 1 }]],
);

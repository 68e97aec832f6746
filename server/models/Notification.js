import { defineModel, Mixed } from './defineModel.js';

export const Notification = defineModel(
  'Notification',
  {
    recipientId: String,
    seq: Number,
    kind: String,
    refId: String,
    // Worded as `notices.<textKey>` when it is read.
    textKey: String,
    params: Mixed,
    // The account whose name or words `params` hold, so that deleting it can find them.
    fromId: String,
    read: Boolean,
    createdAt: Date,
  },
  [[{ recipientId: 1, seq: 1 }, { unique: true }]],
);

import { defineModel, Mixed } from './defineModel.js';

export const UNREAD = { recipientId: 1, read: 1, seq: 1 };
export const AWAITING_TEXT = { recipientId: 1, textDueAt: 1 };

/** A request's notification has its booking's id, so that the answer finds it without a search. */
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
    // The recipient's own device, if that caused it.
    deviceId: String,
    alert: Boolean,
    // What became of a request.
    outcome: String,
    // When to text the recipient, unless it has been seen by then.
    textDueAt: Date,
    read: Boolean,
    createdAt: Date,
  },
  [
    [{ recipientId: 1, seq: 1 }, { unique: true }],
    [UNREAD, { partialFilterExpression: { read: false } }],
    [AWAITING_TEXT, { partialFilterExpression: { textDueAt: { $exists: true } } }],
    [{ textDueAt: 1 }, { sparse: true }],
  ],
);

import { defineModel, Mixed } from './defineModel.js';

// Only these can hold personal data: the rest are ids and hashes.
export const WITH_REPLY = { reply: { $exists: true } };

/** Proof that a call with an Idempotency-Key succeeded: the record it made, or else its reply. */
export const Receipt = defineModel(
  'Receipt',
  { accountId: String, fingerprint: String, recordId: String, reply: Mixed, purgeAt: Date },
  [[{ purgeAt: 1 }], [{ accountId: 1 }, { partialFilterExpression: WITH_REPLY }]],
);

import { defineModel, Mixed } from './defineModel.js';

/** Proof that a call with an Idempotency-Key succeeded: the record it made, or else its reply. */
export const Receipt = defineModel(
  'Receipt',
  { accountId: String, fingerprint: String, recordId: String, reply: Mixed, purgeAt: Date },
  [[{ purgeAt: 1 }]],
);

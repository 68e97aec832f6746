import { defineModel } from './defineModel.js';

/** One sign-in. `usedGeneration` is the newest of its refresh tokens that has been used. */
export const Device = defineModel(
  'Device',
  { accountId: String, usedGeneration: Number, purgeAt: Date },
  [[{ accountId: 1 }], [{ purgeAt: 1 }]],
);

/** A signed-out device, by its id, kept until its last access token has run out. */
export const Revocation = defineModel('Revocation', { purgeAt: Date }, [[{ purgeAt: 1 }]]);

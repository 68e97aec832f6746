import { defineModel } from './defineModel.js';

/** A phone or e-mail signed in under one role. Its id is also its Provider's or Parent's. */
export const Account = defineModel(
  'Account',
  { role: String, target: String, language: String, lockCount: Number, createdAt: Date },
  [[{ target: 1, role: 1 }, { unique: true }]],
);

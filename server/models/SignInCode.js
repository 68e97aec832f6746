import { defineModel } from './defineModel.js';

// Both are keyed by a keyed hash of the phone or e-mail, and so hold no personal data.

export const SignInCode = defineModel(
  'SignInCode',
  { codeHash: String, triesLeft: Number, sentAt: Date, purgeAt: Date },
  [[{ purgeAt: 1 }]],
);

export const WrongTry = defineModel('WrongTry', { times: [Date], purgeAt: Date }, [
  [{ purgeAt: 1 }],
]);

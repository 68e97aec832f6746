import { defineModel } from './defineModel.js';

export const BANK_DETAILS = {
  holderName: String,
  bankName: String,
  ibanMasked: String,
  ibanEncrypted: String,
};

export const BankAccount = defineModel(
  'BankAccount',
  { providerId: String, ...BANK_DETAILS, createdAt: Date },
  [[{ providerId: 1, createdAt: 1, _id: 1 }]],
);

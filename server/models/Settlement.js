import { OPEN_SETTLEMENT_STATUSES } from '#rules/ledger';
import { BANK_DETAILS } from './BankAccount.js';
import { defineModel, listOf } from './defineModel.js';

export const OPEN = { status: { $in: OPEN_SETTLEMENT_STATUSES } };

export const Settlement = defineModel(
  'Settlement',
  {
    providerId: String,
    amount: Number,
    currency: String,
    bankAccountId: String,
    // As it was when requested. Null once the provider's account is deleted.
    bankAccount: BANK_DETAILS,
    // The earnings behind it: those completed from `from` to `to`, both included.
    backing: { from: Date, to: Date, bookingCount: Number, earlyCount: Number },
    status: String,
    statusHistory: listOf({ status: String, at: Date }),
    reference: String,
    note: String,
    createdAt: Date,
    updatedAt: Date,
  },
  [
    [{ providerId: 1, createdAt: 1, _id: 1 }],
    [{ status: 1, createdAt: 1, _id: 1 }],
    [{ providerId: 1 }, { unique: true, partialFilterExpression: OPEN }],
  ],
);

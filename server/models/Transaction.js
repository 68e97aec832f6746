import { defineModel } from './defineModel.js';

export const BY_TIME = { providerId: 1, createdAt: 1, _id: 1 };
export const BY_TYPE = { providerId: 1, type: 1, createdAt: 1, _id: 1 };

/** A row of the ledger. Only its `balanceBucket` ever changes, and only from pending. */
export const Transaction = defineModel(
  'Transaction',
  {
    providerId: String,
    type: { type: String },
    amount: Number,
    currency: String,
    balanceBucket: String,
    createdAt: Date,
    releaseAt: Date,
    // An earning or refund copies what explains it, so that a page is one query.
    bookingId: String,
    parentId: String,
    parentName: String,
    start: Date,
    end: Date,
    gross: Number,
    fee: Number,
    minutes: Number,
    refundedAmount: Number,
    settlementId: String,
    reason: String,
  },
  [
    [BY_TIME],
    [BY_TYPE],
    [
      { providerId: 1, releaseAt: 1, _id: 1, amount: 1 },
      { partialFilterExpression: { balanceBucket: 'pending' } },
    ],
    [
      { providerId: 1, bookingId: 1 },
      { unique: true, partialFilterExpression: { type: 'earning' } },
    ],
  ],
);

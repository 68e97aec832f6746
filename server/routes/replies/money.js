import * as z from 'zod';

import { SETTLEMENT_STATUSES, TRANSACTION_TYPES } from '#rules/ledger';
import { PERIODS } from '#rules/periods';
import { count, day, flag, id, moment, money, named, text } from './common.js';

export const walletReply = named('Wallet', {
  available: money,
  pending: money,
  currency: text,
  minimum: money,
  nextReleaseAt: moment.nullable(),
});

export const releaseDayReply = z.object({ date: day, amount: money, count });

export const transactionReply = named('Transaction', {
  id,
  providerId: id,
  type: z.enum(TRANSACTION_TYPES),
  amount: money,
  currency: text,
  balanceBucket: z.enum(['pending', 'available']),
  createdAt: moment,
  ...z
    .object({
      releaseAt: moment,
      bookingId: id,
      parentId: id,
      parentName: text,
      start: moment,
      end: moment,
      gross: money,
      fee: money,
      minutes: count,
      refundedAmount: money,
      settlementId: id,
      reason: text,
    })
    .partial().shape,
});

export const earningsReply = named('Earnings', {
  period: z.enum(PERIODS),
  from: day,
  to: day,
  today: day,
  currency: text,
  net: money,
  gross: money,
  fees: money,
  count,
  minutes: count,
  buckets: z.array(z.object({ date: day, net: money, count })),
  previous: z.object({ from: day, to: day, net: money }),
});

export const expectedReply = named('ExpectedEarnings', { net: money, count });

const bankDetails = z.object({ holderName: text, bankName: text, ibanMasked: text });

export const bankAccountReply = named('BankAccount', {
  id,
  providerId: id,
  ...bankDetails.shape,
  createdAt: moment,
});

const status = z.enum(SETTLEMENT_STATUSES);

export const settlementReply = named('Settlement', {
  id,
  providerId: id,
  amount: money,
  currency: text,
  bankAccountId: id,
  bankAccount: bankDetails.nullable(),
  status,
  statusHistory: z.array(z.object({ status, at: moment })),
  reference: text.nullable(),
  note: text.nullable(),
  createdAt: moment,
  updatedAt: moment,
});

export const payoutBookingReply = named('PayoutBooking', {
  id,
  parentId: id,
  parentName: text.optional(),
  start: moment,
  end: moment,
  total: money,
  providerNet: money,
  completedAt: moment,
  completedEarly: flag,
});

export const payoutReply = named('Payout', {
  ...settlementReply.shape,
  provider: z.object({ id, displayName: text.optional(), status: text }),
  bookingCount: count,
  earlyCount: count,
  bookings: z.array(payoutBookingReply).meta({ description: 'The latest 20' }),
});

export const revealedPayoutReply = named('RevealedPayout', {
  ...payoutReply.shape,
  bankAccount: bankDetails.extend({ iban: text }).nullable(),
});

export const reconciliationReply = named('Reconciliation', {
  ok: flag,
  mismatches: z.array(
    z.object({
      providerId: id,
      currency: text,
      figure: text,
      stored: z.unknown(),
      expected: z.unknown(),
    }),
  ),
});

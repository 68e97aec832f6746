import * as z from 'zod';

import { adjustmentInput, settlementChangeInput } from '#rules/inputs/money';
import { SETTLEMENT_STATUSES } from '#rules/ledger';
import * as payouts from '../controllers/money/payouts.js';
import { reconcileBooks } from '../controllers/money/reconciliation.js';
import { readTransaction } from '../controllers/money/transactions.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { pageOf } from './replies/common.js';
import * as replies from './replies/money.js';

export const payoutRoutes = forRoles(
  ['operator'],
  [
    {
      on: 'GET /operator/settlements',
      summary: 'List settlements with the bookings behind them; an open status comes oldest first',
      query: pageQuery.extend({ status: z.enum(SETTLEMENT_STATUSES).optional() }),
      reply: pageOf(replies.payoutReply),
      run: payouts.listPayouts,
    },
    {
      on: 'GET /operator/settlements/:id',
      summary: 'Read a settlement with its full IBAN',
      reply: replies.revealedPayoutReply,
      refuses: { 409: ['iban_unreadable'] },
      run: payouts.revealPayout,
    },
    {
      on: 'GET /operator/settlements/:id/bookings',
      summary: 'List every booking behind a settlement',
      query: pageQuery,
      reply: pageOf(replies.payoutBookingReply),
      run: payouts.listPayoutBookings,
    },
    {
      on: 'PATCH /operator/settlements/:id',
      summary: 'Mark a settlement processing, paid with a reference, or rejected with a note',
      body: settlementChangeInput,
      reply: replies.settlementReply,
      refuses: { 409: ['settlement_move'] },
      run: payouts.moveSettlement,
    },
    {
      on: 'POST /operator/adjustments',
      summary: 'Correct an available balance by a signed amount, with a reason',
      body: adjustmentInput,
      reply: replies.transactionReply,
      status: 201,
      refuses: { 422: ['balance_too_large'] },
      run: payouts.adjustWallet,
      reread: readTransaction,
    },
    {
      on: 'GET /operator/reconciliation',
      summary: 'Check every wallet and stored total against the rows',
      reply: replies.reconciliationReply,
      run: reconcileBooks,
    },
  ],
);

import { pipeline } from 'node:stream/promises';

import * as z from 'zod';

import { instant, localDate } from '#rules/inputs/fields';
import { bankAccountInput, settlementInput } from '#rules/inputs/money';
import { TRANSACTION_TYPES } from '#rules/ledger';
import { PERIODS } from '#rules/periods';
import * as bankAccounts from '../controllers/money/bankAccounts.js';
import { readEarnings, readExpectedEarnings } from '../controllers/money/earnings.js';
import * as settlements from '../controllers/money/settlements.js';
import { openStatement } from '../controllers/money/statement.js';
import { statementAsCsv } from '../controllers/money/statementCsv.js';
import { statementAsPage } from '../controllers/money/statementPage.js';
import { listTransactions, readTransaction } from '../controllers/money/transactions.js';
import { listReleases, readWallet } from '../controllers/money/wallet.js';
import { pageQuery } from '../controllers/support/paging.js';
import { limitBankAccounts } from '../middleware/rateLimits.js';
import { forRoles } from './mountRoutes.js';
import { moment, pageOf } from './replies/common.js';
import * as replies from './replies/money.js';

const bound = z.union([localDate, instant]).optional().meta({
  description: 'A local date, which counts in full, or an instant: `from` included, `to` not',
});

const statementRoute = (extension, summary, stagesOf) => ({
  on: `GET /statements/:month.${extension}`,
  summary,
  produces: `text/${extension}`,
  refuses: { 422: ['month_format'] },
  run: openStatement,
  async send(statement, req, res) {
    res.attachment(`statement-${statement.month}.${extension}`);
    await pipeline(...stagesOf(statement), res).catch((error) => {
      // A reader who leaves mid-download is no fault.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  },
});

export const moneyRoutes = forRoles(
  ['provider'],
  [
    {
      on: 'GET /wallet',
      summary: 'Read the balances',
      reply: replies.walletReply,
      run: readWallet,
    },
    {
      on: 'GET /wallet/releases',
      summary:
        'List pending earnings, soonest first, their sums by day, and when the minimum is reached',
      query: pageQuery,
      reply: pageOf(replies.transactionReply, {
        days: z.array(replies.releaseDayReply),
        minimumReachedAt: moment.nullable(),
      }),
      run: listReleases,
    },
    {
      on: 'GET /transactions',
      summary: 'List transactions, newest first. A local date as a bound counts in full',
      query: pageQuery.extend({
        type: z.enum(TRANSACTION_TYPES).optional(),
        from: bound,
        to: bound,
      }),
      reply: pageOf(replies.transactionReply),
      run: listTransactions,
    },
    {
      on: 'GET /transactions/:id',
      summary: 'Read a transaction',
      reply: replies.transactionReply,
      run: readTransaction,
    },
    {
      on: 'GET /earnings',
      summary: 'Earnings in the week, month or year around a local date, today by default',
      query: z.object({ period: z.enum(PERIODS).default('month'), date: localDate.optional() }),
      reply: replies.earningsReply,
      run: readEarnings,
    },
    {
      on: 'GET /earnings/expected',
      summary: 'What accepted and active bookings will bring',
      reply: replies.expectedReply,
      run: readExpectedEarnings,
    },
    statementRoute('csv', 'The statement of a month, YYYY-MM, for a spreadsheet', statementAsCsv),
    statementRoute('html', 'The statement of a month, YYYY-MM, for printing', statementAsPage),
    {
      on: 'GET /bank-accounts',
      summary: 'List bank accounts, newest first',
      query: pageQuery,
      reply: pageOf(replies.bankAccountReply),
      run: bankAccounts.listBankAccounts,
    },
    {
      on: 'POST /bank-accounts',
      summary: 'Add a bank account, and tell the account’s phone or e-mail',
      before: limitBankAccounts,
      body: bankAccountInput,
      reply: replies.bankAccountReply,
      status: 201,
      refuses: { 409: ['too_many_records'] },
      run: bankAccounts.addBankAccount,
      reread: bankAccounts.readBankAccount,
    },
    {
      on: 'DELETE /bank-accounts/:id',
      summary: 'Remove a bank account. Settlements keep their copy',
      run: bankAccounts.removeBankAccount,
    },
    {
      on: 'GET /settlements',
      summary: 'List settlements, newest first',
      query: pageQuery,
      reply: pageOf(replies.settlementReply),
      run: settlements.listSettlements,
    },
    {
      on: 'GET /settlements/:id',
      summary: 'Read a settlement',
      reply: replies.settlementReply,
      run: settlements.readSettlement,
    },
    {
      on: 'POST /settlements',
      summary: 'Request a settlement, which holds its amount',
      body: settlementInput,
      reply: replies.settlementReply,
      status: 201,
      refuses: { 409: ['settlement_open'], 422: ['below_minimum', 'insufficient_funds'] },
      run: settlements.requestSettlement,
      reread: settlements.readSettlement,
    },
  ],
);

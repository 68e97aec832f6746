import { localDate } from '#rules/inputs/fields';
import { kindOfRow } from '#rules/ledger';
import { toDecimalText } from '#rules/money';
import { startOfMonthAfter } from '#rules/periods';
import { localTimeOf, startOfLocalDate } from '#rules/zones';
import { MonthlyTotal } from '../../models/MonthlyTotal.js';
import { BY_TIME, Transaction } from '../../models/Transaction.js';
import { fieldRefusal } from '../../utils/Refusal.js';
import { readProvider, readTogether } from '../support/transactions.js';

const ROWS_AT_ONCE = 500;

export const TEXT_COLUMNS = ['date', 'type', 'details', 'reference'];
export const AMOUNT_COLUMNS = ['gross', 'fee', 'refunded', 'amount', 'balance'];

async function readOpening(providerId, month, session) {
  const provider = await readProvider(
    providerId,
    { displayName: 1, currency: 1, timeZone: 1 },
    session,
  );
  const earlier = await MonthlyTotal.collection
    .find({ providerId, month: { $lt: month } }, { projection: { movement: 1 }, session })
    .toArray();
  return { provider, opening: earlier.reduce((sum, { movement }) => sum + movement, 0) };
}

async function* readLines({ _id, timeZone, currency }, firstDay, opening, t) {
  const [$gte, $lt] = [0, 1].map(
    (months) => new Date(startOfLocalDate(startOfMonthAfter(firstDay, months), timeZone)),
  );
  const rows = Transaction.collection.find(
    { providerId: _id, createdAt: { $gte, $lt } },
    { sort: { createdAt: 1, _id: 1 }, hint: BY_TIME, batchSize: ROWS_AT_ONCE },
  );
  const typeNames = t('transactionTypes', { returnObjects: true });
  const decimal = (amount) => (amount === undefined ? undefined : toDecimalText(amount, currency));

  let balance = opening;
  yield { type: t('statement.opening'), balance: decimal(balance) };
  for await (const row of rows) {
    balance += row.amount;
    yield {
      date: localTimeOf(row.createdAt, timeZone),
      type: typeNames[kindOfRow(row)],
      details: row.parentName ?? row.reason,
      reference: row.bookingId ?? row.settlementId ?? row._id,
      gross: decimal(row.gross),
      fee: decimal(row.fee),
      refunded: decimal(row.refundedAmount),
      amount: decimal(row.amount),
      balance: decimal(balance),
    };
  }
  yield { type: t('statement.closing'), balance: decimal(balance) };
}

/** A local month's statement. Its `lines` are read from the database as they are consumed. */
export async function openStatement({ id, t }, { month }) {
  const firstDay = `${month}-01`;
  if (!localDate.safeParse(firstDay).success) throw fieldRefusal('month', 'month_format');
  const { provider, opening } = await readTogether((session) => readOpening(id, month, session));
  return { month, provider, t, lines: readLines(provider, firstDay, opening, t) };
}

import { bucketAt } from '#rules/ledger';
import { localDayOf } from '#rules/zones';
import { BY_TIME, BY_TYPE, Transaction } from '../../models/Transaction.js';
import { found } from '../../utils/Refusal.js';
import { presentPage, readPage } from '../support/paging.js';
import { readProvider } from '../support/transactions.js';

export const presentTransaction = ({ _id, ...row }, now) => ({
  id: _id,
  ...row,
  balanceBucket: bucketAt(row, now),
});

/** A bound is an instant, or a local date that counts in full. */
async function timeFilter(actor, { from, to }) {
  if (!from && !to) return {};
  const { timeZone } = await readProvider(actor.id, { timeZone: 1 });
  const edge = (bound, side) =>
    bound instanceof Date ? bound : new Date(localDayOf(bound, timeZone)[side]);
  return {
    createdAt: { ...(from && { $gte: edge(from, 'start') }), ...(to && { $lt: edge(to, 'end') }) },
  };
}

export async function listTransactions(actor, query) {
  const { type } = query;
  const filter = {
    providerId: actor.id,
    ...(type && { type }),
    ...(await timeFilter(actor, query)),
  };
  const order = { by: 'createdAt', hint: type ? BY_TYPE : BY_TIME };
  const page = await readPage(Transaction, filter, query, order);
  const now = Date.now();
  return presentPage(page, (row) => presentTransaction(row, now));
}

/** A provider reads their own rows, the operator anyone's. */
export async function readTransaction(actor, { id }) {
  const own = actor.role === 'provider' && { providerId: actor.id };
  const row = await Transaction.collection.findOne({ _id: id, ...own });
  return presentTransaction(found(row), Date.now());
}

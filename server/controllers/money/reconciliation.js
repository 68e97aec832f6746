import { isDeepStrictEqual } from 'node:util';

import { MonthlyTotal } from '../../models/MonthlyTotal.js';
import { Provider } from '../../models/Provider.js';
import { Settlement } from '../../models/Settlement.js';
import { Transaction } from '../../models/Transaction.js';
import { readTogether } from '../support/transactions.js';
import { recountTotals } from './totals.js';

const PROVIDERS_AT_ONCE = 4;

const where = (field, value, then, otherwise) => ({
  $cond: [{ $eq: [`$${field}`, value] }, then, otherwise],
});

const FROM_ROWS = {
  available: { $sum: where('balanceBucket', 'available', '$amount', 0) },
  pending: { $sum: where('balanceBucket', 'pending', '$amount', 0) },
  nextReleaseAt: { $min: where('balanceBucket', 'pending', '$releaseAt', null) },
  settlements: { $sum: where('type', 'settlement', { $subtract: [0, '$amount'] }, 0) },
};
const FROM_SETTLEMENTS = { settlements: { $sum: where('status', 'rejected', 0, '$amount') } };
const NO_BOOKS = { available: 0, pending: 0, nextReleaseAt: null, settlements: 0 };

/** Each figure that is stored for a provider, beside what the rows add up to. */
async function compareBooks(providerId, session) {
  const sumUp = (model, sums) =>
    model.collection
      .aggregate([{ $match: { providerId } }, { $group: { _id: null, ...sums } }], { session })
      .toArray();
  const provider = await Provider.collection.findOne({ _id: providerId }, { session });
  const [rows = NO_BOOKS] = await sumUp(Transaction, FROM_ROWS);
  const [settled] = await sumUp(Settlement, FROM_SETTLEMENTS);
  const stored = { ...NO_BOOKS, ...provider.wallet, ...settled };
  const pairs = Object.keys(NO_BOOKS).map((figure) => [figure, stored[figure], rows[figure]]);

  const recounted = await recountTotals(provider, session);
  const options = { projection: { _id: 0, providerId: 0 }, session };
  for await (const { month, ...sums } of MonthlyTotal.collection.find({ providerId }, options)) {
    pairs.push([`totals.${month}`, sums, recounted.get(month) ?? null]);
    recounted.delete(month);
  }
  for (const [month, sums] of recounted) pairs.push([`totals.${month}`, null, sums]);

  const { currency } = provider;
  return pairs
    .filter(([, kept, expected]) => !isDeepStrictEqual(kept, expected))
    .map(([figure, kept, expected]) => ({ providerId, currency, figure, stored: kept, expected }));
}

/** Checks each provider in a snapshot of its own, so it can run while money moves. */
export async function reconcileBooks() {
  const mismatches = await Provider.collection
    .find({}, { projection: { _id: 1 }, hint: { _id: 1 }, batchSize: 500 })
    .stream()
    .flatMap(({ _id }) => readTogether((session) => compareBooks(_id, session)), {
      concurrency: PROVIDERS_AT_ONCE,
    })
    .toArray();
  return { ok: mismatches.length === 0, mismatches };
}

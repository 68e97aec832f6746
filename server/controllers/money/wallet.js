import { minimumSettlement } from '#rules/ledger';
import { localDateOf } from '#rules/zones';
import { Transaction } from '../../models/Transaction.js';
import { presentPage, readPage } from '../support/paging.js';
import { readProvider, readTogether } from '../support/transactions.js';
import { presentTransaction } from './transactions.js';

const WALLET_FIELDS = { wallet: 1, currency: 1 };

export const SOONEST_FIRST = { releaseAt: 1, _id: 1 };

export const pendingOf = (providerId) => ({ providerId, balanceBucket: 'pending' });
export const dueAt = (id, now) => ({ ...pendingOf(id), releaseAt: { $lte: now } });
export const heldAt = (id, now) => ({ ...pendingOf(id), releaseAt: { $gt: now } });

export const hasDueEarnings = ({ wallet }, now) =>
  wallet.nextReleaseAt != null && wallet.nextReleaseAt <= now;

export const presentWallet = ({ wallet, currency }) => ({
  available: wallet.available,
  pending: wallet.pending,
  currency,
  minimum: minimumSettlement(currency),
  nextReleaseAt: wallet.nextReleaseAt ?? null,
});

const findHeld = (id, now, options) =>
  Transaction.collection.find(heldAt(id, now), {
    sort: SOONEST_FIRST,
    projection: { amount: 1, releaseAt: 1 },
    ...options,
  });

// The wallet and the rows must come from one snapshot: a sweep between them would lose a release.
async function readReleasedWallet(id, now, session) {
  const provider = await readProvider(id, WALLET_FIELDS, session);
  if (!hasDueEarnings(provider, now)) return presentWallet(provider);

  const sum = [{ $match: dueAt(id, now) }, { $group: { _id: null, due: { $sum: '$amount' } } }];
  const [{ due } = { due: 0 }] = await Transaction.collection.aggregate(sum, { session }).toArray();
  const [next] = await findHeld(id, now, { limit: 1, session }).toArray();
  const wallet = {
    available: provider.wallet.available + due,
    pending: provider.wallet.pending - due,
    nextReleaseAt: next?.releaseAt,
  };
  return presentWallet({ ...provider, wallet });
}

/** The wallet of a provider just read, with every release up to `now`, swept or not. */
export const walletAt = (provider, now) =>
  hasDueEarnings(provider, now)
    ? readTogether((session) => readReleasedWallet(provider._id, now, session))
    : presentWallet(provider);

export const readWallet = async (actor) =>
  walletAt(await readProvider(actor.id, WALLET_FIELDS), new Date());

/** The release that will bring a balance under the minimum up to it, if any will. */
async function findMinimumReachedAt(id, now, session) {
  let { available, minimum } = await readReleasedWallet(id, now, session);
  if (available >= minimum) return null;
  for await (const { amount, releaseAt } of findHeld(id, now, { session })) {
    available += amount;
    if (available >= minimum) return releaseAt;
  }
  return null;
}

/** What each of the provider's next days will release. */
async function sumReleasesByDay({ _id, timeZone }, now) {
  const days = new Map();
  for await (const { amount, releaseAt } of findHeld(_id, now)) {
    const date = localDateOf(releaseAt, timeZone);
    const sums = days.get(date) ?? { amount: 0, count: 0 };
    days.set(date, { date, amount: sums.amount + amount, count: sums.count + 1 });
  }
  return [...days.values()];
}

export async function listReleases(actor, query) {
  const now = new Date();
  const order = { by: 'releaseAt', ascending: true };
  const [page, provider] = await Promise.all([
    readPage(Transaction, heldAt(actor.id, now), query, order),
    readProvider(actor.id, { ...WALLET_FIELDS, timeZone: 1 }),
  ]);
  const isShort = provider.wallet.available < minimumSettlement(provider.currency);
  return {
    ...presentPage(page, (row) => presentTransaction(row, now)),
    days: query.cursor ? [] : await sumReleasesByDay(provider, now),
    minimumReachedAt: isShort
      ? await readTogether((session) => findMinimumReachedAt(actor.id, now, session))
      : null,
  };
}

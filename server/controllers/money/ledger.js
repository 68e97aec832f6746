// The only writer of transactions and wallets. Every function needs the provider's lock, and
// keeps `provider.wallet` up to date for the rest of the unit.
import { RELEASE_AFTER } from '#rules/ledger';
import { Provider } from '../../models/Provider.js';
import { Transaction } from '../../models/Transaction.js';
import { notify } from '../notifications/notify.js';
import { addToTotals } from './totals.js';
import { dueAt, hasDueEarnings, pendingOf, presentWallet, SOONEST_FIRST } from './wallet.js';

function saveWallet(unit, provider, wallet) {
  provider.wallet = wallet;
  unit.update(Provider, { _id: provider._id }, { $set: { wallet, currencyLocked: true } });
  // Between two batches of a release, readers already see more than is stored.
  if (!hasDueEarnings(provider, unit.now)) {
    unit.emit(provider._id, 'wallet:changed', presentWallet(provider));
  }
}

export const notifyOfMoney = (unit, { _id, currency }, textKey, refId, params) =>
  notify(
    unit,
    { id: _id, role: 'provider' },
    { kind: 'settlement', refId, textKey, params: { ...params, currency } },
  );

/** Stores the releases that readers already see: all of them, or the first `limit`. */
export async function releaseDueEarnings(unit, provider, limit = 0) {
  if (!hasDueEarnings(provider, unit.now)) return;
  const { session } = unit;
  const rows = Transaction.collection;
  const options = { sort: SOONEST_FIRST, projection: { amount: 1, releaseAt: 1 }, session };
  const due = await rows.find(dueAt(provider._id, unit.now), { ...options, limit }).toArray();
  const ids = due.map(({ _id }) => _id);
  const flip = { $set: { balanceBucket: 'available' } };
  await rows.updateMany({ _id: { $in: ids } }, flip, { session });
  const next = await rows.findOne(pendingOf(provider._id), options);

  const amount = due.reduce((sum, row) => sum + row.amount, 0);
  saveWallet(unit, provider, {
    available: provider.wallet.available + amount,
    pending: provider.wallet.pending - amount,
    nextReleaseAt: next?.releaseAt ?? null,
  });
  if (amount > 0) {
    await notifyOfMoney(unit, provider, 'earning_released', ids.at(-1), {
      amount,
      count: due.length,
    });
  }
}

/** Writes a row, pending if it has a `releaseAt`, and moves the wallet and totals with it. */
export async function postTransaction(unit, provider, fields) {
  await releaseDueEarnings(unit, provider);
  const row = unit.insert(Transaction, {
    providerId: provider._id,
    currency: provider.currency,
    balanceBucket: fields.releaseAt ? 'pending' : 'available',
    createdAt: unit.now,
    ...fields,
  });
  const { wallet } = provider;
  const releases = [wallet.nextReleaseAt, row.releaseAt].filter(Boolean);
  saveWallet(unit, provider, {
    ...wallet,
    [row.balanceBucket]: wallet[row.balanceBucket] + row.amount,
    nextReleaseAt: releases.sort((a, b) => a - b)[0] ?? null,
  });
  addToTotals(unit, provider, row);
  return row;
}

const ROWS_FOR_STATUS = {
  completed: ({ providerNet, total, platformFee, minutes }, now) => ({
    type: 'earning',
    amount: providerNet,
    gross: total,
    fee: platformFee,
    minutes,
    releaseAt: new Date(+now + RELEASE_AFTER),
  }),
  cancelled: ({ total }) => ({ type: 'refund', amount: 0, refundedAmount: total }),
};

/** Writes the row, if any, that a booking's new status calls for. */
export async function postBookingOutcome(unit, provider, booking) {
  const { _id, status, parentId, parent, start, end } = booking;
  const fields = ROWS_FOR_STATUS[status]?.(booking, unit.now);
  if (!fields) return;
  const about = { bookingId: _id, parentId, parentName: parent.displayName, start, end };
  await postTransaction(unit, provider, { ...fields, ...about });
}

// The operator's side of the books.
import { isOpenSettlement, SETTLEMENT_MOVES, SETTLEMENT_STATUSES } from '#rules/ledger';
import { MAX_AMOUNT } from '#rules/limits';
import { Provider } from '../../models/Provider.js';
import { Settlement } from '../../models/Settlement.js';
import { fieldRefusal, found, Refusal } from '../../utils/Refusal.js';
import { readPage, withId } from '../support/paging.js';
import { withProvider } from '../support/transactions.js';
import { readBacking } from './backing.js';
import { unsealIban } from './ibanCipher.js';
import { notifyOfMoney, postTransaction } from './ledger.js';
import { presentSettlement } from './settlements.js';
import { presentTransaction } from './transactions.js';

const FIRST_BOOKINGS = { limit: 20 };

const findSettlement = async (id, session) =>
  found(await Settlement.collection.findOne({ _id: id }, { session }));

async function presentPayouts(settlements) {
  const ids = settlements.map(({ providerId }) => providerId);
  const providers = await Provider.find({ _id: ids }, 'displayName status').lean();
  return Promise.all(
    settlements.map(async (settlement) => ({
      ...presentSettlement(settlement),
      provider: withId(providers.find(({ _id }) => _id === settlement.providerId)),
      bookingCount: settlement.backing.bookingCount,
      earlyCount: settlement.backing.earlyCount,
      bookings: (await readBacking(settlement, FIRST_BOOKINGS)).items,
    })),
  );
}

/** Settlements that wait for the operator come oldest first, others newest first. */
export async function listPayouts(actor, query) {
  const filter = { status: { $in: query.status ? [query.status] : SETTLEMENT_STATUSES } };
  const order = { by: 'createdAt', ascending: isOpenSettlement(query) };
  const { rows, nextCursor } = await readPage(Settlement, filter, query, order);
  return { items: await presentPayouts(rows), nextCursor };
}

/** The one place where an IBAN is shown in full. */
export async function revealPayout(actor, { id }) {
  const settlement = await findSettlement(id);
  const [payout] = await presentPayouts([settlement]);
  if (payout.bankAccount) {
    payout.bankAccount.iban = unsealIban(settlement.bankAccount.ibanEncrypted, payout.providerId);
  }
  return payout;
}

export const listPayoutBookings = async (actor, { id, ...query }) =>
  readBacking(await findSettlement(id), query);

export async function moveSettlement(actor, { id, status, reference, note }) {
  const { providerId } = await findSettlement(id);
  const move = async (unit, provider) => {
    const before = await findSettlement(id, unit.session);
    // A repeat is refused too, so that two operators cannot both take up one transfer.
    if (!SETTLEMENT_MOVES[before.status].includes(status)) {
      const values = { from: before.status, to: status };
      throw new Refusal(409, 'settlement_move', { values, details: { status: before.status } });
    }
    const changes = {
      status,
      statusHistory: [...before.statusHistory, { status, at: unit.now }],
      reference: reference || before.reference,
      note: note || before.note,
      updatedAt: unit.now,
    };
    unit.update(Settlement, { _id: id }, { $set: changes });
    const { amount } = before;
    if (status === 'rejected') {
      await postTransaction(unit, provider, { type: 'settlement', amount, settlementId: id });
    }
    unit.emit(providerId, 'settlement:changed', { id, status });
    await notifyOfMoney(unit, provider, `settlement_${status}`, id, { amount });
    return presentSettlement({ ...before, ...changes });
  };
  return withProvider(actor, providerId, move, { evenDeleted: true });
}

export function adjustWallet(actor, { providerId, type, amount, reason }) {
  const adjust = async (unit, provider) => {
    if (Math.abs(provider.wallet.available + amount) > MAX_AMOUNT) {
      throw fieldRefusal('amount', 'balance_too_large');
    }
    const row = await postTransaction(unit, provider, { type, amount, reason });
    const textKey = amount > 0 ? 'wallet_credited' : 'wallet_debited';
    await notifyOfMoney(unit, provider, textKey, row._id, { amount: Math.abs(amount) });
    return presentTransaction(row, unit.now);
  };
  return withProvider(actor, providerId, adjust, { evenDeleted: true });
}

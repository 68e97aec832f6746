import { settlementRefusal } from '#rules/ledger';
import { wordMoney } from '#rules/moneyWords';
import { OPEN, Settlement } from '../../models/Settlement.js';
import { fieldRefusal, found, Refusal } from '../../utils/Refusal.js';
import { presentPage, readPage } from '../support/paging.js';
import { asProvider } from '../support/transactions.js';
import { findBacking } from './backing.js';
import { findOwnBankAccount, maskedDetails } from './bankAccounts.js';
import { postTransaction, releaseDueEarnings } from './ledger.js';
import { presentWallet } from './wallet.js';

export const presentSettlement = (settlement) => ({
  id: settlement._id,
  providerId: settlement.providerId,
  amount: settlement.amount,
  currency: settlement.currency,
  bankAccountId: settlement.bankAccountId,
  bankAccount: settlement.bankAccount && maskedDetails(settlement.bankAccount),
  status: settlement.status,
  statusHistory: settlement.statusHistory,
  reference: settlement.reference,
  note: settlement.note,
  createdAt: settlement.createdAt,
  updatedAt: settlement.updatedAt,
});

export const hasOpenSettlement = async (providerId, session) =>
  Boolean(await Settlement.collection.findOne({ providerId, ...OPEN }, { session }));

export async function listSettlements(actor, query) {
  const page = await readPage(Settlement, { providerId: actor.id }, query, { by: 'createdAt' });
  return presentPage(page, presentSettlement);
}

export const readSettlement = async (actor, { id }) =>
  presentSettlement(found(await Settlement.collection.findOne({ _id: id, providerId: actor.id })));

export const requestSettlement = (actor, { amount, bankAccountId }) =>
  asProvider(actor, async (unit, provider) => {
    const { currency } = provider;
    if (await hasOpenSettlement(actor.id, unit.session)) throw new Refusal(409, 'settlement_open');
    const account = await findOwnBankAccount(actor, bankAccountId, unit.session);
    await releaseDueEarnings(unit, provider);
    const refusal = settlementRefusal(amount, presentWallet(provider));
    if (refusal) {
      const limit = wordMoney(refusal.limit, currency, actor.language);
      throw fieldRefusal('amount', refusal.code, { limit });
    }

    const settlement = unit.insert(Settlement, {
      providerId: actor.id,
      amount,
      currency,
      bankAccountId,
      bankAccount: { ...maskedDetails(account), ibanEncrypted: account.ibanEncrypted },
      backing: await findBacking(unit, provider),
      status: 'requested',
      statusHistory: [{ status: 'requested', at: unit.now }],
      reference: null,
      note: null,
      createdAt: unit.now,
      updatedAt: unit.now,
    });
    const settlementId = settlement._id;
    await postTransaction(unit, provider, { type: 'settlement', amount: -amount, settlementId });
    unit.emit(actor.id, 'settlement:changed', { id: settlementId, status: 'requested' });
    return presentSettlement(settlement);
  });

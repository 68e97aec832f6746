import { maskIban } from '#rules/iban';
import { MAX_COUNT } from '#rules/limits';
import { BankAccount } from '../../models/BankAccount.js';
import { Settlement } from '../../models/Settlement.js';
import { found, requireRoom } from '../../utils/Refusal.js';
import { presentPage, readPage } from '../support/paging.js';
import { asProvider } from '../support/transactions.js';
import { queueText } from '../texts/queueText.js';
import { sealIban } from './ibanCipher.js';

export const maskedDetails = ({ holderName, bankName, ibanMasked }) => ({
  holderName,
  bankName,
  ibanMasked,
});

const presentBankAccount = (account) => ({
  id: account._id,
  providerId: account.providerId,
  ...maskedDetails(account),
  createdAt: account.createdAt,
});

export const findOwnBankAccount = async (actor, id, session) =>
  found(await BankAccount.collection.findOne({ _id: id, providerId: actor.id }, { session }));

export async function listBankAccounts(actor, query) {
  const page = await readPage(BankAccount, { providerId: actor.id }, query, { by: 'createdAt' });
  return presentPage(page, presentBankAccount);
}

export const readBankAccount = async (actor, { id }) =>
  presentBankAccount(await findOwnBankAccount(actor, id));

export const addBankAccount = (actor, { holderName, bankName, iban }) =>
  asProvider(actor, async (unit) => {
    const own = { providerId: actor.id };
    const count = await BankAccount.countDocuments(own).session(unit.session);
    requireRoom(count + 1, MAX_COUNT.bankAccounts);
    const account = unit.insert(BankAccount, {
      ...own,
      holderName,
      bankName,
      ibanMasked: maskIban(iban),
      ibanEncrypted: sealIban(iban, actor.id),
      createdAt: unit.now,
    });
    // The notice warns of a stolen sign-in, so it holds no words that the caller typed.
    const params = { ending: iban.slice(-4) };
    queueText(unit, actor.id, { textKey: 'bank_account_added', params });
    return presentBankAccount(account);
  });

export const removeBankAccount = (actor, { id }) =>
  asProvider(actor, async (unit) => {
    await findOwnBankAccount(actor, id, unit.session);
    unit.remove(BankAccount, { _id: id });
  });

/** For account deletion: removes bank accounts and their copies on settlements. The books stay. */
export function removeBankDetails(unit, providerId) {
  unit.remove(BankAccount, { providerId });
  unit.update(Settlement, { providerId }, { $set: { bankAccount: null } }, { many: true });
}

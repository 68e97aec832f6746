import { settings } from '../../config/settings.js';
import { BankAccount } from '../../models/BankAccount.js';
import { Settlement } from '../../models/Settlement.js';
import { log } from '../../utils/log.js';
import { openWithOldKey, sealIban } from './ibanCipher.js';

// Bank accounts come first, since a new settlement copies from one.
const SEALED_FIELDS = [
  [BankAccount, 'ibanEncrypted'],
  [Settlement, 'bankAccount.ibanEncrypted'],
];

/** Moves every stored IBAN from OLD_BANK_KEY to BANK_KEY. */
export async function resealIbans() {
  if (!settings.oldBankKey) return;
  let moved = 0;
  for (const [{ collection }, field] of SEALED_FIELDS) {
    const projection = { providerId: 1, sealed: `$${field}` };
    const rows = collection.find({ [field]: { $exists: true } }, { projection });
    for await (const { _id, providerId, sealed } of rows) {
      const iban = openWithOldKey(sealed, providerId);
      if (!iban) continue;
      // By its old value, so that details which a deletion has just removed stay removed.
      const resealed = { $set: { [field]: sealIban(iban, providerId) } };
      await collection.updateOne({ _id, [field]: sealed }, resealed);
      moved += 1;
    }
  }
  log.warn(`IBANs moved from OLD_BANK_KEY: ${moved}. Remove it once a start reports 0`);
}

import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { settings } from '../../config/settings.js';
import { Refusal } from '../../utils/Refusal.js';

const CIPHER = 'aes-256-gcm';
const TAG = { authTagLength: 16 };
const [key, oldKey] = [settings.bankKey, settings.oldBankKey].map(
  (secret) => secret && Buffer.from(hkdfSync('sha256', secret, '', 'iban', 32)),
);

/** Bound to its provider, so a sealed IBAN copied into another's record does not open. */
export function sealIban(iban, providerId) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce, TAG).setAAD(Buffer.from(providerId));
  const sealed = Buffer.concat([cipher.update(iban), cipher.final()]);
  return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

/** The IBAN, or null if this key does not open it. */
function openWith(someKey, text, providerId) {
  const [nonce, sealed, tag] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(CIPHER, someKey, nonce, TAG);
    decipher.setAAD(Buffer.from(providerId)).setAuthTag(tag);
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    return null;
  }
}

export const openWithOldKey = (text, providerId) => oldKey && openWith(oldKey, text, providerId);

export function unsealIban(text, providerId) {
  const iban = openWith(key, text, providerId) ?? openWithOldKey(text, providerId);
  if (!iban) throw new Refusal(409, 'iban_unreadable');
  return iban;
}

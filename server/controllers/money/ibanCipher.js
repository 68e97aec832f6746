import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { settings } from '../../config/settings.js';
import { Refusal } from '../../utils/Refusal.js';

const CIPHER = 'aes-256-gcm';
const TAG = { authTagLength: 16 };
const key = Buffer.from(hkdfSync('sha256', settings.bankKey, '', 'iban', 32));

/** Bound to its provider, so a sealed IBAN copied into another's record does not open. */
export function sealIban(iban, providerId) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce, TAG).setAAD(Buffer.from(providerId));
  const sealed = Buffer.concat([cipher.update(iban), cipher.final()]);
  return [nonce, sealed, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function unsealIban(text, providerId) {
  const [nonce, sealed, tag] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(CIPHER, key, nonce, TAG);
    decipher.setAAD(Buffer.from(providerId)).setAuthTag(tag);
    return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
  } catch {
    throw new Refusal(409, 'iban_unreadable');
  }
}

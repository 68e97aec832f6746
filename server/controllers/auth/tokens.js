import { createHmac, createSecretKey, randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { DAY, MINUTE, SECOND } from '#rules/durations';
import { settings } from '../../config/settings.js';

export const TOKEN_LIFE = { access: 15 * MINUTE, refresh: 60 * DAY, link: 5 * MINUTE };

// A KeyObject verifies forty times faster than the same secret as a string.
const key = createSecretKey(Buffer.from(settings.jwtSecret));

export const keyedHash = (text) => createHmac('sha256', key).update(text).digest('base64url');

export const signToken = (use, claims) =>
  jwt.sign({ ...claims, use }, key, { expiresIn: TOKEN_LIFE[use] / SECOND, jwtid: randomUUID() });

/** The claims of a valid, unexpired token that was signed for `use`, or null. */
export function readToken(use, token) {
  try {
    const claims = jwt.verify(token, key, { algorithms: ['HS256'] });
    return claims.use === use ? claims : null;
  } catch {
    return null;
  }
}

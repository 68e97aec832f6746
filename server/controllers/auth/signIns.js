import { settings } from '../../config/settings.js';
import { Account } from '../../models/Account.js';
import { Device } from '../../models/Device.js';
import { Parent } from '../../models/Parent.js';
import { Provider } from '../../models/Provider.js';
import { readContact } from '../../utils/contacts.js';
import { log } from '../../utils/log.js';
import { Refusal } from '../../utils/Refusal.js';
import { transact } from '../support/transactions.js';
import { isRevoked, rememberRevoked, revokeDevices } from './revocations.js';
import { readToken, signToken, TOKEN_LIFE } from './tokens.js';

const PROFILES = { provider: Provider, parent: Parent };
const operators = new Set(settings.operators.map(readContact));
if (operators.has(null)) log.warn('An entry of OPERATORS is no phone or e-mail, and is ignored');

export const maySignInAs = (role, target) => role !== 'operator' || operators.has(target);

const deviceExpiry = () => new Date(Date.now() + TOKEN_LIFE.refresh);

function issueTokens({ _id, role }, deviceId, generation) {
  const claims = { sub: _id, role, device: deviceId };
  return {
    accessToken: signToken('access', claims),
    refreshToken: signToken('refresh', { ...claims, generation }),
    accountId: _id,
  };
}

/** Who an access token belongs to. */
export function identify(accessToken) {
  const claims = readToken('access', accessToken);
  if (!claims || isRevoked(claims.device)) throw new Refusal(401, 'unauthenticated');
  return { id: claims.sub, role: claims.role, deviceId: claims.device, until: claims.exp * 1000 };
}

export async function openSignIn({ language }, { role, target }) {
  const account = await Account.findOneAndUpdate(
    { target, role },
    { $set: { language }, $setOnInsert: { createdAt: new Date() } },
    { upsert: true, returnDocument: 'after' },
  ).lean();
  const device = await Device.create({
    accountId: account._id,
    usedGeneration: 0,
    purgeAt: deviceExpiry(),
  });
  const isNew = role in PROFILES && !(await PROFILES[role].exists({ _id: account._id }));
  return { ...issueTokens(account, device._id, 1), isNew };
}

async function endSignIn(actor, { sub, device }) {
  const filter = { _id: device, accountId: sub };
  rememberRevoked(await transact(actor, (unit) => revokeDevices(unit, filter)));
}

/**
 * A refresh token works until its successor is used, so a lost reply is harmless. An older one
 * can only be a copy, and ends the device's sign-in.
 */
export async function renewSignIn(actor, { refreshToken }) {
  const claims = readToken('refresh', refreshToken);
  if (!claims) throw new Refusal(401, 'unauthenticated');

  const { sub, device, generation } = claims;
  const current = await Device.findOneAndUpdate(
    { _id: device, usedGeneration: { $lte: generation } },
    { usedGeneration: generation, purgeAt: deviceExpiry() },
  ).lean();
  const account = current && (await Account.findById(sub).lean());
  if (account && maySignInAs(account.role, account.target)) {
    return issueTokens(account, device, generation + 1);
  }
  await endSignIn(actor, claims);
  throw new Refusal(401, 'unauthenticated');
}

export async function closeSignIn(actor, { refreshToken }) {
  const claims = readToken('refresh', refreshToken);
  if (claims) await endSignIn(actor, claims);
}

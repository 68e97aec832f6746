import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';

import { settings } from '../config/settings.js';
import { keyedHash, readToken } from '../controllers/auth/tokens.js';
import { connection } from '../database/connection.js';
import { unlessOutage } from '../database/outages.js';
import { tooSoon } from '../utils/Refusal.js';

const perMinute = () => new RateLimiterMemory({ points: settings.requestsPerMinute, duration: 60 });
const perHour = (points) => new RateLimiterMemory({ points, duration: 60 * 60 });

// Wherever a token names the caller, that is who is counted: a whole city can share one address.
const callsPerAccount = perMinute();
const handshakesPerAccount = perMinute();
const linkReadsPerAccount = perMinute();
// By device, or the refresh token of a signed-out one could use up the others' allowance.
const renewalsPerDevice = perMinute();
// Each sends a text, which costs the operator as much as a code does.
const bankAccountsPerAccount = perHour(settings.codesPerIpPerHour);
// Each try leaves a row for its phone or e-mail, even one that never had a code.
const triesPerAddress = perHour(settings.codesPerIpPerHour * 10);
let codesPerAddress;

/** The sign-in limit is kept in the database, where it holds across processes. */
export async function prepareRateLimits() {
  codesPerAddress = new RateLimiterMongo({
    storeClient: connection,
    tableName: 'codelimits',
    points: settings.codesPerIpPerHour,
    duration: 60 * 60,
    // Until its unique index exists, parallel calls are counted apart.
    disableIndexesCreation: true,
  });
  await codesPerAddress.createIndexes();
}

const spend = (limiter, key) =>
  limiter.consume(key).catch((refused) => {
    if (!(refused instanceof RateLimiterRes)) throw refused;
    throw tooSoon('too_fast', refused.msBeforeNext);
  });

/** An IPv6 subscriber can use any address of its /64, so that counts as one. */
function networkOf({ ip }) {
  if (!ipaddr.isValid(ip)) return String(ip);
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

// A token that is not valid names nobody, and its route refuses it without a query.
const limitBy = (limiter, keyOf) => async (req, res, next) => {
  const key = keyOf(req);
  if (key) await spend(limiter, key);
  next();
};

/** Calls and socket events draw on one allowance. */
export const spendCall = (actor) => spend(callsPerAccount, actor.id);
export const spendHandshake = (actor) => spend(handshakesPerAccount, actor.id);

export const limitCalls = limitBy(callsPerAccount, ({ actor }) => actor.id);
export const limitBankAccounts = limitBy(bankAccountsPerAccount, ({ actor }) => actor.id);
export const limitTries = limitBy(triesPerAddress, networkOf);
export const limitRenewals = limitBy(
  renewalsPerDevice,
  ({ body }) => readToken('refresh', body?.refreshToken)?.device,
);
export const limitLinkReads = limitBy(
  linkReadsPerAccount,
  ({ query }) => readToken('link', query.token)?.reader.id,
);

export async function limitCodes(req, res, next) {
  await unlessOutage(() => spend(codesPerAddress, keyedHash(`address ${networkOf(req)}`)));
  next();
}

import { RateLimiterMemory, RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';

import { settings } from '../config/settings.js';
import { keyedHash } from '../controllers/auth/tokens.js';
import { connection } from '../database/connection.js';
import { unlessOutage } from '../database/outages.js';
import { tooSoon } from '../utils/Refusal.js';

const callsPerAccount = new RateLimiterMemory({ points: settings.requestsPerMinute, duration: 60 });
// Each try leaves a row for its phone or e-mail, even one that never had a code.
const triesPerAddress = new RateLimiterMemory({
  points: settings.codesPerIpPerHour * 10,
  duration: 60 * 60,
});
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

/** Calls and socket events draw on one allowance. */
export const spendCall = (actor) => spend(callsPerAccount, actor.id);

export async function limitCalls(req, res, next) {
  await spendCall(req.actor);
  next();
}

export async function limitTries(req, res, next) {
  await spend(triesPerAddress, req.ip);
  next();
}

export async function limitCodes(req, res, next) {
  await unlessOutage(() => spend(codesPerAddress, keyedHash(`address ${req.ip}`)));
  next();
}

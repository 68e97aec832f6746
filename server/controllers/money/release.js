import { setTimeout as sleep } from 'node:timers/promises';

import { Provider } from '../../models/Provider.js';
import { sweepProviders } from '../support/sweeps.js';
import { releaseDueEarnings } from './ledger.js';

const PROVIDERS_PER_ROUND = 20;
const EARNINGS_PER_TRANSACTION = 200;
const REST_PER_WORK = 3;
const LONGEST_REST = 2000;

/** No reader waits for this, so it rests between rounds and leaves the database to callers. */
export async function releaseEarnings() {
  const startedAt = performance.now();
  const progressed = await sweepProviders(
    Provider,
    { 'wallet.nextReleaseAt': { $lte: new Date() } },
    (unit, provider) => releaseDueEarnings(unit, provider, EARNINGS_PER_TRANSACTION),
    '_id',
    PROVIDERS_PER_ROUND,
  );
  const worked = performance.now() - startedAt;
  if (progressed) await sleep(Math.min(worked * REST_PER_WORK, LONGEST_REST));
  return progressed;
}

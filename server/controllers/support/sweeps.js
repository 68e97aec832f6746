import { log } from '../../utils/log.js';
import { SYSTEM, withProvider } from './transactions.js';

const ROWS_PER_SWEEP = 500;

/**
 * Runs `work(unit, provider)` once for each provider with rows of `model` that match `due`.
 * `work` looks again under the lock, so two processes may sweep at once. Resolves to whether it
 * got anything done, in which case more may be waiting.
 */
export async function sweepProviders(
  model,
  due,
  work,
  field = 'providerId',
  limit = ROWS_PER_SWEEP,
) {
  const rows = await model.find(due, field).limit(limit).lean();
  let progressed = false;
  for (const providerId of new Set(rows.map((row) => row[field]))) {
    // One provider's failure must not hold up the others.
    await withProvider(SYSTEM, providerId, work, { evenDeleted: true }).then(
      () => (progressed = true),
      (error) => log.warn({ err: error, providerId }, 'Due work failed'),
    );
  }
  return progressed;
}

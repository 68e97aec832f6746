import AsyncLock from 'async-lock';

import { runUnitOfWork } from '../../database/unitOfWork.js';
import { Provider } from '../../models/Provider.js';
import { found } from '../../utils/Refusal.js';

/** The actor behind due work. */
export const SYSTEM = { role: 'system' };

const queues = new AsyncLock({ maxPending: Infinity });

export const liveProvider = (id) => ({ _id: id, status: { $ne: 'deleted' } });

/**
 * Runs `work(unit)` in a transaction. An actor's `riders` (an idempotency receipt, an audit
 * entry) are written with the first transaction that commits.
 */
export async function transact(actor, work, waitingSince) {
  const result = await runUnitOfWork(async (unit) => {
    unit.actor = actor;
    const outcome = await work(unit);
    actor.riders?.forEach((ride) => ride(unit, outcome));
    return outcome;
  }, waitingSince);
  actor.riders?.splice(0);
  return result;
}

/**
 * Runs `work(unit, provider)` as the only writer of that provider's bookings, hours and money.
 * A transaction alone would let two accepts both see a free place. Writing the provider first
 * makes them conflict, on any process; the queue in front only saves retries.
 */
export function withProvider(actor, providerId, work, { evenDeleted = false } = {}) {
  const filter = evenDeleted ? { _id: providerId } : liveProvider(providerId);
  const waitingSince = performance.now();
  return queues.acquire(providerId, () =>
    transact(
      actor,
      async (unit) => {
        const provider = await Provider.collection.findOneAndUpdate(
          filter,
          { $inc: { lockCount: 1 } },
          { session: unit.session },
        );
        return work(unit, found(provider));
      },
      waitingSince,
    ),
  );
}

/** `withProvider` for a provider's own calls. */
export const asProvider = (actor, work) => withProvider(actor, actor.id, work);

/** Reads a provider without the lock. */
export const readProvider = async (id, projection, session) =>
  found(await Provider.collection.findOne(liveProvider(id), { projection, session }));

/** Runs `read(session)` on one snapshot, for reads that must agree with each other. */
export const readTogether = (read) => runUnitOfWork(({ session }) => read(session));

import AsyncLock from 'async-lock';

import { Account } from '../../models/Account.js';
import { Refusal } from '../../utils/Refusal.js';

const queues = new AsyncLock({ maxPending: Infinity });

/** Queues calls that will lock the account. That only saves retries, which a burst would pile up. */
export const inTurn = (actor, work) => queues.acquire(actor.id, work);

/**
 * Makes this unit conflict with every other that locks or deletes the actor's account, so that
 * what it reads of a family cannot change under it.
 */
export async function lockAccount({ actor, session }) {
  const { matchedCount } = await Account.collection.updateOne(
    { _id: actor.id },
    { $inc: { lockCount: 1 } },
    { session },
  );
  if (matchedCount === 0) throw new Refusal(401, 'unauthenticated');
}

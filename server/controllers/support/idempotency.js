import AsyncLock from 'async-lock';

import { DAY } from '#rules/durations';
import { Receipt } from '../../models/Receipt.js';
import { Refusal } from '../../utils/Refusal.js';
import { keyedHash } from '../auth/tokens.js';

const queues = new AsyncLock({ maxPending: Infinity });

// Keyed, or a stolen receipt would let someone test guesses at the IBAN in its request.
const digest = (value) => keyedHash(`receipt ${JSON.stringify(value)}`);

/**
 * Runs a call at most once for its key. The receipt commits with the call's own transaction, and
 * a repeat gets the record afresh from `reread`, or the stored reply where there is no record.
 */
export function runOnce(actor, { key, request, run, reread }) {
  const _id = digest([actor.id, key]);
  const fingerprint = digest(request);
  const findReceipt = () => Receipt.findOne({ _id, purgeAt: { $gt: new Date() } }).lean();

  function repeat(receipt) {
    if (receipt.fingerprint !== fingerprint) throw new Refusal(422, 'key_reused');
    return reread ? reread(actor, { id: receipt.recordId }) : receipt.reply;
  }

  actor.riders.push((unit, reply) => {
    const receipt = {
      accountId: actor.id,
      fingerprint,
      ...(reread ? { recordId: reply.id } : { reply }),
      purgeAt: new Date(+unit.now + DAY),
    };
    // An outdated receipt is replaced. A live one makes this a duplicate, which undoes the call.
    const outdated = { _id, purgeAt: { $lte: unit.now } };
    unit.update(Receipt, outdated, { $set: receipt }, { upsert: true });
  });

  return queues.acquire(_id, async () => {
    // A call that makes one record is one transaction, so its receipt alone can stop a repeat.
    const earlier = !reread && (await findReceipt());
    if (earlier) return repeat(earlier);
    try {
      return await run();
    } catch (error) {
      // The same call may have won before, or just now on another process.
      const winner = await findReceipt();
      if (winner) return repeat(winner);
      throw error;
    }
  });
}

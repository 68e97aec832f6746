import { newId } from '../utils/ids.js';
import { connection } from './connection.js';
import { unavailable, unlessOutage } from './outages.js';

export const OUTBOX = 'outbox';

const GIVE_UP_AFTER = 10_000;
const TRANSACTION = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority' } };

/**
 * One transaction. Reads and writes that need an answer pass `session` to Mongoose. `insert`,
 * `update` and `remove` are queued and sent together just before the commit, in one round trip:
 * they bypass Mongoose's defaults and casting, and reads in the same unit do not see them.
 */
class UnitOfWork {
  #writes = [];
  #events = [];

  constructor(session) {
    this.session = session;
    this.now = new Date();
  }

  #queue(collection, write) {
    this.#writes.push({ namespace: `${connection.name}.${collection}`, ...write });
  }

  /** Returns the document, with its new `_id`. */
  insert(model, fields) {
    const document = { _id: newId(), ...fields };
    this.#queue(model.collection.name, { name: 'insertOne', document });
    return document;
  }

  update(model, filter, update, { many = false, ...options } = {}) {
    const name = many ? 'updateMany' : 'updateOne';
    this.#queue(model.collection.name, { name, filter, update, ...options });
  }

  remove(model, filter) {
    this.#queue(model.collection.name, { name: 'deleteMany', filter });
  }

  /** Tells every device of an account, on any server process, once this unit has committed. */
  emit(to, name, payload) {
    this.#events.push({ to, name, payload });
  }

  async flush() {
    if (this.#events.length > 0) {
      // The change stream reads the insert from the oplog, so the row itself need not stay.
      const _id = newId();
      this.#queue(OUTBOX, { name: 'insertOne', document: { _id, events: this.#events } });
      this.#queue(OUTBOX, { name: 'deleteOne', filter: { _id } });
    }
    if (this.#writes.length === 0) return;
    try {
      await connection.getClient().bulkWrite(this.#writes, { session: this.session });
    } catch (error) {
      // The driver wraps a conflict in an error without the label that has the transaction retried.
      throw error.cause ?? error;
    }
  }
}

/**
 * Runs `work(unit)` atomically. It is run again after a conflict, so it must have no other effects.
 * A caller that queued first passes the `performance.now()` at which its wait began.
 */
export function runUnitOfWork(work, waitingSince = performance.now()) {
  let answered = false;

  async function attempt(session) {
    if (answered || performance.now() - waitingSince > GIVE_UP_AFTER) throw unavailable();
    const unit = new UnitOfWork(session);
    const result = await work(unit);
    await unit.flush();
    // Its caller has been told that it failed, so it must not commit once the database is back.
    if (answered) throw unavailable();
    return result;
  }

  return unlessOutage(() =>
    connection.getClient().withSession((session) => session.withTransaction(attempt, TRANSACTION)),
  ).finally(() => (answered = true));
}

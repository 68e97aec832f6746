import { newId } from '../utils/ids.js';
import { connection } from './connection.js';
import { memberChanges, unavailable, unlessOutage } from './outages.js';

export const OUTBOX = 'outbox';

// No longer than the driver lets an abort wait for its majority.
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
      if (error.cause) throw error.cause;
      // It keeps a failed write's code in a map, which the log would show as empty.
      for (const { code } of error.writeErrors?.values() ?? []) error.code = code;
      throw error;
    }
  }
}

/**
 * Runs `work(unit)` atomically. It is run again after a conflict, so it must have no other effects.
 * A caller that queued first passes the `performance.now()` at which its wait began.
 */
export function runUnitOfWork(work, waitingSince = performance.now()) {
  let answered = false;
  let changesBefore;
  const isOverdue = () => performance.now() - waitingSince > GIVE_UP_AFTER;

  async function attempt(session) {
    if (answered || isOverdue()) throw unavailable();
    changesBefore = memberChanges();
    const unit = new UnitOfWork(session);
    const result = await work(unit);
    await unit.flush();
    // Its caller has been told that it failed, so it must not commit once the database is back.
    if (answered) throw unavailable();
    return result;
  }

  // A transaction sees writes that have no majority yet. Its abort waits for one, but the driver
  // hides an abort that failed, and a refusal could then rest on a write that is rolled back.
  function doubt(error) {
    throw isOverdue() || memberChanges() !== changesBefore ? unavailable() : error;
  }

  return unlessOutage(() =>
    connection.getClient().withSession((session) => session.withTransaction(attempt, TRANSACTION)),
  )
    .catch(doubt)
    .finally(() => (answered = true));
}

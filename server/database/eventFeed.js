import { setTimeout as sleep } from 'node:timers/promises';

import { log } from '../utils/log.js';
import { connection } from './connection.js';
import { OUTBOX } from './unitOfWork.js';

const RETRY_AFTER = 250;
// InvalidResumeToken, ChangeStreamFatalError, ChangeStreamHistoryLost.
const PLACE_LOST = [260, 280, 286];
const INSERTS = [{ $match: { operationType: 'insert' } }, { $project: { fullDocument: 1 } }];

const currentPosition = async () => ({
  startAtOperationTime: (await connection.db.command({ ping: 1 })).operationTime,
});

/**
 * Calls `onEvent` for everything that any process emits, in commit order, across database
 * restarts. `onFreshStart` runs whenever earlier events are not coming: at first, and if the
 * feed's place in the oplog is lost. Resolves to a function that stops the feed.
 */
export async function followEvents({ onEvent, onFreshStart }) {
  let position;
  let stream;
  let stopped = false;

  async function startFresh() {
    const here = await currentPosition();
    await onFreshStart();
    position = here;
  }

  // An event that cannot be delivered would otherwise end the stream, and the rest of its commit.
  function pass(event) {
    try {
      onEvent(event);
    } catch (error) {
      log.error({ err: error, event: event.name }, 'An event could not be delivered');
    }
  }

  // Mongoose's own watch() does not survive a restart of the database.
  async function follow() {
    while (!stopped) {
      try {
        if (!position) await startFresh();
        stream = connection.db.collection(OUTBOX).watch(INSERTS, position);
        stream.on('resumeTokenChanged', (token) => (position = { startAfter: token }));
        for await (const { fullDocument } of stream) fullDocument.events.forEach(pass);
      } catch (error) {
        if (stopped) return;
        log.warn({ err: error }, 'The event feed was interrupted');
        if (PLACE_LOST.includes(error.code)) position = null;
      }
      await sleep(RETRY_AFTER);
    }
  }

  await startFresh();
  follow();
  return async () => {
    stopped = true;
    await stream?.close();
  };
}

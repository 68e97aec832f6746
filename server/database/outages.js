import { log } from '../utils/log.js';
import { Refusal } from '../utils/Refusal.js';

// A planned handover of the primary is over by then, and its calls only wait.
const GRACE = 1500;

const waiting = new Set();
let down = false;
let changes = 0;

export const unavailable = () => new Refusal(503, 'unavailable');

function declareOutage() {
  log.error('The database cannot be reached');
  down = true;
  for (const fail of waiting) fail(unavailable());
  waiting.clear();
}

/** Grows whenever a member comes, goes or takes another role. */
export const memberChanges = () => changes;

/** Follows the driver's heartbeats, which notice a frozen database as well as a dead one. */
export function watchForOutages(client) {
  let countdown;
  client.on('topologyDescriptionChanged', ({ newDescription }) => {
    changes += 1;
    if ([...newDescription.servers.values()].some((member) => member.isWritable)) {
      if (down) log.info('The database is back');
      clearTimeout(countdown);
      countdown = undefined;
      down = false;
    } else {
      countdown ??= setTimeout(declareOutage, GRACE).unref();
    }
  });
}

/**
 * The result of `work()`, or a 503 as soon as the database is out. Left to itself the driver
 * retries a commit for two minutes. What `work` had already sent may still take effect.
 */
export function unlessOutage(work) {
  if (down) return Promise.reject(unavailable());
  return new Promise((resolve, reject) => {
    waiting.add(reject);
    (async () => work())()
      .then(resolve, reject)
      .finally(() => waiting.delete(reject));
  });
}

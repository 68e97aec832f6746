import {
  fundedProvider,
  launchServer,
  operator,
  parentWithChildren,
} from '../server/test/support/index.js';
import { startReplicaSet } from '../server/test/support/replicaSet.js';

// Few providers, so that calls collide.
const CAPACITIES = [1, 1, 1, 2, 3];
const PARENTS = 8;
const OPENING_BALANCE = 0;
const WITHOUT_LOCK = ['--import', new URL('./withoutLock/preload.js', import.meta.url).href];

/** Starts the replica set and two servers, and signs everyone up. `defer` takes each clean-up. */
export async function setStage({ withoutLock }, defer) {
  const database = await startReplicaSet(3);
  defer(database.stop);
  const first = await launchServer({
    env: { MONGO_URL: database.url },
    nodeArgs: withoutLock ? WITHOUT_LOCK : [],
  });
  defer(first.stop);
  const [second, staff] = await Promise.all([first.sibling(), operator(first)]);
  const [providers, parents] = await Promise.all([
    Promise.all(CAPACITIES.map((capacity) => fundedProvider(first, OPENING_BALANCE, { capacity }))),
    Promise.all(Array.from({ length: PARENTS }, () => parentWithChildren(first))),
  ]);
  return { database, servers: [first, second], clock: first.clock, staff, providers, parents };
}

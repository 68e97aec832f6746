import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { mongo } from 'mongoose';

import { spawnMongod } from '../../database/local/mongod.js';
import { freePort } from '../../utils/freePort.js';
import { eventually } from './eventually.js';
import { temporaryFolder } from './server.js';

const NAME = 'childcare';
// A fifth of MongoDB's defaults or less, so that a failover costs seconds.
const QUICK_ELECTIONS = { electionTimeoutMillis: 2000, heartbeatIntervalMillis: 400 };

async function startMember(dbPath, parameters) {
  let port;
  const spawn = () => spawnMongod({ dbPath, port, replicaSet: NAME, cacheGb: 0.25, parameters });
  // Another test may take the port before mongod has it.
  let mongod = await eventually(async () => {
    port = await freePort();
    return spawn();
  });
  return {
    host: `127.0.0.1:${port}`,
    kill: () => mongod.kill(),
    // An outgoing connection may hold the port for a moment.
    start: async () => (mongod = await eventually(spawn, { timeout: 60_000 })),
    freeze: () => process.kill(mongod.pid, 'SIGSTOP'),
    thaw: () => process.kill(mongod.pid, 'SIGCONT'),
  };
}

/** Runs one command on one member, whatever its state. */
export async function askMember({ host }, command) {
  const client = new mongo.MongoClient(`mongodb://${host}`, { directConnection: true });
  try {
    return await client.db('admin').command(command);
  } finally {
    await client.close();
  }
}

/** A replica set on loopback whose `members` can be killed, started again, frozen and thawed. */
export async function startReplicaSet(size, parameters) {
  const folder = await temporaryFolder();
  const members = await Promise.all(
    Array.from({ length: size }, (_, index) =>
      startMember(join(folder, String(index)), parameters),
    ),
  );
  const hosts = members.map(({ host }) => host);
  await askMember(members[0], {
    replSetInitiate: {
      _id: NAME,
      members: hosts.map((host, _id) => ({ _id, host })),
      settings: QUICK_ELECTIONS,
    },
  });

  /** Waits until every member is a primary or a secondary, and resolves to the primary. */
  const primary = () =>
    eventually(
      async () => {
        const states = await Promise.all(members.map((member) => askMember(member, { hello: 1 })));
        const [leader, ...rivals] = members.filter((_, index) => !states[index].secondary);
        return !rivals.length && states.some((state) => state.isWritablePrimary) && leader;
      },
      { timeout: 90_000, interval: 200 },
    );
  await primary();

  const url = `mongodb://${hosts}/childcare?replicaSet=${NAME}`;
  const client = new mongo.MongoClient(url, { heartbeatFrequencyMS: 1000 });
  const countAborts = async () =>
    (await client.db().admin().serverStatus()).transactions.totalAborted;
  async function stop() {
    await client.close();
    await Promise.all(members.map((member) => member.kill()));
    await rm(folder, { recursive: true, force: true });
  }
  return { url, client, members, primary, countAborts, stop };
}

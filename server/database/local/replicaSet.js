import { setTimeout as sleep } from 'node:timers/promises';

import { mongo } from 'mongoose';

export const REPLICA_SET = 'childcare';
const USER = 'childcare';
const POLL_MS = 25;
const MAX_POLLS = 2400;

export const connectionUrl = (port, password) =>
  `mongodb://${USER}:${password}@127.0.0.1:${port}/childcare?replicaSet=${REPLICA_SET}&authSource=admin`;

// The key file's own identity works before any user exists, so no door is ever left open.
async function asMember({ port, key }, work) {
  const host = `127.0.0.1:${port}`;
  const client = new mongo.MongoClient(`mongodb://${host}`, {
    directConnection: true,
    auth: { username: '__system', password: key },
    authSource: 'local',
    serverSelectionTimeoutMS: 10_000,
  });
  const configuration = client.db('local').collection('system.replset');
  try {
    await work({ host, admin: client.db('admin'), configuration });
  } finally {
    await client.close();
  }
}

/**
 * Records a new port in the set's configuration, on a mongod started outside the set. A forced
 * reconfig would first call whatever now holds the old port, and wait 30 s for its answer.
 */
export const recordPort = (access) =>
  asMember(access, ({ host, configuration }) =>
    configuration.updateOne({}, { $set: { 'members.0.host': host } }),
  );

/** Makes a freshly spawned mongod the primary of a one-node set, with the server's user on it. */
export const prepareReplicaSet = (access) =>
  asMember(access, async ({ host, admin, configuration }) => {
    const stored = await configuration.findOne();
    if (!stored) {
      await admin.command({ replSetInitiate: { _id: REPLICA_SET, members: [{ _id: 0, host }] } });
    } else if (stored.members[0].host !== host) {
      throw Object.assign(new Error('its port has changed'), { wrongPort: true });
    }
    for (let poll = 0; !(await admin.command({ hello: 1 })).isWritablePrimary; poll += 1) {
      if (poll === MAX_POLLS) throw new Error('it never became primary');
      await sleep(POLL_MS);
    }
    const { users } = await admin.command({ usersInfo: USER });
    const action = users.length ? 'updateUser' : 'createUser';
    await admin.command({ [action]: USER, pwd: access.password, roles: ['root'] });
  });

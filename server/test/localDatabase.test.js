import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { mongo } from 'mongoose';

import { eventually, launchServer, ok, parentWithChildren } from './support/index.js';

const server = await launchServer({ env: { JWT_SECRET: '', BANK_KEY: '' } });
after(() => server.stop());
const parent = await parentWithChildren(server);

const databasePort = () => Number(new URL(server.mongoUrl).port);
const mongodPid = async () =>
  Number(await readFile(join(server.dataDir, 'mongo/mongod.lock'), 'utf8'));

/** Adds a child now, and returns a check that it is still there and that writes work. */
async function writeToKeep(name) {
  const { id } = await ok(parent.post('/parent/children', { name, birthDate: '2024-01-01' }));
  return async () => {
    const { items } = await ok(parent.get('/parent/children'));
    assert.equal(items.find((child) => child.id === id).name, name);
    return ok(parent.patch(`/parent/children/${id}`, { allergies: 'Eggs' }));
  };
}

function oneSentence(pattern) {
  return ({ exitCode, output }) => {
    assert.equal(exitCode, 1);
    assert.match(output, pattern);
    assert.doesNotMatch(output, /\n/);
    return true;
  };
}

test('the database answers nobody without its credentials', async (t) => {
  const stranger = new mongo.MongoClient(`mongodb://127.0.0.1:${databasePort()}`);
  t.after(() => stranger.close());
  await assert.rejects(stranger.db('childcare').listCollections().toArray(), { code: 13 });
});

test('a second server is told that the folder or the port is taken, and harms nothing', async () => {
  const isKept = await writeToKeep('Before the clash');
  const { DATA_DIR, PORT } = server.settings;
  await assert.rejects(launchServer({ env: { DATA_DIR } }), oneSentence(/folder .* is in use/));
  await assert.rejects(launchServer({ env: { PORT } }), oneSentence(new RegExp(PORT)));
  await isKept();
});

test('SIGTERM with sockets open stops the database too, and data and sign-ins survive', async () => {
  const isKept = await writeToKeep('Before the stop');
  const socket = await parent.connect();
  const stalled = connect(server.settings.PORT, '127.0.0.1').on('error', () => {});
  stalled.write('GET /health HTTP/1.1\r\n');
  await once(stalled, 'connect');
  const pid = await mongodPid();

  assert.equal(await server.kill('SIGTERM'), 0);
  await socket.next('disconnect');
  stalled.destroy();
  assert.throws(() => process.kill(pid, 0), { code: 'ESRCH' });
  await server.restart();
  await isKept();
});

test('after kill -9 the server replaces the orphaned database', async () => {
  const isKept = await writeToKeep('Before the crash');
  const orphan = await mongodPid();
  await server.kill();
  await server.restart();
  assert.notEqual(await mongodPid(), orphan);
  await isKept();
});

test('a database that dies under a live server comes back', async () => {
  const isKept = await writeToKeep('Before the outage');
  const pid = await mongodPid();
  process.kill(pid, 'SIGKILL');
  await eventually(async () => (await mongodPid()) !== pid && isKept(), { interval: 100 });
});

test('after a power cut the database moves off a port that another program took', async (t) => {
  const isKept = await writeToKeep('Before the move');
  const [port, pid] = [databasePort(), await mongodPid()];
  await Promise.all([server.kill(), process.kill(pid, 'SIGKILL')]);
  const squatter = createServer();
  t.after(() => squatter.close());
  await eventually(() => once(squatter.listen(port, '127.0.0.1'), 'listening'));

  await server.restart();
  assert.notEqual(databasePort(), port);
  await isKept();
});

import assert from 'node:assert/strict';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { mongo } from 'mongoose';

import { runScript } from './support/commands.js';
import {
  acceptedBooking,
  approvedProvider,
  launchServer,
  ok,
  parentWithChildren,
  temporaryFolder,
} from './support/index.js';

const folder = await temporaryFolder();
const server = await launchServer();
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const provider = await approvedProvider(server);
const booking = await acceptedBooking(await parentWithChildren(server), provider);

const { BANK_KEY } = server.settings;
const command = (name, file, env) =>
  runScript(`scripts/${name}.js`, [file], { cwd: folder, env: { BANK_KEY, ...env } });
const live = { DATA_DIR: server.dataDir };
const otherDatabase = (name) => ({
  MONGO_URL: server.mongoUrl.replace('/childcare?', `/${name}?`),
});

async function contentsOf(db) {
  const contents = {};
  for (const { name, options } of await db.listCollections().toArray()) {
    const collection = db.collection(name);
    const documents = await collection.find({}, { promoteValues: false }).sort('_id').toArray();
    const indexes = (await collection.indexes()).sort((a, b) => a.name.localeCompare(b.name));
    const exact = documents.map((each) => mongo.BSON.EJSON.serialize(each, { relaxed: false }));
    contents[name] = { options, indexes, documents: exact };
  }
  return contents;
}

// Expiring indexes follow the database's own clock, which must not thin out what is compared.
await server.db.admin().command({ setParameter: 1, ttlMonitorEnabled: false });
const saved = await command('backup', 'first.backup', live);

test('a restored database equals the original, and serves its bookings and media', async () => {
  assert.match(saved.stdout, /^Saved \d+ records/, saved.stderr);
  assert.equal((await stat(join(folder, 'first.backup'))).mode & 0o777, 0o600);
  const restored = await command('restore', 'first.backup', otherDatabase('copy'));
  assert.match(restored.stdout, /^Restored \d+ records/, restored.stderr);
  assert.deepEqual(await contentsOf(server.db.client.db('copy')), await contentsOf(server.db));

  const copy = provider.via(await server.sibling(otherDatabase('copy')));
  assert.equal((await ok(copy.get(`/bookings/${booking.id}`))).status, 'accepted');
  const { photoUrl } = provider.profile;
  assert.deepEqual(await ok(copy.get(photoUrl)), await ok(provider.get(photoUrl)));
});

test('a backup taken during writes holds whole transactions only', async () => {
  const { client } = server.db;
  const pair = ['debits', 'credits'].map((name) => client.db('busy').collection(name));
  for (const collection of pair) await collection.insertOne({});
  let finished = false;
  const backup = command('backup', 'busy.backup', otherDatabase('busy')).finally(
    () => (finished = true),
  );
  while (!finished) {
    await client.withSession((session) =>
      session.withTransaction(async () => {
        for (const collection of pair) await collection.insertOne({}, { session });
      }),
    );
  }
  assert.equal((await backup).code, 0);

  // Into a data folder that no server runs, and out of it again.
  await command('restore', 'busy.backup', { DATA_DIR: 'offline' });
  await command('backup', 'offline.backup', { DATA_DIR: 'offline' });
  await command('restore', 'offline.backup', otherDatabase('snapshot'));
  const { debits, credits } = await contentsOf(client.db('snapshot'));
  assert.ok(debits.documents.length > 1);
  assert.equal(debits.documents.length, credits.documents.length);
});

test('what would lose or half-restore data is refused in a sentence', async () => {
  const whole = await readFile(join(folder, 'first.backup'));
  await writeFile(join(folder, 'cut.backup'), whole.subarray(0, -20));
  const empty = otherDatabase('untouched');
  const cases = [
    [command('restore', 'first.backup', live), /is not empty/],
    [command('restore', 'cut.backup', empty), /not a complete backup/],
    [command('restore', 'first.backup', { ...empty, BANK_KEY: 'another' }), /original BANK_KEY/],
    [command('backup', 'first.backup', live), /already exists/],
  ];
  for (const [running, sentence] of cases) {
    const { code, stderr } = await running;
    assert.equal(code, 1);
    assert.match(stderr, sentence);
    assert.equal(stderr.trim().split('\n').length, 1);
  }
  assert.deepEqual(await contentsOf(server.db.client.db('untouched')), {});
});

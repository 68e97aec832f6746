import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import {
  approvedProvider,
  eventually,
  launchServer,
  MINUTE,
  ok,
  parentWithChildren,
  requestBooking,
  signIn,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const sibling = await server.sibling();
const parent = await parentWithChildren(server);

// The first is the approval, which may still be on its way when a socket connects.
const newsHeard = (socket) => socket.heard('notification:new').filter(({ seq }) => seq > 1);
const seqsHeard = (socket) => newsHeard(socket).map(({ seq }) => seq);
const heardOf = (socket, { id }) => socket.next('notification:new', ({ refId }) => refId === id);
const healthy = (peer) => eventually(async () => (await peer.get('/health')).status === 200);

test('every device hears its own events once and in order, whichever process it is on', async () => {
  const [provider, other] = [await approvedProvider(server), await approvedProvider(server)];
  const here = await provider.connect();
  const there = await provider.via(sibling).connect({ language: 'ar' });
  const bystander = await other.via(sibling).connect();
  const elsewhere = { ...parent, ...parent.via(sibling) };

  const senders = [parent, elsewhere, parent, elsewhere, parent, elsewhere];
  await Promise.all(senders.map((sender) => requestBooking(sender, provider)));
  const own = await requestBooking(parent, other);
  await heardOf(bystander, own);

  for (const socket of [here, there]) {
    await socket.next('notification:new', ({ seq }) => seq === 7);
    assert.deepEqual(seqsHeard(socket), [2, 3, 4, 5, 6, 7]);
  }
  assert.deepEqual(bystander.heard('booking:changed'), [{ id: own.id, status: 'requested' }]);
  const { items } = await ok(provider.get('/notifications?after=1'));
  assert.deepEqual(newsHeard(here), items);
  assert.match(newsHeard(there)[0].title, /^طلب جديد/);
});

test('signing out ends that device’s socket on any process, and no other', async () => {
  const provider = await approvedProvider(server);
  const tablet = await signIn(server, 'provider', provider.target);
  const [kept, ended] = [await provider.connect(), await tablet.via(sibling).connect()];

  await ok(server.post('/auth/logout', { refreshToken: tablet.refreshToken }));
  assert.equal(await ended.next('disconnect'), 'io server disconnect');
  await assert.rejects(
    tablet.via(sibling).connect(),
    ({ data }) => data.code === 'unauthenticated',
  );
  await heardOf(kept, await requestBooking(parent, provider));
});

test('a socket ends when its token expires, and hears nothing after that', async () => {
  const provider = await approvedProvider(server);
  const [busy, idle] = [await provider.connect(), await (await signIn(server)).connect()];
  await server.clock.advance(15 * MINUTE);
  await requestBooking(parent, provider);

  for (const socket of [busy, idle]) {
    assert.equal(await socket.next('disconnect'), 'io server disconnect');
  }
  assert.deepEqual(seqsHeard(busy), []);
});

for (const signal of ['SIGTERM', 'SIGKILL']) {
  test(`open sockets miss nothing across a database restart by ${signal}`, async () => {
    const provider = await approvedProvider(server);
    const sockets = [await provider.connect(), await provider.via(sibling).connect()];
    const lock = () => readFile(join(server.dataDir, 'mongo/mongod.lock'), 'utf8').then(Number);
    await requestBooking(parent, provider);

    const pid = await lock();
    process.kill(pid, signal);
    await eventually(async () => ![0, pid].includes(await lock()), { timeout: 60_000 });
    await healthy(server);
    const later = await eventually(() => requestBooking(parent, provider));

    for (const socket of sockets) {
      await heardOf(socket, later);
      assert.deepEqual(seqsHeard(socket), [2, 3]);
    }
  });
}

test('after a server is killed, numbering and delivery carry on', async () => {
  const provider = await approvedProvider(server);
  const socket = await provider.via(sibling).connect();
  await sibling.kill();
  await socket.next('disconnect');
  const missed = await requestBooking(parent, provider);
  await sibling.restart();

  const again = await provider.via(sibling).connect();
  const { items } = await ok(provider.via(sibling).get('/notifications?after=1'));
  assert.deepEqual(
    items.map(({ refId }) => refId),
    [missed.id],
  );
  await heardOf(again, await requestBooking(parent, provider));
  assert.deepEqual(seqsHeard(again).slice(-1), [3]);
});

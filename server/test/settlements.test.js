import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  adjustBalance,
  allItems,
  askSettlement,
  assertReconciled,
  balancesOf,
  completedBooking,
  decideSettlement,
  draftProvider,
  eventually,
  fundedProvider,
  HOUR,
  launchServer,
  linkBankAccount,
  ok,
  operator,
  parentWithChildren,
  refused,
  TEST_IBAN,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const sibling = await server.sibling();
const staff = await operator(server);

const decide = (settlement, status, more) =>
  decideSettlement(server, settlement, { status, ...more });
const NOTE = { note: 'The name does not match' };

test('with 100 available, 150 is refused, 80 leaves 20, and a second is blocked', async () => {
  const provider = await fundedProvider(server, 10000);
  const { fields } = await refused(askSettlement(provider, 15000), 422, 'insufficient_funds');
  assert.equal(fields.amount, 'That is more than your available balance of SAR\u00a0100.00');
  const inArabic = await refused(askSettlement(provider, 15000, { language: 'ar' }), 422);
  assert.match(inArabic.message, /100\.00.+ر\.س$/);
  assert.equal((await ok(askSettlement(provider, 8000))).status, 'requested');
  assert.deepEqual(await balancesOf(provider), [2000, 0]);
  for (const amount of [1, 2000, 5000]) {
    await refused(askSettlement(provider, amount), 409, 'settlement_open');
  }
});

test('the minimum is 50 whole units: 49.999 KWD is refused, 50.000 accepted', async () => {
  const provider = await fundedProvider(server, 60000, { currency: 'KWD' });
  const arabic = { language: 'ar' };
  const { message } = await refused(askSettlement(provider, 49999, arabic), 422, 'below_minimum');
  assert.match(message, /^أقل مبلغ للتسوية هو .*50\.000/);
  await ok(askSettlement(provider, 50000));
  assert.deepEqual(await balancesOf(provider), [10000, 0]);
});

test('two requests at once make one settlement, and two rejections return it once', async () => {
  const provider = await fundedProvider(server, 20000);
  const elsewhere = { ...provider, ...provider.via(sibling) };
  const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

  const asked = [askSettlement(provider, 8000), askSettlement(elsewhere, 8000)];
  assert.deepEqual(await statusesOf(asked), [201, 409]);
  assert.deepEqual(await balancesOf(provider), [12000, 0]);

  const [{ id }] = await allItems(provider, '/settlements');
  const rejections = [staff, staff.via(sibling)].map((client) =>
    client.patch(`/operator/settlements/${id}`, { status: 'rejected', ...NOTE }),
  );
  assert.deepEqual(await statusesOf(rejections), [200, 409]);
  assert.deepEqual(await balancesOf(provider), [20000, 0]);
  const rows = await allItems(provider, '/transactions?type=settlement');
  assert.deepEqual(
    rows.map(({ amount }) => amount),
    [8000, -8000],
  );
  assert.equal((await ok(provider.get(`/settlements/${id}`))).note, NOTE.note);
  await ok(askSettlement(provider, 20000));
});

test('a repeated request makes no second settlement, even once the first is closed', async () => {
  const provider = await fundedProvider(server, 20000);
  const once = { headers: { 'Idempotency-Key': 'payout-1' } };
  const first = await ok(askSettlement(provider, 8000, once));
  await ok(decide(first, 'rejected', NOTE));
  const again = await ok(askSettlement(provider, 8000, once));
  assert.deepEqual([again.id, again.status], [first.id, 'rejected']);
  assert.deepEqual(await balancesOf(provider), [20000, 0]);
});

test('a settlement is paid through processing, with a reference and no second row', async () => {
  const provider = await fundedProvider(server, 10000);
  const settlement = await ok(askSettlement(provider, 10000));
  await refused(decide(settlement, 'paid', { reference: 'TR-1' }), 409, 'settlement_move');
  await ok(decide(settlement, 'processing'));
  assert.ok((await refused(decide(settlement, 'paid'), 422)).fields.reference);
  assert.ok((await refused(decide(settlement, 'rejected', { note: ' ' }), 422)).fields.note);
  const paid = await ok(decide(settlement, 'paid', { reference: 'TR-1' }));
  await refused(decide(settlement, 'rejected', NOTE), 409, 'settlement_move');

  assert.equal(paid.reference, 'TR-1');
  assert.deepEqual(
    paid.statusHistory.map(({ status }) => status),
    ['requested', 'processing', 'paid'],
  );
  assert.equal((await allItems(provider, '/transactions?type=settlement')).length, 1);
  const notices = (await allItems(provider, '/notifications')).filter(
    ({ refId }) => refId === settlement.id,
  );
  assert.deepEqual(
    notices.map(({ textKey }) => textKey),
    ['settlement_paid', 'settlement_processing'],
  );
});

test('another provider’s bank account and settlement are not found', async () => {
  const [owner, other] = [await fundedProvider(server, 9000), await fundedProvider(server, 9000)];
  const { id } = await ok(askSettlement(owner, 9000));
  await refused(askSettlement({ ...other, bankAccount: owner.bankAccount }, 9000), 404);
  await refused(other.get(`/settlements/${id}`), 404);
  await refused(other.delete(`/bank-accounts/${owner.bankAccount.id}`), 404);
});

test('an IBAN is stored encrypted, and shown only by the operator’s audited read', async () => {
  const provider = await fundedProvider(server, 10000);
  const typed = `iban: ${TEST_IBAN.toLowerCase().replace(/.{4}/g, '$& ')}`;
  provider.bankAccount = await linkBankAccount(provider, { iban: typed });
  assert.equal(provider.bankAccount.ibanMasked, 'SA•• •••• 1234');
  const { id } = await ok(askSettlement(provider, 5000));
  await ok(provider.delete(`/bank-accounts/${provider.bankAccount.id}`));

  const replies = JSON.stringify([
    await allItems(provider, '/bank-accounts'),
    await allItems(provider, '/settlements'),
    await allItems(staff, '/operator/settlements'),
  ]);
  assert.doesNotMatch(replies, /ibanEncrypted/);
  const stored = await Promise.all((await server.db.collections()).map((c) => c.find().toArray()));
  assert.ok(!JSON.stringify([replies, stored, server.logs]).includes(TEST_IBAN.slice(4)));

  assert.equal((await ok(staff.get(`/operator/settlements/${id}`))).bankAccount.iban, TEST_IBAN);
  const [entry] = (await ok(staff.get('/operator/audit-log'))).items;
  assert.deepEqual([entry.action, entry.recordId], ['GET /operator/settlements/:id', id]);
});

test('an IBAN copied from another provider’s record does not open', async () => {
  const [victim, other] = [await fundedProvider(server, 5000), await fundedProvider(server, 0)];
  const { id } = await ok(askSettlement(victim, 5000));
  const accounts = server.db.collection('bankaccounts');
  const { ibanEncrypted } = await accounts.findOne({ providerId: other.id });
  const swap = { $set: { 'bankAccount.ibanEncrypted': ibanEncrypted } };
  await server.db.collection('settlements').updateOne({ _id: id }, swap);
  await refused(staff.get(`/operator/settlements/${id}`), 409, 'iban_unreadable');
});

test('a new BANK_KEY takes over the IBANs of accounts and of settlements', async () => {
  const [settled, saving] = await Promise.all([1, 2].map(() => fundedProvider(server, 5000)));
  const before = await ok(askSettlement(settled, 5000));
  const read = ({ id }, via) => staff.via(via).get(`/operator/settlements/${id}`);
  // On a copy, since the other tests' servers keep the old key.
  const copy = server.db.client.db('rotated');
  for (const collection of await server.db.collections()) {
    const $out = { db: copy.databaseName, coll: collection.collectionName };
    await collection.aggregate([{ $out }]).toArray();
  }
  const rotated = await server.sibling({
    MONGO_URL: server.mongoUrl.replace('/childcare?', '/rotated?'),
    BANK_KEY: 'another key',
    OLD_BANK_KEY: server.settings.BANK_KEY,
  });
  assert.equal((await ok(read(before, rotated))).bankAccount.iban, TEST_IBAN);
  await eventually(() => /IBANs moved from OLD_BANK_KEY: [1-9]/.test(rotated.logs.join()));

  await rotated.restart({ OLD_BANK_KEY: '' });
  const later = await ok(askSettlement({ ...saving, ...saving.via(rotated) }, 5000));
  for (const settlement of [before, later]) {
    assert.equal((await ok(read(settlement, rotated))).bankAccount.iban, TEST_IBAN);
  }
});

test('a new bank account is announced, and a dead gateway does not fail the call', async (t) => {
  const provider = await draftProvider(server);
  await linkBankAccount(provider);
  await eventually(() =>
    server.texts.some(({ to, text }) => to === provider.target && text.includes('ending in 1234')),
  );
  t.after(() => (server.gateway.mode = 'accept'));
  server.gateway.mode = 'refuse';
  await linkBankAccount(provider);
  assert.equal((await allItems(provider, '/bank-accounts')).length, 2);
});

test('the queue shows the bookings behind a settlement and flags early completion', async () => {
  const provider = await fundedProvider(server, 0);
  const parent = await parentWithChildren(server, 2);
  const payOut = async (amount) => {
    const { id } = await ok(askSettlement(provider, amount));
    const queue = await allItems(staff, '/operator/settlements?status=requested');
    assert.equal(queue.at(-1).id, id);
    const { bookings, bookingCount, earlyCount } = queue.at(-1);
    assert.deepEqual(await allItems(staff, `/operator/settlements/${id}/bookings`), bookings);
    await ok(decide({ id }, 'processing'));
    await ok(decide({ id }, 'paid', { reference: 'TR-2' }));
    return [bookingCount, earlyCount, ...bookings.map((row) => [row.id, row.completedEarly])];
  };

  const whole = await completedBooking(parent, provider);
  const cutShort = await acceptedBooking(parent, provider);
  await server.clock.set(cutShort.start);
  await ok(provider.post(`/bookings/${cutShort.id}/start`));
  await ok(provider.post(`/bookings/${cutShort.id}/complete`));
  await server.clock.advance(72 * HOUR);
  const stillPending = await completedBooking(parent, provider);
  assert.deepEqual(await payOut(13600), [2, 1, [cutShort.id, true], [whole.id, false]]);

  await server.clock.advance(72 * HOUR);
  await adjustBalance(provider, -800, { type: 'fee' });
  assert.deepEqual(await payOut(6000), [1, 0, [stillPending.id, false]]);
  await assertReconciled(server);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { askMember, startReplicaSet } from './support/replicaSet.js';
import {
  allUnavailable,
  bookingBody,
  eventually,
  fundedProvider,
  launchServer,
  ok,
  parentWithChildren,
  requestBooking,
} from './support/index.js';

const BALANCE = 50_000;

const database = await startReplicaSet(3, { enableTestCommands: 1 });
const first = await launchServer({ env: { MONGO_URL: database.url } });
after(() => first.stop().finally(database.stop));
const second = await first.sibling();

const countReceipts = () => database.client.db().collection('receipts').countDocuments();

/** A request, an accept and a settlement, which share no account. Each takes a server to go to. */
async function prepareCalls() {
  const parent = await parentWithChildren(first);
  const [asked, accepting, settling] = await Promise.all(
    [0, 0, BALANCE].map((balance) => fundedProvider(first, balance)),
  );
  const { id } = await requestBooking(parent, accepting);
  return [
    [parent, '/parent/bookings', bookingBody(parent, asked)],
    [accepting, `/bookings/${id}/accept`, {}],
    [settling, '/settlements', { amount: BALANCE, bankAccountId: settling.bankAccount.id }],
  ].map(([account, path, body]) => {
    const options = { headers: { 'Idempotency-Key': path } };
    return (server) => account.via(server).post(path, body, options);
  });
}

/** Sends each call twice. The repeats meet writes that only the primary has. */
async function repeatWithoutMajority(calls) {
  const primary = await database.primary();
  const others = database.members.filter((member) => member !== primary);
  const setLag = (mode) =>
    Promise.all(
      others.map((member) => askMember(member, { configureFailPoint: 'stopReplProducer', mode })),
    );
  const receipts = await countReceipts();
  await setLag('alwaysOn');
  Promise.allSettled(calls.map((send) => send(first)));
  await eventually(async () => (await countReceipts()) === receipts + calls.length);
  const aborts = await database.countAborts();
  const repeats = calls.map((send) => send(second));
  await eventually(async () => (await database.countAborts()) >= aborts + calls.length);
  return { repeats, others, endLag: () => setLag('off') };
}

async function assertEachMadeOnce(calls, receiptsBefore) {
  const made = await Promise.all(calls.map((send) => eventually(() => ok(send(second)))));
  assert.deepEqual(
    made.map(({ status }) => status),
    ['requested', 'accepted', 'requested'],
  );
  assert.equal(await countReceipts(), receiptsBefore + calls.length);
}

test('a repeat gets a 503 while its original reaches no majority', async (t) => {
  const calls = await prepareCalls();
  const receipts = await countReceipts();
  const { repeats, endLag } = await repeatWithoutMajority(calls);
  t.after(endLag);
  await allUnavailable(repeats);
  await endLag();
  await assertEachMadeOnce(calls, receipts);
});

test('a repeat gets a 503 when a failover rolls its original back', async () => {
  const calls = await prepareCalls();
  const receipts = await countReceipts();
  const { repeats, others, endLag } = await repeatWithoutMajority(calls);
  // It would run its calls again on the new primary.
  await first.kill('SIGKILL');
  // A member that is behind the other loses the vote.
  await eventually(() => askMember(others.reverse()[0], { replSetStepUp: 1 }));
  await eventually(() => askMember(others[0], { replSetAbortPrimaryCatchUp: 1 }));
  await endLag();
  await allUnavailable(repeats);
  assert.equal(await eventually(countReceipts), receipts);
  await assertEachMadeOnce(calls, receipts);
});

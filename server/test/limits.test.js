import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { MAX_COUNT, MAX_KILOBYTES, MAX_LENGTH } from '#rules/limits';
import { shiftDate } from '#rules/localDates';
import {
  approvedProvider,
  bookingBody,
  draftProvider,
  eventually,
  launchServer,
  linkBankAccount,
  newPhone,
  ok,
  parentWithChildren,
  refused,
  requestBooking,
  SECOND,
  signIn,
  TEST_IBAN,
} from './support/index.js';

const server = await launchServer({ nodeArgs: ['--max-old-space-size=128'] });
after(() => server.stop());
const provider = await approvedProvider(server);
const parent = await parentWithChildren(server);

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const successes = (replies) => replies.filter(({ status }) => status < 300).length;

test('the longest availability can be read and sent back, indented', async () => {
  const ranges = ['07', '12', '17'].map((hour) => ({ start: `${hour}:00`, end: `${hour}:45` }));
  const rules = times(7, (day) => ranges.map((range) => ({ weekday: day + 1, ...range }))).flat();
  const days = (length) => times(length, (day) => ({ date: shiftDate('2027-03-01', day), ranges }));
  const centre = await draftProvider(server, { type: 'centre' });
  const put = (exceptions) => centre.put('/availability', { rules, exceptions, capacity: 50 });

  const saved = await ok(put(days(MAX_COUNT.exceptions)));
  const raw = JSON.stringify(saved, null, 2);
  assert.deepEqual(await ok(centre.put('/availability', undefined, { raw })), saved);
  const { fields } = await refused(put(days(MAX_COUNT.exceptions + 1)), 422);
  assert.deepEqual(fields, { exceptions: 'The most allowed is 400' });
});

test('opening hours for a request makes room by dropping the exceptions of long ago', async () => {
  const closedFrom = (first) =>
    times(MAX_COUNT.exceptions, (day) => ({ date: shiftDate(first, day), closed: true }));
  const rules = [{ weekday: 7, start: '09:00', end: '10:00' }];
  const nanny = await approvedProvider(server, { rules, exceptions: closedFrom('2027-03-01') });
  const { id } = await requestBooking(parent, nanny);
  await refused(nanny.post(`/bookings/${id}/open-hours`), 409, 'too_many_records');

  await ok(nanny.put('/availability', { rules, exceptions: closedFrom('2025-01-01') }));
  const { exceptions } = await ok(nanny.post(`/bookings/${id}/open-hours`));
  assert.deepEqual(
    exceptions.map(({ date }) => date),
    ['2027-02-01'],
  );
});

test('a body fits up to its limit, and a byte more is 413', async () => {
  const send = (bytes) => provider.patch('/profile', undefined, { raw: '{}'.padEnd(bytes) });
  await ok(send(MAX_KILOBYTES.body * 1024));
  const { message } = await refused(send(MAX_KILOBYTES.body * 1024 + 1), 413, 'too_large');
  assert.match(message, /256 kB/);
});

test('bodies with thousands of faults get the first 50, many at once', async () => {
  const exceptions = times(MAX_COUNT.exceptions, () => ({ ranges: times(24, () => ({})) }));
  const send = () => refused(provider.put('/availability', { rules: [], exceptions }), 422);
  for (const { fields } of await Promise.all(times(8, send))) {
    assert.deepEqual(Object.values(fields), Array(50).fill('This is required'));
  }
});

test('a text is measured in characters, and keeps only what can be stored', async () => {
  const bio = '👶'.repeat(MAX_LENGTH.bio);
  assert.equal((await ok(provider.patch('/profile', { bio }))).bio, bio);
  await refused(provider.patch('/profile', { bio: `${bio}.` }), 422);
  await refused(provider.patch('/profile', { city: '\0\ud83d' }), 422);

  assert.equal((await ok(provider.patch('/profile', { city: 'Jed\0dah\ud83d' }))).city, 'Jeddah');
  assert.equal((await ok(provider.get('/profile'))).city, 'Jeddah');
});

test('lists of records stop at their limits, also under parallel calls', async () => {
  const family = await parentWithChildren(server, MAX_COUNT.childrenPerParent - 2);
  const child = { name: 'Lina', birthDate: '2024-01-01' };
  const added = await Promise.all(times(8, () => family.post('/parent/children', child)));
  assert.equal(successes(added), 2);
  await refused(family.post('/parent/children', child), 409, 'too_many_records');

  const service = { name: 'Lunch', price: 500, unit: 'perChild' };
  const offer = () => provider.post('/services', service);
  assert.equal(successes(await Promise.all(times(32, offer))), MAX_COUNT.services);
  await refused(offer(), 409, 'too_many_records');

  for (const [path, collection, limit, record] of [
    ['/qualifications', 'qualifications', MAX_COUNT.qualifications, provider.qualification],
    ['/bank-accounts', 'bankaccounts', MAX_COUNT.bankAccounts, await linkBankAccount(provider)],
  ]) {
    const copy = (index) => ({ _id: `copy-${index}`, providerId: provider.id });
    await server.db.collection(collection).insertMany(times(limit - 2, copy));
    const add = () => provider.post(path, { ...record, iban: TEST_IBAN });
    assert.equal(successes(await Promise.all(times(3, add))), 1);
    await refused(add(), 409, 'too_many_records');
  }
});

test('the longest message fits a socket, and an oversized payload ends only its own', async () => {
  const { conversationId } = await requestBooking(parent, provider);
  const [socket, other] = await Promise.all([parent.connect(), parent.connect()]);
  const message = (text) => ({ conversationId, clientId: String(text.length), text });
  const longest = '👶'.repeat(MAX_LENGTH.message);
  assert.equal((await socket.ask('message:send', message(longest))).message.text, longest);
  assert.equal((await socket.ask('message:send', message(`${longest}.`))).error.status, 422);

  socket.emit('message:send', message('a'.repeat(MAX_KILOBYTES.socketPayload * 1024)));
  await socket.next('disconnect');
  assert.equal((await other.ask('message:send', message('Hello'))).message.seq, 2);
});

test('an account gets 50 sockets, and another when one closes', async () => {
  const attempts = await Promise.allSettled(times(55, () => provider.connect()));
  const codes = attempts.flatMap(({ reason }) => reason?.data.code ?? []);
  assert.deepEqual(codes, Array(5).fill('too_many_connections'));
  attempts.find(({ value }) => value).value.close();
  await eventually(() => provider.connect());
});

test('a refused resend says how long to wait', async () => {
  const phone = newPhone();
  await server.clock.freeze();
  await ok(server.post('/auth/otp/request', { phone }));
  await server.clock.advance(20 * SECOND);
  const { headers, body } = await server.post('/auth/otp/request', { phone });
  assert.deepEqual([headers['retry-after'], body.error.details.retryAfterSeconds], ['40', 40]);
  await server.clock.set(server.clock.now());
});

test('a parent has at most 1,000 requests waiting, across providers and processes', async () => {
  const [family, other] = await Promise.all([parentWithChildren(server), approvedProvider(server)]);
  const elsewhere = family.via(await server.sibling());
  const ask = (index) =>
    index % 2
      ? family.post('/parent/bookings', bookingBody(family, provider))
      : elsewhere.post('/parent/bookings', bookingBody(family, other));
  const [, { id }] = await Promise.all(times(2, (index) => ok(ask(index))));
  const bookings = server.db.collection('bookings');
  const original = await bookings.findOne({ _id: id });
  const copy = (index) => ({ ...original, _id: `copy-${index}` });
  await bookings.insertMany(times(MAX_COUNT.waitingPerParent - 3, copy));

  assert.equal(successes(await Promise.all(times(6, ask))), 1);
  assert.match((await refused(ask(0), 409, 'too_many_records')).message, /1000 requests waiting/);
  await ok(provider.post(`/bookings/${id}/accept`));
  await ok(ask(0));
});

describe('on a server with low rates', async () => {
  const rates = { CODES_PER_IP_PER_HOUR: '1', REQUESTS_PER_MINUTE: '2', TRUST_PROXY: '1' };
  const strict = await server.sibling(rates);

  async function assertAllows(count, call) {
    for (let turn = 0; turn < count; turn += 1) await ok(call());
    await refused(call(), 429, 'too_fast');
  }

  test('an address gets ten tries for each code that it may ask for', async () => {
    const guess = () => strict.post('/auth/otp/verify', { target: newPhone(), code: '123456' });
    await Promise.all(times(10, () => refused(guess(), 422, 'code_expired')));
    await refused(guess(), 429, 'too_fast');
  });

  test('an IPv6 network counts as one address, and so do both forms of an IPv4 one', async () => {
    const statuses = [];
    for (const pair of [
      ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
      ['2001:db8:0:2::1', '2001:DB8::2:0:0:0:1'],
      ['192.0.2.1', '::ffff:192.0.2.1'],
      ['::ffff:192.0.2.2', '192.0.2.2'],
    ]) {
      for (const address of pair) {
        const headers = { 'X-Forwarded-For': address };
        const reply = await strict.post('/auth/otp/request', { phone: newPhone() }, { headers });
        statuses.push(reply.status);
      }
    }
    assert.deepEqual(statuses, times(4, () => [200, 429]).flat());
  });

  test('refreshing and signing out are limited for each device', async () => {
    const { refreshToken } = await signIn(server, 'provider', provider.target);
    await assertAllows(2, () => strict.post('/auth/refresh', { refreshToken }));
    await refused(strict.post('/auth/logout', { refreshToken }), 429, 'too_fast');
    await ok(strict.post('/auth/refresh', { refreshToken: provider.refreshToken }));
  });

  test('handshakes, links and new bank accounts are limited for each account', async () => {
    const links = [];
    for (const account of [provider, parent]) {
      await Promise.all(times(2, () => account.via(strict).connect()));
      await assert.rejects(account.via(strict).connect(), ({ data }) => data.code === 'too_fast');
      for (let turn = 0; turn < 2; turn += 1) {
        links[turn] = await ok(account.post(`${provider.profile.photoUrl}/link`));
      }
      await assertAllows(2, () => strict.get(links.reverse()[0].url));
    }
    const account = { holderName: 'Test Nanny', bankName: 'Example Bank', iban: TEST_IBAN };
    const saver = (await draftProvider(server)).via(strict);
    await assertAllows(1, () => saver.post('/bank-accounts', account));
  });
});

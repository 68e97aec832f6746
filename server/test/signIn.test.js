import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  DAY,
  draftProvider,
  eventually,
  launchServer,
  MINUTE,
  newPhone,
  ok,
  refused,
  sentCode,
  signIn,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const sibling = await server.sibling();
const processes = [server, sibling];

async function codeFor(phone, role) {
  const since = server.texts.length;
  await ok(server.post('/auth/otp/request', { phone, role }));
  return sentCode(server, phone, since);
}
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const verify = (target, code, role, via = server) =>
  via.post('/auth/otp/verify', { target, code, role });
const refresh = (refreshToken, via = server) => via.post('/auth/refresh', { refreshToken });
const inParallel = (times, call) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(processes[index % 2])));
const countOf = (replies, code) => replies.filter(({ body }) => body.error?.code === code).length;

test('a phone is the same account however it is typed', async () => {
  const typings = [
    '0501234567',
    '٠٥٠ ١٢٣ ٤٥٦٧',
    '00966-50-123-4567',
    '(+966) 50 123 4567',
    '＋９６６５０１２３４５６７',
    '966501234567+',
    '+00966501234567',
    '\u202a+966 (0)50 123 4567\u202c',
  ];
  const accounts = new Set();
  for (const phone of typings) {
    const since = server.texts.length;
    await server.clock.advance(MINUTE);
    await ok(server.post('/auth/otp/request', { phone }));
    const code = await sentCode(server, '+966501234567', since);
    accounts.add((await ok(verify(phone, code))).accountId);
  }
  assert.equal(accounts.size, 1);
  const { fields } = await refused(server.post('/auth/otp/request', { phone: '12345' }), 422);
  assert.match(fields.phone, /valid phone number/);
});

test('an e-mail gets its code by mail, in the caller’s language, whatever its case', async () => {
  const body = { email: ' Nanny@Example.COM ' };
  const reply = await ok(server.post('/auth/otp/request', body, { language: 'ar' }));
  const code = await sentCode(server, 'nanny@example.com');
  assert.ok(!JSON.stringify(reply).includes(code));
  assert.match(server.texts.at(-1).text, /رمز/);
  assert.equal((await ok(verify('NANNY@example.com', code))).isNew, true);
});

test('an account stays new until its onboarding is done', async () => {
  const { target } = await signIn(server);
  assert.equal((await draftProvider(server, { target })).isNew, true);
  assert.equal((await signIn(server, 'provider', target)).isNew, false);
});

test('a code works once, for its own role, for five minutes', async () => {
  const [phone, late] = [newPhone(), newPhone()];
  const code = await codeFor(phone);
  await refused(verify(phone, otherThan(code)), 422, 'wrong_code');
  await refused(verify(phone, code, 'parent'), 422);
  const replies = await inParallel(4, (via) => verify(phone, code, 'provider', via));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422, 422]);

  const lateCode = await codeFor(late);
  await server.clock.advance(5 * MINUTE);
  await refused(verify(late, lateCode), 422, 'code_expired');
});

test('parallel calls on two processes get one code and five guesses', async () => {
  const phone = newPhone();
  const sends = await inParallel(10, (via) => via.post('/auth/otp/request', { phone }));
  assert.equal(countOf(sends, 'resend_too_soon'), 9);
  const code = await sentCode(server, phone);

  const guesses = await inParallel(16, (via) => verify(phone, otherThan(code), 'provider', via));
  assert.equal(countOf(guesses, 'wrong_code'), 5);
  await refused(verify(phone, code), 422, 'code_expired');
});

test('twenty wrong tries across codes and roles lock a phone for 24 hours', async () => {
  const signedIn = await draftProvider(server);
  const phone = signedIn.target;
  for (const role of ['provider', 'parent', 'provider', 'parent']) {
    await server.clock.advance(MINUTE);
    const code = await codeFor(phone, role);
    const guesses = await inParallel(5, (via) => verify(phone, otherThan(code), role, via));
    assert.equal(countOf(guesses, 'wrong_code'), 5);
  }
  const { details } = await refused(verify(phone, await codeFor(phone)), 429, 'too_many_tries');
  assert.equal(Math.ceil(details.retryAfterSeconds / 3600), 24);
  await ok(signedIn.get('/profile'));

  await server.clock.advance(DAY);
  await ok(verify(phone, await codeFor(phone)));
});

test('someone who is no operator gets the usual reply and no code', async () => {
  const phone = newPhone();
  const reply = await ok(server.post('/auth/otp/request', { phone, role: 'operator' }));
  assert.deepEqual(reply, await ok(server.post('/auth/otp/request', { phone: newPhone() })));
  assert.ok(!server.texts.some(({ to }) => to === phone));
});

test('a code that the gateway refuses can be asked for again at once', async () => {
  const phone = newPhone();
  server.gateway.mode = 'refuse';
  await refused(server.post('/auth/otp/request', { phone }), 503, 'delivery_failed');
  server.gateway.mode = 'accept';
  await ok(verify(phone, await codeFor(phone)));
});

test('a lost refresh reply is harmless, and reuse after the successor ends that device', async () => {
  const device = await draftProvider(server);
  const otherDevice = await signIn(server, 'provider', device.target);
  await ok(refresh(device.refreshToken));
  const second = await ok(refresh(device.refreshToken, sibling));
  const third = await ok(refresh(second.refreshToken));
  await ok(server.get('/profile', { token: third.accessToken }));

  await refused(refresh(device.refreshToken), 401);
  await refused(refresh(third.refreshToken), 401);
  await refused(server.get('/profile', { token: third.accessToken }), 401);
  await ok(otherDevice.get('/profile'));
});

test('tokens last 15 minutes and 60 days, and neither does the other’s job', async () => {
  const { token, refreshToken } = await draftProvider(server);
  await refused(server.get('/profile', { token: refreshToken }), 401);
  await refused(refresh(token), 401);
  await server.clock.advance(15 * MINUTE);
  await refused(server.get('/profile', { token }), 401);
  await server.clock.advance(60 * DAY);
  await refused(refresh(refreshToken), 401);
});

test('signing out closes the socket and ends the token everywhere, also after a restart', async () => {
  const device = await draftProvider(server);
  const socket = await device.via(sibling).connect();
  await ok(server.post('/auth/logout', { refreshToken: device.refreshToken }));
  await refused(device.get('/profile'), 401);
  await socket.next('disconnect');
  await eventually(() => refused(device.via(sibling).get('/profile'), 401));
  await assert.rejects(device.connect(), ({ data }) => data.code === 'unauthenticated');

  await sibling.restart();
  await refused(device.via(sibling).get('/profile'), 401);
});

test('the limits for each address and each account hold under parallel calls', async () => {
  const limits = { CODES_PER_IP_PER_HOUR: '5', REQUESTS_PER_MINUTE: '8', TRUST_PROXY: '1' };
  await sibling.restart(limits);
  const headers = { 'X-Forwarded-For': '127.0.0.9' };
  const sends = await inParallel(25, () =>
    sibling.post('/auth/otp/request', { phone: newPhone() }, { headers }),
  );
  assert.equal(countOf(sends, 'too_fast'), 20);

  const provider = (await draftProvider(server)).via(sibling);
  const reads = await inParallel(10, () => provider.get('/profile'));
  assert.equal(countOf(reads, 'too_fast'), 2);
  assert.ok(reads.find(({ status }) => status === 429).headers['retry-after'] > 0);
});

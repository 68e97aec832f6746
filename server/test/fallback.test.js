import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  eventually,
  launchServer,
  MINUTE,
  ok,
  parentWithChildren,
  requestBooking,
  riyadh,
  SECOND,
} from './support/index.js';

const server = await launchServer({ env: { PUBLIC_URL: 'https://care.example.com/' } });
after(() => server.stop());
await server.sibling();
await server.clock.freeze();
const parent = await parentWithChildren(server, 1, { displayName: 'Umm Lina' });

const linkTo = ({ id }) => `https://care.example.com/app/bookings/${id}`;
const textsTo = ({ target }) =>
  server.texts.filter(({ to, text }) => to === target && text.includes('/app/'));
const changeSettings = (provider, body) => ok(provider.patch('/notifications/settings', body));
const cancel = ({ id }) =>
  ok(parent.post(`/parent/bookings/${id}/cancel`, { reason: 'Lina has chickenpox' }));
const queued = (filter) => server.db.collection('outgoingtexts').countDocuments(filter);

/** Waits until nothing is due any more, so that what was not sent by then never will be. */
const settled = () =>
  eventually(async () => {
    const due = { textDueAt: { $lte: new Date(server.clock.now()) } };
    return !(await server.db.collection('notifications').findOne(due)) && (await queued()) === 0;
  });

async function providerWho(act, options) {
  const provider = await approvedProvider(server, options);
  return Object.assign(provider, { booking: await act(provider) });
}
const afterRequest = (act) =>
  providerWho(async (provider) => act(provider, await requestBooking(parent, provider)));
const request = (provider) => requestBooking(parent, provider);

describe('after 30 seconds, with two processes sweeping', async () => {
  const start = riyadh('2027-02-02 09:00');
  const away = await providerWho((provider) => requestBooking(parent, provider, { start }));
  const swamped = await providerWho(async (provider) => {
    await Promise.all([request(provider), request(provider)]);
    return requestBooking(parent, provider, { start: server.clock.fromNow(90 * MINUTE) });
  });
  const cancelled = await providerWho(async (p) => cancel(await acceptedBooking(parent, p)), {
    target: 'nanny@example.com',
  });
  const both = await providerWho(async (provider) => {
    await cancel(await acceptedBooking(parent, provider));
    return request(provider);
  });
  const arabic = await afterRequest(async (provider) => {
    await provider.connect({ language: 'ar' });
    const saved = { _id: provider.id, language: 'ar' };
    await eventually(() => server.db.collection('accounts').findOne(saved));
  });
  const seenTooFar = await providerWho(async (provider) => {
    await ok(provider.post('/notifications/seen', { upToSeq: 999 }));
    return request(provider);
  });
  const spared = {
    seen: await afterRequest((p) => ok(p.post('/notifications/seen', { upToSeq: 2 }))),
    read: await afterRequest((p) => ok(p.post('/notifications/read', { all: true }))),
    accepted: await afterRequest((p, { id }) => ok(p.post(`/bookings/${id}/accept`))),
    'switched off': await afterRequest((p) => changeSettings(p, { fallback: false })),
    'of a silenced kind': await afterRequest((p) =>
      changeSettings(p, { kinds: { request: false } }),
    ),
  };
  const quietHours = { enabled: true, start: '22:00', end: '06:10' };
  const asleep = await afterRequest((provider) => changeSettings(provider, { quietHours }));

  await server.clock.advance(30 * SECOND - 1);
  await settled();
  const early = textsTo(away).length;
  await server.clock.advance(1);
  await settled();

  test('an unseen request is texted once, with its time and link and no name', () => {
    const [{ text }, ...more] = textsTo(away);
    assert.deepEqual([early, more], [0, []]);
    assert.match(text, /^Childcare: new request for Tue,? 2 Feb,? 09:00\. Answer by .* 08:00: /);
    assert.ok(text.endsWith(linkTo(away.booking)));
  });

  test('a burst is one text, which links to the request that expires first', () => {
    const [{ text }, ...more] = textsTo(swamped);
    assert.deepEqual(more, []);
    assert.ok(text.includes('3 new requests') && text.endsWith(linkTo(swamped.booking)));
    assert.match(textsTo(both)[0].text, /requests: 1\. Cancelled bookings: 1\./);
  });

  test('a cancellation is mailed without what the parent typed', () => {
    const [{ subject, text }] = textsTo(cancelled);
    assert.equal(subject, 'A booking was cancelled');
    assert.ok(text.endsWith(linkTo(cancelled.booking)));
    assert.doesNotMatch(JSON.stringify(server.texts), /Lina|chickenpox/);
  });

  test('a text is in the language that the app last used', () => {
    assert.match(textsTo(arabic)[0].text, /طلب جديد/);
  });

  test('what had not arrived yet cannot be reported as seen', () => {
    assert.equal(textsTo(seenTooFar).length, 1);
  });

  for (const [why, provider] of Object.entries(spared)) {
    test(`no text for one that is ${why}`, () => assert.deepEqual(textsTo(provider), []));
  }

  test('a text waits for the end of quiet hours', async () => {
    assert.deepEqual(textsTo(asleep), []);
    await server.clock.freeze(riyadh('2027-02-01 06:10'));
    await settled();
    assert.equal(textsTo(asleep).length, 1);
  });
});

test('a refused text outlasts a restart, unless its request is handled meanwhile', async () => {
  const [waiting, answered] = [await providerWho(request), await providerWho(request)];
  server.gateway.mode = 'refuse';
  await server.clock.advance(30 * SECOND);
  const retryBy = new Date(server.clock.now() + MINUTE);
  await eventually(async () => (await queued({ attempts: 1, dueAt: { $lt: retryBy } })) === 2);
  await ok(answered.post(`/bookings/${answered.booking.id}/accept`));

  await server.restart();
  server.gateway.mode = 'accept';
  await server.clock.advance(MINUTE);
  await settled();
  assert.deepEqual([textsTo(waiting).length, textsTo(answered).length], [1, 0]);
});

test('a text that hangs holds up no other', async () => {
  const [stuck, next] = [await providerWho(request), await approvedProvider(server)];
  const { gateway } = server;
  gateway.mode = 'hang';
  await server.clock.advance(30 * SECOND);
  await eventually(() => gateway.hung > 0);

  gateway.mode = 'accept';
  await request(next);
  await server.clock.advance(30 * SECOND);
  await eventually(() => textsTo(next).length === 1);
  assert.deepEqual(textsTo(stuck), []);
});

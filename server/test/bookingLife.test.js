import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import {
  acceptedBooking,
  allItems,
  approvedProvider,
  bookingBody,
  completedBooking,
  DAY,
  eventually,
  HOUR,
  launchServer,
  MINUTE,
  ok,
  operator,
  parentWithChildren,
  refused,
  requestBooking,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const { clock } = server;
const parent = await parentWithChildren(server, 2);

const act = (provider, { id }, action, body, options) =>
  provider.post(`/bookings/${id}/${action}`, body, options);
const idsIn = async (provider, query) =>
  (await allItems(provider, `/bookings?${query}`)).map(({ id }) => id);

test('prices are copied at request time', async () => {
  const services = [{ name: 'Dinner', price: 2000, unit: 'perBooking' }];
  const provider = await approvedProvider(server, { services });
  const [dinner] = provider.services;
  const body = bookingBody(parent, provider, { hours: 3, serviceIds: [dinner.id] });
  const quote = await ok(parent.post('/parent/quotes', body));
  const { id } = await ok(parent.post('/parent/bookings', body));
  await ok(provider.patch('/profile', { baseHourlyRate: 9900 }));
  await ok(provider.delete(`/services/${dinner.id}`));

  for (const priced of [quote, await ok(provider.get(`/bookings/${id}`))]) {
    const { subtotal, platformFee, total, providerNet, addOns } = priced;
    assert.deepEqual([subtotal, platformFee, total, providerNet], [26000, 3900, 26000, 22100]);
    assert.equal(addOns[0].name, 'Dinner');
  }
  await refused(provider.patch('/profile', { currency: 'KWD' }), 409, 'currency_locked');
});

test('a request outside the rules is refused by name', async () => {
  const provider = await approvedProvider(server);
  const stranger = await parentWithChildren(server);
  const herself = await parentWithChildren(server, 1, { target: provider.target });
  const ask = (options, who = parent) =>
    who.post('/parent/bookings', bookingBody(who, provider, options));
  await clock.freeze(clock.fromNow(0));

  await refused(ask({ start: clock.fromNow(HOUR) }), 422, 'starts_too_soon');
  await refused(ask({ start: clock.fromNow(365 * DAY + MINUTE) }), 422, 'starts_too_late');
  for (const length of [14 * MINUTE, 7 * DAY + MINUTE, HOUR + 1000, -HOUR]) {
    const end = clock.now() + 3 * HOUR + length;
    assert.ok((await refused(ask({ end }), 422)).fields.end);
  }
  await refused(ask({ childIds: [stranger.children[0].id] }), 422, 'unknown_child');
  await refused(ask({ serviceIds: ['none'] }), 422, 'unknown_service');
  await refused(ask({}, herself), 422, 'own_booking');
  const { id } = await ok(ask({ start: clock.fromNow(61 * MINUTE) }));

  await ok(provider.patch('/profile', { paused: true }));
  await refused(ask({}), 404);
  assert.ok(!(await allItems(parent, '/parent/providers')).some((one) => one.id === provider.id));
  await ok(act(provider, { id }, 'accept'));
  await clock.set(clock.now());
});

test('a request is expired for every reader from its instant, and stored once', async () => {
  const provider = await approvedProvider(server);
  const soon = await requestBooking(parent, provider, { start: clock.fromNow(90 * MINUTE) });
  const later = await requestBooking(parent, provider, { start: clock.fromNow(DAY) });
  assert.equal(Date.parse(soon.start) - Date.parse(soon.expiresAt), HOUR);
  assert.equal(Date.parse(later.expiresAt) - Date.parse(later.createdAt), 2 * HOUR);

  await clock.freeze(Date.parse(soon.expiresAt) - 1);
  assert.deepEqual(await idsIn(provider, 'status=requested'), [later.id, soon.id]);
  assert.deepEqual(await idsIn(provider, 'status=requested&order=expiring'), [soon.id, later.id]);

  await clock.freeze(soon.expiresAt);
  const read = await ok(provider.get(`/bookings/${soon.id}`));
  assert.deepEqual(await idsIn(provider, 'segment=past'), [soon.id]);
  assert.deepEqual(await idsIn(provider, 'status=requested'), [later.id]);
  assert.equal((await ok(provider.get('/home'))).requestCount, 1);
  await refused(act(provider, soon, 'accept'), 409, 'expired');
  assert.equal(read.paymentStatus, 'refunded');
  assert.deepEqual(read.statusHistory.at(-1), {
    status: 'expired',
    at: soon.expiresAt,
    by: 'system',
  });

  await eventually(() =>
    server.db.collection('bookings').findOne({ _id: soon.id, status: 'expired' }),
  );
  assert.deepEqual(await ok(provider.get(`/bookings/${soon.id}`)), read);
  await clock.set(clock.now());
});

test('a preset reason reaches the parent in the parent’s language', async () => {
  const provider = await approvedProvider(server);
  const request = await requestBooking(parent, provider);
  await refused(act(provider, request, 'reject', { reason: '  ' }), 422);
  const reason = '{{name}} $t(errors.expired) <b>sorry</b>';
  await ok(act(provider, request, 'reject', { reasonCode: 'too_far', reason }));

  const seen = await ok(parent.get(`/parent/bookings/${request.id}`, { language: 'ar' }));
  assert.equal(seen.statusHistory.at(-1).reason, `المكان بعيد: ${reason}`);
  const { items } = await ok(parent.get('/notifications', { language: 'ar' }));
  // A notice can reach a lock screen, so it ends with the preset and holds nothing typed.
  assert.match(items.find(({ refId }) => refId === request.id).body, /المكان بعيد$/);
});

test('Start opens 15 minutes early and stays open, and the overdue are listed', async () => {
  const provider = await approvedProvider(server);
  const booking = await acceptedBooking(parent, provider);
  const forgotten = await acceptedBooking(parent, provider, { start: booking.end });
  await clock.freeze(Date.parse(booking.start) - 15 * MINUTE - 1);
  await refused(act(provider, booking, 'start'), 409, 'too_early');
  await clock.advance(1);
  await ok(act(provider, booking, 'start'));
  assert.deepEqual(await idsIn(provider, 'segment=active'), [booking.id]);
  assert.deepEqual(await idsIn(provider, 'segment=upcoming'), [forgotten.id]);

  await clock.set(Date.parse(booking.end) + DAY);
  const { overdue } = await ok(provider.get('/home'));
  assert.deepEqual(
    overdue.map(({ id }) => id),
    [booking.id, forgotten.id],
  );
  const listed = await allItems(await operator(server), '/operator/overdue-bookings');
  const own = listed.filter(({ providerId }) => providerId === provider.id);
  assert.deepEqual(
    own.map(({ id }) => id),
    [booking.id],
  );
  await ok(act(provider, forgotten, 'start'));
});

test('no sequence of actions makes a transition that the spec forbids', async () => {
  const provider = await approvedProvider(server, { capacity: 50 });
  const reason = { reason: 'Because' };
  const steps = {
    accept: { requested: 'accepted' },
    reject: { requested: 'rejected' },
    start: { accepted: 'active' },
    complete: { active: 'completed' },
    cancel: { accepted: 'cancelled' },
    parentCancel: { accepted: 'cancelled' },
    wait: { requested: 'expired' },
  };
  const reached = new Set();
  const anyStep = fc.constantFrom(...Object.keys(steps), 'accept', 'start');

  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 10 }), async (sequence) => {
      const booking = await requestBooking(parent, provider);
      const history = ['requested'];
      let waited = false;
      for (const step of sequence) {
        const next = step === 'start' && !waited ? undefined : steps[step][history.at(-1)];
        if (next) history.push(next);
        if (step === 'wait') {
          waited = true;
          await clock.advance(3 * HOUR);
          continue;
        }
        const { status } = await (step === 'parentCancel'
          ? parent.post(`/parent/bookings/${booking.id}/cancel`, reason)
          : act(provider, booking, step, reason));
        assert.equal(status, next ? 200 : 409);
      }
      const { statusHistory } = await ok(provider.get(`/bookings/${booking.id}`));
      assert.deepEqual(
        statusHistory.map(({ status }) => status),
        history,
      );
      history.forEach((status) => reached.add(status));
    }),
    {
      seed: 7,
      numRuns: 30,
      examples: [[['accept', 'wait', 'start', 'cancel', 'complete', 'complete']]],
    },
  );
  assert.equal(reached.size, 7);
});

test('a repeated key acts once, on any process, and answers with the record as it now is', async () => {
  const provider = await approvedProvider(server);
  const phones = [parent, parent.via(await server.sibling())];
  const keyed = (key) => ({ headers: { 'Idempotency-Key': key } });
  const body = bookingBody(parent, provider, { start: clock.fromNow(3 * DAY) });
  const copies = await Promise.all(
    [0, 1, 0, 1].map((index) => ok(phones[index].post('/parent/bookings', body, keyed('ask')))),
  );
  const [request] = copies;
  assert.deepEqual(await idsIn(provider, 'status=requested'), [
    ...new Set(copies.map(({ id }) => id)),
  ]);
  assert.equal((await ok(provider.get('/home'))).requestCount, 1);

  await ok(act(provider, request, 'accept', undefined, keyed('tap')));
  await refused(act(provider, request, 'accept'), 409, 'invalid_transition');
  await refused(act(provider, request, 'start', undefined, keyed('tap')), 422, 'key_reused');
  await ok(act(provider, request, 'cancel', { reason: 'Ill' }));
  const repeat = await ok(act(provider, request, 'accept', undefined, keyed('tap')));
  assert.deepEqual([repeat.status, repeat.statusHistory.length], ['cancelled', 3]);

  await clock.advance(DAY);
  assert.notEqual((await ok(parent.post('/parent/bookings', body, keyed('ask')))).id, request.id);
});

test('lists page without gaps when rows tie, and days are the provider’s', async () => {
  const provider = await approvedProvider(server, { capacity: 10, timeZone: 'Pacific/Auckland' });
  // 23:00 on the 10th to 01:00 on the 11th in Auckland.
  const night = { start: '2027-06-10T11:00:00Z', hours: 2 };
  const ids = [];
  for (let made = 0; made < 5; made += 1)
    ids.push((await acceptedBooking(parent, provider, night)).id);

  for (const query of ['segment=upcoming', 'date=2027-06-10', 'date=2027-06-11']) {
    assert.deepEqual(await idsIn(provider, `${query}&limit=2`), ids);
  }
  assert.deepEqual(await idsIn(provider, 'date=2027-06-12'), []);
  assert.deepEqual(await idsIn(provider, 'date=2027-06-11&segment=past'), []);
  const { occupancy } = await ok(provider.get('/timeline?date=2027-06-11'));
  assert.deepEqual(occupancy, [
    {
      start: '2027-06-10T12:00:00.000Z',
      end: '2027-06-10T13:00:00.000Z',
      bookings: 5,
      children: 10,
    },
  ]);
  for (const query of [
    'cursor=nonsense',
    'date=2027-13-01',
    'limit=101',
    'status[$ne]=x&segment=x',
  ]) {
    await refused(provider.get(`/bookings?${query}`), 422);
  }

  const { misfits } = await ok(provider.put('/availability', { rules: [] }));
  assert.deepEqual(
    misfits.map(({ id }) => id),
    ids,
  );
  assert.deepEqual(await idsIn(provider, 'segment=upcoming'), ids);
});

test('a completed booking takes one review', async () => {
  const provider = await approvedProvider(server);
  const review = ({ id }, rating) =>
    parent.post(`/parent/bookings/${id}/review`, { rating, text: 'Kind' });
  await refused(review(await requestBooking(parent, provider), 5), 409, 'not_completed');
  const first = await completedBooking(parent, provider);
  const replies = await Promise.all([review(first, 5), review(first, 5)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  await ok(review(await completedBooking(parent, provider), 2));

  const { items, ratingAvg, ratingCount, distribution } = await ok(provider.get('/reviews'));
  assert.deepEqual([items[1].bookingId, ratingAvg, ratingCount], [first.id, 3.5, 2]);
  assert.deepEqual(distribution, { 1: 0, 2: 1, 3: 0, 4: 0, 5: 1 });
});

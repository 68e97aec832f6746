import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  launchServer,
  ok,
  operator,
  parentWithChildren,
  refused,
  requestBooking,
  riyadh,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const parent = await parentWithChildren(server);

const tuesday = (from, to) => ({
  start: riyadh(`2027-02-02 ${from}`),
  end: riyadh(`2027-02-02 ${to}`),
});
const between = (from, to) => ({ start: riyadh(from), end: riyadh(to) });
const accept = (provider, { id }) => provider.post(`/bookings/${id}/accept`);
const acceptanceOf = async (provider, { id }) =>
  (await ok(provider.get(`/bookings/${id}`))).acceptance;

/** The verdict of each window, which the list, the detail and a refused Accept must agree on. */
async function verdicts(provider, windows) {
  const results = [];
  for (const window of windows) {
    const request = await requestBooking(parent, provider, window);
    const acceptance = await acceptanceOf(provider, request);
    const { items } = await ok(provider.get('/bookings?status=requested'));
    assert.deepEqual(items.find(({ id }) => id === request.id).acceptance, acceptance);
    if (!acceptance.ok) await refused(accept(provider, request), 409, acceptance.code);
    results.push(acceptance.code ?? 'ok');
  }
  return results;
}

test('a request reaches the provider live, and the answer reaches the parent', async () => {
  const provider = await approvedProvider(server);
  const [phone, parentPhone] = await Promise.all([provider.connect(), parent.connect()]);
  const { id } = await requestBooking(parent, provider, tuesday('09:00', '10:00'));
  assert.deepEqual(await phone.next('booking:changed'), { id, status: 'requested' });
  const notice = await phone.next('notification:new', ({ refId }) => refId === id);
  assert.equal(notice.title, 'New request from Test Parent');
  assert.match(notice.body, /2 Feb.*09:00 · SAR\s40\.00/);

  const accepted = await ok(accept(provider, { id }));
  assert.equal(accepted.paymentStatus, 'captured');
  assert.deepEqual(
    accepted.statusHistory.map(({ status, by }) => `${status} by ${by}`),
    ['requested by parent', 'accepted by provider'],
  );
  const answer = await parentPhone.next('notification:new', ({ refId }) => refId === id);
  assert.equal(answer.title, 'Test Nanny accepted your request');
});

test('intervals are half-open', async () => {
  const provider = await approvedProvider(server);
  await acceptedBooking(parent, provider, tuesday('11:00', '12:00'));
  const windows = [
    tuesday('12:00', '13:00'),
    tuesday('10:00', '11:00'),
    tuesday('11:59', '13:00'),
    tuesday('10:00', '13:00'),
  ];
  assert.deepEqual(await verdicts(provider, windows), ['ok', 'ok', 'fully_booked', 'fully_booked']);
});

test('capacity is counted at each moment, and a refusal names who fills it', async () => {
  const provider = await approvedProvider(server, { capacity: 2 });
  const early = await acceptedBooking(parent, provider, tuesday('09:00', '11:00'));
  const late = await acceptedBooking(parent, provider, tuesday('11:00', '12:00'));
  const long = await acceptedBooking(parent, provider, tuesday('10:00', '12:00'));
  const request = await requestBooking(parent, provider, tuesday('10:30', '11:30'));
  const { message, details } = await refused(accept(provider, request), 409, 'fully_booked');
  assert.equal(message, 'Fully booked at this time');
  assert.deepEqual(details.full, [tuesday('10:30', '11:30')]);
  assert.deepEqual(
    details.filledBy.map(({ id }) => id),
    [early.id, long.id, late.id],
  );
});

test('a cancellation frees a place', async () => {
  const provider = await approvedProvider(server, { capacity: 3 });
  const requests = [];
  const statuses = [];
  for (let made = 0; made < 5; made += 1) {
    requests.push(await requestBooking(parent, provider, tuesday('09:00', '12:00')));
    statuses.push((await accept(provider, requests.at(-1))).status);
  }
  assert.deepEqual(statuses, [200, 200, 200, 409, 409]);
  await ok(parent.post(`/parent/bookings/${requests[0].id}/cancel`, { reason: 'Plans changed' }));
  await ok(accept(provider, requests[3]));
});

/**
 * Accepts a request for each window at once, taking turns between the phones. An unread request
 * or a shared parent would make two accepts write one inbox, and so conflict without any lock.
 */
async function acceptTogether(phones, families, windows) {
  const [provider] = phones;
  const requests = [];
  for (const [index, window] of windows.entries()) {
    requests.push(await requestBooking(families[index % families.length], provider, window));
  }
  await ok(provider.post('/notifications/read', { all: true }));
  const replies = await Promise.all(
    requests.map((request, index) => accept(phones[index % phones.length], request)),
  );
  return replies.map(({ body }) => body.error?.code ?? body.status).sort();
}

test('simultaneous accepts over two processes', async (t) => {
  const sibling = await server.sibling();
  const families = await Promise.all(Array.from({ length: 10 }, () => parentWithChildren(server)));
  const phonesOf = (provider) => [provider, provider.via(sibling)];

  await t.test('50 fill one place once', async () => {
    const provider = await approvedProvider(server);
    const windows = Array.from({ length: 50 }, (_, index) =>
      index % 2 ? tuesday('11:00', '13:00') : tuesday('10:00', '12:00'),
    );
    const outcomes = await acceptTogether(phonesOf(provider), families, windows);
    assert.deepEqual(outcomes, ['accepted', ...Array(49).fill('fully_booked')]);

    const { items } = await ok(provider.get('/bookings?status=requested&limit=100'));
    assert.equal(items.length, 49);
    assert.ok(items.every(({ statusHistory }) => statusHistory.length === 1));
  });

  // Each process queues a provider's calls, so the 50 above give the two only one chance to meet.
  await t.test('one of each pair wins, hour after hour', async () => {
    const phones = phonesOf(await approvedProvider(server));
    for (let hour = 10; hour < 20; hour += 1) {
      const window = tuesday(`${hour}:00`, `${hour + 1}:00`);
      const outcomes = await acceptTogether(phones, families, [window, window]);
      assert.deepEqual(outcomes, ['accepted', 'fully_booked']);
    }
  });
});

test('touching ranges join, also across midnight', async () => {
  const rules = [
    { weekday: 2, start: '09:00', end: '12:00' },
    { weekday: 2, start: '12:00', end: '14:00' },
    { weekday: 4, start: '18:00', end: '24:00' },
    { weekday: 5, start: '00:00', end: '02:00' },
  ];
  const results = await verdicts(await approvedProvider(server, { rules }), [
    tuesday('11:00', '13:00'),
    between('2027-02-04 23:00', '2027-02-05 00:00'),
    between('2027-02-04 20:00', '2027-02-05 01:00'),
    between('2027-02-04 20:00', '2027-02-05 02:30'),
  ]);
  assert.deepEqual(results, ['ok', 'ok', 'ok', 'outside_availability']);
});

test('an exception replaces the template on its date only', async () => {
  const provider = await approvedProvider(server, {
    rules: [{ weekday: 1, start: '09:00', end: '17:00' }],
    exceptions: [
      { date: '2027-02-05', closed: false, ranges: [{ start: '12:00', end: '16:00' }] },
      { date: '2027-02-08', closed: false, ranges: [{ start: '12:00', end: '14:00' }] },
    ],
  });
  const results = await verdicts(provider, [
    between('2027-02-05 13:00', '2027-02-05 15:00'),
    between('2027-02-12 13:00', '2027-02-12 15:00'),
    between('2027-02-08 09:00', '2027-02-08 10:00'),
  ]);
  assert.deepEqual(results, ['ok', 'outside_availability', 'outside_availability']);
});

test('hours follow the provider’s clock changes, and billing does not', async () => {
  const inNewYork = await approvedProvider(server, {
    timeZone: 'America/New_York',
    rules: [{ weekday: 7, start: '13:00', end: '18:00' }],
  });
  const results = await verdicts(inNewYork, [
    { start: '2027-03-14T17:00:00Z', end: '2027-03-14T18:00:00Z' },
    { start: '2027-03-14T22:00:00Z', end: '2027-03-14T23:00:00Z' },
  ]);
  assert.deepEqual(results, ['ok', 'outside_availability']);

  const inCairo = await approvedProvider(server, {
    timeZone: 'Africa/Cairo',
    rules: [
      { weekday: 4, start: '18:00', end: '24:00' },
      { weekday: 5, start: '00:00', end: '06:00' },
    ],
  });
  const night = { start: '2027-04-29T21:00:00+02:00', end: '2027-04-30T03:00:00+03:00' };
  const { minutes, subtotal } = await acceptedBooking(parent, inCairo, night);
  assert.deepEqual({ minutes, subtotal }, { minutes: 300, subtotal: 20000 });
});

test('one call opens exactly the closed minutes', async () => {
  const rules = [{ weekday: 2, start: '09:00', end: '22:00' }];
  const provider = await approvedProvider(server, { rules });
  const night = between('2027-02-02 21:00', '2027-02-03 01:30');
  const request = await requestBooking(parent, provider, night);
  assert.deepEqual((await acceptanceOf(provider, request)).closed, [
    between('2027-02-02 22:00', '2027-02-03 01:30'),
  ]);

  const { exceptions } = await ok(provider.post(`/bookings/${request.id}/open-hours`));
  assert.deepEqual(
    exceptions.map(({ date, ranges }) => [date, ranges]),
    [
      ['2027-02-02', [{ start: '09:00', end: '24:00' }]],
      ['2027-02-03', [{ start: '00:00', end: '01:30' }]],
    ],
  );
  await ok(accept(provider, request));
});

test('a verdict says what accepting would mean', async () => {
  const nanny = await approvedProvider(server);
  const neighbours = await parentWithChildren(server, 3);
  await acceptedBooking(neighbours, nanny, tuesday('08:00', '09:40'));
  const request = await requestBooking(parent, nanny, tuesday('10:00', '12:00'));
  const rival = await requestBooking(neighbours, nanny, tuesday('11:00', '13:00'));
  await requestBooking(neighbours, nanny, tuesday('12:00', '13:00'));
  const { wouldBlock, gapMinutes } = await acceptanceOf(nanny, request);
  assert.deepEqual([wouldBlock.map(({ id }) => id), gapMinutes], [[rival.id], 20]);
  const returning = [rival, request].map((booking) => booking.returning);
  assert.deepEqual(returning, [true, false]);

  const centre = await approvedProvider(server, { capacity: 3 });
  await acceptedBooking(neighbours, centre, tuesday('09:00', '12:00'));
  const fourth = await requestBooking(parent, centre, tuesday('11:00', '13:00'));
  const { peakChildren, tooManyChildren } = await acceptanceOf(centre, fourth);
  assert.deepEqual([peakChildren, tooManyChildren], [4, true]);
});

test('a suspended provider cannot accept, and the reason comes before the hours', async () => {
  const rules = [{ weekday: 1, start: '09:00', end: '10:00' }];
  const provider = await approvedProvider(server, { rules });
  const request = await requestBooking(parent, provider, tuesday('09:00', '10:00'));
  const staff = await operator(server);
  await ok(staff.patch(`/operator/providers/${provider.id}`, { status: 'suspended' }));
  await refused(accept(provider, request), 409, 'not_approved');
  await refused(parent.get(`/parent/providers/${provider.id}`), 404);
});

test('accepting many gives a result for each', async () => {
  const provider = await approvedProvider(server, { capacity: 2 });
  const ids = [];
  for (let made = 0; made < 3; made += 1) {
    ids.push((await requestBooking(parent, provider, tuesday('09:00', '12:00'))).id);
  }
  const { results } = await ok(provider.post('/bookings/accept', { ids: [...ids, 'missing'] }));
  assert.deepEqual(
    results.map(({ status, error }) => status ?? error.code),
    ['accepted', 'accepted', 'fully_booked', 'not_found'],
  );
});

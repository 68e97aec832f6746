import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  launchServer,
  ok,
  parentWithChildren,
  requestBooking,
  riyadh,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());

test('today holds what overlaps the provider’s day, with the care still to do first', async () => {
  const provider = await approvedProvider(server, { capacity: 10 });
  const parent = await parentWithChildren(server);
  const span = (from, to) => ({ start: riyadh(`2027-02-${from}`), end: riyadh(`2027-02-${to}`) });
  const book = async (from, to) => (await acceptedBooking(parent, provider, span(from, to))).id;

  const weekLong = await book('02 00:01', '09 00:01');
  const doneByMidnight = await book('08 20:00', '09 00:00');
  const neverStarted = await book('08 21:00', '09 00:00');
  const tonight = await book('09 23:59', '10 02:00');
  await book('10 00:00', '10 02:00');
  await server.clock.set(riyadh('2027-02-09 09:00'));
  for (const id of [weekLong, doneByMidnight]) {
    for (const action of ['start', 'complete'])
      await ok(provider.post(`/bookings/${id}/${action}`));
  }
  const request = await requestBooking(parent, provider, span('09 14:00', '09 15:00'));

  const home = await ok(provider.get('/home'));
  const idsOf = (bookings) => bookings.map(({ id }) => id);
  assert.deepEqual([home.todayCount, idsOf(home.agenda)], [2, [tonight, weekLong]]);
  assert.deepEqual([home.overdueCount, idsOf(home.overdue)], [1, [neverStarted]]);
  assert.deepEqual([home.requestCount, home.nextExpiresAt], [1, request.expiresAt]);
});

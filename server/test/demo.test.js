import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { BOOKING_STATUSES } from '#rules/bookingStates';
import { seedDemo } from '../scripts/demo/seed.js';
import { allItems, launchServer, ok, riyadh } from './support/index.js';

const server = await launchServer();
after(() => server.stop());

test('the demo has something on every screen, even when started just after midnight', async () => {
  const now = Date.parse(riyadh('2027-03-01 00:05'));
  const { nanny, centre, staff } = await seedDemo(server, { now, days: 21 });

  for (const provider of [nanny, centre]) {
    const lists = ['status=requested', 'segment=upcoming', 'segment=active', 'segment=past'];
    const bookings = await Promise.all(
      lists.map((list) => allItems(provider, `/bookings?${list}`)),
    );
    const statuses = new Set(bookings.flat().map(({ status }) => status));
    assert.deepEqual(statuses, new Set(BOOKING_STATUSES));

    const { wallet, agenda, unreadChats } = await ok(provider.get('/home'));
    assert.ok(wallet.available >= 5000 && wallet.pending > 0);
    assert.ok(agenda.length > 0 && unreadChats > 0);
    const [settlement] = await allItems(provider, '/settlements');
    assert.equal(settlement.status, 'paid');
    const [story] = await allItems(provider, '/stories');
    assert.equal(story.viewCount, 1);
    assert.ok((await ok(provider.get('/reviews'))).ratingCount > 0);
  }
  assert.equal((await ok(staff.get('/operator/reconciliation'))).ok, true);
});

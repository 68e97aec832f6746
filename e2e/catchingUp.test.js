import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  allItems,
  approvedProvider,
  bannerOf,
  button,
  eventually,
  launchWithFamilies,
  MINUTE,
  ok,
  openLive,
  recordSystemAlerts,
  requestBooking,
  screenshot,
  setVisibility,
  tapSocket,
} from './support/index.js';

const { app, server, reem: parent } = await launchWithFamilies();

async function openTapped(t, options) {
  const page = await openLive(app, t, options);
  const line = await tapSocket(page);
  await page.reload();
  await eventually(() => line.connections > 0);
  return { page, line };
}

async function reconnect(line, cut = line.cut) {
  const before = line.connections;
  await cut();
  await eventually(() => line.connections > before, { timeout: 40_000 });
}

test('away through a restart and an expired token: one refresh, each item once', async (t) => {
  const provider = await approvedProvider(server);
  const { page, line } = await openTapped(t, { as: provider });
  await button(page, 'Notifications (1)').waitFor();
  let refreshes = 0;
  page.on('request', (call) => (refreshes += call.url().endsWith('/auth/refresh')));

  line.down = true;
  await line.cut();
  await page.context().setOffline(true);
  const { conversationId } = await requestBooking(parent, provider);
  for (const text of ['Hello', 'Are you free?']) {
    await ok(parent.post(`/conversations/${conversationId}/messages`, { clientId: text, text }));
  }
  await server.restart();
  await server.clock.advance(16 * MINUTE);

  line.down = false;
  await page.context().setOffline(false);
  await bannerOf(page, 'While you were away').getByText('1 new request, 2 new messages').waitFor();
  await button(page, 'Notifications (4)').waitFor();
  await screenshot(page, 'alerts-summary');
  await button(page, 'Dismiss').click();

  await eventually(() => line.connections > 1);
  await Promise.all([page.waitForResponse('**/notifications/seen'), reconnect(line)]);
  // A banner that this reconnect had raised would have taken the next one in.
  await requestBooking(parent, provider);
  await bannerOf(page, 'New request from Reem').waitFor();
  assert.doesNotMatch(await bannerOf(page).innerText(), /away|new requests/);
  assert.equal(refreshes, 1);
});

test('with connections dropped at random, the app equals a fresh fetch and alerts once', async (t) => {
  const provider = await approvedProvider(server, { capacity: 50 });
  const options = { path: 'notifications', height: 4000, permissions: ['notifications'] };
  const { page, line } = await openTapped(t, { as: provider, ...options });
  await recordSystemAlerts(page);
  await setVisibility(page, 'hidden');
  const raised = () => page.evaluate(() => window.raised);
  const rounds = fc.sample(
    fc.record({
      heard: fc.integer({ min: 0, max: 2 }),
      swallowed: fc.integer({ min: 0, max: 1 }),
      racing: fc.integer({ min: 0, max: 2 }),
      tidy: fc.constantFrom('read', 'accept', 'reject'),
    }),
    { seed: 20270201, numRuns: 7 },
  );

  const sent = [];
  async function send(count) {
    for (let made = 0; made < count; made++) sent.push((await requestBooking(parent, provider)).id);
  }
  for (const { heard, swallowed, racing, tidy } of rounds) {
    await send(heard);
    await eventually(async () => (await raised()).length >= sent.length);
    line.swallowing = true;
    const id = sent.at(-1);
    const path = tidy === 'read' ? '/notifications/read' : `/bookings/${id}/${tidy}`;
    if (id) await provider.post(path, { ids: [id], reason: 'Away' });
    await send(swallowed);
    await Promise.all([reconnect(line), send(racing)]);
    await eventually(async () => (await raised()).length >= sent.length);
  }

  assert.ok(sent.length > 10);
  assert.deepEqual(await raised(), sent);
  await eventually(async () => {
    const fresh = await allItems(provider, '/notifications');
    const rows = await page.getByRole('article').evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => ({
          read: !row.querySelector('[aria-label^="Mark as read"]'),
          outcome: row.innerText.match(/Accepted|Rejected/)?.[0].toLowerCase() ?? null,
        })),
    );
    const wanted = fresh.slice(0, 20).map(({ read, outcome = null }) => ({ read, outcome }));
    assert.deepEqual(rows.slice(0, 20), wanted);
    return page.getByText(`${fresh.filter(({ read }) => !read).length} unread`).isVisible();
  });
});

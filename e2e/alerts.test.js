import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  acceptedBooking,
  adjustBalance,
  approvedProvider,
  bannerOf,
  button,
  cardOf,
  completedBooking,
  eventually,
  launchWithFamilies,
  ok,
  openLive,
  recordSystemAlerts,
  requestBooking,
  screenshot,
  setVisibility,
  signInOnScreen,
  statusOf,
  systemAlertsOf,
} from './support/index.js';

const { app, server, reem } = await launchWithFamilies();

// One provider with a notification of every kind, for the list and its targets.
const busy = await approvedProvider(server, { capacity: 5 });
const done = await completedBooking(reem, busy);
await ok(reem.post(`/parent/bookings/${done.id}/review`, { rating: 5, text: 'Lovely' }));
// This one is never opened, so that something is left to mark as read.
await adjustBalance(busy, 1000);
const credit = await adjustBalance(busy, 2500);
const cancelled = await acceptedBooking(reem, busy);
await ok(reem.post(`/parent/bookings/${cancelled.id}/cancel`, { reason: 'Plans changed' }));
const chat = `/conversations/${done.conversationId}/messages`;
await ok(reem.post(chat, { clientId: 'a', text: 'Hello' }));
const waiting = await requestBooking(reem, busy);

const TARGETS = {
  request: `bookings/${waiting.id}`,
  bookingChange: `bookings/${cancelled.id}`,
  message: `chats/${done.conversationId}`,
  review: 'reviews',
  settlement: `transactions/${credit.id}`,
  verification: 'profile',
};
const { items } = await ok(busy.get('/notifications'));
const newestOf = (kind) => items.find((item) => item.kind === kind);
const arrivesAt = (page, path) => page.waitForURL(`**/app/${path}`, { waitUntil: 'commit' });

/** Loads the app as the service worker does for a tap, which arrives before the first screen. */
async function startFromTap(page, notice) {
  await page.goto('', { waitUntil: 'domcontentloaded' });
  await page.evaluate(
    (data) => navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data })),
    notice,
  );
}

test('a request arrives in two windows, is accepted in one and settled in the other', async (t) => {
  const provider = await approvedProvider(server);
  const [phone, tablet] = [
    await openLive(app, t, { as: provider }),
    await openLive(app, t, { as: provider }),
  ];
  const booking = await requestBooking(reem, provider);
  await Promise.all([phone, tablet].map((page) => bannerOf(page).getByRole('timer').waitFor()));
  await bannerOf(phone, 'New request from Reem').click();
  await bannerOf(tablet).waitFor({ state: 'hidden' });
  await button(tablet, 'Notifications (1)').click();
  await cardOf(tablet, 'New request from Reem').getByRole('timer').waitFor();

  await button(phone, 'Accept').click();
  await cardOf(tablet, 'New request from Reem').getByText('Accepted').waitFor();
  assert.equal(await statusOf(provider, booking), 'accepted');
});

test('a hidden tab raises the browser’s notification, unseen, and its button accepts', async (t) => {
  const provider = await approvedProvider(server);
  const page = await openLive(app, t, { as: provider, permissions: ['notifications'] });
  await recordSystemAlerts(page);
  await setVisibility(page, 'hidden');
  const booking = await requestBooking(reem, provider);
  // Listing notifications while one is being raised can make Chromium forget it.
  await page.waitForFunction(() => window.hasShown);
  const shown = await eventually(async () => (await systemAlertsOf(page))[0]);
  assert.deepEqual(shown, ['New request from Reem', 'Accept', 'Reject']);
  await server.clock.advance(30_000);
  await eventually(() => server.texts.some(({ text }) => text.endsWith(booking.id)));

  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const init = { notification, action: 'accept' };
    const tap = new self.NotificationEvent('notificationclick', init);
    // A made-up tap may neither extend the worker's life nor take the focus.
    self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  });
  await eventually(async () => (await statusOf(provider, booking)) === 'accepted');
  await eventually(async () => (await systemAlertsOf(page)).length === 0);
});

for (const [language, dismiss] of [
  ['en', 'Dismiss'],
  ['ar', 'إخفاء'],
]) {
  test(`six notifications fit, a burst is one banner, and settings save (${language})`, async (t) => {
    const page = await openLive(app, t, { as: busy, language, path: 'notifications' });
    const rows = page.getByRole('article');
    await rows.nth(5).waitFor();
    await screenshot(page, `alerts-list-${language}`);
    const { y, height } = await rows.nth(5).boundingBox();
    assert.ok(y + height <= 844);

    const provider = await approvedProvider(server);
    const home = await openLive(app, t, { as: provider, language });
    await requestBooking(reem, provider);
    await bannerOf(home, 'Reem').hover();
    await screenshot(home, `alerts-banner-${language}`);
    await Promise.all(Array.from({ length: 7 }, () => requestBooking(reem, provider)));
    await bannerOf(home, language === 'en' ? '8 new requests' : '8 طلبات جديدة').waitFor();
    await screenshot(home, `alerts-burst-${language}`);
    await button(home, dismiss).click();

    await home.goto('settings/notifications');
    await home.getByRole('switch').nth(1).click();
    await eventually(
      async () => (await ok(provider.get('/notifications/settings'))).quietHours.enabled,
    );
    await screenshot(home, `alerts-settings-${language}`);
    await home.getByRole('button', { name: /test|تجريبي/ }).click();
    await bannerOf(home, /Test notification|إشعار تجريبي/).waitFor();
  });
}

test('each kind opens its target from the list and from a cold start', async (t) => {
  const page = await openLive(app, t, { as: busy, path: 'notifications' });
  for (const [kind, path] of Object.entries(TARGETS)) {
    const { title } = newestOf(kind);
    await cardOf(page, title).first().getByText(title).click();
    await arrivesAt(page, path);
    await button(page, 'Back').click();
  }
  await button(page, 'Mark all read').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await page.getByText('You have read everything.').waitFor();

  for (const [kind, path] of Object.entries(TARGETS)) {
    await startFromTap(page, newestOf(kind));
    await arrivesAt(page, path);
  }
});

test('a tap waits for the sign-in, and a target that is gone says so', async (t) => {
  const page = await app.open(t);
  await server.clock.advance(60_000);
  await startFromTap(page, newestOf('request'));
  await signInOnScreen(page, server, busy.target);
  await arrivesAt(page, TARGETS.request);

  for (const kind of ['request', 'bookingChange', 'message', 'settlement']) {
    await startFromTap(page, { ...newestOf(kind), refId: 'removed' });
    await page.getByText('This is no longer available.').waitFor();
  }
});

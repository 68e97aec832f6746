import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import axe from 'axe-core';

import {
  acceptedBooking,
  approvedProvider,
  completedBooking,
  DAY,
  HOUR,
  launchApp,
  linkBankAccount,
  ok,
  parentWithChildren,
  requestBooking,
  screenshot,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

const services = [{ name: 'Dinner', price: 2000, unit: 'perBooking' }];
const provider = await approvedProvider(server, { services });
const parent = await parentWithChildren(server, 2);
const done = await completedBooking(parent, provider, { hours: 3 });
await ok(parent.post(`/parent/bookings/${done.id}/review`, { rating: 5, text: 'Very kind' }));
const greeting = { clientId: 'hello', text: 'See you at ten' };
await ok(parent.post(`/conversations/${done.conversationId}/messages`, greeting));
await server.clock.advance(3 * DAY);
await completedBooking(parent, provider, { hours: 2 });
const bankAccountId = (await linkBankAccount(provider)).id;
const settlement = await ok(provider.post('/settlements', { amount: 8000, bankAccountId }));
const accepted = await acceptedBooking(parent, provider, { hours: 2 });
await requestBooking(parent, provider, { start: server.clock.fromNow(4 * HOUR) });
const request = await requestBooking(parent, provider, {
  start: server.clock.fromNow(22 * HOUR),
  hours: 3,
  serviceIds: [provider.services[0].id],
});
const [transaction] = (await ok(provider.get('/transactions?type=earning'))).items;

const FIXED_PATHS = [
  ...['requests', 'bookings', 'chats', 'stories', 'stories/new', 'availability', 'earnings'],
  ...['transactions', 'wallet', 'wallet/releases', 'bank-accounts', 'notifications', 'profile'],
  ...['profile/edit', 'services', 'reviews', 'settings', 'settings/notifications'],
];
const PATHS = {
  home: '',
  request: `bookings/${request.id}`,
  accepted: `bookings/${accepted.id}`,
  chat: `chats/${done.conversationId}`,
  transaction: `transactions/${transaction.id}`,
  settlement: `settlements/${settlement.id}`,
  ...Object.fromEntries(FIXED_PATHS.map((path) => [path.replace('/', '-'), path])),
};

async function faultsOn(page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const faults = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    const overflows = document.documentElement.scrollWidth > window.innerWidth;
    return overflows ? [...faults, 'wider than the window'] : faults;
  });
}

for (const [language, width] of [
  ['en', 390],
  ['ar', 320],
]) {
  test(`no screen has a serious accessibility fault in ${language} at ${width} wide`, async (t) => {
    const page = await app.open(t, { as: provider, language, width });
    const faults = [];
    for (const [name, path] of Object.entries(PATHS)) {
      await page.goto(path || '.', { waitUntil: 'networkidle' });
      await page.getByRole('heading').first().waitFor();
      await screenshot(page, `${language}-${name}`);
      faults.push(...(await faultsOn(page)).map((fault) => `${name} ${fault}`));
    }
    assert.deepEqual(faults, []);
  });
}

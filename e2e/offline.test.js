import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  approvedProvider,
  eventually,
  launchApp,
  MINUTE,
  ok,
  parentWithChildren,
  requestBooking,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

const MEALS = { name: 'Warm lunch', price: 2000, unit: 'perChild' };
const storageOf = (page) => page.evaluate(() => JSON.stringify(localStorage));

// The app's files are kept in the background, shortly after they load.
const shellIsKept = (page) =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
    const needed = ['/app/', ...loaded.filter((url) => /\.(js|css|ttf)$/.test(url))];
    return (await Promise.all(needed.map((url) => caches.match(url)))).every(Boolean);
  });

test('a cold start with the server down shows the last synced lists, then catches up', async (t) => {
  const provider = await approvedProvider(server, { services: [MEALS] });
  await requestBooking(await parentWithChildren(server), provider);
  const page = await app.open(t, { as: provider, path: 'requests' });
  await eventually(async () => (await storageOf(page)).includes('acceptance'));
  await page.goto('services');
  await eventually(async () => (await storageOf(page)).includes('Warm lunch'));
  await eventually(() => shellIsKept(page));

  await server.kill('SIGTERM');
  const cold = await page.context().newPage();
  await page.close();
  await cold.goto('services');
  const banner = cold.getByRole('status').filter({ hasText: 'Offline' });
  await banner.waitFor();
  await cold.getByText('Warm lunch').waitFor();
  await cold.goto('requests');
  await banner.waitFor();
  const request = cold.getByRole('article', { name: 'Test Parent' });
  assert.ok(await request.getByRole('button', { name: 'Accept' }).isDisabled());
  await cold.goto('reviews');
  await cold.getByText('This has not been synced to this device yet').waitFor();

  await server.restart();
  await banner.waitFor({ state: 'hidden' });
  await cold.getByText('No reviews yet').waitFor();
});

test('in airplane mode a failed save is shown, loses nothing and can be repeated', async (t) => {
  const provider = await approvedProvider(server);
  const page = await app.open(t, { as: provider, path: 'services' });
  await page.getByLabel('Base hourly rate').fill('55');

  await page.context().setOffline(true);
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });
  await banner.waitFor();
  await page.getByRole('button', { name: 'Save rate' }).click();
  await page.getByText('We could not reach the server').waitFor();

  await page.context().setOffline(false);
  await banner.waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Save rate' }).click();
  await page.getByText('Saved', { exact: true }).waitFor();
  assert.equal((await ok(provider.get('/profile'))).baseHourlyRate, 5500);
});

test('two tabs outlive their tokens together, and one sign-out wipes both', async (t) => {
  const provider = await approvedProvider(server, { services: [MEALS] });
  const first = await app.open(t, { as: provider, path: 'services' });
  const second = await first.context().newPage();
  await second.goto('services');
  const bothShow = (text) =>
    Promise.all([first, second].map((tab) => tab.getByText(text).waitFor()));
  await bothShow('Warm lunch');

  for (const name of ['Bath time', 'School run']) {
    await server.clock.advance(16 * MINUTE);
    await ok(provider.post('/services', { ...MEALS, name }));
    await Promise.all([first.reload(), second.reload()]);
    await bothShow(name);
  }

  await first.goto('settings');
  await first.getByRole('button', { name: 'Sign out' }).click();
  await first.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await bothShow('Phone number or e-mail');
  assert.doesNotMatch(await storageOf(first), /Warm lunch|Test Nanny|Token/);
});

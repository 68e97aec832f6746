import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  completedBooking,
  launchApp,
  ok,
  parentWithChildren,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

test('Arabic mirrors the app at once, and is remembered', async (t) => {
  const page = await app.open(t, { as: await approvedProvider(server), path: 'settings' });
  const sideOf = async (name) => {
    const { x } = await page.getByRole('button', { name }).boundingBox();
    return x < page.viewportSize().width / 2 ? 'left' : 'right';
  };
  assert.equal(await sideOf('Back'), 'left');
  await page.getByRole('radio', { name: 'العربية' }).click();
  assert.equal(await sideOf('رجوع'), 'right');
  await page.reload();
  assert.equal(await sideOf('رجوع'), 'right');
});

test('deletion is blocked by an accepted booking, then needs the balance confirmed', async (t) => {
  const provider = await approvedProvider(server);
  const parent = await parentWithChildren(server);
  await completedBooking(parent, provider);
  const booking = await acceptedBooking(parent, provider);
  const page = await app.open(t, { as: provider, path: 'settings' });
  const sheet = page.getByRole('dialog');
  const confirm = sheet.getByRole('button', { name: 'Delete for good' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await sheet.getByText('The account cannot be deleted yet').waitFor();
  assert.ok(await confirm.isDisabled());
  await sheet.getByRole('button', { name: 'Not now' }).click();

  await ok(provider.post(`/bookings/${booking.id}/cancel`, { reason: 'Leaving' }));
  await page.getByRole('button', { name: 'Delete account' }).click();
  await sheet.getByText('Your wallet still holds SAR 34.00').waitFor();
  assert.ok(await confirm.isDisabled());
  await sheet.getByRole('switch').click();
  await confirm.click();
  await page.getByLabel('Phone number or e-mail').waitFor();
  assert.equal((await provider.get('/profile')).status, 401);
});

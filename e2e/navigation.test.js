import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  approvedProvider,
  bannerOf,
  button,
  eventually,
  launchWithFamilies,
  openLive,
  requestBooking,
  sheetOf,
} from './support/index.js';

const { app, huda, reem } = await launchWithFamilies();

test('an alert shows over a sheet, and Back returns to what was being typed', async (t) => {
  const provider = await approvedProvider(app.server);
  const first = await requestBooking(huda, provider);
  const page = await openLive(app, t, { as: provider, path: `bookings/${first.id}` });
  await button(page, 'Reject').click();
  const reason = sheetOf(page).getByRole('textbox');
  await reason.fill('I am away that week');

  await requestBooking(reem, provider);
  const alert = bannerOf(page, 'Reem').getByRole('button', { name: /Reem/ });
  await alert.click();
  await page.getByRole('heading', { name: 'Reem' }).waitFor();
  assert.equal(await sheetOf(page).count(), 0);

  await button(page, 'Back').click();
  assert.equal(await reason.inputValue(), 'I am away that week');
});

test('the other tabs are drawn ahead, and the keyboard does not reach them', async (t) => {
  const page = await app.open(t, { as: await approvedProvider(app.server) });
  const behind = page.locator('[aria-hidden=true] > [role=main]');
  await eventually(async () => (await behind.count()) === 4);
  const takesFocus = (screens) =>
    screens
      .flatMap((screen) => [...screen.querySelectorAll('button')])
      .map((control) => (control.focus(), document.activeElement === control));
  await eventually(async () => {
    const reached = await behind.evaluateAll(takesFocus);
    return reached.length > 0 && !reached.includes(true);
  });
});

test('screens whose code failed to arrive open at a retry, on the linked one', async (t) => {
  const page = await app.open(t, {
    as: await approvedProvider(app.server),
    path: 'requests',
    prepare: (blank) => blank.context().route(/signedInScreens/, (call) => call.abort()),
  });
  await page.getByText('This screen could not be opened.').waitFor();
  await page.context().unrouteAll();
  await button(page, 'Retry').click();
  await page.getByRole('tab', { name: 'Requests', selected: true }).waitFor();
});

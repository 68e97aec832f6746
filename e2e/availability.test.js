import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  button,
  draftProvider,
  eventually,
  launchApp,
  ok,
  parentWithChildren,
  riyadh,
  sheetOf,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

test('check 12: overlapping ranges are refused, with the overlapping row highlighted', async (t) => {
  const provider = await draftProvider(server);
  const page = await app.open(t, { as: provider, path: 'availability' });
  await button(page, 'Monday, Closed').click();
  const rows = [];
  for (const [number, start, end] of [
    [1, '09:00', '12:00'],
    [2, '11:00', '14:00'],
  ]) {
    await button(page, 'Add hours').click();
    await page.getByLabel(`From, range ${number}`).fill(start);
    await page.getByLabel(`To, range ${number}`).fill(end);
    rows.push(page.getByRole('group', { name: `Range ${number}` }));
  }
  await button(page, 'Save').click();

  await rows[1].getByText('Overlaps 09:00–12:00').waitFor();
  const fills = await Promise.all(
    rows.map((row) => row.evaluate((element) => getComputedStyle(element).backgroundColor)),
  );
  assert.deepEqual(fills, ['rgba(0, 0, 0, 0)', 'rgb(253, 236, 236)']);
  assert.deepEqual((await ok(provider.get('/availability'))).rules, []);

  await page.getByLabel('From, range 2').fill('12:00');
  await button(page, 'Save').click();
  await button(page, 'Monday, 09:00 – 12:00, 12:00 – 14:00').waitFor();
});

test('closing a span of dates lists the booking left outside; capacity and pause save', async (t) => {
  const provider = await approvedProvider(server, { capacity: 5 });
  const parent = await parentWithChildren(server, 1, { displayName: 'Reem' });
  await acceptedBooking(parent, provider, { start: riyadh('2027-02-11 09:00') });
  const page = await app.open(t, { as: provider, path: 'availability' });
  await button(page, 'Add an exception').click();
  await page.getByLabel('First date').fill('2027-02-10');
  await page.getByLabel('Last date').fill('2027-02-12');
  await button(page, 'Save').click();
  await sheetOf(page).getByText('1 accepted booking no longer fits').waitFor();
  await sheetOf(page).getByText('Reem').waitFor();
  await button(page, 'Done').click();

  await page.getByRole('button', { name: /^Capacity/ }).click();
  await page.getByRole('textbox', { name: 'Bookings at the same time' }).fill('٣٠');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Pause new requests' }).click();
  await eventually(async () => (await ok(provider.get('/availability'))).paused);
  const { capacity, exceptions } = await ok(provider.get('/availability'));
  assert.deepEqual(
    [capacity, exceptions.map(({ date }) => date)],
    [30, ['2027-02-10', '2027-02-11', '2027-02-12']],
  );

  await page.getByRole('button', { name: /Wed 10 Feb – Fri 12 Feb/ }).click();
  await button(page, 'Remove exception').click();
  await page.getByText('no longer fits').waitFor({ state: 'hidden' });
  await button(page, 'Back').click();
  await page.getByText('New requests are paused').waitFor();
});

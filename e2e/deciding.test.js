import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  becomesDisabled,
  becomesEnabled,
  button,
  cardOf,
  launchWithFamilies,
  ok,
  requestBooking,
  riyadh,
  screenshot,
  sheetOf,
  statusOf,
} from './support/index.js';

const { app, server, reem, huda, dana } = await launchWithFamilies();

const MEALS = { name: 'Meals', price: 2000, unit: 'perBooking' };
const tuesday = (time, hours = 2) => ({ start: riyadh(`2027-02-02 ${time}`), hours });

test('check 3: accept a request, once for a double tap, and the parent is notified', async (t) => {
  const provider = await approvedProvider(server, { services: [MEALS] });
  const serviceIds = [provider.services[0].id];
  const page = await app.open(t, { as: provider, path: 'requests' });
  await page.getByText('No requests are waiting').waitFor();

  const other = await requestBooking(huda, provider, { ...tuesday('14:00'), serviceIds });
  const request = await requestBooking(reem, provider, { ...tuesday('09:00'), serviceIds });
  await cardOf(page, 'Reem').waitFor();
  await screenshot(page, 'requests');
  const second = await cardOf(page, 'Huda').boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  assert.ok(second.y + second.height <= tabs.y, 'two whole cards show without scrolling');

  await button(cardOf(page, 'Reem'), 'Accept').dblclick({ delay: 60 });
  await cardOf(page, 'Reem').waitFor({ state: 'hidden' });
  const { statusHistory } = await ok(provider.get(`/bookings/${request.id}`));
  assert.deepEqual(
    statusHistory.map(({ status }) => status),
    ['requested', 'accepted'],
  );
  assert.equal(await statusOf(provider, other), 'requested');
  const [notice] = (await ok(reem.get('/notifications'))).items;
  assert.deepEqual([notice.refId, notice.title], [request.id, 'Test Nanny accepted your request']);
});

test('check 4: capacity limit, with a verdict that follows other phones live', async (t) => {
  const provider = await approvedProvider(server);
  const held = await acceptedBooking(huda, provider, tuesday('10:00'));
  const request = await requestBooking(reem, provider, tuesday('09:00'));
  const page = await app.open(t, { as: provider, path: `bookings/${request.id}` });
  await page.getByText('Fully booked at this time').waitFor();
  await page.getByText('No place is free 10:00 – 11:00').waitFor();
  assert.equal(await button(page, 'Accept').isDisabled(), true);

  await page.getByRole('button', { name: /^Huda/ }).click();
  await page.getByRole('heading', { name: 'Huda' }).waitFor();
  await button(page, 'Back').click();

  await ok(huda.post(`/parent/bookings/${held.id}/cancel`, { reason: 'Plans changed' }));
  await becomesEnabled(button(page, 'Accept'));
  await acceptedBooking(dana, provider, tuesday('08:00'));
  await page.getByText('No place is free 09:00 – 10:00').waitFor();
  await ok(provider.put('/availability', { rules: [] }));
  await page.getByText('Outside your working hours').waitFor();
});

test('check 5: reject with a reason, which appears in the history', async (t) => {
  const provider = await approvedProvider(server);
  const request = await requestBooking(reem, provider, tuesday('09:00'));
  const page = await app.open(t, { as: provider, path: `bookings/${request.id}` });
  await button(page, 'Reject').click();
  await page.getByLabel('Reason in your own words').fill('   ');
  await button(page, 'Reject request').click();
  await page.getByText('Give a reason').waitFor();
  assert.equal(await statusOf(provider, request), 'requested');

  await page.getByLabel('Reason in your own words').fill('I am away that week');
  await button(page, 'Reject request').click();
  const row = page.getByRole('listitem').filter({ hasText: 'Rejected' });
  await row.getByText('I am away that week').waitFor();
  assert.equal(await statusOf(provider, request), 'rejected');
});

test('check 7: pricing breakdown, on a link that cannot accept by itself', async (t) => {
  const provider = await approvedProvider(server, { services: [MEALS] });
  const serviceIds = [provider.services[0].id];
  const request = await requestBooking(reem, provider, { ...tuesday('09:00', 3), serviceIds });
  const page = await app.open(t, { as: provider, path: `bookings/${request.id}?action=accept` });
  for (const name of [
    'Care SAR 240.00',
    'Meals SAR 20.00',
    'Subtotal SAR 260.00',
    'Platform fee (15%) −SAR 39.00',
    'You keep SAR 221.00',
  ]) {
    await page.getByRole('group', { name }).waitFor();
  }
  await page.getByRole('img', { name: 'Chart of this request' }).waitFor();
  await button(page, 'Accept').click({ trial: true });
  assert.equal(await statusOf(provider, request), 'requested');
});

test('one tap opens the closed hours of a request, on its date only', async (t) => {
  const rules = [{ weekday: 2, start: '09:00', end: '17:00' }];
  const provider = await approvedProvider(server, { rules });
  const request = await requestBooking(reem, provider, tuesday('16:00', 3));
  const page = await app.open(t, { as: provider, path: `bookings/${request.id}` });
  await page.getByText('You are closed 17:00 – 19:00').waitFor();
  await button(page, 'Open these hours on this date').click();
  await button(page, 'Accept').click();
  await page.getByText('Request accepted').waitFor();

  const hours = await ok(provider.get('/availability'));
  assert.deepEqual(
    [hours.rules[0].end, hours.exceptions.map(({ date, ranges }) => [date, ranges])],
    ['17:00', [['2027-02-02', [{ start: '09:00', end: '19:00' }]]]],
  );
});

test('accepting shows the requests that it blocks, and then rejects them', async (t) => {
  const provider = await approvedProvider(server);
  const blocked = await requestBooking(huda, provider, tuesday('10:00'));
  await requestBooking(dana, provider, tuesday('08:00'));
  await requestBooking(reem, provider, tuesday('09:00'));
  const page = await app.open(t, { as: provider, path: 'requests' });
  await cardOf(page, 'Reem').getByText('Would block 2 other requests').waitFor();
  await button(cardOf(page, 'Reem'), 'Accept').click();
  await sheetOf(page).getByText('Huda').waitFor();
  await button(sheetOf(page), 'Accept').click();
  await button(sheetOf(page), 'Reject 2 requests').click();
  await page.getByText('No requests are waiting').waitFor();

  const seen = await ok(huda.get(`/parent/bookings/${blocked.id}`, { language: 'ar' }));
  const { status, reason } = seen.statusHistory.at(-1);
  assert.deepEqual([status, reason], ['rejected', 'لديّ حجز آخر في هذا الوقت']);
});

test('offline, Accept and Reject are disabled with a message, in Arabic too', async (t) => {
  const provider = await approvedProvider(server);
  await requestBooking(reem, provider, tuesday('09:00'));
  const page = await app.open(t, { as: provider, path: 'requests', language: 'ar' });
  await becomesEnabled(button(page, 'قبول'));

  await page.context().setOffline(true);
  await page.getByText('يتطلب هذا اتصالًا بالإنترنت').waitFor();
  await becomesDisabled(button(page, 'قبول'));
  await becomesDisabled(button(page, 'رفض'));
  await page.context().setOffline(false);
  await button(page, 'قبول').click();
  await page.getByText('تم قبول الطلب').waitFor();
});

// Last, because it moves the clock.
test('check 6: a request left to expire moves to Past', async (t) => {
  const provider = await approvedProvider(server);
  const request = await requestBooking(reem, provider, tuesday('09:00'));
  const page = await app.open(t, { as: provider, path: 'requests' });
  await cardOf(page, 'Reem').getByRole('timer').waitFor();

  await server.clock.set(request.expiresAt);
  await page.reload();
  await page.getByText('No requests are waiting').waitFor();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('radio', { name: 'Past' }).click();
  await cardOf(page, 'Reem').getByText('Expired').waitFor();
});

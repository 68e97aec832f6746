import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  adjustBalance,
  allItems,
  approvedProvider,
  askSettlement,
  balancesOf,
  bannerOf,
  becomesDisabled,
  button,
  completedBooking,
  decideSettlement,
  fundedProvider,
  launchApp,
  ok,
  openLive,
  parentWithChildren,
  riyadh,
  screenshot,
  sheetOf,
  TEST_IBAN,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;
const reem = await parentWithChildren(server, 2, { displayName: 'ريم الحربي' });

const figure = (page, name) => page.getByRole('group', { name });

async function typeAmount(page, amount) {
  await sheetOf(page).getByLabel('Amount').fill(amount);
  await button(page, 'Continue').click();
}

test('the chart answers a tap and mirrors in Arabic; the statement is shared', async (t) => {
  const provider = await approvedProvider(server);
  await completedBooking(reem, provider, { start: riyadh('2027-02-01 09:00'), hours: 1 });
  await completedBooking(reem, provider, { start: riyadh('2027-02-02 09:00'), hours: 3 });
  const page = await app.open(t, { as: provider, path: 'earnings', language: 'ar' });
  await page.getByRole('radio', { name: 'أسبوع' }).click();
  await page.getByText(/الثلاثاء.* · حجز واحد/).waitFor();
  const chart = page.getByRole('img', { name: /رسم بياني/ });
  await chart.click({ position: { x: (await chart.boundingBox()).width - 10, y: 20 } });
  await page.getByText(/الاثنين.* · حجز واحد/).waitFor();
  await screenshot(page, 'earnings-ar');

  await button(page, 'كشف الحساب الشهري').click();
  const download = page.waitForEvent('download');
  await button(page, 'ملف CSV للجداول').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  assert.match(csv, /^\ufeff"التاريخ"[^]*ريم الحربي[^]*"الرصيد الختامي",+272\.00/);

  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.textContent);
  });
  await button(page, 'ملف PDF للطباعة').click();
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
  assert.match(printed, /كشف حساب فبراير 2027[^]*ريم الحربي[^]*272\.00/);
});

test('acceptance check 8: earnings release', async (t) => {
  const services = [{ name: 'Lunch', price: 2000, unit: 'perBooking' }];
  const provider = await approvedProvider(server, { services });
  const serviceIds = [provider.services[0].id];
  const { id, start, end } = await acceptedBooking(reem, provider, { hours: 3, serviceIds });
  await server.clock.set(start);
  await ok(provider.post(`/bookings/${id}/start`));
  await server.clock.set(end);

  const page = await app.open(t, { as: provider, path: `bookings/${id}` });
  const completed = page.waitForResponse('**/complete');
  await button(page, 'Complete').click();
  await completed;
  const [{ releaseAt }] = await allItems(provider, '/transactions');
  await server.clock.freeze(Date.parse(releaseAt) - 1);
  t.after(() => server.clock.set(releaseAt));
  await page.goto('wallet');
  await figure(page, /^Pending SAR.221\.00/).waitFor();
  await figure(page, /^Available SAR.0\.00/).waitFor();
  await page.getByText(/You can withdraw/).waitFor();
  await screenshot(page, 'wallet-pending');

  await server.clock.freeze(releaseAt);
  await figure(page, /^Available SAR.221\.00/).waitFor();
  await figure(page, /^Pending SAR.0\.00/).waitFor();
});

test('acceptance check 9: settlement limits', async (t) => {
  const provider = await approvedProvider(server);
  await adjustBalance(provider, 10000);
  const page = await app.open(t, { as: provider, path: 'wallet' });
  await button(page, 'Request settlement').click();
  await page.getByLabel('Account holder').fill('Test Nanny');
  await page.getByLabel('Bank name').fill('Example Bank');
  await page.getByLabel('IBAN').fill(TEST_IBAN.toLowerCase().replace(/.{4}/g, '$& '));
  await button(page, 'Save').click();

  await typeAmount(page, '150');
  await page.getByText(/more than your available balance of SAR.100\.00/).waitFor();
  await typeAmount(page, '80');
  await button(page, 'Confirm').click();
  await page.getByRole('listitem').filter({ hasText: 'Requested' }).waitFor();
  await screenshot(page, 'settlement');

  await button(page, 'Back').click();
  await figure(page, /^Available SAR.20\.00/).waitFor();
  await page.getByRole('button', { name: /SAR.80\.00.*Requested/ }).waitFor();
  await page.getByText('You can request another once it is paid or rejected.').waitFor();
  await becomesDisabled(button(page, 'Request settlement'));
});

test('a lost reply makes no second settlement', async (t) => {
  const provider = await fundedProvider(server, 20000);
  const page = await app.open(t, { as: provider, path: 'wallet' });
  await button(page, 'Request settlement').click();
  await typeAmount(page, '80');
  let lost = false;
  await page.route('**/settlements', async (route) => {
    if (lost || route.request().method() !== 'POST') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Confirm').click();
  await page.getByText(/it will not be made twice/).waitFor();

  // With the first one closed, nothing but the repeated key stands in the way of a second.
  const [first] = await allItems(provider, '/settlements');
  await ok(decideSettlement(server, first, { status: 'processing' }));
  await ok(decideSettlement(server, first, { status: 'paid', reference: 'TR-77' }));
  await button(page, 'Confirm').click();
  await page.getByText('TR-77').waitFor();
  assert.equal((await allItems(provider, '/settlements')).length, 1);
  assert.deepEqual(await balancesOf(provider), [12000, 0]);
});

test('a rejection’s notification opens the settlement with its note', async (t) => {
  const provider = await fundedProvider(server, 20000);
  const settlement = await ok(askSettlement(provider, 8000));
  const page = await openLive(app, t, { as: provider });
  await ok(decideSettlement(server, settlement, { status: 'rejected', note: 'Wrong holder' }));
  await bannerOf(page, 'Settlement rejected').click();
  await page.getByText('Wrong holder').waitFor();
});

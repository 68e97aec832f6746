import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  adjustBalance,
  allItems,
  askSettlement,
  assertReconciled,
  completedBooking,
  fundedProvider,
  launchServer,
  ok,
  parentWithChildren,
  refused,
  riyadh,
} from './support/index.js';

const server = await launchServer({ now: riyadh('2026-12-30 06:00') });
after(() => server.stop());
const provider = await fundedProvider(server, 0, { weekStartsOn: 7, displayName: '<b>Nour</b>' });
const mona = await parentWithChildren(server, 1, { displayName: 'منى "أم سارة", <i>' });
const sly = await parentWithChildren(server, 1, { displayName: '=1+1' });

// Each hour earns 34.00. The third booking is completed on 1 February, but 31 January in UTC.
for (const [parent, start, hours] of [
  [mona, '2026-12-31 09:00', 3],
  [mona, '2027-01-31 09:00', 1],
  [sly, '2027-01-31 23:00', 2],
  [mona, '2027-02-07 09:00', 4],
]) {
  await completedBooking(parent, provider, { start: riyadh(start), hours });
}
await ok(askSettlement(provider, 8000));
await adjustBalance(provider, -250, { type: 'fee', reason: '-2+3' });
await acceptedBooking(mona, provider, { hours: 5 });

const earnings = (query) => ok(provider.get(`/earnings?${query}`));
const barsOf = ({ buckets }) =>
  buckets.filter(({ net }) => net).map(({ date, net }) => [date, net]);
const amountsOf = async (query) =>
  (await allItems(provider, `/transactions?${query}`)).map(({ amount }) => amount);

test('a month counts earnings by the local day of completion, and nothing else', async () => {
  const month = await earnings('period=month');
  assert.deepEqual(
    [month.net, month.gross, month.fees, month.count, month.minutes, month.previous.net],
    [20400, 24000, 3600, 2, 360, 3400],
  );
  assert.equal(month.buckets.length, 28);
  assert.deepEqual(barsOf(month), [
    ['2027-02-01', 6800],
    ['2027-02-07', 13600],
  ]);
});

test('a week starts on the provider’s day and can span two months', async () => {
  const week = await earnings('period=week&date=2027-02-06');
  assert.deepEqual([week.from, week.to, week.net], ['2027-01-31', '2027-02-06', 10200]);
  assert.equal((await earnings('period=week')).previous.net, 10200);
});

test('a year has a bar for each month', async () => {
  const year = await earnings('period=year&date=2027-12-31');
  assert.deepEqual([year.buckets.length, year.net, year.previous.net], [12, 23800, 10200]);
  assert.deepEqual(barsOf(year), [
    ['2027-01-01', 3400],
    ['2027-02-01', 20400],
  ]);
});

test('accepted bookings are counted apart', async () => {
  assert.deepEqual(await ok(provider.get('/earnings/expected')), { net: 17000, count: 1 });
});

test('transactions are paged and filtered by type, local date or instant', async () => {
  assert.deepEqual(await amountsOf('limit=2'), [-250, -8000, 13600, 6800, 3400, 10200]);
  assert.deepEqual(await amountsOf('type=earning&from=2027-02-01&limit=1'), [13600, 6800]);
  assert.deepEqual(await amountsOf('from=2027-01-31&to=2027-01-31'), [3400]);
  assert.deepEqual(
    await amountsOf('from=2027-01-31T00:00:00Z&to=2027-02-01T00:00:00Z'),
    [6800, 3400],
  );
});

test('a malformed period, date, type or month is refused', async () => {
  for (const path of [
    '/earnings?period=decade',
    '/earnings?date=2027-02-30',
    '/transactions?from=yesterday',
    '/transactions?type=gift',
    '/statements/2027-13.csv',
    '/statements/february.html',
  ]) {
    await refused(provider.get(path), 422);
  }
});

test('a statement runs from its opening to its closing balance, and names stay text', async () => {
  const { body, headers } = await provider.get('/statements/2027-02.csv');
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.deepEqual(
    body
      .replace(/"[0-9a-f]{24}"/g, 'ID')
      .replace(/13:0\d/g, '13:00')
      .split('\r\n'),
    [
      '\ufeff"Date","Type","Parent or reason","Reference","Gross","Platform fee","Refunded","Amount","Balance","Currency"',
      ',"Opening balance",,,,,,,136.00,"SAR"',
      '"2027-02-01 01:00","Earning","\'=1+1",ID,80.00,12.00,,68.00,204.00,"SAR"',
      '"2027-02-07 13:00","Earning","منى ""أم سارة"", <i>",ID,160.00,24.00,,136.00,340.00,"SAR"',
      '"2027-02-07 13:00","Settlement",,ID,,,,-80.00,260.00,"SAR"',
      '"2027-02-07 13:00","Fee","\'-2+3",ID,,,,-2.50,257.50,"SAR"',
      ',"Closing balance",,,,,,,257.50,"SAR"',
      '',
    ],
  );
});

test('the printable statement is in the reader’s language, and names stay text', async () => {
  const page = await ok(provider.get('/statements/2027-02.html', { language: 'ar' }));
  assert.match(page, /dir="rtl"[^]*كشف حساب فبراير 2027[^]*الرصيد الختامي[^]*257\.50/);
  assert.match(page, /&lt;b&gt;Nour&lt;\/b&gt;[^]*منى &quot;أم سارة&quot;, &lt;i&gt;/);
});

test('a change of time zone moves earnings to their new days', async () => {
  await ok(provider.patch('/profile', { timeZone: 'Europe/London' }));
  assert.deepEqual(barsOf(await earnings('period=month&date=2027-01-01')), [['2027-01-31', 10200]]);
  assert.match(await ok(provider.get('/statements/2027-02.csv')), /Opening balance",+204\.00/);
  await assertReconciled(server);
});

import assert from 'node:assert/strict';

import { allItems, ok } from '../support/index.js';
import { isPending, sumOf, walletOf } from './model.js';

export async function checkWallet(provider, books, now) {
  const { available, pending } = await ok(provider.get('/wallet'));
  assert.deepEqual({ available, pending }, walletOf(books, now));
}

/** Every row, the month's and year's earnings and the month's statement, against the model. */
export async function checkBooks(provider, books, now) {
  const listed = (await allItems(provider, '/transactions')).map((row) =>
    [Date.parse(row.createdAt), row.type, row.amount, row.balanceBucket === 'pending'].join(),
  );
  const modelled = books.rows.map((row) =>
    [row.at, row.type, row.amount, isPending(row, now)].join(),
  );
  assert.deepEqual(listed.sort(), modelled.sort());

  const { format: dateOf } = new Intl.DateTimeFormat('sv', { timeZone: books.timeZone });
  const rows = books.rows.map((row) => ({ ...row, date: dateOf(row.at) }));
  const earnedIn = (prefix) =>
    rows.filter(({ type, date }) => type === 'earning' && date.startsWith(prefix));
  const month = dateOf(now).slice(0, 7);
  for (const [period, prefix, barLength] of [
    ['month', month, 10],
    ['year', month.slice(0, 4), 7],
  ]) {
    const { net, gross, count, buckets } = await ok(provider.get(`/earnings?period=${period}`));
    const earned = earnedIn(prefix);
    assert.deepEqual(
      [net, gross, count],
      [sumOf(earned), earned.reduce((sum, row) => sum + row.gross, 0), earned.length],
    );
    for (const bar of buckets) assert.equal(bar.net, sumOf(earnedIn(bar.date.slice(0, barLength))));
  }

  const lines = (await ok(provider.get(`/statements/${month}.csv`))).trim().split('\r\n');
  const balanceOf = (line) => Number(line.split(',').at(-2).replace('.', ''));
  assert.equal(balanceOf(lines[1]), sumOf(rows.filter(({ date }) => date < month)));
  assert.equal(balanceOf(lines.at(-1)), sumOf(rows));
}

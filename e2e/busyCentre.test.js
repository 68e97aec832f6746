import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  button,
  cardOf,
  launchWithFamilies,
  MINUTE,
  requestBooking,
  riyadh,
  sheetOf,
  statusOf,
} from './support/index.js';

const { app, server, reem, huda, dana } = await launchWithFamilies();

const statusesOf = (provider, bookings) =>
  Promise.all(bookings.map((booking) => statusOf(provider, booking)));

/** Dana, Huda and then Reem ask a centre of two places for the same hour. */
async function openOverbooked(t) {
  const provider = await approvedProvider(server, { capacity: 2 });
  const requests = [];
  for (const parent of [dana, huda, reem]) {
    requests.push(await requestBooking(parent, provider, { start: riyadh('2027-02-02 09:00') }));
  }
  const page = await app.open(t, { as: provider, path: 'requests' });
  await button(page, 'Select several').click();
  return { page, statuses: () => statusesOf(provider, requests) };
}

test('the first to ask get the places, also after a lost reply, and the rest are told', async (t) => {
  const { page, statuses } = await openOverbooked(t);
  await button(page, 'Select all that fit (2)').click();
  await button(page, 'Accept').click();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/bookings/accept', loseReply, { times: 1 });
  await button(sheetOf(page), 'Accept').click();
  await sheetOf(page).getByText('could not reach the server').waitFor();
  assert.deepEqual(await statuses(), ['accepted', 'accepted', 'requested']);

  await button(sheetOf(page), 'Accept').click();
  await sheetOf(page).getByText('2 requests accepted').waitFor();
  await button(sheetOf(page), 'Reject request').click();
  await page.getByText('No requests are waiting').waitFor();
  assert.deepEqual(await statuses(), ['accepted', 'accepted', 'rejected']);
});

test('accepting more than fit warns first, and gives a result for each', async (t) => {
  const { page, statuses } = await openOverbooked(t);
  for (const name of ['Reem', 'Huda', 'Dana'])
    await cardOf(page, name).getByRole('checkbox').click();
  await button(page, 'Accept').click();
  await sheetOf(page).getByText('Up to 4 children').waitFor();
  await button(sheetOf(page), 'Accept').click();
  await sheetOf(page).getByText('2 of 3 done').waitFor();
  await sheetOf(page).getByText('Fully booked at this time').waitFor();
  await button(sheetOf(page), 'Done').click();
  await button(sheetOf(page), 'Reject request').waitFor();
  assert.deepEqual(await statuses(), ['accepted', 'accepted', 'requested']);
});

test('requests that arrive on a full screen come into view', async (t) => {
  const provider = await approvedProvider(server, { capacity: 10 });
  for (let made = 0; made < 4; made++) await requestBooking(dana, provider);
  const page = await app.open(t, { as: provider, path: 'requests' });
  await cardOf(page, 'Dana').first().waitFor();
  await requestBooking(reem, provider);
  await cardOf(page, 'Reem').waitFor();
  const [card, title] = await Promise.all(
    [cardOf(page, 'Reem'), page.getByRole('heading', { name: 'Requests' })].map((one) =>
      one.boundingBox(),
    ),
  );
  assert.ok(card.y > title.y, `at ${card.y}`);
});

test('a centre sees what is overdue, starts many, and completes only those ending', async (t) => {
  const provider = await approvedProvider(server, { capacity: 10 });
  const start = riyadh('2027-02-01 12:00');
  const bookings = [
    await acceptedBooking(reem, provider, { start, hours: 4 }),
    await acceptedBooking(huda, provider, { start, hours: 0.25 }),
    await acceptedBooking(dana, provider, { start: riyadh('2027-02-01 18:00') }),
  ];
  await server.clock.set(Date.parse(start) + 5 * MINUTE);
  const page = await app.open(t, { as: provider });
  await cardOf(page, 'Huda').getByText('Should have started').waitFor();
  await button(page, 'Today’s bookings, 3, 2 overdue').click();
  await page.getByText('Open 00:00 – 24:00').waitFor();
  await page.getByText('At the busiest: 2 of 10 places, 3 children').waitFor();
  await page.getByRole('radio', { name: /Monday 1 February.*3 bookings/ }).waitFor();

  for (const [segment, shortcut, action, outcome] of [
    ['Upcoming', 'Select all due (2)', 'Start', '2 bookings started'],
    ['Active', 'Select all ending (1)', 'Complete', 'Booking completed. You earned SAR 8.50'],
  ]) {
    await page.getByRole('radio', { name: segment }).click();
    await button(page, 'Select several').click();
    await button(page, shortcut).click();
    await button(page, action).click();
    await button(sheetOf(page), action).click();
    await page.getByText(outcome).waitFor();
  }
  assert.deepEqual(await statusesOf(provider, bookings), ['active', 'completed', 'accepted']);
  await page.getByRole('radio', { name: 'Day' }).click();
  await cardOf(page, 'Huda').getByText('Completed').waitFor();
  await page.getByText('At the busiest: 2 of 10 places').waitFor();
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  approvedProvider,
  becomesDisabled,
  button,
  cardOf,
  eventually,
  launchApp,
  ok,
  parentWithChildren,
  riyadh,
  sheetOf,
  statusOf,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

const CARE_NOTES = {
  birthDate: '2023-06-15',
  allergies: 'Sesame and kiwi',
  medicalNotes: 'Carries an inhaler',
  emergencyName: 'Aunt Maha',
  emergencyPhone: '+966501234567',
};
const reem = await parentWithChildren(server, [CARE_NOTES], { displayName: 'Reem' });
const huda = await parentWithChildren(server, 1, { displayName: 'Huda' });

/** All that the browser keeps for the app, as one text. */
async function everythingStored(page) {
  const lasting = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const replies = (await Promise.all(kept.map((cache) => cache.matchAll()))).flat();
    const bodies = await Promise.all(replies.map((reply) => reply.text()));
    return [{ ...sessionStorage }, history.state, bodies];
  });
  return JSON.stringify([lasting, rest]);
}

test('medical and emergency data is shown but never stored, and offline says why', async (t) => {
  const provider = await approvedProvider(server);
  const booking = await acceptedBooking(reem, provider);
  const page = await app.open(t, { as: provider, path: `bookings/${booking.id}` });
  await page.getByText(CARE_NOTES.allergies).waitFor();
  await page.getByRole('button', { name: /^Call.*Aunt Maha.*\+966501234567/ }).waitFor();

  // Once this later booking is in the offline copy, the copy was written with the notes on screen.
  const later = await acceptedBooking(huda, provider, { start: riyadh('2027-02-01 15:00') });
  await eventually(async () => (await everythingStored(page)).includes(later.id));
  const stored = await everythingStored(page);
  assert.deepEqual(
    Object.values(CARE_NOTES).filter((secret) => stored.includes(secret)),
    [],
  );

  await button(page, 'Back').click();
  await cardOf(page, 'Reem').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').filter({ hasText: 'Offline' }).first().waitFor();
  await cardOf(page, 'Reem').getByRole('button').click();
  await page.getByText('never stored on this device').waitFor();
  await page.getByRole('main').last().getByText('Lina', { exact: true }).waitFor();
  assert.equal(await page.getByText(CARE_NOTES.allergies).count(), 0);
  await becomesDisabled(button(page, 'Cancel'));

  await page.context().setOffline(false);
  await page.getByText(CARE_NOTES.allergies).waitFor();
  await ok(reem.post(`/parent/bookings/${booking.id}/cancel`, { reason: 'Plans changed' }));
  await page.getByText(CARE_NOTES.allergies).waitFor({ state: 'hidden' });
});

test('an accepted booking goes to the calendar without child data, and opens its chat', async (t) => {
  const provider = await approvedProvider(server);
  const booking = await acceptedBooking(reem, provider, { start: riyadh('2027-02-02 09:00') });
  const page = await app.open(t, { as: provider, path: `bookings/${booking.id}` });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  const event = await readFile(await download.path(), 'utf8');
  assert.equal(download.suggestedFilename(), 'booking.ics');
  assert.match(event, /DTSTART:20270202T060000Z/);
  assert.doesNotMatch(event, /Lina|Sesame/);

  await button(page, 'Message parent').click();
  await page.waitForURL((url) => url.pathname.endsWith(booking.conversationId));
});

test('cancelling with a preset reason refunds the parent and hides the care notes', async (t) => {
  const provider = await approvedProvider(server);
  const booking = await acceptedBooking(reem, provider);
  const page = await app.open(t, { as: provider, path: `bookings/${booking.id}` });
  await page.getByText(CARE_NOTES.allergies).waitFor();
  await button(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Illness' }).click();
  await button(page, 'Cancel booking').click();
  await page.getByRole('listitem').getByText('Illness').waitFor();
  await page.getByText('Refunded to the parent').waitFor();
  assert.equal(await page.getByText(CARE_NOTES.allergies).count(), 0);
});

test('Start opens 15 minutes ahead, and completing early asks first', async (t) => {
  const provider = await approvedProvider(server);
  const booking = await acceptedBooking(reem, provider, { start: riyadh('2027-02-01 09:00') });
  const page = await app.open(t, { as: provider, path: `bookings/${booking.id}` });
  await page.getByText('Start opens: Today, 08:45').waitFor();
  assert.equal(await button(page, 'Start').isDisabled(), true);

  await server.clock.set(riyadh('2027-02-01 08:45'));
  await page.reload();
  await button(page, 'Start').click();
  await button(page, 'Complete').click();
  await sheetOf(page).getByText('Complete before the end time?').waitFor();
  assert.equal(await statusOf(provider, booking), 'active');
  await button(sheetOf(page), 'Complete').click();
  await page.getByText('Available to withdraw: Thu 4 Feb, 08:4').waitFor();
  await page.getByText(booking.id.slice(-6).toUpperCase(), { exact: true }).waitFor();
  assert.equal(await statusOf(provider, booking), 'completed');
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  gzippedScriptBytes,
  approvedProvider,
  launchApp,
  MINUTE,
  ok,
  sentCode,
  signIn,
  tap,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

/** Asks for a code on the Welcome screen, and returns the one that `target` was sent. */
async function askForCode(page, target, typed = target) {
  const since = server.texts.length;
  await page.getByLabel('Phone number or e-mail').fill(typed);
  await tap(page, 'Send code');
  return sentCode(server, target, since);
}

test('acceptance check 1: new account', async (t) => {
  const page = await app.open(t);
  const code = await askForCode(page, '+966507654321', '٠٥٠ ٧٦٥ ٤٣٢١');
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Display name').waitFor();
  // Abandoned onboarding resumes.
  await page.reload();
  await page.getByRole('radio', { name: 'Babysitter' }).click();
  await page.getByLabel('Display name').fill('Test Sitter');
  await page.getByLabel('City').fill('Jeddah');
  await tap(page, 'Create my profile');
  await page.getByRole('heading', { name: 'Profile', exact: true }).waitFor();

  const account = await signIn(server, 'provider', '+966507654321');
  const { status, type, timeZone, currency } = await ok(account.get('/profile'));
  assert.deepEqual(
    [status, type, timeZone, currency],
    ['draft', 'babysitter', 'Asia/Riyadh', 'SAR'],
  );

  await tap(page, 'Back');
  await page.getByText(/not approved/i).waitFor();
  const emptyLists = {
    requests: 'No requests yet',
    bookings: 'No upcoming bookings',
    chats: 'A chat opens here',
    stories: 'Share a moment of the day',
    services: 'Offer extras such as',
    reviews: 'No reviews yet',
    profile: 'Add a course, degree or licence',
    transactions: 'No transactions yet',
    wallet: 'No settlements yet',
    notifications: 'will appear here as they happen',
  };
  for (const [path, explanation] of Object.entries(emptyLists)) {
    await page.goto(path);
    await page.getByText(explanation).waitFor();
  }
});

test('a bad number and a wrong code are refused inline, and a link survives sign-in', async (t) => {
  const provider = await approvedProvider(server);
  await server.clock.advance(MINUTE);
  const page = await app.open(t, { path: 'reviews' });
  await page.getByLabel('Phone number or e-mail').fill('12');
  await tap(page, 'Send code');
  await page.getByRole('alert').getByText('Enter a valid phone number').waitFor();

  const code = await askForCode(page, provider.target);
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').getByText('That code is not right').waitFor();
  await page.getByLabel('Sign-in code').pressSequentially(code);
  await page.getByRole('heading', { name: 'Reviews' }).waitFor();
  assert.equal(new URL(page.url()).pathname, '/app/reviews');
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
});

test('the first screen needs at most 600 kB of gzipped JavaScript', async (t) => {
  const page = await app.open(t);
  await page.getByLabel('Phone number or e-mail').waitFor();
  const total = await gzippedScriptBytes(page);
  assert.ok(total <= 600_000, `${total} bytes`);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  ALWAYS_OPEN,
  approvedProvider,
  chooseFile,
  completedBooking,
  draftProvider,
  eventually,
  launchApp,
  ok,
  operator,
  parentWithChildren,
  pendingProvider,
  samplePdf,
  samplePhoto,
  tap,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

const shows = (page, text) => page.getByText(text, { exact: true }).waitFor();

async function attach(page, source, file) {
  await Promise.all([page.waitForResponse('**/media'), chooseFile(page, source, file)]);
}

test('acceptance check 2: incomplete submission', async (t) => {
  const provider = await draftProvider(server);
  await ok(provider.patch('/profile', { baseHourlyRate: 4000 }));
  await ok(provider.put('/availability', { rules: ALWAYS_OPEN, exceptions: [], capacity: 1 }));
  const page = await app.open(t, { as: provider, path: 'profile' });
  await tap(page, 'Submit for review');
  await shows(page, 'Add at least one qualification');
  assert.equal((await ok(provider.get('/profile'))).status, 'draft');

  // The message leads to where it is fixed.
  await tap(page, 'Add at least one qualification');
  await page.getByLabel('Title').fill('First aid');
  await page.getByLabel('Issued by').fill('Example Institute');
  await page.getByLabel('Year').fill('٢٠٢١');
  await tap(page, 'Save');
  await shows(page, 'Attach a file');
  await attach(page, 'File', {
    name: 'شهادة.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf(),
  });
  await tap(page, 'Save');
  await shows(page, 'Example Institute, 2021');
  await tap(page, 'Submit for review');
  await shows(page, 'In review');
  await shows(page, 'Being verified');
});

test("the operator's notes arrive live, and the provider corrects the profile", async (t) => {
  const provider = await pendingProvider(server);
  const page = await app.open(t, { as: provider, path: 'profile' });
  await shows(page, 'In review');
  const staff = await operator(server);
  await ok(
    staff.patch(`/operator/qualifications/${provider.qualification.id}`, {
      verification: 'rejected',
      note: 'It has expired',
    }),
  );
  await ok(
    staff.patch(`/operator/providers/${provider.id}`, { status: 'draft', note: 'Show your face' }),
  );
  await shows(page.getByRole('main'), 'Show your face');
  await shows(page.getByRole('main'), 'It has expired');

  await tap(page, 'Edit profile');
  await attach(page, 'Library', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePhoto(),
  });
  await page.getByLabel('Years of experience').fill('12');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await shows(page, '12 years');
  assert.notEqual((await ok(provider.get('/profile'))).photoUrl, provider.profile.photoUrl);

  await tap(page, 'Edit Paediatric first aid');
  await tap(page, 'Delete qualification');
  await tap(page.getByRole('dialog'), 'Delete');
  await page.getByText('Add a course, degree or licence').waitFor();
});

test('the rate is set, and add-ons are added, edited, switched off, moved and deleted', async (t) => {
  const services = [{ name: 'Lunch', price: 2000, unit: 'perChild' }];
  const provider = await approvedProvider(server, { currency: 'KWD', services });
  const page = await app.open(t, { as: provider, path: 'services' });
  const stored = (...expected) =>
    eventually(async () => {
      const { items } = await ok(provider.get('/services'));
      assert.deepEqual(
        items.map(({ name, price, unit, active }) => [name, price, unit, active]),
        expected,
      );
      return true;
    });

  await page.getByLabel('Base hourly rate').fill('2.625');
  await tap(page, 'Save rate');
  await shows(page, 'Saved');
  assert.equal((await ok(provider.get('/profile'))).baseHourlyRate, 2625);

  const sheet = page.getByRole('dialog');
  await tap(page, 'Add a service');
  await sheet.getByLabel('Name').fill('Homework');
  await sheet.getByLabel('Price').fill('١٫٥');
  await sheet.getByRole('radio', { name: 'Per hour' }).click();
  await tap(sheet, 'Save');
  await tap(page, 'Edit Lunch');
  await sheet.getByLabel('Price').fill('3');
  await tap(sheet, 'Save');
  await page.getByRole('switch', { name: 'Lunch' }).click();
  await page.getByText('Switched off').waitFor();
  await tap(page, 'Move Homework up');
  await stored(['Homework', 1500, 'perHour', true], ['Lunch', 3000, 'perChild', false]);

  await tap(page, 'Delete Lunch');
  await tap(sheet, 'Delete');
  await page.getByRole('switch', { name: 'Lunch' }).waitFor({ state: 'detached' });
  await stored(['Homework', 1500, 'perHour', true]);
});

test('reviews show their average and spread, and a new one arrives live', async (t) => {
  const provider = await approvedProvider(server);
  const parent = await parentWithChildren(server);
  const first = await completedBooking(parent, provider);
  const second = await completedBooking(parent, provider);
  const review = ({ id }, body) => ok(parent.post(`/parent/bookings/${id}/review`, body));
  await review(first, { rating: 5, text: 'Wonderful' });
  const page = await app.open(t, { as: provider, path: 'reviews' });
  await shows(page, 'Wonderful');
  await review(second, { rating: 2, text: '<b>Late</b>' });
  await shows(page, '<b>Late</b>');
  await shows(page, '3.5');
  await page.getByRole('img', { name: '2 out of 5: 1 review' }).waitFor();
  await tap(page, `Open booking ${first.id.slice(-6).toUpperCase()}`);
  await page.waitForURL(`**/bookings/${first.id}`);
});

test('the time zone and the currency are found by name and chosen', async (t) => {
  const provider = await approvedProvider(server);
  const page = await app.open(t, { as: provider, language: 'ar', path: 'profile/edit' });
  async function choose(field, typed, name) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('dialog').getByRole('searchbox').fill(typed);
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('radio', { name: 'حضانة' }).click();
  await page.getByRole('alert').getByText('يُراجَع ملف الحضانة من جديد').waitFor();
  await choose('المنطقة الزمنية', 'الاردن', 'الأردن');
  await choose('العملة', 'jod', 'دينار أردني');
  await tap(page, 'حفظ');
  await shows(page, 'تم الحفظ');
  const { timeZone, currency } = await ok(provider.get('/profile'));
  assert.deepEqual([timeZone, currency], ['Asia/Amman', 'JOD']);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  allItems,
  approvedProvider,
  draftProvider,
  launchServer,
  ok,
  operator,
  parentWithChildren,
  pendingProvider,
  refused,
  requestBooking,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());
const staff = await operator(server);

test('a new account has no records, and submitting names every missing thing', async () => {
  const provider = await draftProvider(server, { bio: 'Too short', photoUrl: null });
  assert.equal(provider.profile.status, 'draft');
  for (const list of ['bookings', 'qualifications', 'services', 'reviews', 'notifications']) {
    assert.deepEqual(await allItems(provider, `/${list}`), []);
  }
  const { fields } = await refused(provider.post('/profile/submit'), 422, 'profile_incomplete');
  const missing = ['photoUrl', 'bio', 'baseHourlyRate', 'availability', 'qualifications'];
  assert.deepEqual(Object.keys(fields), missing);
  assert.equal(fields.qualifications, 'Add at least one qualification');
  await refused(provider.post('/profile', provider.profile), 409, 'profile_exists');
});

test('a provider cannot set their own status, rating, wallet or capacity', async () => {
  const provider = await draftProvider(server);
  const wishes = { status: 'approved', ratingAvg: 5, wallet: { available: 1 }, capacity: 9 };
  const { contact, ...before } = await ok(provider.get('/profile'));
  assert.deepEqual(await ok(provider.patch('/profile', wishes)), before);
  await refused(provider.put('/availability', { rules: [], capacity: 2 }), 422);
  await refused(provider.patch('/profile', { timeZone: 'Mars/Olympus' }), 422);
  await refused(staff.patch(`/operator/providers/${provider.id}`, { status: 'approved' }), 409);
});

test('a time zone is stored in its usual spelling', async () => {
  const provider = await draftProvider(server);
  const stored = async (timeZone) => (await ok(provider.patch('/profile', { timeZone }))).timeZone;
  assert.equal(await stored(' asia/RIYADH'), 'Asia/Riyadh');
  for (const zone of ['Asia/Kolkata', 'America/Port-au-Prince', 'UTC']) {
    assert.equal(await stored(zone), zone);
  }
});

test('every zone and currency is listed once, named in the reader’s language', async () => {
  const provider = await draftProvider(server);
  const { timeZones, currencies } = await ok(provider.get('/regions', { language: 'ar' }));
  const nameOf = (id) => [...timeZones, ...currencies].find((entry) => entry.id === id).name;
  assert.deepEqual(['Africa/Cairo', 'KWD'].map(nameOf), ['مصر', 'دينار كويتي']);
  assert.equal(nameOf('America/New_York'), 'الولايات المتحدة (New York)');
  assert.equal(new Set(timeZones.map(({ id }) => id)).size, timeZones.length);
});

test('the operator sends a profile back with a note, then approves it, all on record', async () => {
  const provider = await pendingProvider(server);
  const parent = await parentWithChildren(server);
  const path = `/operator/providers/${provider.id}`;
  const pending = await allItems(staff, '/operator/providers?status=pending');
  assert.equal(
    pending.find(({ id }) => id === provider.id).qualifications[0].verification,
    'pending',
  );
  await refused(parent.get(`/parent/providers/${provider.id}`), 404);

  await refused(staff.patch(path, { status: 'draft' }), 422, 'note_required');
  await ok(staff.patch(path, { status: 'draft', note: 'The photo is blurred' }));
  await refused(staff.patch(path, { status: 'draft' }), 422, 'note_required');
  assert.equal((await ok(provider.get('/profile'))).statusNote, 'The photo is blurred');
  await ok(provider.post('/profile/submit'));
  await ok(staff.patch(path, { status: 'approved' }));
  await ok(parent.get(`/parent/providers/${provider.id}`));

  const notices = await allItems(provider, '/notifications?after=0');
  assert.deepEqual(
    notices.map(({ seq, title }) => [seq, title]),
    [
      [1, 'Your profile needs changes'],
      [2, 'Profile approved'],
    ],
  );
  const audit = (await allItems(staff, '/operator/audit-log')).filter(
    ({ recordId }) => recordId === provider.id,
  );
  assert.deepEqual(
    audit.map(({ input }) => input.status),
    ['approved', 'draft'],
  );
  assert.equal(audit[0].operator, staff.target);
});

test('editing a verified qualification makes it pending again', async () => {
  const provider = await approvedProvider(server);
  const { id, title, fileUrl } = provider.qualification;
  const edit = async (changes) =>
    (await ok(provider.patch(`/qualifications/${id}`, changes))).verification;
  await ok(staff.patch(`/operator/qualifications/${id}`, { verification: 'verified' }));
  assert.equal(await edit({ title }), 'verified');
  assert.equal(await edit({ title: 'Nursing' }), 'pending');
  await refused(provider.patch(`/qualifications/${id}`, { year: 2028 }), 422, 'future_year');

  const other = await draftProvider(server);
  const borrowed = { title, issuer: 'Someone', year: 2020, fileUrl };
  await refused(other.post('/qualifications', borrowed), 422, 'file_unknown');
});

test('services are edited, switched off and reordered', async () => {
  const services = ['Dinner', 'Homework', 'Pick-up'].map((name) => ({
    name,
    price: 500,
    unit: 'perHour',
  }));
  const provider = await approvedProvider(server, { services });
  const [dinner, homework, pickUp] = provider.services.map(({ id }) => id);
  await ok(provider.patch(`/services/${homework}`, { active: false }));
  assert.equal((await ok(provider.patch(`/services/${homework}`, { price: 700 }))).active, false);
  await refused(
    provider.put('/services/order', { ids: [pickUp, dinner] }),
    422,
    'order_incomplete',
  );
  await ok(provider.put('/services/order', { ids: [pickUp, homework, dinner] }));

  const own = await allItems(provider, '/services?limit=2');
  assert.deepEqual(
    own.map(({ id, sortOrder }) => [id, sortOrder]),
    [
      [pickUp, 0],
      [homework, 1],
      [dinner, 2],
    ],
  );
  const listing = await ok(
    (await parentWithChildren(server)).get(`/parent/providers/${provider.id}`),
  );
  assert.deepEqual(
    listing.services.map(({ name }) => name),
    ['Pick-up', 'Dinner'],
  );
});

test('prices keep their figures when the currency changes', async () => {
  const services = [{ name: 'Dinner', price: 1250, unit: 'perBooking' }];
  const provider = await pendingProvider(server, { services });
  const pricesIn = async (currency) => [
    (await ok(provider.patch('/profile', { currency }))).baseHourlyRate,
    (await allItems(provider, '/services'))[0].price,
  ];
  assert.deepEqual(await pricesIn('KWD'), [40000, 12500]);
  assert.deepEqual(await pricesIn('JPY'), [40, 13]);
});

test('an approved individual who becomes a centre is reviewed again, and told so', async () => {
  const provider = await approvedProvider(server);
  const request = await requestBooking(await parentWithChildren(server), provider);
  const statusAs = async (type) => (await ok(provider.patch('/profile', { type }))).status;
  const setStatus = (status) => ok(staff.patch(`/operator/providers/${provider.id}`, { status }));
  assert.equal(await statusAs('babysitter'), 'approved');
  assert.equal(await statusAs('centre'), 'pending');
  await refused(provider.post(`/bookings/${request.id}/accept`), 409, 'not_approved');
  const [{ title, causedHere }] = await allItems(provider, '/notifications');
  assert.deepEqual([title, causedHere], ['Your centre is under review', false]);

  await setStatus('approved');
  assert.deepEqual([await statusAs('centre'), await statusAs('nanny')], ['approved', 'approved']);
  await setStatus('suspended');
  assert.equal(await statusAs('centre'), 'suspended');
});

test('a rename that races with requests reaches each booking and conversation', async () => {
  const providers = await Promise.all([1, 2, 3].map(() => approvedProvider(server)));
  const parent = await parentWithChildren(server);
  const renames = [
    (name) => parent.put('/parent/profile', { displayName: name }),
    (name) => parent.patch(`/parent/children/${parent.children[0].id}`, { name }),
  ];
  for (const name of ['Amal', 'Badr', 'Dima']) {
    for (const rename of renames) {
      await Promise.all([...providers.map((one) => requestBooking(parent, one)), ok(rename(name))]);
    }
    const bookings = await allItems(parent, '/parent/bookings');
    const records = [...bookings, ...(await allItems(parent, '/conversations'))];
    const names = [
      ...records.map((record) => record.parent.displayName),
      ...bookings.map(({ children }) => children[0].name),
    ];
    assert.deepEqual([...new Set(names)], [name]);
  }
});

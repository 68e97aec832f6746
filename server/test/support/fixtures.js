import { signIn } from './client.js';
import { HOUR } from './clock.js';
import { samplePdf, upload } from './files.js';
import { ok } from './http.js';
import { OPERATOR_PHONE } from './server.js';

export const ALWAYS_OPEN = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  start: '00:00',
  end: '24:00',
}));

const CHILD_NAMES = [
  'Lina',
  'Omar',
  'Sara',
  'Adam',
  'Maya',
  'Zaid',
  'Hala',
  'Sami',
  'Dana',
  'Rami',
];
const operators = new WeakMap();

/** The server's operator, signed in once. */
export function operator(server) {
  if (!operators.has(server)) operators.set(server, signIn(server, 'operator', OPERATOR_PHONE));
  return operators.get(server);
}

/** A provider just past onboarding, with `profile`. Options are `target` and profile fields. */
export async function draftProvider(server, { target, photo, ...fields } = {}) {
  const provider = await signIn(server, 'provider', target);
  provider.profile = await ok(
    provider.post('/profile', {
      type: 'nanny',
      displayName: 'Test Nanny',
      city: 'Riyadh',
      bio: 'A made-up provider who has looked after made-up children for many years.',
      languages: ['ar', 'en'],
      photoUrl: await upload(provider, photo),
      timeZone: 'Asia/Riyadh',
      currency: 'SAR',
      ...fields,
    }),
  );
  return provider;
}

/** A provider who has submitted a complete profile; also has `qualification` and `services`. */
export async function pendingProvider(server, options = {}) {
  const {
    capacity = 1,
    rules = ALWAYS_OPEN,
    exceptions = [],
    baseHourlyRate = 4000,
    yearsExperience = 5,
    services = [],
    ...fields
  } = options;
  const type = capacity > 1 ? 'centre' : 'nanny';
  const provider = await draftProvider(server, { type, ...fields });
  await ok(provider.patch('/profile', { baseHourlyRate, yearsExperience }));
  await ok(provider.put('/availability', { rules, exceptions, capacity }));
  provider.qualification = await ok(
    provider.post('/qualifications', {
      title: 'Paediatric first aid',
      issuer: 'Example Training Centre',
      year: 2020,
      fileUrl: await upload(provider, samplePdf(), 'certificate.pdf'),
    }),
  );
  provider.services = [];
  for (const service of services) {
    provider.services.push(await ok(provider.post('/services', { active: true, ...service })));
  }
  await ok(provider.post('/profile/submit'));
  return provider;
}

/** Unless told otherwise: in Riyadh, 40 SAR an hour, capacity 1 (more makes a centre), always open. */
export async function approvedProvider(server, options) {
  const provider = await pendingProvider(server, options);
  const staff = await operator(server);
  await ok(staff.patch(`/operator/providers/${provider.id}`, { status: 'approved' }));
  provider.profile = await ok(provider.get('/profile'));
  return provider;
}

/** A parent with `children`, given as a count or as a list of fields for each. */
export async function parentWithChildren(server, children = 1, { target, ...fields } = {}) {
  const parent = await signIn(server, 'parent', target);
  parent.profile = await ok(
    parent.put('/parent/profile', { displayName: 'Test Parent', ...fields }),
  );
  parent.children = [];
  const wanted = Array.isArray(children) ? children : Array.from({ length: children });
  for (const [index, child] of wanted.entries()) {
    const body = {
      name: CHILD_NAMES[index % CHILD_NAMES.length],
      birthDate: '2023-06-15',
      allergies: 'Peanuts',
      medicalNotes: 'Carries an inhaler',
      emergencyName: 'Aunt Huda',
      emergencyPhone: '+966501234567',
      ...child,
    };
    parent.children.push(await ok(parent.post('/parent/children', body)));
  }
  return parent;
}

/** The body of a request: all the parent's children, for one hour, three hours from now. */
export function bookingBody(parent, provider, { start, end, hours = 1, ...fields } = {}) {
  const from = new Date(start ?? parent.server.clock.fromNow(3 * HOUR));
  return {
    providerId: provider.id,
    childIds: parent.children.map((child) => child.id),
    start: from.toISOString(),
    end: new Date(end ?? from.getTime() + hours * HOUR).toISOString(),
    ...fields,
  };
}

export const requestBooking = (parent, provider, options) =>
  ok(parent.post('/parent/bookings', bookingBody(parent, provider, options)));

export async function acceptedBooking(parent, provider, options) {
  const { id } = await requestBooking(parent, provider, options);
  return ok(provider.post(`/bookings/${id}/accept`));
}

/** Moves the clock to the booking's start and then to its end. */
export async function completedBooking(parent, provider, options) {
  const { id, start, end } = await acceptedBooking(parent, provider, options);
  await provider.server.clock.set(start);
  await ok(provider.post(`/bookings/${id}/start`));
  await provider.server.clock.set(end);
  return ok(provider.post(`/bookings/${id}/complete`));
}

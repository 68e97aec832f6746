// Everyone here is made up.
import { localDateOf } from '#rules/zones';
import {
  approvedProvider,
  DAY,
  ok,
  operator,
  parentWithChildren,
} from '../../test/support/index.js';
import { house, portrait } from './pictures.js';

export const ZONE = 'Asia/Riyadh';
export const NANNY_EMAIL = 'nanny@example.com';
export const CENTRE_EMAIL = 'centre@example.com';
export const PARENT_EMAIL = 'parent@example.com';

// A name, then each child's name, age in months and care notes.
const FAMILIES = [
  ['Reem (demo)', ['Lina', 40, 'Peanuts', 'Adrenaline pen in her bag'], ['Omar', 19]],
  ['خالد (تجريبي)', ['جود', 29, 'البيض']],
  ['Emily (demo)', ['Oliver', 50, '', 'Inhaler before running games']],
  ['مها (تجريبي)', ['فيصل', 34], ['نورة', 14, 'حليب البقر']],
  ['Priya (demo)', ['Anaya', 23]],
  ['سلمان (تجريبي)', ['تركي', 44]],
  ['Hana (demo)', ['Yusuf', 11, '', 'Naps at 10:00 and 14:00']],
  ['Daniel (demo)', ['Sofia', 37, 'Sesame']],
];

const everyDay = (start, end) => [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start, end }));

async function makeProvider(server, fields) {
  const provider = await approvedProvider(server, { timeZone: ZONE, weekStartsOn: 7, ...fields });
  const staff = await operator(server);
  const certificate = `/operator/qualifications/${provider.qualification.id}`;
  await ok(staff.patch(certificate, { verification: 'verified' }));
  return provider;
}

function makeParent(server, now, [displayName, ...children], target) {
  const details = children.map(([name, months, allergies = '', medicalNotes = '']) => ({
    name,
    birthDate: localDateOf(now - months * 30.5 * DAY, ZONE),
    allergies,
    medicalNotes,
    emergencyName: 'Grandmother (demo)',
    emergencyPhone: '+966500000000',
  }));
  return parentWithChildren(server, details, { displayName, target });
}

/** The two providers, the parents and the operator, as they are at `now`. */
export async function makeCast(server, now) {
  const [nanny, centre, ...parents] = await Promise.all([
    makeProvider(server, {
      target: NANNY_EMAIL,
      displayName: 'Noura (demo)',
      bio: 'A made-up nanny for this demo. Calm routines, stories in two languages and plenty of outdoor play.',
      photo: await portrait(),
      yearsExperience: 7,
      rules: everyDay('08:00', '22:00'),
      services: [
        { name: 'Home-cooked meal', price: 2000, unit: 'perChild' },
        { name: 'Homework help', price: 1000, unit: 'perHour' },
      ],
    }),
    makeProvider(server, {
      target: CENTRE_EMAIL,
      displayName: 'Little Palms Nursery (demo)',
      bio: 'A made-up nursery for this demo, with thirty places, a shaded garden and a quiet room for naps.',
      photo: await house(),
      capacity: 30,
      baseHourlyRate: 2500,
      yearsExperience: 12,
      rules: everyDay('07:00', '18:00'),
      services: [
        { name: 'Hot lunch', price: 1500, unit: 'perChild' },
        { name: 'Ride home', price: 3000, unit: 'perBooking' },
      ],
    }),
    ...FAMILIES.map((family, index) =>
      makeParent(server, now, family, index === 0 ? PARENT_EMAIL : undefined),
    ),
  ]);
  return { nanny, centre, parents, staff: await operator(server) };
}

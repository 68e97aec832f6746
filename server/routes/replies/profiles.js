import * as z from 'zod';

import { PROVIDER_STATUSES, PROVIDER_TYPES, VERIFICATIONS } from '#rules/inputs/profile';
import { SERVICE_UNITS } from '#rules/pricing';
import { count, day, fileUrl, flag, id, moment, money, named, text } from './common.js';

const weekday = count.meta({ description: '1 is Monday, 7 is Sunday' });

export const ratingFields = {
  ratingAvg: z.number().meta({ description: '0 without reviews' }),
  ratingCount: count,
};

const publicFields = {
  id,
  type: z.enum(PROVIDER_TYPES),
  displayName: text,
  city: text,
  bio: text,
  languages: z.array(text),
  photoUrl: fileUrl.nullable(),
  yearsExperience: count,
  baseHourlyRate: money.meta({ description: 'Minor units for one child and one hour' }),
  currency: text,
  timeZone: text,
  capacity: count.meta({ description: 'Bookings at the same moment' }),
  status: z.enum(PROVIDER_STATUSES),
  ...ratingFields,
  createdAt: moment,
};

export const providerReply = named('Provider', {
  ...publicFields,
  authUserId: id,
  statusNote: text.meta({ description: 'The operator’s note on the last change of status' }),
  paused: flag,
  weekStartsOn: weekday,
  currencyLocked: flag,
});

export const qualificationReply = named('Qualification', {
  id,
  providerId: id,
  title: text,
  issuer: text,
  year: count,
  fileUrl,
  fileType: z.enum(['image', 'pdf']),
  verification: z.enum(VERIFICATIONS),
  note: text,
  createdAt: moment,
});

export const serviceReply = named('AddOnService', {
  id,
  providerId: id,
  name: text,
  price: money,
  unit: z.enum(SERVICE_UNITS),
  active: flag,
  sortOrder: count,
});

const clock = text.meta({ description: 'HH:mm in the provider’s zone, up to 24:00' });
const range = { start: clock, end: clock };

export const hoursReply = named('Hours', {
  rules: z.array(z.object({ id, providerId: id, weekday, ...range })),
  exceptions: z.array(
    z.object({ id, providerId: id, date: day, closed: flag, ranges: z.array(z.object(range)) }),
  ),
  capacity: count,
});

export const listingReply = named('ProviderListing', {
  ...publicFields,
  services: z.array(serviceReply),
  availability: hoursReply,
  qualifications: z
    .array(z.object({ id, title: text, issuer: text, year: count }))
    .optional()
    .meta({ description: 'The verified ones; left out of the list' }),
});

export const reviewReply = named('Review', {
  id,
  providerId: id,
  bookingId: id,
  parentId: id,
  parentName: text,
  rating: count,
  text,
  createdAt: moment,
});

export const parentReply = named('Parent', {
  id,
  displayName: text,
  photoUrl: fileUrl.nullable(),
  chatUserId: id,
});

export const careNoteFields = {
  birthDate: day,
  allergies: text,
  medicalNotes: text,
  emergencyName: text,
  emergencyPhone: text,
};

export const childReply = named('Child', {
  id,
  parentId: id,
  name: text,
  ...careNoteFields,
  createdAt: moment,
});

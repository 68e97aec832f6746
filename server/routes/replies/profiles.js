import * as z from 'zod';

import { PROVIDER_STATUSES, PROVIDER_TYPES, VERIFICATIONS } from '#rules/inputs/profile';
import { SERVICE_UNITS } from '#rules/pricing';
import { count, day, flag, id, moment, money, named, text } from './common.js';

export const ratingFields = { ratingAvg: z.number(), ratingCount: count };

const publicFields = {
  id,
  type: z.enum(PROVIDER_TYPES),
  displayName: text,
  city: text,
  bio: text,
  languages: z.array(text),
  photoUrl: text.nullable(),
  yearsExperience: count,
  baseHourlyRate: money,
  currency: text,
  timeZone: text,
  capacity: count,
  status: z.enum(PROVIDER_STATUSES),
  ...ratingFields,
  createdAt: moment,
};

export const providerReply = named('Provider', {
  ...publicFields,
  authUserId: id,
  statusNote: text,
  paused: flag,
  weekStartsOn: count,
  currencyLocked: flag,
});

export const qualificationReply = named('Qualification', {
  id,
  providerId: id,
  title: text,
  issuer: text,
  year: count,
  fileUrl: text,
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

const range = { start: text, end: text };

export const hoursReply = named('Hours', {
  rules: z.array(z.object({ id, providerId: id, weekday: count, ...range })),
  exceptions: z.array(
    z.object({ id, providerId: id, date: day, closed: flag, ranges: z.array(z.object(range)) }),
  ),
  capacity: count,
});

export const listingReply = named('ProviderListing', {
  ...publicFields,
  services: z.array(serviceReply),
  availability: hoursReply,
  qualifications: z.array(z.object({ id, title: text, issuer: text, year: count })).optional(),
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
  photoUrl: text.nullable(),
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

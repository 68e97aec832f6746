import * as z from 'zod';

import {
  newProfileInput,
  profileChangesInput,
  qualificationInput,
  serviceInput,
  serviceOrderInput,
} from '#rules/inputs/profile';
import { deleteAccount, previewDeletion } from '../controllers/profile/deletion.js';
import * as profile from '../controllers/profile/profile.js';
import * as qualifications from '../controllers/profile/qualifications.js';
import { listRegions } from '../controllers/profile/regions.js';
import { listReviews } from '../controllers/profile/reviews.js';
import * as services from '../controllers/profile/services.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { ATTACHING } from './refusals.js';
import { count, money, pageOf, text } from './replies/common.js';
import {
  providerReply,
  qualificationReply,
  ratingFields,
  reviewReply,
  serviceReply,
} from './replies/profiles.js';

const DELETION_BLOCKERS = ['bookings_open', 'settlement_open'];
const namedIds = z.array(z.object({ id: text, name: text }));

export const profileRoutes = forRoles(
  ['provider'],
  [
    {
      on: 'POST /profile',
      summary: 'Create the draft profile',
      body: newProfileInput,
      reply: providerReply,
      status: 201,
      refuses: { 409: ['profile_exists'], 422: ATTACHING },
      run: profile.createProfile,
      reread: profile.rereadProfile,
    },
    {
      on: 'GET /profile',
      summary: 'Read the profile; 404 until onboarding is done',
      reply: providerReply.extend({ contact: text }),
      run: profile.readProfile,
    },
    {
      on: 'PATCH /profile',
      summary:
        'Change the profile or the base rate, or pause new requests. Becoming a centre needs a new review',
      body: profileChangesInput,
      reply: providerReply,
      refuses: { 409: ['currency_locked'], 422: ATTACHING },
      run: profile.editProfile,
    },
    {
      on: 'GET /regions',
      summary: 'The time zones and currencies to choose from, named in the reader’s language',
      reply: z.object({ timeZones: namedIds, currencies: namedIds }),
      run: listRegions,
    },
    {
      on: 'GET /profile/deletion',
      summary: 'What deleting the account would mean, and what blocks it',
      reply: z.object({
        blockedBy: z.enum(DELETION_BLOCKERS).nullable(),
        message: text.optional(),
        balance: money,
        currency: text,
        openRequests: count,
      }),
      run: previewDeletion,
    },
    {
      on: 'DELETE /profile',
      summary: 'Delete the account and its personal data. The books stay, anonymised',
      refuses: { 409: DELETION_BLOCKERS },
      run: deleteAccount,
    },
    {
      on: 'POST /profile/submit',
      summary: 'Submit a draft for review',
      reply: providerReply,
      refuses: { 409: ['already_submitted'], 422: ['profile_incomplete'] },
      run: profile.submitProfile,
      reread: profile.rereadProfile,
    },
    {
      on: 'GET /qualifications',
      summary: 'List qualifications',
      query: pageQuery,
      reply: pageOf(qualificationReply),
      run: qualifications.listQualifications,
    },
    {
      on: 'POST /qualifications',
      summary: 'Add a qualification with its certificate',
      body: qualificationInput,
      reply: qualificationReply,
      status: 201,
      refuses: { 409: ['too_many_records'], 422: ['future_year', ...ATTACHING] },
      run: qualifications.addQualification,
      reread: qualifications.readQualification,
    },
    {
      on: 'PATCH /qualifications/:id',
      summary: 'Change a qualification, which then needs verifying again',
      body: qualificationInput.partial(),
      reply: qualificationReply,
      refuses: { 422: ['future_year', ...ATTACHING] },
      run: qualifications.editQualification,
    },
    {
      on: 'DELETE /qualifications/:id',
      summary: 'Delete a qualification and its certificate',
      run: qualifications.removeQualification,
    },
    {
      on: 'GET /services',
      summary: 'List add-on services in their order',
      query: pageQuery,
      reply: pageOf(serviceReply),
      run: services.listServices,
    },
    {
      on: 'POST /services',
      summary: 'Add an add-on service',
      body: serviceInput,
      reply: serviceReply,
      status: 201,
      refuses: { 409: ['too_many_records'] },
      run: services.addService,
      reread: services.readService,
    },
    {
      on: 'PUT /services/order',
      summary: 'Reorder the services',
      body: serviceOrderInput,
      reply: pageOf(serviceReply),
      refuses: { 422: ['order_incomplete'] },
      run: services.orderServices,
    },
    {
      on: 'PATCH /services/:id',
      summary: 'Change a service. Existing bookings keep their prices',
      body: serviceInput.partial(),
      reply: serviceReply,
      run: services.editService,
    },
    { on: 'DELETE /services/:id', summary: 'Delete a service', run: services.removeService },
    {
      on: 'GET /reviews',
      summary: 'List reviews, with the number for each rating from 1 to 5',
      query: pageQuery,
      reply: pageOf(reviewReply, { ...ratingFields, distribution: z.record(text, count) }),
      run: listReviews,
    },
  ],
);

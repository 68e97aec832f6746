import { bookingRequestInput, REASON_INPUTS, reviewInput } from '#rules/inputs/bookings';
import { childInput, parentProfileInput } from '#rules/inputs/family';
import { takeAction } from '../controllers/bookings/actions.js';
import { rereadBooking } from '../controllers/bookings/read.js';
import * as children from '../controllers/family/children.js';
import { listBookableProviders, readBookableProvider } from '../controllers/family/directory.js';
import { readParentProfile, saveParentProfile } from '../controllers/family/parentProfile.js';
import * as requests from '../controllers/family/requests.js';
import { readOwnReview, reviewBooking } from '../controllers/profile/reviews.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { ATTACHING } from './refusals.js';
import { bookingReply, quoteReply } from './replies/bookings.js';
import { pageOf } from './replies/common.js';
import { childReply, listingReply, parentReply, reviewReply } from './replies/profiles.js';

const REQUESTING = [
  'starts_too_soon',
  'starts_too_late',
  'unknown_child',
  'unknown_service',
  'own_booking',
];

export const parentRoutes = forRoles(
  ['parent'],
  [
    {
      on: 'GET /parent/profile',
      summary: 'Read the profile; 404 until it is set',
      reply: parentReply,
      run: readParentProfile,
    },
    {
      on: 'PUT /parent/profile',
      summary: 'Set the name and photo that providers see',
      body: parentProfileInput,
      reply: parentReply,
      refuses: { 422: ATTACHING },
      run: saveParentProfile,
    },
    {
      on: 'GET /parent/children',
      summary: 'List own children',
      query: pageQuery,
      reply: pageOf(childReply),
      run: children.listChildren,
    },
    {
      on: 'POST /parent/children',
      summary: 'Add a child',
      body: childInput,
      reply: childReply,
      status: 201,
      refuses: { 409: ['too_many_records'], 422: ['future_birth'] },
      run: children.addChild,
      reread: children.readChild,
    },
    {
      on: 'PATCH /parent/children/:id',
      summary: 'Change a child’s details',
      body: childInput.partial(),
      reply: childReply,
      refuses: { 422: ['future_birth'] },
      run: children.editChild,
    },
    {
      on: 'GET /parent/providers',
      summary: 'List the approved providers who are taking requests',
      query: pageQuery,
      reply: pageOf(listingReply),
      run: listBookableProviders,
    },
    {
      on: 'GET /parent/providers/:id',
      summary: 'Read a provider, with their verified qualifications',
      reply: listingReply,
      run: readBookableProvider,
    },
    {
      on: 'POST /parent/quotes',
      summary: 'Price a request without making it',
      body: bookingRequestInput,
      reply: quoteReply,
      refuses: { 422: REQUESTING },
      run: requests.quoteBooking,
    },
    {
      on: 'POST /parent/bookings',
      summary: 'Request a booking that starts between an hour and a year from now',
      body: bookingRequestInput,
      reply: bookingReply,
      status: 201,
      refuses: { 409: ['profile_needed', 'too_many_records'], 422: REQUESTING },
      run: requests.placeRequest,
      reread: rereadBooking,
    },
    {
      on: 'GET /parent/bookings',
      summary: 'List own bookings, newest first',
      query: pageQuery,
      reply: pageOf(bookingReply),
      run: requests.listFamilyBookings,
    },
    {
      on: 'GET /parent/bookings/:id',
      summary: 'Read a booking',
      reply: bookingReply,
      run: requests.readFamilyBooking,
    },
    {
      on: 'POST /parent/bookings/:id/cancel',
      summary: 'Cancel an accepted booking',
      body: REASON_INPUTS.cancel,
      reply: bookingReply,
      refuses: { 409: ['invalid_transition'] },
      run: takeAction('cancel'),
      reread: rereadBooking,
    },
    {
      on: 'POST /parent/bookings/:id/review',
      summary: 'Review a completed booking, once',
      body: reviewInput,
      reply: reviewReply,
      status: 201,
      refuses: { 409: ['not_completed', 'already_reviewed'] },
      run: reviewBooking,
      reread: readOwnReview,
    },
  ],
);

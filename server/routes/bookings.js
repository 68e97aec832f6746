import * as z from 'zod';

import { BOOKING_STATUSES, TRANSITIONS } from '#rules/bookingStates';
import { availabilityInput } from '#rules/inputs/availability';
import { manyBookingsInput, REASON_INPUTS } from '#rules/inputs/bookings';
import { localDate, typedInteger } from '#rules/inputs/fields';
import { takeAction, takeActionOnMany } from '../controllers/bookings/actions.js';
import * as availability from '../controllers/bookings/availability.js';
import { writeCalendarFile } from '../controllers/bookings/calendarFile.js';
import { listBookings, readBookingInFull, rereadBooking } from '../controllers/bookings/read.js';
import { readTimeline } from '../controllers/bookings/timeline.js';
import { readHome } from '../controllers/home.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import {
  availabilityReply,
  bookingReply,
  fullBookingReply,
  homeReply,
  resultsReply,
  timelineReply,
} from './replies/bookings.js';
import { pageOf } from './replies/common.js';

const CONFLICTS = {
  accept: ['expired', 'not_approved', 'outside_availability', 'fully_booked'],
  reject: ['expired'],
  start: ['too_early'],
};

const actionRoutes = Object.entries(TRANSITIONS)
  .filter(([, { by }]) => by.includes('provider'))
  .flatMap(([action, { from, to }]) => [
    {
      on: `POST /bookings/:id/${action}`,
      summary: `Move a booking from ${from} to ${to}`,
      body: REASON_INPUTS[action],
      reply: bookingReply,
      refuses: { 409: [...(CONFLICTS[action] ?? []), 'invalid_transition'] },
      run: takeAction(action),
      reread: rereadBooking,
    },
    {
      on: `POST /bookings/${action}`,
      summary: `Move several bookings from ${from} to ${to}, with a result for each`,
      body: REASON_INPUTS[action]?.safeExtend(manyBookingsInput.shape) ?? manyBookingsInput,
      reply: resultsReply,
      run: takeActionOnMany(action),
    },
  ]);

export const bookingRoutes = forRoles(
  ['provider'],
  [
    { on: 'GET /home', summary: 'Everything on Home', reply: homeReply, run: readHome },
    {
      on: 'GET /bookings',
      summary: 'List bookings by status, segment or local date. Requests carry their verdict',
      query: pageQuery.extend({
        status: z.enum(BOOKING_STATUSES).optional(),
        segment: z
          .enum(['upcoming', 'active', 'past'])
          .optional()
          .meta({ description: 'Accepted; active; or completed, cancelled, rejected and expired' }),
        date: localDate.optional(),
        order: z
          .enum(['newest', 'expiring'])
          .optional()
          .meta({ description: 'For `status=requested`; `newest` by default' }),
      }),
      reply: pageOf(bookingReply),
      run: listBookings,
    },
    {
      on: 'GET /bookings/:id',
      summary: 'Read a booking, with medical and emergency data while its window is open',
      reply: fullBookingReply,
      run: readBookingInFull,
    },
    {
      on: 'GET /bookings/:id/calendar.ics',
      summary: 'A booking as a calendar event, without child data',
      produces: 'text/calendar',
      run: writeCalendarFile,
      send: (file, req, res) => res.attachment('booking.ics').send(file),
    },
    ...actionRoutes,
    {
      on: 'POST /bookings/:id/open-hours',
      summary: 'Add date exceptions that open the closed minutes of a booking',
      reply: availabilityReply,
      refuses: { 409: ['too_many_ranges', 'too_many_records'] },
      run: availability.openHoursFor,
      reread: availability.readAvailability,
    },
    {
      on: 'GET /timeline',
      summary: 'Open hours, occupancy and bookings from a local date, today by default',
      query: z.object({
        date: localDate.optional(),
        days: typedInteger(z.int().min(1).max(9)).default(1),
      }),
      reply: timelineReply,
      run: readTimeline,
    },
    {
      on: 'GET /availability',
      summary: 'Read hours and capacity, and the accepted bookings that do not fit them',
      reply: availabilityReply,
      run: availability.readAvailability,
    },
    {
      on: 'PUT /availability',
      summary: 'Replace hours and capacity. Accepted bookings are left as they are',
      body: availabilityInput,
      reply: availabilityReply,
      refuses: { 422: ['individual_capacity'] },
      run: availability.saveAvailability,
    },
  ],
);

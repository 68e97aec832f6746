import * as z from 'zod';

import { BOOKING_STATUSES } from '#rules/bookingStates';
import { SERVICE_UNITS } from '#rules/pricing';
import { count, day, flag, id, moment, money, named, person, text } from './common.js';
import { walletReply } from './money.js';
import { careNoteFields, hoursReply, providerReply } from './profiles.js';

const status = z.enum(BOOKING_STATUSES);
const span = z.object({ start: moment, end: moment });
const namedBookings = z.array(span.extend({ id, parentName: text }));
const child = z.object({ id, name: text, ageMonths: count });

export const quoteReply = named('Quote', {
  currency: text,
  minutes: count,
  baseHourlyRate: money,
  baseAmount: money.meta({ description: 'Minor units: rate × hours × children' }),
  addOns: z.array(
    z.object({
      serviceId: id,
      name: text,
      price: money,
      unit: z.enum(SERVICE_UNITS),
      qty: z
        .number()
        .meta({ description: 'The multiplier: 1, the hours or the number of children' }),
      amount: money,
    }),
  ),
  subtotal: money,
  platformFee: money.meta({ description: 'Minor units, taken from the provider’s side' }),
  total: money.meta({ description: 'Minor units that the parent pays; equal to `subtotal`' }),
  providerNet: money,
});

const acceptance = z.union([
  z.object({
    ok: z.literal(true),
    wouldBlock: namedBookings.meta({ description: 'Requests that would no longer fit' }),
    peakBookings: count.meta({ description: 'The most at once, with this one' }),
    peakChildren: count,
    tooManyChildren: flag.meta({
      description: 'A centre would hold more children than its capacity',
    }),
    gapMinutes: z
      .number()
      .nullable()
      .meta({ description: 'Set if an individual has under 30 minutes between two families' }),
  }),
  z.object({
    ok: z.literal(false),
    code: z.enum(['expired', 'not_approved', 'outside_availability', 'fully_booked']),
    message: text,
    closed: z.array(span).optional(),
    full: z.array(span).optional(),
    filledBy: namedBookings.optional(),
  }),
]);

export const bookingReply = named('Booking', {
  id,
  providerId: id,
  provider: person.optional().meta({ description: 'In a parent’s or an operator’s GET replies' }),
  parentId: id,
  parent: person,
  conversationId: id,
  returning: flag.meta({ description: 'This provider had accepted this parent before' }),
  childIds: z.array(id),
  children: z.array(child),
  ...span.shape,
  timeZone: text.meta({ description: 'The provider’s IANA zone, in which to show its times' }),
  ...quoteReply.shape,
  status,
  statusHistory: z.array(
    z.object({
      status,
      at: moment,
      by: z.enum(['parent', 'provider', 'system']),
      reason: text.optional(),
      reasonCode: text.optional(),
    }),
  ),
  paymentStatus: z.enum(['authorized', 'captured', 'refunded']),
  reviewed: flag,
  acceptance: acceptance.optional().meta({ description: 'On a request that its provider reads' }),
  expiresAt: moment.meta({ description: 'When an unanswered request expires' }),
  createdAt: moment,
});

export const fullBookingReply = bookingReply.extend({
  date: day,
  children: z.array(child.extend(z.object(careNoteFields).partial().shape)),
  careNotes: z
    .object({ open: flag, closesAt: moment.nullable() })
    .meta({ description: 'Whether `children` carry their medical and emergency fields' }),
});

export const resultsReply = z.object({
  results: z.array(
    z.object({
      id,
      ok: flag,
      status: status.optional(),
      error: z.object({ code: text, message: text }).optional(),
    }),
  ),
});

const outline = named('BookingOutline', {
  id,
  parentId: id,
  parentName: text,
  childCount: count,
  ...span.shape,
  status,
  expiresAt: moment,
});

export const availabilityReply = hoursReply.extend({
  paused: flag,
  timeZone: text,
  today: day,
  misfits: z.array(outline.extend({ code: z.enum(['outside_availability', 'over_capacity']) })),
});

export const timelineReply = span.extend({
  date: day,
  capacity: count,
  open: z.array(span),
  occupancy: z.array(span.extend({ bookings: count, children: count })),
  bookings: z.array(outline),
});

export const homeReply = z.object({
  provider: providerReply,
  today: day,
  requestCount: count,
  nextExpiresAt: moment.nullable(),
  todayCount: count,
  overdueCount: count,
  unreadChats: count,
  unreadNotifications: count,
  wallet: walletReply,
  agenda: z.array(outline),
  overdue: z.array(outline),
});

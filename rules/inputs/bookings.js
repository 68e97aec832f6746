import * as z from 'zod';

import { BOOKING_LENGTH, REASON_CODES } from '../bookingStates.js';
import { MINUTE } from '../durations.js';
import { MAX_COUNT, MAX_LENGTH } from '../limits.js';
import { instant, optionalText, problem, recordId, report, uniqueIds } from './fields.js';

const reasonInput = (presets) =>
  z
    .object({
      reason: optionalText(MAX_LENGTH.reason).optional(),
      reasonCode: z.enum(presets).optional(),
    })
    .refine(({ reason, reasonCode }) => Boolean(reason || reasonCode), {
      path: ['reason'],
      ...problem('reason_required'),
    });

/** A preset, free text or both, for the actions that need a reason. */
export const REASON_INPUTS = {
  reject: reasonInput(REASON_CODES.reject),
  cancel: reasonInput(REASON_CODES.cancel),
};

export const manyBookingsInput = z.object({ ids: uniqueIds(MAX_COUNT.bookingsAtOnce).min(1) });

export const bookingRequestInput = z
  .object({
    providerId: recordId,
    childIds: uniqueIds(MAX_COUNT.childrenPerBooking).min(1),
    start: instant,
    end: instant,
    serviceIds: uniqueIds(MAX_COUNT.services).default([]),
  })
  .superRefine(({ start, end }, context) => {
    const length = end - start;
    if (length < BOOKING_LENGTH.min || length > BOOKING_LENGTH.max) {
      report(context, ['end'], 'booking_length');
    } else if (length % MINUTE !== 0) {
      report(context, ['end'], 'whole_minutes');
    }
  });

export const reviewInput = z.object({
  rating: z.int().min(1).max(5),
  text: optionalText(MAX_LENGTH.review).default(''),
});

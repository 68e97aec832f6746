// The availability editor's forms. Their ranges are checked as the server will check them.
import * as z from 'zod';

import { beforeMidnight } from '../hours.js';
import { MAX_COUNT } from '../limits.js';
import { shiftDate } from '../localDates.js';
import { dayRangesInput } from './availability.js';
import { localDate, report, typedInteger } from './fields.js';

const LONGEST_SPAN_DAYS = 366;

const rows = z
  .array(z.object({ start: z.string(), end: z.string(), overnight: z.boolean().optional() }))
  .superRefine((typed, context) => {
    const { error } = dayRangesInput.safeParse(typed.map(beforeMidnight));
    for (const { path, params: { problem, ...values } = {} } of error?.issues ?? []) {
      report(context, path.slice(0, 1), problem ?? 'invalid', values);
    }
  });

export const weekdayForm = z.object({ rows, copyTo: z.array(z.int()) });

/** No rows means closed. */
export const datesForm = (today) =>
  z.object({ first: localDate, last: localDate, rows }).superRefine(({ first, last }, context) => {
    if (first < today) {
      report(context, ['first'], 'date_passed');
    } else if (last < first) {
      report(context, ['last'], 'dates_order');
    } else if (last >= shiftDate(first, LONGEST_SPAN_DAYS)) {
      report(context, ['last'], 'dates_span');
    }
  });

export const capacityForm = z.object({
  capacity: typedInteger(z.int().min(1).max(MAX_COUNT.capacity)),
});

import * as z from 'zod';

import { overlaps } from '../intervals.js';
import { MAX_COUNT } from '../limits.js';
import { clockTime, localDate, report } from './fields.js';

const range = z.object({ start: clockTime, end: clockTime });

/** Reports each faulty row by its index. An overlap is the later row's fault. */
function checkRanges(rows, context) {
  rows.forEach((row, index) => {
    const earlier = rows.slice(0, index).filter(({ weekday }) => weekday === row.weekday);
    const clash = earlier.find((other) => other.start < other.end && overlaps(row, other));
    if (row.end <= row.start) {
      report(context, [index], 'range_order');
    } else if (clash) {
      report(context, [index], 'range_overlap', { start: clash.start, end: clash.end });
    } else if (earlier.length >= MAX_COUNT.rangesPerDay) {
      report(context, [index], 'ranges_per_day');
    }
  });
}

const rangesOf = (row, max) => z.array(row).max(max, { abort: true }).superRefine(checkRanges);

export const dayRangesInput = rangesOf(range, 24);

const exceptionInput = z
  .object({
    date: localDate,
    closed: z.boolean().default(false),
    ranges: dayRangesInput.default([]),
  })
  .superRefine(({ closed, ranges }, context) => {
    if (closed === ranges.length > 0) report(context, [], 'closed_or_ranges');
  });

/** What is left out stays as it is. */
export const availabilityInput = z.object({
  rules: rangesOf(range.extend({ weekday: z.int().min(1).max(7) }), 7 * 24),
  exceptions: z
    .array(exceptionInput)
    .max(MAX_COUNT.exceptions, { abort: true })
    .superRefine((exceptions, context) => {
      const seen = new Set();
      exceptions.forEach(({ date }, index) => {
        if (seen.has(date)) report(context, [index], 'date_repeated');
        seen.add(date);
      });
    })
    .optional(),
  capacity: z.int().min(1).max(MAX_COUNT.capacity).optional(),
});

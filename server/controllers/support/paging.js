import * as z from 'zod';

import { report, typedInteger } from '#rules/inputs/fields';
import { MAX_COUNT } from '#rules/limits';

const CURSOR = /^(\d{1,15})_([\w-]{1,64})$/;

const cursorOf = (value, id) => `${+value}_${id}`;

/** The query of every list. Extend it with the list's own filters. */
export const pageQuery = z.object({
  limit: typedInteger(z.int().min(1).max(MAX_COUNT.page)).default(20),
  cursor: z
    .string()
    .transform((text, context) => {
      const parts = CURSOR.exec(text);
      return parts ? { value: Number(parts[1]), id: parts[2] } : report(context, [], 'invalid');
    })
    .optional()
    .meta({ description: 'The `nextCursor` of the page before' }),
});

/**
 * One page in the order of the date or number `by`, then of `_id` unless `by` is `unique`.
 * It continues after the cursor's row, so rows that arrive meanwhile shift nothing.
 */
export async function readPage(model, filter, { limit, cursor }, options) {
  const { by, ascending = false, unique = false, projection, hint } = options;
  const [beyond, from, direction] = ascending ? ['$gt', '$gte', 1] : ['$lt', '$lte', -1];
  const conditions = [filter];
  if (cursor) {
    const value = model.schema.path(by).cast(cursor.value);
    const later = { [by]: { [beyond]: value } };
    const laterOrTied = { [by]: { [from]: value }, $or: [later, { _id: { [beyond]: cursor.id } }] };
    conditions.push(unique ? later : laterOrTied);
  }
  const sort = unique ? { [by]: direction } : { [by]: direction, _id: direction };
  const found = await model.collection
    .find({ $and: conditions }, { sort, projection, hint, limit: limit + 1, batchSize: limit + 2 })
    .toArray();
  const rows = found.slice(0, limit);
  const last = rows.at(-1);
  return { rows, nextCursor: found.length > limit ? cursorOf(last[by], last._id) : null };
}

/** One page of a short list that is held whole. */
export function slicePage(items, { limit, cursor }) {
  const from = cursor?.value ?? 0;
  const to = from + limit;
  const nextCursor = to < items.length ? cursorOf(to, items[to].id) : null;
  return { items: items.slice(from, to), nextCursor };
}

/** A page as the API sends it. */
export const presentPage = ({ rows, nextCursor }, present = withId) => ({
  items: rows.map((row) => present(row)),
  nextCursor,
});

export const withId = ({ _id, ...fields }) => ({ id: _id, ...fields });

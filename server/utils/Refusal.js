/**
 * A call that the server turns down. Its message is `errors.<code>`, filled with `values`, and
 * `fields` maps an input path to a catalogue key. The door words both in the caller's language.
 */
export class Refusal extends Error {
  constructor(status, code, { values, fields, details } = {}) {
    super(code);
    Object.assign(this, { status, code, values, fields, details });
  }
}

/** Input that failed validation. Its `fields` are already worded. */
export class InvalidInput extends Refusal {
  constructor(fields) {
    super(422, 'invalid_input', { fields });
  }
}

/** The record, or a 404. Someone else's record is refused exactly like a missing one. */
export function found(record) {
  if (!record) throw new Refusal(404, 'not_found');
  return record;
}

/** A 422 about one field, worded as `errors.<code>`. */
export const fieldRefusal = (field, code, values) =>
  new Refusal(422, code, { values, fields: { [field]: `errors.${code}` } });

/** A 429 that says when to come back. */
export const tooSoon = (code, waitMs) =>
  new Refusal(429, code, { details: { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) } });

/** Refuses a change that would leave `count` records where only `limit` fit. */
export function requireRoom(count, limit, context) {
  if (count > limit) throw new Refusal(409, 'too_many_records', { values: { limit, context } });
}

import express from 'express';

import { wordIssues } from '#rules/inputs/wording';
import { InvalidInput, Refusal } from '../utils/Refusal.js';

const MAX_FIELD_MESSAGES = 50;

// Whatever its Content-Type, a body that is not JSON is refused rather than ignored.
const parseJson = express.json({ type: () => true, limit: '128kb' });

export function readJsonBody(req, res, next) {
  parseJson(req, res, (error) => {
    if (!error) return next();
    next(error.status === 413 ? new Refusal(413, 'too_large') : new Refusal(400, 'not_json'));
  });
}

/** The input as its schema reads it, or a 422 with a message for each faulty field. */
export function checkInput(schema, input, t) {
  const result = schema.safeParse(input, { error: wordIssues(t) });
  if (result.success) return result.data;

  const fields = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELD_MESSAGES)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw new InvalidInput(fields);
}

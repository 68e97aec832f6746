import express from 'express';

import { wordIssues } from '#rules/inputs/wording';
import { MAX_KILOBYTES } from '#rules/limits';
import { InvalidInput, Refusal } from '../utils/Refusal.js';
import { readBody } from './bodies.js';

const MAX_FIELD_MESSAGES = 50;

// Whatever its Content-Type, a body that is not JSON is refused rather than ignored.
const parseJson = express.json({ type: () => true, limit: MAX_KILOBYTES.body * 1024 });

const tooLarge = () => new Refusal(413, 'too_large', { values: { limit: MAX_KILOBYTES.body } });

export async function readJsonBody(req, res, next) {
  await readBody(req, res, parseJson, tooLarge).catch((error) => {
    throw error.status === 413 ? tooLarge() : new Refusal(400, 'not_json');
  });
  next();
}

/** The input as its schema reads it, or a 422 with a message for each faulty field. */
export function checkInput(schema, input, t) {
  // One body can hold tens of thousands of faults, and wording them all would stall the process.
  let worded = 0;
  const error = (issue) => ((worded += 1) <= MAX_FIELD_MESSAGES ? wordIssues(t)(issue) : '');
  const result = schema.safeParse(input, { error });
  if (result.success) return result.data;

  const fields = {};
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELD_MESSAGES)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  throw new InvalidInput(fields);
}

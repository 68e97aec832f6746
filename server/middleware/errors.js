import { wordRefusal } from '../controllers/support/refusals.js';
import { isDatabaseOutage } from '../database/connection.js';
import { log } from '../utils/log.js';
import { Refusal } from '../utils/Refusal.js';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return new Refusal(404, 'not_found');
  // The web build's files are served with Range and If-Match support.
  if ([412, 416].includes(error.status)) return new Refusal(error.status, 'invalid_input');
  if (isDatabaseOutage(error)) return new Refusal(503, 'unavailable');
  log.error({ err: error }, 'A call failed');
  return new Refusal(500, 'internal');
}

/** Any failure as `{status, error}`, in the one format that REST and sockets share. */
export function describeFailure(failure, t) {
  const refusal = toRefusal(failure);
  return { status: refusal.status, error: wordRefusal(refusal, t) };
}

export function refuseUnknownPath() {
  throw new Refusal(404, 'not_found');
}

// eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
export function sendFailure(failure, req, res, next) {
  // A download that broke off must not look complete.
  if (res.headersSent) return res.destroy();
  const { status, error } = describeFailure(failure, req.actor.t);
  if (error.details?.retryAfterSeconds) res.set('Retry-After', error.details.retryAfterSeconds);
  res.status(status).type('json').json({ error });
}

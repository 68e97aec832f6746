import { ROLES } from '#rules/inputs/auth';
import { takesIdempotencyKey } from './mountRoutes.js';

/** The 422s of a route whose body names an upload. */
export const ATTACHING = ['file_unknown', 'file_wrong_kind'];

/** Every error code that a route can answer with, by status. */
export function refusalsOf(route) {
  const { on, roles, query, body, upload, refuses = {} } = route;
  const readsJson = !on.startsWith('GET') && !upload;
  const common = [
    [400, 'not_json', readsJson],
    [401, 'unauthenticated', roles],
    [403, 'forbidden', roles?.length < ROLES.length],
    [404, 'not_found', roles],
    [413, 'too_large', readsJson],
    [422, 'invalid_input', query || body],
    [422, 'key_reused', takesIdempotencyKey(route)],
    [429, 'too_fast', roles],
    [503, 'unavailable', true],
  ];
  const codes = { ...refuses };
  for (const [status, code, applies] of common) {
    if (applies) codes[status] = [...(codes[status] ?? []), code];
  }
  return codes;
}

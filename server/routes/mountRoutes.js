import express from 'express';

import { auditRider } from '../controllers/operator/audit.js';
import { runOnce } from '../controllers/support/idempotency.js';
import { transact } from '../controllers/support/transactions.js';
import { unlessOutage } from '../database/outages.js';
import { admitRoles } from '../middleware/callers.js';
import { checkInput, readJsonBody } from '../middleware/input.js';
import { limitCalls } from '../middleware/rateLimits.js';

/*
 * A route is a row of data, which both Express and the OpenAPI document are built from:
 *   on        'POST /bookings/:id/accept'
 *   roles     who may call it; none for a public route
 *   summary   one sentence
 *   query, body, reply   zod schemas
 *   refuses   its own error codes by status, for the document; refusals.js adds the common ones
 *   run       the controller, called with the actor and one input: query, body and path parameters
 *   reread    reads the record that a POST returned, for a repeat of its Idempotency-Key
 *   before    more middleware; `upload: true` adds the file that it leaves to the input
 *   send      writes a reply that is not JSON; `produces` names its media type, `ranges` a 206
 *   status    200 unless given; no result is 204
 */

function inputOf({ query, body, upload }, req) {
  const { t } = req.actor;
  return {
    ...(query && checkInput(query, req.query, t)),
    ...(body && checkInput(body, req.body ?? {}, t)),
    ...(upload && { file: req.file }),
    ...req.params,
  };
}

function createHandler(route, takesKey) {
  return async (req, res) => {
    const { actor } = req;
    const input = inputOf(route, req);
    if (actor.role === 'operator' && !route.upload) actor.riders.push(auditRider(route.on, input));

    async function run() {
      const result = await route.run(actor, input);
      // The controller wrote nothing that its riders could commit with.
      if (actor.riders.length > 0) await transact(actor, () => result);
      return result;
    }

    const key = takesKey && req.get('Idempotency-Key');
    const result = await unlessOutage(() =>
      key ? runOnce(actor, { key, request: [route.on, input], run, reread: route.reread }) : run(),
    );

    if (route.send) await route.send(result, req, res);
    else if (result === undefined) res.status(204).end();
    else res.status(route.status ?? 200).json(result);
  };
}

export const takesIdempotencyKey = ({ on, roles, upload }) =>
  on.startsWith('POST') && Boolean(roles) && !upload;

export function mountRoutes(routes) {
  const router = express.Router();
  for (const route of routes) {
    const [method, path] = route.on.split(' ');
    router[method.toLowerCase()](
      path,
      route.roles ? [admitRoles(route.roles), limitCalls] : [],
      method === 'GET' || route.upload ? [] : readJsonBody,
      route.before ?? [],
      createHandler(route, takesIdempotencyKey(route)),
    );
  }
  return router;
}

/** Gives each route of a list the same roles. */
export const forRoles = (roles, routes) => routes.map((route) => ({ roles, ...route }));

import * as z from 'zod';
import { createDocument } from 'zod-openapi';

import { takesIdempotencyKey } from './mountRoutes.js';
import { refusalReply } from './replies/common.js';

const json = (schema) => ({ 'application/json': { schema } });
const binary = z.string().meta({ format: 'binary' });
const keyHeader = z.object({ 'Idempotency-Key': z.string().optional() });

function describeSuccess({ reply, produces, status = 200 }) {
  if (!reply && !produces) return { 204: { description: 'Done' } };
  const content = produces ? { [produces]: { schema: binary } } : json(reply);
  return { [status]: { description: 'Success', content } };
}

function describeBody({ body, upload }) {
  if (upload) return { content: { 'multipart/form-data': { schema: z.object({ file: binary }) } } };
  return body && { content: json(body) };
}

function describeRoute(route) {
  const names = [...route.on.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  return {
    summary: route.summary,
    tags: route.roles ?? ['public'],
    security: route.roles ? [{ bearer: [] }] : [],
    requestParams: {
      path: z.object(Object.fromEntries(names)),
      query: route.query,
      header: takesIdempotencyKey(route) ? keyHeader : undefined,
    },
    requestBody: describeBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'A refusal', content: json(refusalReply) },
    },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const [method, path] = route.on.replace(/:(\w+)/g, '{$1}').split(' ');
    (paths[path] ??= {})[method.toLowerCase()] = describeRoute(route);
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Childcare Provider Booking',
      version: '1',
      description:
        'Money is an integer in minor units. A tag names the role that may call a route. ' +
        'Messages follow Accept-Language: en or ar.',
    },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

import * as z from 'zod';
import { createDocument } from 'zod-openapi';

import { translatorFor } from '../i18n/index.js';
import { takesIdempotencyKey } from './mountRoutes.js';
import { refusalsOf } from './refusals.js';
import { refusalReply } from './replies/common.js';

const json = (schema) => ({ 'application/json': { schema } });
const binary = z.string().meta({ format: 'binary' });
const keyHeader = z.object({
  'Idempotency-Key': z.string().optional().meta({
    description: 'A repeat within 24 hours gets the first success again and changes nothing',
  }),
});

function describeSuccess({ reply, produces, status = 200, ranges }) {
  if (!reply && !produces) return { 204: { description: 'Done' } };
  const content = produces ? { [produces]: { schema: binary } } : json(reply);
  const part = ranges && { 206: { description: 'The part that a Range header names', content } };
  return { [status]: { description: 'Success', content }, ...part };
}

function describeBody({ body, upload }) {
  const form = { 'multipart/form-data': { schema: z.object({ file: binary }) } };
  return (body || upload) && { required: true, content: upload ? form : json(body) };
}

/** A query is all text on the wire, but a client is written from what the text stands for. */
function describeQuery({ query }) {
  return Object.entries(query?.shape ?? {}).map(([name, field]) => {
    const [sent, read] = ['input', 'output'].map((io) =>
      z.toJSONSchema(field, { io, unrepresentable: 'any' }),
    );
    const { $schema, description, ...schema } = read.type ? read : sent;
    return {
      in: 'query',
      name,
      description,
      required: !field.safeParse(undefined).success,
      schema,
    };
  });
}

function describeRefusals(route) {
  const messageOf = (code) =>
    translatorFor('en')(`errors.${code}`, { skipInterpolation: true }).replace(/{{.+?}}/g, '…');
  return Object.fromEntries(
    Object.entries(refusalsOf(route)).map(([status, codes]) => [
      status,
      {
        description: codes.map((code) => `- \`${code}\`: ${messageOf(code)}`).join('\n'),
        'x-codes': codes,
        content: json(refusalReply),
      },
    ]),
  );
}

function describeRoute(route) {
  const names = [...route.on.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  return {
    operationId: route.on.toLowerCase().replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase()),
    summary: route.summary,
    tags: route.roles ?? ['public'],
    security: route.roles ? [{ bearer: [] }] : [],
    parameters: describeQuery(route),
    requestParams: {
      path: z.object(Object.fromEntries(names)),
      ...(takesIdempotencyKey(route) && { header: keyHeader }),
    },
    requestBody: describeBody(route),
    responses: {
      ...describeSuccess(route),
      ...describeRefusals(route),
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
        'Messages follow Accept-Language: en or ar. `x-codes` lists the error codes of a status. ' +
        'Replies may gain fields. Paging, sign-in, limits and socket events are in docs/api.md.',
    },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

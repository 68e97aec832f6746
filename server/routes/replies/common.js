import * as z from 'zod';

export const id = z.string();
export const text = z.string();
export const flag = z.boolean();
export const count = z.int();
export const money = z.int().meta({ description: 'Minor units' });
export const moment = z.iso.datetime();
export const day = z.iso.date();
export const fileUrl = z
  .string()
  .meta({ description: 'A path on this server, read with the bearer header' });
export const person = z.object({ id, displayName: text, photoUrl: fileUrl.nullable() });

/** A reply that the OpenAPI document lists under its own name. */
export const named = (name, fields) => z.object(fields).meta({ id: name });

export const pageOf = (item, more) =>
  z.object({
    items: z.array(item),
    nextCursor: text.nullable().meta({ description: 'Null on the last page' }),
    ...more,
  });

export const refusalReply = named('Refusal', {
  error: z.object({
    code: text,
    message: text.meta({ description: 'For people, in the Accept-Language' }),
    fields: z
      .record(text, text)
      .optional()
      .meta({ description: 'A message for each faulty input, by a path such as `rules.1`' }),
    details: z.record(text, z.unknown()).optional(),
  }),
});

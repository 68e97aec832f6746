import * as z from 'zod';

export const id = z.string();
export const text = z.string();
export const flag = z.boolean();
export const count = z.int();
export const money = z.int().meta({ description: 'Minor units' });
export const moment = z.iso.datetime();
export const day = z.iso.date();
export const person = z.object({ id, displayName: text, photoUrl: text.nullable() });

/** A reply that the OpenAPI document lists under its own name. */
export const named = (name, fields) => z.object(fields).meta({ id: name });

export const pageOf = (item, more) =>
  z.object({ items: z.array(item), nextCursor: text.nullable(), ...more });

export const refusalReply = named('Refusal', {
  error: z.object({
    code: text,
    message: text,
    fields: z.record(text, text).optional(),
    details: z.record(text, z.unknown()).optional(),
  }),
});

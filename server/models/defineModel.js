import mongoose from 'mongoose';

import { newId } from '../utils/ids.js';

export const { Mixed } = mongoose.Schema.Types;

/** A list of embedded records that have no `_id`. */
export const listOf = (fields) => [new mongoose.Schema(fields, { _id: false })];

/** `indexes` holds the arguments of each `schema.index()` call. */
export function defineModel(name, fields, indexes = []) {
  const schema = new mongoose.Schema(
    { _id: { type: String, default: newId }, ...fields },
    { versionKey: false, minimize: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);
  return mongoose.model(name, schema);
}

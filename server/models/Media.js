import mongoose from 'mongoose';

import { connection } from '../database/connection.js';
import { defineModel, listOf } from './defineModel.js';

/** An upload. Its bytes are in GridFS under the same id. */
export const Media = defineModel(
  'Media',
  {
    ownerId: String,
    kind: String,
    mime: String,
    size: Number,
    width: Number,
    height: Number,
    // The records that it is attached to, and whom each lets in: account ids, a role or `anyone`.
    uses: listOf({ recordId: String, readers: [String], until: Date }),
    // Set while it is attached to nothing.
    purgeAt: Date,
  },
  [[{ ownerId: 1, purgeAt: 1 }], [{ purgeAt: 1 }, { sparse: true }]],
);

let bucket;

export const mediaBytes = () => (bucket ??= new mongoose.mongo.GridFSBucket(connection.db));

/** Unlike GridFS's own delete, it may run twice, and on a file that was never finished. */
export async function removeMediaBytes(id) {
  await connection.db.collection('fs.files').deleteOne({ _id: id });
  await connection.db.collection('fs.chunks').deleteMany({ files_id: id });
}

import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import AsyncLock from 'async-lock';
import mongoose from 'mongoose';

import { connection } from './connection.js';

// GridFS's usual size. Stored files are read by it, so it cannot change.
const CHUNK_BYTES = 255 * 1024;

const writers = new AsyncLock({ maxPending: Infinity });
let bucket;

const chunks = () => connection.db.collection('fs.chunks');

/** Copies a file from disk into GridFS, one at a time so that memory stays level. */
export function writeBytes(id, path) {
  bucket ??= new mongoose.mongo.GridFSBucket(connection.db, { chunkSizeBytes: CHUNK_BYTES });
  return writers.acquire('gridfs', () =>
    pipeline(
      createReadStream(path, { highWaterMark: CHUNK_BYTES }),
      bucket.openUploadStream(id, { id }),
    ),
  );
}

/** Yields `start` to `end`, both included. GridFS's own stream would hold 16 MB for each reader. */
export async function* readBytes(id, { start, end }) {
  for (let n = Math.floor(start / CHUNK_BYTES); n * CHUNK_BYTES <= end; n += 1) {
    const chunk = await chunks().findOne({ files_id: id, n });
    if (!chunk) throw new Error('The file was removed while it was being read');
    const offset = n * CHUNK_BYTES;
    yield chunk.data.value().subarray(Math.max(0, start - offset), end + 1 - offset);
  }
}

/** Unlike GridFS's own delete, it may run twice, and on a file that was never finished. */
export async function removeBytes(id) {
  await connection.db.collection('fs.files').deleteOne({ _id: id });
  await chunks().deleteMany({ files_id: id });
}

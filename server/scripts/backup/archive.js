// A backup is one gzip stream of BSON documents: a header, then for each collection its
// description followed by `count` of its documents.
import { createHmac, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

export const FORMAT = 'childcare-backup-1';
const LARGEST_DOCUMENT = 17 * 1024 * 1024;

/** Tells bank keys apart without revealing them. */
export const keyFingerprint = (key) => createHmac('sha256', key).update(FORMAT).digest('hex');

/** Writes the documents' bytes. The file appears only once it is whole. */
export async function writeArchive(file, documents) {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(documents, createGzip({ level: 1 }), output);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Each document's bytes. Throws if the file is cut short or fails its checksum. */
export async function* readArchive(file) {
  const bytes = createGunzip({ chunkSize: 1024 * 1024 });
  // A failure of either stream surfaces in the loop below.
  pipeline(createReadStream(file), bytes).catch(() => {});
  let rest = Buffer.alloc(0);
  for await (const chunk of bytes) {
    rest = Buffer.concat([rest, chunk]);
    while (rest.length >= 4) {
      const size = rest.readInt32LE();
      if (size < 5 || size > LARGEST_DOCUMENT) throw new Error('unknown format');
      if (size > rest.length) break;
      yield rest.subarray(0, size);
      rest = rest.subarray(size);
    }
  }
  if (rest.length) throw new Error('unexpected end of file');
}

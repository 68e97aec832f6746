import { mongo } from 'mongoose';

import { StartupError } from '../../utils/StartupError.js';
import { FORMAT, keyFingerprint, readArchive } from './archive.js';

const { deserialize } = mongo.BSON;
const BATCH_BYTES = 4 * 1024 * 1024;
const KEEP_TYPES = { promoteValues: false, bsonRegExp: true };

/** Reads the whole file, so that a damaged one is refused before anything is written. */
export async function checkBackup(file, { bankKey, lostBankKey }) {
  let header;
  try {
    for await (const bytes of readArchive(file)) header ??= deserialize(bytes);
    if (header?.format !== FORMAT) throw new Error('unknown format');
  } catch (error) {
    throw new StartupError(`${file} is not a complete backup (${error.message}).`);
  }
  if (header.bankKey !== keyFingerprint(bankKey) && !lostBankKey) {
    throw new StartupError(
      "This backup's IBANs are encrypted with another key: set the original BANK_KEY, or copy the bank-key file from the original data folder into this one.",
    );
  }
  return header;
}

async function loadCollection(db, { name, options, indexes, count }, archive) {
  const collection = await db.createCollection(name, options);
  let batch = [];
  let size = 0;
  for (let left = count; left > 0; left -= 1) {
    const { value: bytes } = await archive.next();
    batch.push(deserialize(bytes, KEEP_TYPES));
    size += bytes.length;
    if (size >= BATCH_BYTES || left === 1) {
      await collection.insertMany(batch);
      [batch, size] = [[], 0];
    }
  }
  const own = indexes.filter((index) => index.name !== '_id_');
  if (own.length) await db.command({ createIndexes: name, indexes: own });
}

/** Fills an empty database from the file, and resolves to the number of documents. */
export async function loadBackup(client, file) {
  const db = client.db();
  if (await db.listCollections({}, { nameOnly: true }).hasNext()) {
    throw new StartupError(
      'The database is not empty: restore into a new DATA_DIR, or a MONGO_URL that no server has used.',
    );
  }
  const archive = readArchive(file);
  await archive.next();
  const started = [];
  let total = 0;
  try {
    for await (const bytes of archive) {
      const description = deserialize(bytes);
      started.push(description.name);
      await loadCollection(db, description, archive);
      total += description.count;
    }
  } catch (error) {
    // A server must never start on half of the books.
    await Promise.allSettled(started.map((name) => db.dropCollection(name)));
    throw error;
  }
  return total;
}

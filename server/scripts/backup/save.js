import { mongo } from 'mongoose';

import { StartupError } from '../../utils/StartupError.js';
import { FORMAT, keyFingerprint, writeArchive } from './archive.js';

const { serialize } = mongo.BSON;

/** Saves every collection as it was at one instant, and resolves to the number of documents. */
export async function saveBackup(client, file, { bankKey }) {
  const db = client.db();
  const collections = await db
    .listCollections({ type: 'collection', name: { $not: /^system\./ } })
    .toArray();
  if (!collections.length) {
    throw new StartupError('The database is empty: check DATA_DIR or MONGO_URL.');
  }
  const session = client.startSession({ snapshot: true });
  let total = 0;

  async function* documents() {
    yield serialize({ format: FORMAT, takenAt: new Date(), bankKey: keyFingerprint(bankKey) });
    for (const { name, options } of collections) {
      const collection = db.collection(name);
      const count = await collection.countDocuments({}, { session });
      yield serialize({ name, options, indexes: await collection.indexes(), count });
      // The driver reuses the memory behind raw documents.
      yield* collection.find({}, { session, raw: true }).map((bytes) => Buffer.from(bytes));
      total += count;
    }
  }

  await writeArchive(file, documents()).catch((error) => {
    throw error.syscall ? new StartupError(`Cannot write ${file} (${error.code}).`) : error;
  });
  return total;
}

import { MongoDBStorage, Umzug } from 'umzug';

import { StartupError } from '../utils/StartupError.js';
import { connection } from './connection.js';
import * as createOutbox from './migrations/001-create-outbox.js';

// Several processes may start at once, so a migration must be safe to run twice.
const MIGRATIONS = [createOutbox];

/** Brings stored data up to this release, then builds every model's indexes. */
export async function prepareDatabase() {
  const storage = new MongoDBStorage({ connection: connection.db });
  const known = MIGRATIONS.map(({ name }) => name);
  if ((await storage.executed()).some((name) => !known.includes(name))) {
    throw new StartupError('This database was written by a newer release. Upgrade the server.');
  }
  await new Umzug({ migrations: MIGRATIONS, context: connection.db, storage }).up();

  await Promise.all(
    Object.values(connection.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
}

import { mongo } from 'mongoose';

import { runningLocalMongoUrl, startLocalMongo } from '../../database/local/index.js';
import { StartupError } from '../../utils/StartupError.js';

/** Runs `work(client)` on the server's database, starting the local one if no server has. */
export async function withDatabase({ mongoUrl, dataDir }, work) {
  const liveUrl = mongoUrl ?? (await runningLocalMongoUrl(dataDir));
  const local = liveUrl ? null : await startLocalMongo(dataDir);
  const client = new mongo.MongoClient(liveUrl ?? local.url, {
    writeConcern: { w: 'majority' },
    serverSelectionTimeoutMS: 10_000,
  });
  try {
    return await work(client);
  } catch (error) {
    if (error instanceof mongo.MongoError) {
      throw new StartupError(`The database failed: ${error.message}`);
    }
    throw error;
  } finally {
    await client.close();
    await local?.stop();
  }
}

import mongoose from 'mongoose';

const { MongoNetworkError, MongoServerSelectionError } = mongoose.mongo;

// Indexes are built once, before serving, and a lost database fails a call instead of queueing it.
mongoose.set({ autoIndex: false, autoCreate: false, bufferCommands: false, strictQuery: 'throw' });

export const { connection } = mongoose;

export async function connectDatabase(url) {
  await mongoose.connect(url, {
    // Nothing that a failover could roll back is acknowledged or shown.
    writeConcern: { w: 'majority' },
    readConcern: { level: 'majority' },
    serverSelectionTimeoutMS: 2500,
    heartbeatFrequencyMS: 2000,
  });
}

export const disconnectDatabase = () => mongoose.disconnect();

export const pingDatabase = () => connection.db.command({ ping: 1 });

export const isDuplicateKey = (error) => error.code === 11000;

// ShutdownInProgress, InterruptedAtShutdown, InterruptedDueToReplStateChange.
const GOING_DOWN = [91, 11600, 11602];

export const isDatabaseOutage = (error) =>
  GOING_DOWN.includes(error.code) ||
  error instanceof MongoNetworkError ||
  error instanceof MongoServerSelectionError ||
  ['TransientTransactionError', 'RetryableWriteError', 'UnknownTransactionCommitResult'].some(
    (label) => error.hasErrorLabel?.(label),
  );

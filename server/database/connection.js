import mongoose from 'mongoose';

import { watchForOutages } from './outages.js';

const { MongoNetworkError, MongoServerSelectionError } = mongoose.mongo;

const OUTAGE_LABELS = [
  'TransientTransactionError',
  'RetryableWriteError',
  'UnknownTransactionCommitResult',
];
// What a member answers while it stops, steps down or catches up. Reads get no label.
const OUTAGE_CODES = Object.values({
  CursorNotFound: 43,
  ShutdownInProgress: 91,
  ReadConcernMajorityNotAvailableYet: 134,
  PrimarySteppedDown: 189,
  ExceededTimeLimit: 262,
  TransactionExceededLifetimeLimitSeconds: 290,
  NotWritablePrimary: 10107,
  InterruptedAtShutdown: 11600,
  InterruptedDueToReplStateChange: 11602,
  NotPrimaryNoSecondaryOk: 13435,
  NotPrimaryOrSecondary: 13436,
});

// Indexes are built once, before serving, and a lost database fails a call instead of queueing it.
mongoose.set({ autoIndex: false, autoCreate: false, bufferCommands: false, strictQuery: 'throw' });

export const { connection } = mongoose;

export async function connectDatabase(url) {
  await mongoose.connect(url, {
    // Nothing that a failover could roll back is acknowledged or shown.
    writeConcern: { w: 'majority' },
    readConcern: { level: 'majority' },
    serverSelectionTimeoutMS: 2500,
    // A member that is silent for the sum of these two counts as lost.
    heartbeatFrequencyMS: 1000,
    connectTimeoutMS: 3000,
  });
  watchForOutages(connection.getClient());
}

export const disconnectDatabase = () => mongoose.disconnect();

export const pingDatabase = () => connection.db.command({ ping: 1 });

export const isDuplicateKey = (error) => error.code === 11000;

export const isDatabaseOutage = (error) =>
  error instanceof MongoNetworkError ||
  error instanceof MongoServerSelectionError ||
  OUTAGE_CODES.includes(error.code) ||
  OUTAGE_LABELS.some((label) => error.hasErrorLabel?.(label));

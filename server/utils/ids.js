import mongoose from 'mongoose';

/** Ids are stored as text, so they compare with `===` and need no casting. */
export const newId = () => new mongoose.Types.ObjectId().toHexString();

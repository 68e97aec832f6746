import { removeBytes } from '../../database/fileBytes.js';
import { Media } from '../../models/Media.js';

const FILES_PER_SWEEP = 50;

const DISOWN = { $unset: { ownerId: 1 } };

/** Deletes files that are due. Resolves to whether more may be waiting. */
export async function purgeMedia() {
  const due = { purgeAt: { $lte: new Date() } };
  const files = await Media.find(due, '_id').limit(FILES_PER_SWEEP).lean();
  for (const { _id } of files) {
    // Without an owner it can no longer be attached while its bytes are going.
    const { matchedCount } = await Media.updateOne({ _id, ...due }, DISOWN);
    if (matchedCount === 0) continue;
    await removeBytes(_id);
    await Media.deleteOne({ _id });
  }
  return files.length === FILES_PER_SWEEP;
}

/**
 * Makes all of an account's files unreadable and due. Their bytes can be too many for one
 * transaction, so `purgeMedia` deletes those afterwards.
 */
export function removeFilesOf(unit, ownerId) {
  const update = { ...DISOWN, $set: { uses: [], purgeAt: unit.now } };
  unit.update(Media, { ownerId }, update, { many: true });
}

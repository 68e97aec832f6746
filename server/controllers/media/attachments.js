import { Media } from '../../models/Media.js';
import { fieldRefusal } from '../../utils/Refusal.js';

export const mediaUrlOf = (id) => `/media/${id}`;
const mediaIdOf = (url) => /^\/media\/(\w+)$/.exec(url)?.[1] ?? '';

/**
 * Attaches one of the actor's own uploads to a record and lets `readers` see it: account ids, a
 * role, or `anyone`. `field` names the input that held `url`. Resolves to the Media.
 */
export async function attachMedia(unit, { url, field, kinds, recordId, readers, until }) {
  const media = await Media.findOneAndUpdate(
    { _id: mediaIdOf(url), ownerId: unit.actor.id },
    { $push: { uses: { recordId, readers, until } }, $unset: { purgeAt: 1 } },
    { session: unit.session },
  ).lean();
  if (!media) throw fieldRefusal(field, 'file_unknown');
  if (!kinds.includes(media.kind)) throw fieldRefusal(field, 'file_wrong_kind');
  return media;
}

/** A file that no record uses any more is due for purging. */
export function detachMedia(unit, { url, recordId }) {
  const _id = mediaIdOf(url);
  unit.update(Media, { _id }, { $pull: { uses: { recordId } } });
  unit.update(Media, { _id, uses: { $size: 0 } }, { $set: { purgeAt: unit.now } });
}

/** Swaps the actor's profile photo. `url` is null to remove it and undefined to keep it. */
export async function replacePhoto(unit, oldUrl, url) {
  if (url === undefined || url === oldUrl) return;
  const use = { recordId: unit.actor.id, readers: ['anyone'] };
  if (url) await attachMedia(unit, { url, field: 'photoUrl', kinds: ['image'], ...use });
  if (oldUrl) detachMedia(unit, { url: oldUrl, ...use });
}

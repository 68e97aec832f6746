import { DAY } from '#rules/durations';
import { readBytes, writeBytes } from '../../database/fileBytes.js';
import { Media } from '../../models/Media.js';
import { fieldRefusal, found, Refusal } from '../../utils/Refusal.js';
import { readToken, signToken } from '../auth/tokens.js';
import { mediaUrlOf } from './attachments.js';
import { inspectUpload } from './inspector.js';

const UNATTACHED = { keptFor: DAY, files: 500, bytes: 200 * 2 ** 20 };

/** Counted after the new row is written, so that parallel uploads see each other. */
async function checkAllowance({ _id, ownerId }) {
  const held = await Media.find({ ownerId, purgeAt: { $gt: new Date() } }, 'size').lean();
  const bytes = held.reduce((sum, { size }) => sum + size, 0);
  if (held.length <= UNATTACHED.files && bytes <= UNATTACHED.bytes) return;
  await Media.deleteOne({ _id });
  throw new Refusal(409, 'too_many_uploads');
}

async function keepFile(actor, file) {
  const { path, ...facts } = await inspectUpload(file);
  // The row comes first, so that the purge finds the bytes of an upload that a crash cut short.
  const purgeAt = Date.now() + UNATTACHED.keptFor;
  const media = await Media.create({ ...facts, ownerId: actor.id, purgeAt });
  await checkAllowance(media);
  await writeBytes(media.id, path);
  return { url: mediaUrlOf(media.id), kind: media.kind };
}

export async function storeUpload(actor, { file }) {
  if (!file) throw fieldRefusal('file', 'file_missing');
  return keepFile(actor, file).catch((error) => {
    // The file goes when its sender hangs up, which is no fault of the server's.
    const isGone = error.code === 'ENOENT' && error.path?.startsWith(file.path);
    throw isGone ? fieldRefusal('file', 'file_missing') : error;
  });
}

function mayRead(reader, { ownerId, uses, purgeAt }) {
  const isAhead = (moment) => !moment || moment > Date.now();
  if (ownerId === reader.id) return isAhead(purgeAt);
  const names = [reader.id, reader.role, 'anyone'];
  return uses.some((use) => isAhead(use.until) && names.some((name) => use.readers.includes(name)));
}

/** The Media, with `open({start, end})`, which yields those bytes, both included. */
export async function openMedia(reader, { id }) {
  const media = await Media.findById(id).lean();
  found(media && mayRead(reader, media));
  return { ...media, open: (range) => readBytes(id, range) };
}

export async function signLink(actor, { id }) {
  await openMedia(actor, { id });
  const token = signToken('link', { file: id, reader: { id: actor.id, role: actor.role } });
  return { url: `${mediaUrlOf(id)}/signed?token=${token}` };
}

/** A link reads as the account that asked for it, so it ends with that account's right to read. */
export function openByLink(actor, { id, token }) {
  const claims = readToken('link', token);
  if (claims?.file !== id) throw new Refusal(401, 'link_expired');
  return openMedia(claims.reader, { id });
}

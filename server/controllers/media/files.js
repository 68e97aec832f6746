import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { fileTypeFromBuffer } from 'file-type';
import mongoose from 'mongoose';
import sharp from 'sharp';

import { connection } from '../../database/connection.js';
import { Media } from '../../models/Media.js';
import { fieldRefusal, found } from '../../utils/Refusal.js';
import { mediaUrlOf, UNATTACHED_KEPT_FOR } from './attachments.js';

const bucket = () => new mongoose.mongo.GridFSBucket(connection.db);

async function prepare(bytes) {
  const { mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {};
  if (mime === 'application/pdf') return { kind: 'pdf', mime, bytes };
  if (mime.startsWith('image/hei')) throw fieldRefusal('file', 'file_heic');
  if (!mime.startsWith('image/')) throw fieldRefusal('file', 'file_type');
  const upright = await sharp(bytes)
    .rotate()
    .jpeg()
    .toBuffer()
    .catch(() => Promise.reject(fieldRefusal('file', 'file_damaged')));
  return { kind: 'image', mime: 'image/jpeg', bytes: upright };
}

export async function storeUpload(actor, { file }) {
  if (!file) throw fieldRefusal('file', 'file_missing');
  const { kind, mime, bytes } = await prepare(file.buffer);
  const purgeAt = Date.now() + UNATTACHED_KEPT_FOR;
  const { id } = await Media.create({ ownerId: actor.id, kind, mime, size: bytes.length, purgeAt });
  await pipeline(Readable.from([bytes]), bucket().openUploadStream(id, { id }));
  return { url: mediaUrlOf(id) };
}

const mayRead = (actor, { ownerId, uses }) =>
  ownerId === actor.id ||
  uses.some(
    ({ readers, until }) =>
      !(until && until <= Date.now()) &&
      [actor.id, actor.role, 'anyone'].some((reader) => readers.includes(reader)),
  );

export async function openMedia(actor, { id }) {
  const media = await Media.findById(id).lean();
  found(media && mayRead(actor, media));
  return { ...media, open: () => bucket().openDownloadStream(id) };
}

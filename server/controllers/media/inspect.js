import { open } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import createReader from 'mediainfo.js';
import sharp from 'sharp';

import { isVideoTooLong, MAX_PHOTO_EDGE, MAX_VIDEO_SECONDS } from '#rules/media';
import { fieldRefusal } from '../../utils/Refusal.js';

// A decoder either streams an image's rows or holds them all, at up to 6 bytes a pixel.
const MAX_MEGAPIXELS = { streamed: 65, held: 13 };
const PDF_TAIL_BYTES = 2048;

sharp.cache(false);

const refusal = (code, values) => fieldRefusal('file', code, values);

async function withFile(path, work) {
  const file = await open(path);
  const read = async (length, position) => {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  };
  return work(read).finally(() => file.close());
}

/** Writing the pixels anew leaves all metadata behind, so they are turned upright first. */
async function rewriteImage({ path }) {
  const damaged = () => Promise.reject(refusal('image_damaged'));
  const image = sharp(path, { limitInputPixels: false, failOn: 'error' });

  const { width, height, format, isProgressive } = await image.metadata().catch(damaged);
  const limit = MAX_MEGAPIXELS[format === 'jpeg' && !isProgressive ? 'streamed' : 'held'];
  if (width * height > limit * 1e6) throw refusal('image_too_large', { limit });

  const storedPath = `${path}.jpg`;
  const stored = await image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .timeout({ seconds: 30 })
    .toFile(storedPath)
    .catch(damaged);
  return {
    kind: 'image',
    mime: 'image/jpeg',
    path: storedPath,
    size: stored.size,
    width: stored.width,
    height: stored.height,
  };
}

async function checkPdf(file) {
  const from = Math.max(0, file.size - PDF_TAIL_BYTES);
  const tail = await withFile(file.path, (read) => read(PDF_TAIL_BYTES, from));
  if (!tail.includes('%%EOF')) throw refusal('pdf_damaged');
  return { ...file, kind: 'pdf' };
}

async function checkVideo(file) {
  const reader = await createReader();
  const { media } = await withFile(file.path, (read) =>
    reader.analyzeData(file.size, read),
  ).finally(() => reader.close());
  const tracks = media?.track ?? [];
  const isCutShort = tracks.some((track) => track.extra?.IsTruncated === 'Yes');
  if (isCutShort || tracks.length < 2) throw refusal('video_damaged');
  if (!tracks.some((track) => track['@type'] === 'Video')) throw refusal('file_type');

  const seconds = Math.max(...tracks.map((track) => track.Duration ?? 0));
  if (!(seconds > 0)) throw refusal('video_length_unknown');
  if (isVideoTooLong(seconds)) throw refusal('video_too_long', { limit: MAX_VIDEO_SECONDS });
  return { ...file, kind: 'video' };
}

const INSPECTORS = {
  'image/jpeg': rewriteImage,
  'image/png': rewriteImage,
  'image/webp': rewriteImage,
  'image/gif': rewriteImage,
  'application/pdf': checkPdf,
  'video/mp4': checkVideo,
  'video/x-m4v': checkVideo,
  'video/quicktime': checkVideo,
  'video/webm': checkVideo,
};

/**
 * Judges an upload by its content alone. Resolves to what is to be stored: `{kind, mime, path,
 * size}`, and a photo's `width` and `height`.
 */
export default async function inspect({ path, size }) {
  if (size === 0) throw refusal('file_empty');
  const { mime = '' } = (await fileTypeFromFile(path)) ?? {};
  if (mime.startsWith('image/hei')) throw refusal('file_heic');
  if (!INSPECTORS[mime]) throw refusal('file_type');
  return INSPECTORS[mime]({ path, size, mime });
}

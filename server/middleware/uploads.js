import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';

import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '#rules/media';
import { log } from '../utils/log.js';
import { fieldRefusal, Refusal } from '../utils/Refusal.js';

const ENVELOPE_BYTES = 64 * 1024;
const LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const tooLarge = () =>
  new Refusal(413, 'file_too_large', { values: { limit: MAX_FILE_MEGABYTES } });

/** Spools the field `file` to a private folder that lasts as long as the call. */
export async function receiveUpload(req, res, next) {
  // multer would read the whole body before it refused.
  if (req.get('Content-Length') > MAX_FILE_BYTES + ENVELOPE_BYTES) throw tooLarge();

  const { default: multer } = await import('multer');
  const dest = await mkdtemp(join(tmpdir(), 'childcare-upload-'));
  finished(res, () =>
    rm(dest, { recursive: true, force: true, maxRetries: 3 }).catch((error) =>
      log.warn({ err: error }, 'An upload was left on disk'),
    ),
  );

  await promisify(multer({ dest, limits: LIMITS }).single('file'))(req, res).catch((error) => {
    // A failure of our disk is not the caller's fault; any other is a malformed form.
    if (error.syscall && !res.closed) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : fieldRefusal('file', 'file_missing');
  });
  next();
}

import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';

import { SECOND } from '#rules/durations';
import { MAX_COUNT } from '#rules/limits';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '#rules/media';
import { log } from '../utils/log.js';
import { fieldRefusal, Refusal, tooSoon } from '../utils/Refusal.js';
import { readBody } from './bodies.js';

const LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const FOLDER_NAME = /^childcare-upload-(\d+)-[\da-f-]{36}$/;

// The account behind each folder that this process is using.
const uploaders = new Map();

const tooLarge = () =>
  new Refusal(413, 'file_too_large', { values: { limit: MAX_FILE_MEGABYTES } });

const removeFolder = (folder) =>
  rm(folder, { recursive: true, force: true, maxRetries: 3 }).catch((error) =>
    log.warn({ err: error }, 'An upload was left on disk'),
  );

/** Spools the field `file` to a private folder that lasts as long as the call. */
export async function receiveUpload(req, res, next) {
  const { default: multer } = await import('multer');
  const underWay = [...uploaders.values()].filter((id) => id === req.actor.id);
  if (underWay.length >= MAX_COUNT.uploadsAtOnce) throw tooSoon('too_fast', SECOND);

  const dest = join(tmpdir(), `childcare-upload-${process.pid}-${randomUUID()}`);
  uploaders.set(dest, req.actor.id);
  await mkdir(dest, { mode: 0o700 }).finally(() =>
    finished(res, () => uploaders.delete(dest) && removeFolder(dest)),
  );

  await readBody(req, res, multer({ dest, limits: LIMITS }).single('file'), tooLarge).catch(
    (error) => {
      // A failure of our disk is not the caller's fault; any other is a malformed form.
      if (error instanceof Refusal || (error.syscall && !res.closed)) throw error;
      throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : fieldRefusal('file', 'file_missing');
    },
  );
  next();
}

function hasEnded(pid) {
  try {
    return !process.kill(pid, 0);
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/** Removes what killed servers were receiving. In a container, the last one had this one's pid. */
export async function removeAbandonedUploads() {
  for (const name of await readdir(tmpdir())) {
    const pid = Number(FOLDER_NAME.exec(name)?.[1]);
    if (!pid) continue;
    const folder = join(tmpdir(), name);
    if (pid === process.pid ? !uploaders.has(folder) : hasEnded(pid)) await removeFolder(folder);
  }
}

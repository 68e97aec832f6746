import {
  isVideoTooLong,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  MAX_VIDEO_SECONDS,
} from '@childcare/rules/media';

import { i18n } from '../../i18n/i18n';

/** Why a chosen file cannot be sent. Like a server's refusal, trying again would not help. */
export class FileProblem extends Error {
  refused = true;

  constructor(code, values) {
    super(i18n.t(`errors.${code}`, values));
  }
}

export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_BYTES)
    throw new FileProblem('file_too_large', { limit: MAX_FILE_MEGABYTES });
}

export function checkVideoLength(seconds) {
  if (isVideoTooLong(seconds))
    throw new FileProblem('video_too_long', { limit: MAX_VIDEO_SECONDS });
}

/** A `catch` handler that names a library's failure, and lets a known problem through. */
export const failAs = (code) => (error) => {
  throw error instanceof FileProblem ? error : new FileProblem(code);
};

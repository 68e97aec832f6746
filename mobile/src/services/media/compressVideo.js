import { MAX_VIDEO_EDGE } from '@childcare/rules/media';

import { checkVideoLength, FileProblem } from './FileProblem';

const nameOf = (uri) => uri.split('/').at(-1);

/** Resolves to the uri of a new MP4 of about 7 MB at most, which holds no location. */
export async function compressVideo({ uri, seconds }, onProgress) {
  checkVideoLength(seconds);
  // Expo Go lacks this module, so it is not loaded until it is needed.
  const { Video } = require('react-native-compressor');
  const options = { maxSize: MAX_VIDEO_EDGE, minimumFileSizeForCompress: 0, progressDivider: 5 };
  const compressed = await Video.compress(uri, options, onProgress);
  // When its export fails, iOS hands back the original, location and all.
  if (nameOf(compressed) === nameOf(uri)) throw new FileProblem('videoFailed');
  return compressed;
}

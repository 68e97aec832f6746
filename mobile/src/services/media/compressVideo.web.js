import { MAX_FILE_BYTES, MAX_VIDEO_EDGE } from '@childcare/rules/media';

import { checkVideoLength, failAs, FileProblem } from './FileProblem';
import { formPartOf } from './localFiles';

const BITS_PER_SECOND = 2_500_000;

/** Writes the video anew without its location. Only one that is too large is encoded again. */
export async function compressVideo({ uri }, onProgress) {
  const media = await import('mediabunny').catch(failAs('unreachable'));
  const read = (blob) =>
    new media.Input({ source: new media.BlobSource(blob), formats: media.ALL_FORMATS });
  const lengthOf = (input) => input.computeDuration().catch(failAs('video_damaged'));

  const original = await formPartOf(uri);
  const input = read(original);
  const seconds = await lengthOf(input);
  checkVideoLength(seconds);
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new FileProblem('video_damaged');

  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const smaller = {
    [width > height ? 'width' : 'height']: Math.min(MAX_VIDEO_EDGE, Math.max(width, height)),
    quality: new media.Quality({ bitrate: BITS_PER_SECOND }),
  };
  const target = new media.BufferTarget();
  const conversion = await media.Conversion.init({
    input,
    output: new media.Output({ format: new media.Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: original.size > MAX_FILE_BYTES ? smaller : undefined,
    tags: {},
  });
  if (!conversion.utilizedTracks.includes(track)) throw new FileProblem('videoFailed');
  conversion.onProgress = onProgress;
  await conversion.execute();

  const converted = new Blob([target.buffer], { type: 'video/mp4' });
  // A file that was cut short converts without complaint, to a shorter video.
  const stated = (await input.getDurationFromMetadata()) ?? seconds;
  if ((await lengthOf(read(converted))) < stated - 1) throw new FileProblem('video_damaged');
  return URL.createObjectURL(converted);
}

import { failAs } from './FileProblem';

/** Of the browsers only Safari decodes HEIC, so a decoder is fetched when one turns up. */
export async function makeHeicReadable(uri, bytes) {
  const { default: decode } = await import('heic-decode').catch(failAs('unreachable'));
  const { width, height, data } = await decode({ buffer: bytes });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(data, width, height), 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
}

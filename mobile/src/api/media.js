import { SERVER_URL } from '../config/server';
import { http } from './http';

// Long enough for 15 MB on a slow mobile network.
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

/** Resolves to the file's url. `onProgress` gets a fraction from 0 to 1. */
export async function postFile(part, onProgress) {
  const form = new FormData();
  form.append('file', part);
  const { url } = await http.post('/media', form, {
    // On a phone axios would otherwise call the body URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}

export const readFileBlob = (url) =>
  http.get(url, { responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS });

/** An address that opens the file for five minutes without a header. */
export const signedLinkTo = async (url) => SERVER_URL + (await http.post(`${url}/link`)).url;

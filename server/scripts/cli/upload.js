import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

/** The url of the uploaded file, or nothing if no file was given. */
export async function uploadIfGiven(api, file) {
  if (!file) return undefined;
  const form = new FormData();
  form.append('file', new Blob([await readFile(file)]), basename(file));
  return (await api.post('/media', form)).url;
}

import { http } from './http';

/** A file that the server writes, as bytes: read as text it would lose its byte order mark. */
export const readFileBytes = async (path) =>
  new Uint8Array(await http.get(path, { responseType: 'arraybuffer' }));

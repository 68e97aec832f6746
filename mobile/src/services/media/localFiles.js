import { Directory, File, Paths } from 'expo-file-system';

export const sizeOf = async (uri) => new File(uri).size;

export const bytesOf = (uri) => new File(uri).bytes();

/** What FormData takes for a file. The server reads neither its name nor its type. */
export const formPartOf = async (uri) => ({
  uri,
  name: 'upload',
  type: 'application/octet-stream',
});

// The system may empty the cache at any time, and iOS moves this folder at each update of the app.
const keptFolder = () => new Directory(Paths.document, 'unsent');
const kept = (key) => new File(keptFolder(), `${key}.jpg`);

/** Copies a file to where it outlasts a restart. */
export async function keepFile(key, uri) {
  keptFolder().create({ idempotent: true });
  await new File(uri).copy(kept(key));
}

export const keptFileUri = async (key) => (kept(key).exists ? kept(key).uri : undefined);

const remove = async (entry) => entry.exists && entry.delete();

export const dropKeptFile = (key) => remove(kept(key));

export const dropKeptFiles = () => remove(keptFolder());

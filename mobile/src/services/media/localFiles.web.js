import { clear, createStore, del, get, set } from 'idb-keyval';

export const formPartOf = async (uri) => (await fetch(uri)).blob();

export const sizeOf = async (uri) => (await formPartOf(uri)).size;

export const bytesOf = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

const store = createStore('unsent', 'files');
const uris = new Map();

export const keepFile = async (key, uri) => set(key, await formPartOf(uri), store);

export async function keptFileUri(key) {
  const blob = await get(key, store);
  if (blob && !uris.has(key)) uris.set(key, URL.createObjectURL(blob));
  return uris.get(key);
}

function forget(key) {
  URL.revokeObjectURL(uris.get(key));
  uris.delete(key);
}

export function dropKeptFile(key) {
  forget(key);
  return del(key, store);
}

export function dropKeptFiles() {
  [...uris.keys()].forEach(forget);
  return clear(store);
}

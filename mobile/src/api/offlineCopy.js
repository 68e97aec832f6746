import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { currentSession, wipeAtSignOut } from '../stores/session';
import { CACHE_LIFE_MS, firstPages, queryClient } from './queryClient';

const KEY = 'offline-copy';
// Android cannot read back a row of over 2 MB, and a character can take three bytes.
const MAX_CHARACTERS = 600_000;

// A list whose last refresh failed is still the last synced copy, so its failure is left out.
function lastSynced({ state, ...query }) {
  const data = state.data?.pages ? firstPages(state.data) : state.data;
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchMeta: null };
  return { ...query, promise: undefined, state: { ...state, ...settled, data } };
}

/** The most recently fetched queries that fit the bound. */
function serialize({ clientState, ...envelope }) {
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .map(lastSynced)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

/**
 * Loads this sign-in's copy of the lists and keeps it current; resolves to a function that stops.
 * A query with `meta: { persist: false }` is never written.
 */
export async function keepOfflineCopy(sessionId) {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can come due after the sign-out.
    setItem: (key, text) => currentSession()?.id === sessionId && AsyncStorage.setItem(key, text),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: KEY, serialize }),
    buster: sessionId,
    maxAge: CACHE_LIFE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
  // An unreadable copy is discarded by the restore, and the app starts without one.
  await persistQueryClientRestore(options).catch(() => {});
  queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe(options);
}

wipeAtSignOut(() => AsyncStorage.removeItem(KEY));

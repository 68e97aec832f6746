import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { currentSession, wipeAtSignOut } from './session';

// Each message has a row of its own, so that two browser tabs cannot overwrite each other's.
const PREFIX = 'outbox:';

const empty = () => ({ entries: [], progress: {} });

/** `entries` are the unsent messages, oldest first. Uploads' `progress`, by clientId, is not stored. */
export const useOutboxStore = create(empty);

const storedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

const without = (entries, { clientId }) => entries.filter((entry) => entry.clientId !== clientId);

const show = (entry) =>
  useOutboxStore.setState(({ entries }) => ({
    entries: [...without(entries, entry), entry].sort((a, b) => a.place - b.place),
  }));

export const isOwnEntry = ({ sessionId }) => sessionId === currentSession()?.id;

export async function loadOutbox() {
  const rows = await AsyncStorage.multiGet(await storedKeys());
  rows
    .map(([, text]) => JSON.parse(text))
    .filter(isOwnEntry)
    .forEach(show);
}

/** Adds or replaces an entry. It shows only once it is stored. */
export async function saveEntry(entry) {
  if (!isOwnEntry(entry)) return;
  await AsyncStorage.setItem(PREFIX + entry.clientId, JSON.stringify(entry));
  show(entry);
}

export function removeEntry(entry) {
  useOutboxStore.setState(({ entries }) => ({ entries: without(entries, entry) }));
  return AsyncStorage.removeItem(PREFIX + entry.clientId);
}

export const noteProgress = (clientId, share) =>
  useOutboxStore.setState(({ progress: { [clientId]: old, ...others } }) => ({
    progress: share === undefined ? others : { ...others, [clientId]: share },
  }));

wipeAtSignOut(async () => {
  useOutboxStore.setState(empty());
  await Promise.all((await storedKeys()).map((key) => AsyncStorage.removeItem(key)));
});

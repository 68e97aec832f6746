import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { currentSession, wipeAtSignOut } from './session';

// Each message has a row of its own, so that two browser tabs cannot overwrite each other's.
const PREFIX = 'outbox:';

const empty = () => ({ entries: [], progress: {}, drafts: {} });

/**
 * `entries` are the unsent messages, oldest first. An upload's `progress`, by clientId, and what
 * is still being written, by conversation, are not stored.
 */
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

// An undefined value takes its key out.
const setIn = (field) => (key, value) =>
  useOutboxStore.setState(({ [field]: { [key]: old, ...others } }) => ({
    [field]: value === undefined ? others : { ...others, [key]: value },
  }));

export const noteProgress = setIn('progress');

export const keepDraft = setIn('drafts');

wipeAtSignOut(async () => {
  useOutboxStore.setState(empty());
  await Promise.all((await storedKeys()).map((key) => AsyncStorage.removeItem(key)));
});

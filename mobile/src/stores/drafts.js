import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { wipeAtSignOut } from './session';

// A picked photo is a temporary file, so only the words outlast a restart.
const wordsOf = (drafts) =>
  Object.fromEntries(Object.entries(drafts).map(([id, { text }]) => [id, { text }]));

/** What is still being written, as `{text, photo?}` by conversation. */
export const useDraftsStore = create(
  persist(() => ({ drafts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts: wordsOf(drafts) }),
  }),
);

/** Without a `draft` it forgets the conversation's. On a full disk it is kept in memory alone. */
export function keepDraft(conversationId, draft) {
  const { [conversationId]: old, ...others } = useDraftsStore.getState().drafts;
  const drafts = draft ? { ...others, [conversationId]: draft } : others;
  useDraftsStore.setState({ drafts }).catch(() => {});
}

wipeAtSignOut(() => useDraftsStore.setState({ drafts: {} }));

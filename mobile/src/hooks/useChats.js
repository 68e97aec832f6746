import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { listConversations, listMessages, readConversation } from '../api/chat';
import { messagesKey } from '../services/chat/cache';
import { emitWithAck } from '../services/socket';
import { useConnectionStore } from '../stores/connection';
import { useOutboxStore } from '../stores/outbox';
import { useListedRecord } from './useListedRecord';
import { itemsOf, usePagedQuery } from './usePagedQuery';

export const useConversations = () =>
  usePagedQuery({ queryKey: ['conversations', 'list'], readPage: listConversations });

export const useConversation = (id) => useListedRecord('conversations', id, readConversation);

export const useUnsent = (conversationId) =>
  useOutboxStore((state) => state.entries).filter(
    (entry) => entry.conversationId === conversationId,
  );

const isInFront = () => focusManager.isFocused();

/** A message counts as read only while its screen is in front of the person. */
function useReadReceipt(conversationId, upToId) {
  const onScreen = useIsFocused();
  const inFront = useSyncExternalStore(focusManager.subscribe, isInFront);
  const live = useConnectionStore((state) => state.live);
  useEffect(() => {
    if (!(upToId && onScreen && inFront && live)) return;
    // A receipt that is lost is sent again after the reconnection.
    emitWithAck('message:read', { conversationId, upToId }).catch(() => {});
  }, [conversationId, upToId, onScreen, inFront, live]);
}

/** `rows` holds the unsent and the stored messages, newest first. Showing them marks them read. */
export function useMessages(conversationId) {
  const query = usePagedQuery({
    queryKey: messagesKey(conversationId),
    readPage: (cursor) => listMessages(conversationId, cursor),
    // A live event makes the copy look fresh, though it may lack what came while offline.
    staleTime: 0,
  });
  const stored = itemsOf(query.data);
  const arrived = new Set(stored.map(({ clientId }) => clientId));
  const unsent = useUnsent(conversationId).filter(({ clientId }) => !arrived.has(clientId));

  const unread = stored.find(({ senderRole, read }) => senderRole === 'parent' && !read);
  useReadReceipt(conversationId, unread?.id);
  return { query, rows: [...unsent.reverse(), ...stored] };
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheMessage, cacheReadMark, refreshChatCounts } from '../services/chat/cache';
import { runOutbox } from '../services/chat/outbox';
import { useSocketEvent } from './useSocketEvent';

/** Sends queued messages, and keeps chats and stories current, whichever screen is open. */
export function useChatLive() {
  const queryClient = useQueryClient();
  const refresh = (...queryKey) => queryClient.invalidateQueries({ queryKey });

  useEffect(() => runOutbox(), []);
  useSocketEvent('message:new', (message) => {
    cacheMessage(message);
    refreshChatCounts();
  });
  useSocketEvent('message:read', (mark) => {
    cacheReadMark(mark);
    if (mark.readerRole === 'provider') refreshChatCounts();
  });
  useSocketEvent('story:changed', () => refresh('stories'));
  useSocketEvent('booking:changed', ({ status }) => {
    // A request opens a chat, or opens it again.
    if (status === 'requested') refresh('conversations');
    else refresh('stories', 'audience');
  });
}

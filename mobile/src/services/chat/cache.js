import { queryClient } from '../../api/queryClient';
import { refetcherOf } from '../../api/refetchChanged';

export const messagesKey = (conversationId) => ['messages', conversationId];

function changePages(conversationId, change) {
  const queryKey = messagesKey(conversationId);
  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: data.pages.map(change) });
  // A reply that is on its way may be older than this change, and would undo it.
  if (queryClient.isFetching({ queryKey })) {
    queryClient
      .cancelQueries({ queryKey }, { revert: false })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export const cacheMessage = (message) =>
  changePages(message.conversationId, (page, index) =>
    index > 0 || page.items.some(({ id }) => id === message.id)
      ? page
      : { ...page, items: [message, ...page.items].sort((a, b) => b.seq - a.seq) },
  );

export const cacheReadMark = ({ conversationId, upToSeq, readerRole }) =>
  changePages(conversationId, (page) => ({
    ...page,
    items: page.items.map((message) =>
      message.read || message.senderRole === readerRole || message.seq > upToSeq
        ? message
        : { ...message, read: true },
    ),
  }));

/** The list's order and counts, and the tab's badge. */
export const refreshChatCounts = refetcherOf('conversations', 'home');

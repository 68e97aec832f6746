import { useMutation } from '@tanstack/react-query';

import { readNotifications, refreshInbox, sendRead } from '../api/notifications';
import { showToast } from '../stores/toast';
import { usePagedQuery } from './usePagedQuery';

export const useInbox = (unread) =>
  usePagedQuery({
    queryKey: ['notifications', { unread }],
    readPage: (cursor) => readNotifications({ cursor, unread }),
  });

/** Takes `{ids}` or `{all: true}`, and stays pending until the list shows the change. */
export const useReadMutation = () =>
  useMutation({
    mutationFn: sendRead,
    onSuccess: () => refreshInbox(),
    onError: (error) => showToast(error.message, 'error'),
  });

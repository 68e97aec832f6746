import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { readAlertSettings, saveAlertSettings } from '../api/notifications';
import { showToast } from '../stores/toast';
import { useSocketEvent } from './useSocketEvent';

const KEY = ['alertSettings'];

const withChanges = (settings, changes) => ({
  ...settings,
  ...changes,
  kinds: { ...settings.kinds, ...changes.kinds },
});

/** Changes show at once and are saved in order. One that fails is taken back, with its reason. */
export function useAlertSettings() {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: KEY, queryFn: readAlertSettings });
  useSocketEvent('profile:changed', () => query.refetch());

  const { mutate: change } = useMutation({
    mutationKey: KEY,
    scope: { id: KEY[0] },
    mutationFn: saveAlertSettings,
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData(KEY, saved);
    },
    onError: (error) => showToast(error.message, 'error'),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return { query, change, settings: query.data && unsaved.reduce(withChanges, query.data) };
}

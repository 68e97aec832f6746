import { useMutation } from '@tanstack/react-query';

import { servicesApi } from '../api/services';
import { showToast } from '../stores/toast';
import { useCollection } from './useCollection';

export function useServices() {
  const { query, save, removal, show } = useCollection('services', servicesApi);
  // These changes have no form on which to show a failure.
  const quickChange = useMutation({
    mutationFn: (change) => change(),
    onError: (error) => showToast(error.message, 'error'),
  });

  async function move(from, to) {
    const ids = query.data.map(({ id }) => id);
    [ids[from], ids[to]] = [ids[to], ids[from]];
    const { items } = await servicesApi.reorder(ids);
    await show(() => items);
  }

  return {
    query,
    save,
    removal,
    changing: quickChange.isPending,
    setActive: (id, active) => quickChange.mutate(() => save({ id, active })),
    move: (from, to) => quickChange.mutate(() => move(from, to)),
  };
}

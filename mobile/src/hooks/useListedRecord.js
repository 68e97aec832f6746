import { useQuery, useQueryClient } from '@tanstack/react-query';

import { itemsOf } from './usePagedQuery';

/** One record, drawn at once, and offline, from its row in any paged list under `[name, 'list']`. */
export function useListedRecord(name, id, read) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [name, 'one', id],
    queryFn: () => read(id),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: [name, 'list'] })
        .flatMap(([, data]) => itemsOf(data))
        .find((row) => row.id === id),
  });
}

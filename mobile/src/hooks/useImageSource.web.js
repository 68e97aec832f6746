import { MINUTE } from '@childcare/rules/durations';
import { useQuery } from '@tanstack/react-query';

import { readFileBlob } from '../api/media';
import { queryClient } from '../api/queryClient';

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === 'photo')
    URL.revokeObjectURL(query.state.data?.uri);
});

/** Given headers, expo-image would fetch the photo anew for each place that shows it. */
export const useImageSource = (url) =>
  useQuery({
    queryKey: ['photo', url],
    queryFn: async () => ({ uri: URL.createObjectURL(await readFileBlob(url)) }),
    staleTime: 'static',
    gcTime: 10 * MINUTE,
    meta: { persist: false },
  }).data;

import { useQuery } from '@tanstack/react-query';

import { keptFileUri } from '../services/media/localFiles';

/** The uri of an unsent message's photo. */
export const useKeptPhoto = (clientId) =>
  useQuery({
    queryKey: ['keptPhoto', clientId],
    queryFn: async () => (await keptFileUri(clientId)) ?? null,
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  }).data;

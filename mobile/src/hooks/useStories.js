import { useQuery } from '@tanstack/react-query';

import { signedLinkTo } from '../api/media';
import { listStories, readStory } from '../api/stories';
import { useListedRecord } from './useListedRecord';
import { usePagedQuery } from './usePagedQuery';

export const useStories = (segment) =>
  usePagedQuery({
    queryKey: ['stories', 'list', segment],
    readPage: (cursor) => listStories(segment, cursor),
  });

export const useStory = (id) => useListedRecord('stories', id, readStory);

/** Never refreshed by itself, since a new link would start the video over. */
export const useVideoLink = (url) =>
  useQuery({
    queryKey: ['videoLink', url],
    queryFn: () => signedLinkTo(url),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });

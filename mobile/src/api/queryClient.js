import { DAY } from '@childcare/rules/durations';
import { onlineManager, QueryClient } from '@tanstack/react-query';

import { useConnectionStore } from '../stores/connection';
import { wipeAtSignOut } from '../stores/session';

export const CACHE_LIFE_MS = 14 * DAY;
const KEPT_PAGES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) => !error.refused && failures < 2,
    },
    // An action fails in front of the user; it is never parked to be sent later.
    mutations: { networkMode: 'always' },
  },
});

// Online means that our server answers, which the browser's own events do not know.
onlineManager.setEventListener(() => {});
useConnectionStore.subscribe(({ online }) => onlineManager.setOnline(online));

export const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

// A list reopens at its top, and would otherwise fetch again every page that was once scrolled to.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const { data } = query.state;
  if (data?.pages?.length > KEPT_PAGES) query.setState({ data: firstPages(data) });
});

wipeAtSignOut(() => queryClient.clear());

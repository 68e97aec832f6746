import { InfiniteQueryObserver } from '@tanstack/react-query';

import { queryClient } from './queryClient';

test('a list that nobody shows any more keeps two pages', async () => {
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['rows'],
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page) => page + 1,
  });
  const leave = list.subscribe(() => {});
  await list.refetch();
  for (let more = 0; more < 3; more += 1) await list.fetchNextPage();
  expect(queryClient.getQueryData(['rows']).pages).toEqual([1, 2, 3, 4]);
  leave();
  expect(queryClient.getQueryData(['rows'])).toEqual({ pages: [1, 2], pageParams: [1, 2] });
});

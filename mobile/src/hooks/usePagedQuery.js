import { useInfiniteQuery } from '@tanstack/react-query';

/** An infinite query over `readPage(cursor)`, which resolves to `{items, nextCursor}`. */
export const usePagedQuery = ({ readPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) => readPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });

/** All loaded rows of a paged query's data, each once, even if it moved between pages. */
export function itemsOf(data) {
  const rows = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** After a failure it waits for the person to retry. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

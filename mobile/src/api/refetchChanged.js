import { coalesce } from '../utils/coalesce';
import { queryClient } from './queryClient';

/**
 * Refetches queries whose data has changed on the server. Invalidating restarts a refetch but
 * joins a first load, whose reply may predate the change, so that one is fetched again.
 */
export async function refetchChanged(filters) {
  const loading = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  const again = loading.map(async ({ promise, queryKey }) => {
    await promise.catch(() => {});
    await queryClient.invalidateQueries({ queryKey, exact: true });
  });
  await Promise.all([queryClient.invalidateQueries(filters), ...again]);
}

/** A function that refetches the queries with these names. A burst of calls costs two fetches. */
export const refetcherOf = (...names) =>
  coalesce(() => refetchChanged({ predicate: ({ queryKey }) => names.includes(queryKey[0]) }));

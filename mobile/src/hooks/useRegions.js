import { useQuery } from '@tanstack/react-query';

import { readRegions } from '../api/profile';

const regionsQuery = { queryKey: ['regions'], queryFn: readRegions, meta: { persist: false } };

/** `kind` is `timeZones` or `currencies`. */
export const useRegions = (kind) =>
  useQuery({ ...regionsQuery, staleTime: Infinity, select: (regions) => regions[kind] });

/** The id stands in until the names have come. */
export const nameIn = (query, id) => query.data?.find((entry) => entry.id === id)?.name ?? id;

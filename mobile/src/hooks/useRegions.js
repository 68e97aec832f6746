import { useQuery } from '@tanstack/react-query';

import { readRegions } from '../api/profile';

const regionsQuery = { queryKey: ['regions'], queryFn: readRegions, meta: { persist: false } };

/** `kind` is `timeZones` or `currencies`. */
export const useRegions = (kind) =>
  useQuery({ ...regionsQuery, staleTime: Infinity, select: (regions) => regions[kind] });

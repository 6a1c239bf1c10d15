import { useQuery } from '@tanstack/react-query';

import { getPersistOptions } from '../lib/offlineCache';

/** Caches the result of `fetchData` under `queryKey`. Other options are those of `useQuery`. */
export function useServerQuery(queryKey, fetchData, { persist, ...options } = {}) {
  return useQuery({
    queryKey,
    queryFn: () => fetchData(),
    ...getPersistOptions(persist),
    ...options,
  });
}

import { QueryClient } from '@tanstack/react-query';

const DEFAULT_STALE_TIME_MS = 30_000;
const MAX_RETRIES = 2;
const TRANSIENT_REASONS = ['offline', 'unknown'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: DEFAULT_STALE_TIME_MS,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRIES && TRANSIENT_REASONS.includes(error.reason),
    },
    // The default would queue an offline mutation and send it later, without the user watching.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the queries whose key starts with one of `queryKeys`. */
export function invalidateQueryKeys(queryKeys) {
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

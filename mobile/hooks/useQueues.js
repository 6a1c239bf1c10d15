import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { combineQueries } from '../lib/combineQueries';
import { invalidateQueryKeys } from '../lib/queryClient';
import { countQueueItems, listQueueItems, QUEUES } from '../lib/queues';
import { usePagedCall } from './usePagedCall';

const QUEUE_NAMES = Object.keys(QUEUES);

const getLengthKey = (name) => [QUEUES[name].collection, 'queueLength', name];

export function useQueueItems(name) {
  const queryKey = [QUEUES[name].collection, 'queue', name];
  return usePagedCall(queryKey, (cursor) => listQueueItems(name, cursor), { staleTime: 0 });
}

/** A query for the length of each queue by name, refetched whenever the screen regains focus. */
export function useQueueLengths() {
  const isFocused = useIsFocused();
  const queries = useQueries({
    queries: QUEUE_NAMES.map((name) => ({
      queryKey: getLengthKey(name),
      queryFn: () => countQueueItems(name),
      staleTime: 0,
      enabled: isFocused,
    })),
  });
  return combineQueries(
    Object.fromEntries(QUEUE_NAMES.map((name, index) => [name, queries[index]])),
  );
}

export const refreshQueueLengths = () => invalidateQueryKeys(QUEUE_NAMES.map(getLengthKey));

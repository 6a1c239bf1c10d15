import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServerQuery } from './useServerQuery';

function readFirstValue(watch) {
  return new Promise((resolve, reject) => {
    const unsubscribe = watch((data) => {
      resolve(data);
      unsubscribe();
    }, reject);
  });
}

/**
 * A query that the listener `watch(onData, onError)` keeps current. Its fetch waits for a first
 * value, which gives it the usual loading, offline and error states. Firestore serves identical
 * listeners from one subscription, so that fetch reads no additional documents.
 */
export function useLiveQuery(queryKey, watch, options) {
  const queryClient = useQueryClient();
  const [restartCount, setRestartCount] = useState(0);
  const query = useServerQuery(queryKey, () => readFirstValue(watch), options);

  const startListener = useEffectEvent(() =>
    watch(
      (data) => queryClient.setQueryData(queryKey, data),
      // A failed listener is closed. The refetch either exposes the error or allows a restart.
      async () => {
        if (queryClient.getQueryState(queryKey)?.status === 'error') return;
        const { isError } = await query.refetch({ cancelRefetch: false });
        if (!isError) setRestartCount((count) => count + 1);
      },
    ),
  );

  const queryHash = hashKey(queryKey);
  const shouldListen = options.enabled && !query.isError;
  useEffect(
    () => (shouldListen ? startListener() : undefined),
    [queryHash, shouldListen, restartCount],
  );

  return query;
}

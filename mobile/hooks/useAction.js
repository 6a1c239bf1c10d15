import { onlineManager, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { reportError, ServerError } from '../lib/errors';
import { invalidateQueryKeys } from '../lib/queryClient';

/**
 * Wraps `perform(input)`, a change on the server. It fails at once when offline, and a call made
 * while one is pending joins that call instead of starting another.
 *
 * `run(input)` passes a failure to `onError`, by default a toast. `runAsync(input)` rejects.
 *
 * @param {object} [options]
 * @param {unknown[][]} [options.invalidates] Prefixes of the query keys to refetch afterwards.
 * @param {(result: unknown, input: unknown) => void} [options.onSuccess]
 * @param {(error: ServerError) => void} [options.onError]
 */
export function useAction(perform, { invalidates = [], onSuccess, onError = reportError } = {}) {
  const pendingCall = useRef(null);

  const { mutateAsync, isPending, data, error, variables, reset } = useMutation({
    mutationFn: async (input) => {
      if (!onlineManager.isOnline()) throw new ServerError({ reason: 'offline' });
      return perform(input);
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    // Also after a failure: a refusal often means that the screen's data is out of date.
    // The promise is not returned, so the action does not wait for the refetch.
    onSettled: () => {
      invalidateQueryKeys(invalidates);
    },
  });

  function runAsync(input) {
    pendingCall.current ??= mutateAsync(input).finally(() => {
      pendingCall.current = null;
    });
    return pendingCall.current;
  }

  function run(input) {
    runAsync(input).catch(onError);
  }

  return { run, runAsync, isPending, data, error, variables, reset };
}

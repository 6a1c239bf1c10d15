import { useEffect, useEffectEvent, useRef } from 'react';
import { invalidateQueryKeys } from '../lib/queryClient';

/** Refetches `queryKeys` whenever `value` changes after its first defined value. */
export function useInvalidateOnChange(value, queryKeys) {
  const previousValue = useRef(value);
  const invalidateQueries = useEffectEvent(() => invalidateQueryKeys(queryKeys));

  useEffect(() => {
    if (previousValue.current !== undefined && previousValue.current !== value) invalidateQueries();
    previousValue.current = value;
  }, [value]);
}

import { useEffect, useState } from 'react';

const DELAY_MS = 300;

/** Returns `value` once it has stopped changing, so that typing sends few requests. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}

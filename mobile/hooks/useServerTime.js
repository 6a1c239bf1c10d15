import { useEffect, useReducer } from 'react';

import { getServerTime } from '../lib/clock';

const CHECK_INTERVAL_MS = 1000;

/** Returns the server's time, and renders again only when one of `deadlines` passes. */
export function useServerTime(deadlines) {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const now = getServerTime();
  const nextDeadline = Math.min(...deadlines.filter((deadline) => deadline > now));

  // One long timeout would miss a clock correction and the time that the phone spends asleep.
  useEffect(() => {
    if (nextDeadline === Infinity) return undefined;
    const intervalId = setInterval(() => {
      if (getServerTime() >= nextDeadline) forceRender();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [nextDeadline]);

  return now;
}

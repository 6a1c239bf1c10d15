import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise that it returned is pending. */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  // The ref also blocks a second call that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (typeof result?.then !== 'function') return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}

import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from './useAccount';

export const ACCOUNT_STEP_ROUTES = { signIn: '/sign-in', name: '/welcome', phone: '/add-phone' };

/** The first key of `ACCOUNT_STEP_ROUTES` that `profile` has yet to complete, or null. */
export function getMissingAccountStep(profile, needsPhone) {
  if (!profile) return 'signIn';
  if (!profile.name) return 'name';
  if (needsPhone && !profile.phone) return 'phone';
  return null;
}

/**
 * Wraps `callback` so that a guest is first taken through sign-in. It then runs with its original
 * arguments when this screen regains focus, unless the user backed out.
 */
export function useRequireAccount(callback, { needsPhone = false } = {}) {
  const { profile, isLoading } = useAccount();
  const isFocused = useIsFocused();
  const deferredCall = useRef(null);

  function continueCall({ args, lastStep }) {
    deferredCall.current = null;
    const step = getMissingAccountStep(profile, needsPhone);
    if (!step) {
      callback(...args);
    } else if (step !== lastStep) {
      deferredCall.current = { args, lastStep: step };
      router.navigate(ACCOUNT_STEP_ROUTES[step]);
    }
  }

  const resumeCall = useEffectEvent(() => {
    if (deferredCall.current) continueCall(deferredCall.current);
  });
  useEffect(() => {
    if (isFocused && !isLoading) resumeCall();
  }, [isFocused, isLoading]);

  return (...args) => {
    if (isLoading) deferredCall.current = { args };
    else continueCall({ args });
  };
}

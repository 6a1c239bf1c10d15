import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { closeOrderRequest } from '../lib/checkout';
import { reportError } from '../lib/errors';
import { useAccountStore } from '../store/accountStore';
import { finishAttempt, useCheckoutStore } from '../store/checkoutStore';
import { invalidateOrderQueries } from './usePlaceOrder';
import { useServerQuery } from './useServerQuery';

/** The attempt to place an order that got no answer, or null. */
export function useUnansweredAttempt() {
  return useCheckoutStore((state) => (state.isSending ? null : state.attempt));
}

/** After a lost reply or a restart, retries `closeOrderRequest` and shows its outcome. */
export function useOrderRecovery() {
  const pathname = usePathname();
  const isAuthResolved = useAccountStore((state) => state.isAuthResolved);
  const attempt = useUnansweredAttempt();
  const requestId = attempt?.request.requestId;
  const { data: outcome } = useServerQuery(
    ['closedOrderRequests', requestId],
    () => closeOrderRequest(requestId),
    { enabled: Boolean(attempt) && isAuthResolved, retry: true, staleTime: Infinity },
  );

  const showOutcome = useEffectEvent(({ orderId }) => {
    finishAttempt(attempt, orderId);
    if (!orderId) {
      reportError({ reason: 'orderNotPlaced' });
      return;
    }
    invalidateOrderQueries();
    if (pathname === '/checkout') router.replace(`/payment/${orderId}`);
    else router.push(`/payment/${orderId}`);
  });

  useEffect(() => {
    if (outcome) showOutcome(outcome);
  }, [outcome]);
}

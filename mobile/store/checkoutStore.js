import { mergeLines } from '@fyeka/domain/cartLines';
import { randomUUID } from 'expo-crypto';

import { isRefusal, placeOrder } from '../lib/checkout';
import { addSignOutListener } from './accountStore';
import { setVoucherCode, subtractCartLines } from './cartStore';
import { createPersistedStore } from './createPersistedStore';

const INITIAL_STATE = {
  buyNowLines: [],
  lastPaymentMethod: null,
  lastPayerPhone: null,
  attempt: null,
  isSending: false,
};

/**
 * `attempt` is `{ request, isFromCart }` for the order whose outcome is not known yet. It is stored
 * before the request is sent, so it outlives a lost reply and a closed app.
 */
export const useCheckoutStore = createPersistedStore('checkout', INITIAL_STATE, {
  partialize: ({ isSending, ...state }) => state,
});

addSignOutListener(() => useCheckoutStore.setState(INITIAL_STATE));

export function setBuyNowLines(lines) {
  useCheckoutStore.setState({ buyNowLines: mergeLines(lines).filter(({ qty }) => qty > 0) });
}

/** A `qty` of 0 removes the line. */
export function setBuyNowLineQty(lineId, qty) {
  const { buyNowLines } = useCheckoutStore.getState();
  setBuyNowLines(buyNowLines.map((line) => (line.id === lineId ? { ...line, qty } : line)));
}

/** Records the definite outcome of `attempt`: `orderId`, or null if it made no order. */
export function finishAttempt(attempt, orderId) {
  // The account may have signed out while the request was in flight.
  if (useCheckoutStore.getState().attempt !== attempt) return;
  if (!orderId) {
    useCheckoutStore.setState({ attempt: null });
    return;
  }
  const { request, isFromCart } = attempt;
  if (isFromCart) subtractCartLines(request.lines);
  else setBuyNowLines([]);
  if (request.voucherCode) setVoucherCode(null);
  useCheckoutStore.setState(({ lastPayerPhone }) => ({
    attempt: null,
    lastPaymentMethod: request.paymentMethod,
    lastPayerPhone: request.payerPhone ?? lastPayerPhone,
  }));
}

/**
 * Places `order`, the input of `placeOrder` without its `requestId`. Rejects with a refusal.
 * Resolves to the order's id, or to null without a response: `useOrderRecovery` then resolves it.
 */
export async function submitOrder(order, { isFromCart }) {
  if (useCheckoutStore.getState().attempt) return null;

  const attempt = { request: { ...order, requestId: randomUUID() }, isFromCart };
  // A persisted store's `setState` resolves when the state is on disk.
  await useCheckoutStore.setState({ attempt, isSending: true });
  try {
    const { orderId } = await placeOrder(attempt.request);
    finishAttempt(attempt, orderId);
    return orderId;
  } catch (error) {
    if (!isRefusal(error)) return null;
    finishAttempt(attempt, null);
    throw error;
  } finally {
    useCheckoutStore.setState({ isSending: false });
  }
}

import { callServer } from './server';

const UNANSWERED_REASONS = ['offline', 'timeout', 'unknown'];

/** Whether `error` is the server's own refusal, which means that the call changed nothing. */
export function isRefusal(error) {
  return Boolean(error.reason) && !UNANSWERED_REASONS.includes(error.reason);
}

export const checkVoucher = (voucherCode) => callServer('checkVoucher', { voucherCode });

export const placeOrder = (request) => callServer('placeOrder', request);

export const closeOrderRequest = (requestId) => callServer('closeOrderRequest', { requestId });

export const retryPayment = (input) => callServer('retryPayment', input);

import { isGatewayMethod } from '@fyeka/domain/paymentMethods';
import { MINUTE_MS } from '@fyeka/domain/time';
import { generateCode } from '../../core/ids.js';

const PAYMENT_REFERENCE_LENGTH = 12;

/** Creates one pending attempt to pay for an order. Its id is its reference. */
export function createPayment(transaction, { orderId, profileId, amount, method, payerPhone }) {
  const { now } = transaction;
  return transaction.create(`payments/${generateCode(PAYMENT_REFERENCE_LENGTH)}`, {
    orderId,
    profileId,
    method,
    amount,
    payerPhone: method === 'mobile' ? payerPhone : null,
    status: 'pending',
    failureReason: null,
    providerRef: null,
    redirectUrl: null,
    receivedAmount: 0,
    refundedAmount: 0,
    nextCheckAt: isGatewayMethod(method) ? now + MINUTE_MS : null,
    createdAt: now,
  });
}

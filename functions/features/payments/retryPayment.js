import { MAX_PAYMENT_ATTEMPTS } from '@fyeka/domain/limits';
import { findPaymentMethodProblem, isGatewayMethod } from '@fyeka/domain/paymentMethods';
import { canRetryPayment } from '@fyeka/domain/paymentStatus';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { getShopConfig } from '../../core/settings.js';
import { loadOrder } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { createPayment } from './createPayment.js';
import { startGatewayPayment } from './gatewayCalls.js';

/** Starts a new attempt. While the last one is recent and pending, returns that one instead. */
export function retryPayment(context, { orderId, paymentMethod, payerPhone }) {
  const { caller, now } = context;
  const isAccessible = (order) => order.profileId === caller.id;
  const options = { orderId, isAccessible, movesStock: false };

  return runOrderTransaction(context, options, async (transaction) => {
    const { order, payment: lastPayment } = await loadOrder(transaction, orderId);
    const awaitsPayment = order.status === 'placed' && now < order.paymentDeadline;
    if (!awaitsPayment || !isGatewayMethod(order.paymentMethod)) {
      throw createRefusal('orderNotAwaitingPayment');
    }
    if (!canRetryPayment(lastPayment, now)) return { paymentId: lastPayment.id };
    if (order.paymentAttemptCount >= MAX_PAYMENT_ATTEMPTS) {
      throw createRefusal('tooManyPaymentAttempts', { limit: MAX_PAYMENT_ATTEMPTS });
    }

    const method = paymentMethod ?? lastPayment.method;
    const shopConfig = getShopConfig(context);
    throwIfProblem(findPaymentMethodProblem(method, { total: order.total, shopConfig }));
    const payment = createPayment(transaction, {
      orderId,
      profileId: caller.id,
      amount: order.total,
      method,
      payerPhone: payerPhone ?? lastPayment.payerPhone ?? order.buyerPhone,
    });
    transaction.update(`orders/${orderId}`, {
      paymentId: payment.id,
      paymentMethod: method,
      paymentStatus: 'pending',
      paymentAttemptCount: order.paymentAttemptCount + 1,
    });
    transaction.runAfterCommit(() => startGatewayPayment(context, payment));
    return { paymentId: payment.id };
  });
}

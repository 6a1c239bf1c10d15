import { findStrayCause } from '@fyeka/domain/paymentStatus';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { confirmOrder } from '../orders/confirmOrder.js';
import { refreshOrder } from '../orders/orderState.js';
import { createRefund } from '../refunds/createRefund.js';
import { describePaymentFailed, describeStrayPayment } from './notifications.js';

async function recordStrayPayment(transaction, { order, payment, amount, cause }) {
  const refundId = `stray_${payment.id}`;
  createRefund(transaction, { id: refundId, order, payment, amount, cause });
  postLedgerEntry(transaction, 'strayPayment', payment.id, {
    orderId: order.id,
    orderNumber: order.number,
    refundId,
    amount,
  });
  notifyProfile(transaction, order.profileId, describeStrayPayment(order, amount, cause));
  await refreshOrder(transaction, order.id);
}

/**
 * Records that `amount` arrived for a payment: it confirms the order or becomes a refund due.
 * A repeat does nothing. Returns the cause of the refund, or null.
 */
export async function recordMoneyReceived(transaction, paymentId, amount) {
  const payment = await transaction.get(`payments/${paymentId}`);
  if (payment.receivedAmount > 0 || payment.status === 'paid') return null;

  const isRightAmount = amount === payment.amount;
  transaction.update(`payments/${paymentId}`, {
    status: isRightAmount ? 'paid' : 'failed',
    failureReason: isRightAmount ? null : 'wrongAmount',
    receivedAmount: amount,
    nextCheckAt: null,
  });

  const order = await transaction.get(`orders/${payment.orderId}`);
  const cause = findStrayCause(order, amount);
  if (cause) {
    await recordStrayPayment(transaction, { order, payment, amount, cause });
    return cause;
  }

  // An earlier attempt can succeed after a retry has started.
  transaction.update(`orders/${order.id}`, { paymentId, paymentMethod: payment.method });
  postLedgerEntry(transaction, 'payment', paymentId, {
    orderId: order.id,
    orderNumber: order.number,
    amount,
  });
  await confirmOrder(transaction, order.id);
  return null;
}

/** Marks a pending payment failed. A paid payment never becomes failed. */
export async function recordPaymentFailure(transaction, paymentId, failureReason) {
  const payment = await transaction.get(`payments/${paymentId}`);
  if (payment.status !== 'pending') return;
  transaction.update(`payments/${paymentId}`, { status: 'failed', failureReason });

  const order = await transaction.get(`orders/${payment.orderId}`);
  if (order.paymentId !== paymentId) return;
  await refreshOrder(transaction, order.id);
  if (order.status === 'placed') {
    notifyProfile(transaction, order.profileId, describePaymentFailed(order));
  }
}

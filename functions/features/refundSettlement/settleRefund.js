import { getReceivedStatus } from '@fyeka/domain/paymentStatus';
import { findReceiptProblem, getAdvanceAmount } from '@fyeka/domain/settlement';
import { getRequiredDocument } from '../../core/documents.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { refreshOrder } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { transitionReturn } from '../returns/returnState.js';
import { describeRefundSettled } from './notifications.js';

async function loadAdvanceAmount(transaction, refund) {
  if (refund.paymentMethod !== 'cod') return 0;
  return getAdvanceAmount(refund, await transaction.get(`storeBalances/${refund.storeId}`));
}

async function addRefundToPayment(transaction, { orderId, paymentId, amount }) {
  const path = `payments/${paymentId}`;
  const [order, payment] = await transaction.getAll([`orders/${orderId}`, path]);
  const refundedAmount = payment.refundedAmount + amount;
  // The current attempt of an unpaid order stays failed, so that the buyer can still pay again.
  const isRetryable = order.status === 'placed' && order.paymentId === paymentId;
  const status = isRetryable ? payment.status : getReceivedStatus({ ...payment, refundedAmount });
  transaction.update(path, { refundedAmount, status });
  await refreshOrder(transaction, orderId);
}

async function recordSettlement(transaction, refund, receipt) {
  const { id: refundId, orderId, orderNumber, amount, returnId } = refund;
  transaction.update(`refunds/${refundId}`, {
    status: 'settled',
    receipt,
    settledAt: transaction.now,
  });
  postLedgerEntry(transaction, 'refundSettled', refundId, {
    orderId,
    orderNumber,
    refundId,
    amount,
  });
  await addRefundToPayment(transaction, refund);
  if (returnId) {
    const returnRequest = await transaction.get(`returns/${returnId}`);
    transitionReturn(transaction, returnRequest, 'refunded', { actor: 'operator' });
  }
  notifyProfile(transaction, refund.profileId, describeRefundSettled(refund, receipt));
}

/**
 * Records that the operator sent a refund. A repeat with the same `receipt` does nothing.
 * Another `receipt` is refused, because it means that the money was sent twice.
 */
export async function settleRefund(context, { refundId, receipt, confirmAdvance }) {
  throwIfProblem(findReceiptProblem({ receipt }));
  const path = `refunds/${refundId}`;
  const storedRefund = await getRequiredDocument(context.db, path);

  return runOrderTransaction(context, { orderId: storedRefund.orderId }, async (transaction) => {
    const refund = await transaction.get(path);
    if (refund.receipt === receipt) return;
    if (refund.status !== 'due') throw createRefusal('alreadySettled', { receipt: refund.receipt });

    const advanceAmount = await loadAdvanceAmount(transaction, refund);
    if (advanceAmount > 0 && !confirmAdvance) {
      throw createRefusal('advanceNotConfirmed', { amount: advanceAmount });
    }
    await recordSettlement(transaction, refund, receipt);
  });
}

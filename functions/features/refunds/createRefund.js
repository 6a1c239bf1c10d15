/**
 * Records money that the operator must send back. The caller posts the matching ledger entry.
 * @param {object} refund
 * @param {string} refund.id Derived from its cause, so one cause cannot create two refunds.
 * @param {'cancelled' | 'return' | 'latePayment' | 'duplicatePayment' | 'wrongAmount'} refund.cause
 * @param {string | null} [refund.mobileNumber] The destination; by default the number that paid.
 */
export function createRefund(transaction, refund) {
  const { id, order, payment, amount, cause, storeId = null, returnId = null } = refund;
  return transaction.create(`refunds/${id}`, {
    orderId: order.id,
    orderNumber: order.number,
    profileId: order.profileId,
    buyerName: order.buyerName,
    paymentId: payment.id,
    paymentMethod: payment.method,
    providerRef: payment.providerRef,
    mobileNumber: refund.mobileNumber ?? payment.payerPhone,
    contactPhone: order.buyerPhone,
    storeId,
    returnId,
    amount,
    cause,
    status: 'due',
    receipt: null,
    settledAt: null,
    createdAt: transaction.now,
  });
}

// The legs of each kind of ledger entry. A debit is positive and a credit is negative.
// `ownerId` is null on the platform's own accounts.

function debitAccount(account, amount, ownerId = null) {
  return { account, ownerId, amount };
}

function creditAccount(account, amount, ownerId = null) {
  return { account, ownerId, amount: -amount };
}

// `paidAmount` is what the buyer pays; the platform subsidises the rest of `sellerAmount`.
// A payout's `account` is 'earner' or 'sellerAvailable'.
const LEG_BUILDERS = {
  payment: ({ orderId, amount }) => [
    debitAccount('cash', amount),
    creditAccount('order', amount, orderId),
  ],
  strayPayment: ({ refundId, amount }) => [
    debitAccount('cash', amount),
    creditAccount('refund', amount, refundId),
  ],
  paidParcelCancelled: ({ orderId, refundId, amount }) => [
    debitAccount('order', amount, orderId),
    creditAccount('refund', amount, refundId),
  ],
  deliveredPrepaid: ({ orderId, storeId, paidAmount, sellerAmount }) => [
    debitAccount('order', paidAmount, orderId),
    debitAccount('promotions', sellerAmount - paidAmount),
    creditAccount('sellerPending', sellerAmount, storeId),
  ],
  deliveredCash: ({ storeId, paidAmount, sellerAmount }) => [
    debitAccount('sellerPending', paidAmount, storeId),
    debitAccount('promotions', sellerAmount - paidAmount),
    creditAccount('sellerPending', sellerAmount, storeId),
  ],
  cashDeliveryVoided: ({ storeId, paidAmount, sellerAmount }) => [
    debitAccount('sellerPending', sellerAmount, storeId),
    creditAccount('sellerPending', paidAmount, storeId),
    creditAccount('promotions', sellerAmount - paidAmount),
  ],
  returnReceived: ({ storeId, refundId, paidAmount, sellerAmount }) => [
    debitAccount('sellerPending', sellerAmount, storeId),
    creditAccount('refund', paidAmount, refundId),
    creditAccount('promotions', sellerAmount - paidAmount),
  ],
  refundSettled: ({ refundId, amount }) => [
    debitAccount('refund', amount, refundId),
    creditAccount('cash', amount),
  ],
  fundsReleased: ({ storeId, pendingAmount, platformFee }) => [
    debitAccount('sellerPending', pendingAmount, storeId),
    creditAccount('sellerAvailable', pendingAmount - platformFee, storeId),
    creditAccount('feeIncome', platformFee),
  ],
  commissionConfirmed: ({ earnerId, amount }) => [
    debitAccount('commissions', amount),
    creditAccount('earner', amount, earnerId),
  ],
  payoutRequested: ({ payoutId, account, ownerId, amount }) => [
    debitAccount(account, amount, ownerId),
    creditAccount('payout', amount, payoutId),
  ],
  payoutPaid: ({ payoutId, amount }) => [
    debitAccount('payout', amount, payoutId),
    creditAccount('cash', amount),
  ],
  payoutFailed: ({ payoutId, account, ownerId, amount }) => [
    debitAccount('payout', amount, payoutId),
    creditAccount(account, amount, ownerId),
  ],
  balanceWaived: ({ account, ownerId, amount }) => [
    debitAccount(account, amount, ownerId),
    creditAccount('feeIncome', amount),
  ],
  debtRepaid: ({ storeId, amount }) => [
    debitAccount('cash', amount),
    creditAccount('sellerAvailable', amount, storeId),
  ],
};

/** Returns the non-zero legs of an entry of `kind`. They add up to zero. */
export function buildLedgerLegs(kind, details) {
  return LEG_BUILDERS[kind](details).filter((leg) => leg.amount !== 0);
}

/** Returns the ledger account that a payout draws on, and the path of its balance document. */
export function getPayoutSource({ earnerId, storeId }) {
  return storeId
    ? { account: 'sellerAvailable', ownerId: storeId, balancePath: `storeBalances/${storeId}` }
    : { account: 'earner', ownerId: earnerId, balancePath: `earnerBalances/${earnerId}` };
}

/**
 * Returns the `sequence` of the next payout from `balance`. A commission stores it when it is
 * confirmed, so a payout identifies its commissions without listing them or comparing clocks.
 */
export function getNextPayoutSequence(balance) {
  return (balance?.payoutCount ?? 0) + 1;
}

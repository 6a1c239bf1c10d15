import { MIN_PAYOUT_AMOUNT } from '@fyeka/domain/payouts';
import { getNetBalance } from '@fyeka/domain/store';
import { postLedgerEntry } from '../ledger/postLedgerEntry.js';
import { getPayoutSource } from '../payouts/payoutSource.js';

/** Returns the positive balances of `profile` that are too small to pay out. */
export async function listSmallBalances(transaction, { id, storeId }) {
  const payees = [{ earnerId: id }, storeId && { storeId }].filter(Boolean);
  async function readBalance(payee) {
    const source = getPayoutSource(payee);
    const amount = getNetBalance(await transaction.get(source.balancePath));
    return { ...payee, ...source, amount };
  }
  const balances = await Promise.all(payees.map(readBalance));
  return balances.filter(({ amount }) => amount > 0 && amount < MIN_PAYOUT_AMOUNT);
}

export async function waiveSmallBalances(transaction, profile) {
  for (const balance of await listSmallBalances(transaction, profile)) {
    postLedgerEntry(transaction, 'balanceWaived', balance.ownerId, balance);
  }
}

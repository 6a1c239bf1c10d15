import { canAcceptCash, getDebtAmount } from '@fyeka/domain/store';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { describeCashOrdersPaused } from './notifications.js';

/** Tells the seller if the entries posted since `previousBalance` took the debt past its limit. */
export async function notifyIfCashOrdersPaused(
  transaction,
  { storeId, sellerId },
  previousBalance,
) {
  const { settings } = transaction.context;
  const balance = await transaction.get(`storeBalances/${storeId}`);
  if (canAcceptCash(previousBalance, settings) && !canAcceptCash(balance, settings)) {
    notifyProfile(transaction, sellerId, describeCashOrdersPaused(getDebtAmount(balance)));
  }
}

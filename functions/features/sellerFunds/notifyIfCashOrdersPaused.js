import { canAcceptCash, getDebtAmount } from '@fyeka/domain/store';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { describeCashOrdersPaused } from './notifications.js';

/** Notifies the seller if the debt has exceeded `maxStoreDebt` since `previousBalance`. */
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

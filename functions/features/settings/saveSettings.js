import { findSettingsProblems, normalizeSettings } from '@fyeka/domain/settingsRules';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { applyDefaultSettings, getShopConfig, SETTINGS_PATH } from '../../core/settings.js';
import { runTransaction } from '../../core/transaction.js';

// The payment screen of an unpaid bank order reads the account from the settings.
async function checkNoTransferIsPending(transaction) {
  const unpaidBankOrders = transaction.context.db
    .collection('orders')
    .where('paymentMethod', '==', 'bank')
    .where('status', '==', 'placed');
  const [order] = await transaction.list(unpaidBankOrders.limit(1));
  if (order) throw createRefusal('bankTransfersPending');
}

/** Saves the settings in `changes`, keeps the others, and returns the new shop config. */
export function saveSettings(context, changes) {
  throwIfProblem(findSettingsProblems(changes)[0]);

  async function updateSettings(transaction) {
    if (changes.bankAccount === null) await checkNoTransferIsPending(transaction);
    const settings = { ...(await transaction.get(SETTINGS_PATH)), ...normalizeSettings(changes) };
    if (Object.keys(changes).length > 0) transaction.set(SETTINGS_PATH, settings);
    return getShopConfig({ ...context, settings: applyDefaultSettings(settings) });
  }

  return runTransaction(context, updateSettings, { queueKeys: [SETTINGS_PATH] });
}

import { DEAL_TYPES } from './dealTypes.js';

/** Creates the flash sale or voucher for one `window`, with its counter at 0. */
export async function createDeal(transaction, { type, id, terms, window, repeatId }) {
  const { counterField, afterWrite } = DEAL_TYPES[type];
  const deal = transaction.create(`${type}/${id}`, {
    ...terms,
    ...window,
    [counterField]: 0,
    repeatId,
    stoppedAt: null,
    createdAt: transaction.now,
  });
  await afterWrite?.(transaction, deal);
}

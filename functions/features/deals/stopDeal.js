import { getRequiredDocument } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { DEAL_TYPES } from './dealTypes.js';

async function endDeal(transaction, type, deal) {
  const { now } = transaction;
  if (deal.endAt <= now) return;
  const changes = { startAt: Math.min(deal.startAt, now), endAt: now, stoppedAt: now };
  transaction.update(`${type}/${deal.id}`, changes);
  await DEAL_TYPES[type].afterWrite?.(transaction, { ...deal, ...changes });
}

async function endRepeat(transaction, type, repeatId) {
  const { db, now } = transaction.context;
  // The read conflicts with a concurrent job that is creating the next day.
  const repeat = await transaction.get(`dealRepeats/${repeatId}`);
  if (repeat.active) transaction.update(`dealRepeats/${repeatId}`, { active: false });
  const query = db.collection(type).where('repeatId', '==', repeatId).where('endAt', '>', now);
  for (const deal of await transaction.list(query)) await endDeal(transaction, type, deal);
}

/** Ends a deal now. If it belongs to a daily repeat, the repeat and its other days end too. */
async function stopDeal(context, type, id) {
  const path = `${type}/${id}`;
  const deal = await getRequiredDocument(context.db, path);

  async function applyStop(transaction) {
    if (deal.repeatId) await endRepeat(transaction, type, deal.repeatId);
    else await endDeal(transaction, type, await transaction.get(path));
  }

  const contendedPath = deal.productId ? `products/${deal.productId}` : path;
  await runTransaction(context, applyStop, { queueKeys: [contendedPath] });
}

export function stopFlashSale(context, { id }) {
  return stopDeal(context, 'flashSales', id);
}

export function stopVoucher(context, { id }) {
  return stopDeal(context, 'vouchers', id);
}

import { AWAITING_DELIVERY_STATUSES } from '@fyeka/domain/orderStatus';
import { sumField } from '../../core/documents.js';
import { listDailySummaries } from './dailySummaries.js';

async function getBalances({ db }) {
  const sumPositive = (collection, field) =>
    sumField(db.collection(collection).where(field, '>', 0), field);
  const prepaidParcels = db
    .collection('parcels')
    .where('isCash', '==', false)
    .where('status', 'in', AWAITING_DELIVERY_STATUSES);

  const [refunds, prepaid, storeNet, storePayouts, earnerNet, earnerPayouts, storeDebt] =
    await Promise.all([
      sumField(db.collection('refunds').where('status', '==', 'due'), 'amount'),
      sumField(prepaidParcels, 'total'),
      sumPositive('storeBalances', 'net'),
      sumPositive('storeBalances', 'requested'),
      sumPositive('earnerBalances', 'available'),
      sumPositive('earnerBalances', 'requested'),
      sumField(db.collection('storeBalances').where('net', '<', 0), 'net'),
    ]);
  return {
    owedToBuyers: refunds,
    owedToSellers: storeNet + storePayouts,
    owedToEarners: earnerNet + earnerPayouts,
    heldForOrders: prepaid,
    owedByStores: Math.abs(storeDebt),
  };
}

export async function getOverview(context) {
  const [days, balances] = await Promise.all([listDailySummaries(context), getBalances(context)]);
  return { days, balances };
}

import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { LOW_STOCK_THRESHOLD } from '@fyeka/domain/listing';
import { getPayableAmount } from '@fyeka/domain/payouts';
import { getDebtAmount } from '@fyeka/domain/store';
import { DAY_MS, getLocalDate, getStartOfDay } from '@fyeka/domain/time';
import { countDocuments, getDocument, sumField } from '../../core/documents.js';

const SALES_DAY_COUNT = 7;
const SOLD_STATUSES = ['confirmed', 'shipped', 'delivered'];

async function getDaySales(parcelsQuery, dayStart) {
  const query = parcelsQuery
    .where('status', 'in', SOLD_STATUSES)
    .where('confirmedAt', '>=', dayStart)
    .where('confirmedAt', '<', dayStart + DAY_MS);
  return { date: getLocalDate(dayStart), amount: await sumField(query, 'salesAmount') };
}

function listDailySales(parcelsQuery, now) {
  const firstDayStart = getStartOfDay(now) - (SALES_DAY_COUNT - 1) * DAY_MS;
  return Promise.all(
    Array.from({ length: SALES_DAY_COUNT }, (_value, dayIndex) =>
      getDaySales(parcelsQuery, firstDayStart + dayIndex * DAY_MS),
    ),
  );
}

/** Returns the figures of the seller's Today screen, from aggregation queries. */
export async function getSellerSummary({ db, caller, now }) {
  const { storeId } = caller;
  const parcelsQuery = db.collection('parcels').where('sellerId', '==', caller.id);
  const productsQuery = db.collection('products').where('storeId', '==', storeId);
  const lowStockQuery = productsQuery
    .where('active', '==', true)
    .where('stock', '<=', LOW_STOCK_THRESHOLD);

  const [balance, dailySales, lowStockCount, listingCount] = await Promise.all([
    getDocument(db, `storeBalances/${storeId}`),
    listDailySales(parcelsQuery, now),
    countDocuments(lowStockQuery.limit(MAX_COUNTED_DOCUMENTS)),
    countDocuments(productsQuery.limit(1)),
  ]);
  return {
    payableAmount: getPayableAmount(balance),
    debtAmount: getDebtAmount(balance),
    hasListings: listingCount > 0,
    lowStockCount,
    dailySales,
  };
}

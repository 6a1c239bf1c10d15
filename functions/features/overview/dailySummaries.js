import {
  DAY_MS,
  getEndOfDate,
  getLocalDate,
  getStartOfDay,
  parseLocalDateTime,
} from '@fyeka/domain/time';
import pMap from 'p-map';
import { countDocuments, getDocuments, sumField } from '../../core/documents.js';

const OVERVIEW_DAY_COUNT = 30;
const CONCURRENT_DAY_COUNT = 5;
const SALE_STATUSES = ['confirmed', 'shipped', 'delivered', 'returned'];

const getSummaryPath = (date) => `dailySummaries/${date}`;

/** Returns the overview's dates before today, oldest first. */
function listPastDates(now) {
  const dayCount = OVERVIEW_DAY_COUNT - 1;
  return Array.from({ length: dayCount }, (_value, index) =>
    getLocalDate(now - (dayCount - index) * DAY_MS),
  );
}

function filterByDate(query, field, date) {
  return query.where(field, '>=', parseLocalDateTime(date)).where(field, '<', getEndOfDate(date));
}

async function summarizeDay(db, date) {
  const querySales = (collection) =>
    filterByDate(
      db.collection(collection).where('status', 'in', SALE_STATUSES),
      'confirmedAt',
      date,
    );
  const entries = filterByDate(db.collection('ledger'), 'createdAt', date);
  const [orderCount, salesAmount, promotionCost, commissionCost, feeTotal] = await Promise.all([
    countDocuments(querySales('orders')),
    sumField(querySales('parcels'), 'total'),
    sumField(entries, 'totals.promotions'),
    sumField(entries, 'totals.commissions'),
    sumField(entries, 'totals.feeIncome'),
  ]);
  return {
    id: date,
    orderCount,
    salesAmount,
    promotionCost,
    commissionCost,
    // Income is a credit, which the ledger stores as a negative amount.
    feeIncome: Math.abs(feeTotal),
  };
}

/**
 * Rewrites, once a day, the summary of every past day that the overview shows. That fills in missed
 * days, and removes a parcel that was cancelled later from the day of its sale.
 */
export async function writeDailySummaries({ db, now }) {
  const pastDates = listPastDates(now);
  const storedSummaries = await getDocuments(db, pastDates.map(getSummaryPath));
  const staleDates = pastDates.filter(
    (_date, index) => (storedSummaries[index]?.writtenAt ?? 0) < getStartOfDay(now),
  );
  async function writeSummary(date) {
    await db.doc(getSummaryPath(date)).set({ ...(await summarizeDay(db, date)), writtenAt: now });
  }
  await pMap(staleDates, writeSummary, { concurrency: CONCURRENT_DAY_COUNT });
  return { processedCount: staleDates.length };
}

/** Returns a summary per day, oldest first. Today, and a day without one, is aggregated live. */
export async function listDailySummaries({ db, now }) {
  const pastDates = listPastDates(now);
  const storedSummaries = await getDocuments(db, pastDates.map(getSummaryPath));
  const getSummary = (date, index) => storedSummaries[index] ?? summarizeDay(db, date);
  return pMap([...pastDates, getLocalDate(now)], getSummary, { concurrency: CONCURRENT_DAY_COUNT });
}

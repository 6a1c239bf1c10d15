import { getDateRangeBounds, MAX_LEDGER_EXPORT_ENTRIES } from '@fyeka/domain/ledgerExport';
import { UNDELIVERED_STATUSES } from '@fyeka/domain/orderStatus';

import { countDocuments } from './firestore';
import { callServer } from './server';
import { shareExport } from './shareExport';

const MAX_ORDER_PAYMENTS = 100;
const LISTED_PARCEL_COUNT = 5;

export const getOverview = () => callServer('getOverview');
export const fetchSettings = async () => (await callServer('getShopConfig')).settings;
export const saveSettings = (changes) => callServer('saveSettings', changes);
export const blockAccount = (input) => callServer('blockAccount', input);
export const findOrders = (input) => callServer('findOrders', input);
export const listActivity = (cursor) => callServer('listActivity', { cursor });

export const describeBlockedAccounts = () => ({
  collection: 'profiles',
  where: [['blocked', '==', true]],
});

/** A contact's `kind`, `phone` or `email`, is also the name of its profile field. */
export const describeAccountSearch = ({ kind, value }) => ({
  collection: 'profiles',
  where: [[kind, '==', value]],
});

export const describeOpenParcels = (sellerId) => ({
  collection: 'parcels',
  where: [
    ['sellerId', '==', sellerId],
    ['status', 'in', UNDELIVERED_STATUSES],
  ],
  orderBy: [['createdAt', 'asc']],
  limit: LISTED_PARCEL_COUNT,
});

export const describeOrderPayments = (orderId) => ({
  collection: 'payments',
  where: [['orderId', '==', orderId]],
  orderBy: [['createdAt', 'asc']],
  limit: MAX_ORDER_PAYMENTS,
});

/** Counts up to one more than the export limit. */
export function countLedgerEntries(dateRange) {
  const { startAt, endAt } = getDateRangeBounds(dateRange);
  return countDocuments({
    collection: 'ledger',
    where: [
      ['createdAt', '>=', startAt],
      ['createdAt', '<', endAt],
    ],
    limit: MAX_LEDGER_EXPORT_ENTRIES + 1,
  });
}

export async function shareLedger({ fromDate, toDate }) {
  let text = '';
  let cursor = null;
  do {
    const page = await callServer('exportLedger', { fromDate, toDate, cursor });
    text += page.csv;
    cursor = page.cursor;
  } while (cursor);
  const fileName = `fyeka-ledger-${fromDate}-${toDate}.csv`;
  await shareExport({ fileName, mimeType: 'text/csv', text });
}

import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { AWAITING_DELIVERY_STATUSES } from '@fyeka/domain/orderStatus';
import { normalizeCode } from '@fyeka/domain/text';

import { countDocuments } from './firestore';
import { getPrefixFilters } from './prefixFilters';
import { callServer } from './server';

export const PARCEL_QUEUES = [
  'confirmed',
  'shipped',
  'placed',
  'delivered',
  'returned',
  'cancelled',
];

export function describeParcelQueue(uid, status, limit) {
  return {
    collection: 'parcels',
    where: [
      ['sellerId', '==', uid],
      ['status', '==', status],
    ],
    orderBy: [['createdAt', AWAITING_DELIVERY_STATUSES.includes(status) ? 'asc' : 'desc']],
    limit,
  };
}

/** Matches the seller's parcels, in any status, whose order number starts with `searchText`. */
export function describeParcelSearch(uid, searchText) {
  const prefix = normalizeCode(searchText).replace(/^#/, '');
  return {
    collection: 'parcels',
    where: [['sellerId', '==', uid], ...getPrefixFilters('orderNumber', prefix)],
    orderBy: [['orderNumber', 'asc']],
  };
}

export const countParcels = (uid, status) =>
  countDocuments(describeParcelQueue(uid, status, MAX_COUNTED_DOCUMENTS));
export const getSellerSummary = () => callServer('getSellerSummary');
export const shipParcels = (input) => callServer('shipParcels', input);
export const markDelivered = (input) => callServer('markDelivered', input);
export const cancelParcel = (input) => callServer('cancelParcel', input);

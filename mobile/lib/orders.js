import { MAX_ORDER_LINES } from '@fyeka/domain/limits';

import { callServer } from './server';

const ORDER_PAGE_SIZE = 10;
const MAX_ORDER_REFUNDS = 500;
// More than one, because concurrent calls can commit out of `statusChangedAt` order.
const WATCHED_PARCEL_COUNT = 3;

/** The order statuses that each tab lists. Null is every status. */
export const ORDER_TAB_STATUSES = {
  all: null,
  unpaid: ['placed'],
  open: ['confirmed', 'shipped'],
  delivered: ['delivered', 'returned'],
  cancelled: ['cancelled'],
};

export function describeOrders(uid, tab) {
  const statuses = ORDER_TAB_STATUSES[tab];
  const where = [['profileId', '==', uid]];
  if (statuses) where.push(['status', 'in', statuses]);
  return { collection: 'orders', where, orderBy: [['createdAt', 'desc']], limit: ORDER_PAGE_SIZE };
}

const getOrderFilters = (uid, orderId) => [
  ['profileId', '==', uid],
  ['orderId', '==', orderId],
];

export const describeOrderParcels = (uid, orderId) => ({
  collection: 'parcels',
  where: getOrderFilters(uid, orderId),
  limit: MAX_ORDER_LINES,
});

export const describeOrderRefunds = (uid, orderId) => ({
  collection: 'refunds',
  where: getOrderFilters(uid, orderId),
  limit: MAX_ORDER_REFUNDS,
});

export const describeLastChangedParcels = (ownerField, uid) => ({
  collection: 'parcels',
  where: [[ownerField, '==', uid]],
  orderBy: [['statusChangedAt', 'desc']],
  limit: WATCHED_PARCEL_COUNT,
});

export const cancelOrder = (input) => callServer('cancelOrder', input);
export const confirmReceived = (input) => callServer('confirmReceived', input);

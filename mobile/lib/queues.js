import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';

import { getServerTime } from './clock';
import { countDocuments, listDocuments } from './firestore';

/**
 * The operator's queues, in display order. Each has the route `/admin/queue/<name>` and the texts
 * `queues.<name>.title`, `.subtitle` and `.empty`. It is listed by `sortField`, ascending.
 * One with `href` is listed by that screen instead.
 */
export const QUEUES = {
  transfers: {
    collection: 'orders',
    getFilters: () => [
      ['paymentMethod', '==', 'bank'],
      ['status', '==', 'placed'],
    ],
    icon: 'business-outline',
    tone: 'transit',
  },
  refunds: {
    collection: 'refunds',
    getFilters: () => [['status', '==', 'due']],
    icon: 'arrow-undo-outline',
    tone: 'success',
  },
  disputes: {
    collection: 'returns',
    getFilters: (now) => [['escalateAt', '<=', now]],
    sortField: 'escalateAt',
    icon: 'shield-checkmark-outline',
    tone: 'slash',
  },
  payouts: {
    collection: 'payouts',
    getFilters: () => [['status', '==', 'requested']],
    icon: 'wallet-outline',
    tone: 'brand',
  },
  debts: {
    collection: 'storeBalances',
    getFilters: () => [['net', '<', 0]],
    sortField: 'net',
    icon: 'cash-outline',
    tone: 'waiting',
  },
  applications: {
    collection: 'stores',
    getFilters: () => [['status', '==', 'pending']],
    href: '/admin/stores?status=pending',
    icon: 'storefront-outline',
    tone: 'brand',
  },
  reports: {
    collection: 'reports',
    getFilters: () => [['status', '==', 'open']],
    icon: 'flag-outline',
    tone: 'danger',
  },
};

export function describeQueue(name) {
  const { collection, getFilters, sortField = 'createdAt' } = QUEUES[name];
  return { collection, where: getFilters(getServerTime()), orderBy: [[sortField, 'asc']] };
}

export const listQueueItems = (name, cursor) => listDocuments(describeQueue(name), cursor);
export const countQueueItems = (name) =>
  countDocuments({ ...describeQueue(name), limit: MAX_COUNTED_DOCUMENTS });

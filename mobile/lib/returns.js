import { callServer } from './server';

const MAX_ORDER_RETURNS = 100;

export const SELLER_RETURN_TABS = ['requested', 'approved', 'all'];

export const describeOrderReturns = (uid, orderId) => ({
  collection: 'returns',
  where: [
    ['profileId', '==', uid],
    ['orderId', '==', orderId],
  ],
  orderBy: [['createdAt', 'desc']],
  limit: MAX_ORDER_RETURNS,
});

export function describeSellerReturns(uid, tab, limit) {
  const where = [['sellerId', '==', uid]];
  if (tab !== 'all') where.push(['status', '==', tab]);
  return {
    collection: 'returns',
    where,
    orderBy: [['createdAt', tab === 'all' ? 'desc' : 'asc']],
    limit,
  };
}

export const requestReturn = (input) => callServer('requestReturn', input);
export const withdrawReturn = (input) => callServer('withdrawReturn', input);
export const appealReturn = (input) => callServer('appealReturn', input);
export const decideReturn = (input) => callServer('decideReturn', input);
export const receiveReturn = (input) => callServer('receiveReturn', input);
export const decideDispute = (input) => callServer('decideDispute', input);

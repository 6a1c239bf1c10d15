import { combineQueries } from '../lib/combineQueries';
import {
  cancelOrder,
  confirmReceived,
  describeOrderParcels,
  describeOrderRefunds,
  describeOrders,
} from '../lib/orders';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveDocument } from './useLiveDocument';
import { useLiveList } from './useLiveList';
import { usePagedList } from './usePagedList';
import { useParcelChangeRefresh } from './useParcelChangeRefresh';

export function useOrders(tab) {
  const { uid } = useAccount();
  useParcelChangeRefresh('profileId', 'orders');
  return usePagedList(uid && describeOrders(uid, tab), { staleTime: 0 });
}

// A parcel's id is `<orderId>-<position>`.
const getParcelPosition = (parcel) => Number(parcel.id.split('-').at(-1));

const sortParcels = (parcels) =>
  [...parcels].sort((first, second) => getParcelPosition(first) - getParcelPosition(second));

const sortRefunds = (refunds) =>
  [...refunds].sort((first, second) => first.createdAt - second.createdAt);

/** Live queries for an order's `parcels` and `refunds`. Idle without `buyerId`. */
export function useOrderParts(buyerId, orderId) {
  return {
    parcels: useLiveList(buyerId && describeOrderParcels(buyerId, orderId), {
      select: sortParcels,
    }),
    refunds: useLiveList(buyerId && describeOrderRefunds(buyerId, orderId), {
      select: sortRefunds,
    }),
  };
}

/** A live query for the buyer's `{ order, parcels, refunds }`. */
export function useOrderDetail(orderId) {
  const { uid } = useAccount();
  return combineQueries({
    order: useLiveDocument('orders', orderId),
    ...useOrderParts(uid, orderId),
  });
}

export const useCancelOrder = (onSuccess) =>
  useAction(cancelOrder, { invalidates: [['orders']], onSuccess });
export const useConfirmReceived = (onSuccess) =>
  useAction(confirmReceived, { invalidates: [['orders']], onSuccess });

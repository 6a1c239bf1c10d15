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

function combineOrderDetail(order, parcels, refunds) {
  if (order === null) return null;
  if (!order || !parcels || !refunds) return undefined;
  const getIndex = (parcel) => order.parcelIds.indexOf(parcel.id);
  return {
    order,
    parcels: [...parcels].sort((first, second) => getIndex(first) - getIndex(second)),
    refunds: [...refunds].sort((first, second) => first.createdAt - second.createdAt),
  };
}

/** A live query for the buyer's `{ order, parcels, refunds }`. */
export function useOrderDetail(orderId) {
  const { uid } = useAccount();
  const order = useLiveDocument('orders', orderId);
  const parcels = useLiveList(uid && describeOrderParcels(uid, orderId));
  const refunds = useLiveList(uid && describeOrderRefunds(uid, orderId));
  const queries = [order, parcels, refunds];
  const { fetchStatus, isError, error } = queries.find(({ data }) => data === undefined) ?? order;
  return {
    data: combineOrderDetail(order.data, parcels.data, refunds.data),
    fetchStatus,
    isError,
    error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export const useCancelOrder = (options) =>
  useAction(cancelOrder, { invalidates: [['orders']], ...options });
export const useConfirmReceived = (options) =>
  useAction(confirmReceived, { invalidates: [['orders']], ...options });

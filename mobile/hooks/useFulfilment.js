import { keepPreviousData, useQueries } from '@tanstack/react-query';
import { MAX_PARCELS_PER_SHIPMENT } from '@fyeka/domain/limits';

import {
  cancelParcel,
  countParcels,
  describeParcelQueue,
  describeParcelSearch,
  describeRequestedReturns,
  getSellerSummary,
  markDelivered,
  shipParcels,
} from '../lib/fulfilment';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveList } from './useLiveList';
import { usePagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';

const TASK_PREVIEW_COUNT = 3;

export function useSellerSummary() {
  const { uid } = useAccount();
  return useServerQuery(['parcels', 'summary', uid], getSellerSummary, { persist: 'private' });
}

/** Live queries for the oldest few parcels to ship and returns to decide. */
export function useSellerTasks() {
  const { uid } = useAccount();
  return {
    parcels: useLiveList(uid && describeParcelQueue(uid, 'confirmed', TASK_PREVIEW_COUNT)),
    returns: useLiveList(uid && describeRequestedReturns(uid, TASK_PREVIEW_COUNT)),
  };
}

/** The queue of `status`, or the matches of `searchText`. A selection loads a whole shipment. */
export function useSellerParcels({ status, searchText, isSelecting }) {
  const { uid } = useAccount();
  const listQuery = searchText
    ? describeParcelSearch(uid, searchText)
    : describeParcelQueue(uid, status, isSelecting ? MAX_PARCELS_PER_SHIPMENT : undefined);
  return usePagedList(uid && listQuery, {
    placeholderData: isSelecting ? keepPreviousData : undefined,
  });
}

/** Returns the seller's parcel count for each of `statuses`; undefined while it loads. */
export function useParcelCounts(statuses) {
  const { uid } = useAccount();
  const results = useQueries({
    queries: statuses.map((status) => ({
      queryKey: ['parcels', 'count', uid, status],
      queryFn: () => countParcels(uid, status),
      enabled: Boolean(uid),
    })),
  });
  return Object.fromEntries(statuses.map((status, index) => [status, results[index].data]));
}

export const useShipParcels = () => useAction(shipParcels, { invalidates: [['parcels']] });
export const useMarkDelivered = (options) =>
  useAction(markDelivered, {
    invalidates: [['parcels'], ['storeBalances'], ['ledger']],
    ...options,
  });
export const useCancelParcel = () =>
  useAction(cancelParcel, { invalidates: [['parcels'], ['orders'], ['products'], ['refunds']] });

import { MAX_PARCELS_PER_SHIPMENT } from '@fyeka/domain/limits';
import { keepPreviousData, useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { combineQueries } from '../lib/combineQueries';
import {
  cancelParcel,
  countParcels,
  describeParcelQueue,
  describeParcelSearch,
  getSellerSummary,
  markDelivered,
  shipParcels,
} from '../lib/fulfilment';
import { invalidateQueryKeys } from '../lib/queryClient';
import { describeSellerReturns } from '../lib/returns';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveList } from './useLiveList';
import { usePagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';

const TASK_PREVIEW_COUNT = 3;

/** Refetched whenever its tab regains focus, because the other tabs change stock and balance. */
export function useSellerSummary() {
  const isFocused = useIsFocused();
  const { uid } = useAccount();
  return useServerQuery(['parcels', 'summary', uid], getSellerSummary, {
    persist: 'private',
    staleTime: 0,
    enabled: isFocused,
  });
}

/** A live query for the oldest few parcels to ship and returns to decide. */
export function useSellerTasks() {
  const { uid } = useAccount();
  return combineQueries({
    parcels: useLiveList(uid && describeParcelQueue(uid, 'confirmed', TASK_PREVIEW_COUNT)),
    returns: useLiveList(uid && describeSellerReturns(uid, 'requested', TASK_PREVIEW_COUNT)),
  });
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

/** Refetches the seller's queues, counts and summary. */
export const refreshParcels = () => invalidateQueryKeys([['parcels']]);

export const useShipParcels = () => useAction(shipParcels, { invalidates: [['parcels']] });
export const useMarkDelivered = (onSuccess) =>
  useAction(markDelivered, {
    invalidates: [['parcels'], ['storeBalances'], ['ledger']],
    onSuccess,
  });
export const useCancelParcel = () =>
  useAction(cancelParcel, { invalidates: [['parcels'], ['orders'], ['products'], ['refunds']] });

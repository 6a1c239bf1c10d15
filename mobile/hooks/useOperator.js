import { findDateRangeProblem } from '@fyeka/domain/ledgerExport';
import { useIsFocused } from 'expo-router';

import { combineQueries } from '../lib/combineQueries';
import {
  blockAccount,
  countLedgerEntries,
  describeAccountSearch,
  describeBlockedAccounts,
  describeOpenParcels,
  describeOrderPayments,
  fetchSettings,
  findOrders,
  getOverview,
  listActivity,
  saveSettings,
  shareLedger,
} from '../lib/operator';
import { describeOrderReturns } from '../lib/returns';
import { primeShopConfig } from '../lib/shopConfig';
import { useAction } from './useAction';
import { useLiveDocument } from './useLiveDocument';
import { useLiveList } from './useLiveList';
import { useOrderParts } from './useOrders';
import { usePagedCall } from './usePagedCall';
import { usePagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';

export function useOverview() {
  return useServerQuery(['overview'], getOverview, { staleTime: 0, enabled: useIsFocused() });
}

/** Never cached, so that a form does not start from values that another operator has changed. */
export const useCurrentSettings = () => useServerQuery(['settings'], fetchSettings, { gcTime: 0 });

export const useSaveSettings = () => useAction(saveSettings, { onSuccess: primeShopConfig });

/** The account of a parsed `contact`, or the blocked accounts if `contact` is null. */
export function useAccountSearch(contact) {
  const listQuery = contact ? describeAccountSearch(contact) : describeBlockedAccounts();
  return usePagedList(listQuery, { staleTime: 0 });
}

export const useBlockAccount = (onSuccess) =>
  useAction(blockAccount, { invalidates: [['profiles'], ['stores']], onSuccess });

export const useOpenParcels = (sellerId) => useLiveList(describeOpenParcels(sellerId));

export const useOrderSearch = (text) =>
  usePagedCall(['orders', 'search', text], (cursor) => findOrders({ text, cursor }), {
    staleTime: 0,
  });

/** A live query for `{ order, parcels, refunds, payments, returns }`. */
export function useOperatorOrder(orderId) {
  const order = useLiveDocument('orders', orderId);
  const buyerId = order.data?.profileId;
  return combineQueries({
    order,
    ...useOrderParts(buyerId, orderId),
    payments: useLiveList(describeOrderPayments(orderId)),
    returns: useLiveList(buyerId && describeOrderReturns(buyerId, orderId)),
  });
}

export const useLedgerEntryCount = (dateRange) =>
  useServerQuery(['ledger', 'count', dateRange], () => countLedgerEntries(dateRange), {
    enabled: !findDateRangeProblem(dateRange),
    staleTime: 0,
  });

export const useShareLedger = () => useAction(shareLedger);

export const useActivity = () => usePagedCall(['operatorActions'], listActivity, { staleTime: 0 });

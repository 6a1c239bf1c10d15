import { getDealStatus } from '@fyeka/domain/dealSchedule';
import { useIsFocused } from 'expo-router';

import { listDeals } from '../lib/deals';
import { invalidateQueryKeys } from '../lib/queryClient';
import { usePagedCall } from './usePagedCall';
import { useServerTime } from './useServerTime';
import { useShopConfig } from './useShopConfig';

const DEALS_TAB_KEYS = [['deals'], ['slashRules'], ['slashCampaigns']];

export function useDeals() {
  return usePagedCall(['deals', 'public'], (cursor) => listDeals({ cursor }), {
    persist: 'public',
    // A tab stays mounted; subscribing again on focus refetches stale data.
    subscribed: useIsFocused(),
  });
}

/**
 * The pages of `list` after those in the first page of `useDeals`, which gave `firstCursor`.
 * Idle until `fetchNextPage` is called.
 * @param {'upcomingSales' | 'vouchers'} list
 */
export function useLaterDeals(list, firstCursor) {
  const query = usePagedCall(
    ['deals', list, firstCursor],
    (cursor = firstCursor) => listDeals({ list, cursor }),
    { enabled: ({ state }) => state.data !== undefined, subscribed: useIsFocused() },
  );
  if (query.data) return query;
  return { ...query, data: [], hasNextPage: Boolean(firstCursor) };
}

export const refreshDeals = () => invalidateQueryKeys(DEALS_TAB_KEYS);

/** Splits the distinct `deals` by the server's clock, and renders again when one starts or ends. */
export function useDealsByStatus(deals = []) {
  // Fetching the config also synchronizes the clock.
  useShopConfig();
  const now = useServerTime(deals.flatMap(({ startAt, endAt }) => [startAt, endAt]));
  const distinctDeals = [...new Map(deals.map((deal) => [deal.id, deal])).values()];
  const filterDeals = (status) =>
    distinctDeals.filter((deal) => getDealStatus(deal, now) === status);
  return { liveDeals: filterDeals('live'), scheduledDeals: filterDeals('scheduled') };
}

import { getDealStatus } from '@fyeka/domain/dealSchedule';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { listDeals } from '../lib/deals';
import { usePagedCall } from './usePagedCall';
import { useServerTime } from './useServerTime';
import { useShopConfig } from './useShopConfig';

const DEALS_TAB_KEYS = [['deals'], ['slashRules'], ['slashCampaigns']];

export function useDeals() {
  return usePagedCall(['deals', 'public'], listDeals, {
    persist: 'public',
    // A tab stays mounted; subscribing again on focus refetches stale data.
    subscribed: useIsFocused(),
  });
}

export function useRefreshDeals() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(DEALS_TAB_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Splits `deals` by the server's clock, and renders again when one starts or ends. */
export function useDealsByStatus(deals = []) {
  // Fetching the config also synchronizes the clock.
  useShopConfig();
  const now = useServerTime(deals.flatMap(({ startAt, endAt }) => [startAt, endAt]));
  const filterDeals = (status) => deals.filter((deal) => getDealStatus(deal, now) === status);
  return { liveDeals: filterDeals('live'), scheduledDeals: filterDeals('scheduled') };
}

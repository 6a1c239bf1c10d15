import { MINUTE_MS } from '@fyeka/domain/time';
import { useIsFocused } from 'expo-router';

import { isClockSynced } from '../lib/clock';
import { fetchHome } from '../lib/discovery';
import { getPersistOptions } from '../lib/offlineCache';
import { queryClient } from '../lib/queryClient';
import { primeShopConfig } from '../lib/shopConfig';
import { useAccountStore } from '../store/accountStore';
import { CATEGORIES_KEY } from './useCategories';
import { useServerQuery } from './useServerQuery';

const HOME_KEY = ['products', 'home'];

// Defaults, so that categories cached from Home's response are persisted too.
queryClient.setQueryDefaults(CATEGORIES_KEY, getPersistOptions('public'));

async function loadHome() {
  // The account affects Home only by hiding the products of its own store.
  const asGuest = !useAccountStore.getState().profile?.storeId;
  const { config, ...home } = await fetchHome({ asGuest });
  primeShopConfig(config);
  queryClient.setQueryData(CATEGORIES_KEY, home.categories);
  return home;
}

export function prefetchHome() {
  queryClient.prefetchQuery({
    queryKey: HOME_KEY,
    queryFn: loadHome,
    ...getPersistOptions('public'),
  });
}

/** A query for `{ categories, flashSales, vouchers, officialStores, popularProducts }`. */
export function useHome() {
  return useServerQuery(HOME_KEY, loadHome, {
    persist: 'public',
    // The first call after a start also sets the clock.
    staleTime: () => (isClockSynced() ? MINUTE_MS : 0),
    subscribed: useIsFocused(),
  });
}

/** The vouchers of the last Home response, if there was one. It sends no request. */
export function useCachedVouchers() {
  return useServerQuery(HOME_KEY, loadHome, { persist: 'public', enabled: false }).data?.vouchers;
}

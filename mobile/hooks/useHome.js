import { MINUTE_MS } from '@fyeka/domain/time';
import { useIsFocused } from 'expo-router';

import { isClockSynced } from '../lib/clock';
import { fetchHome } from '../lib/discovery';
import { getPersistOptions } from '../lib/offlineCache';
import { queryClient } from '../lib/queryClient';
import { primeShopConfig } from '../lib/shopConfig';
import { CATEGORIES_KEY } from './useCategories';
import { useServerQuery } from './useServerQuery';

// Defaults, so that categories cached from Home's response are persisted too.
queryClient.setQueryDefaults(CATEGORIES_KEY, getPersistOptions('public'));

async function loadHome() {
  const { config, ...home } = await fetchHome();
  primeShopConfig(config);
  queryClient.setQueryData(CATEGORIES_KEY, home.categories);
  return home;
}

/** A query for `{ categories, flashSales, vouchers, officialStores, popularProducts }`. */
export function useHome() {
  return useServerQuery(['products', 'home'], loadHome, {
    persist: 'public',
    // The first call after a start also sets the clock.
    staleTime: () => (isClockSynced() ? MINUTE_MS : 0),
    subscribed: useIsFocused(),
  });
}

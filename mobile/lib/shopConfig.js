import { MINUTE_MS } from '@fyeka/domain/time';
import { isClockSynced, syncClock } from './clock';
import { getPersistOptions } from './offlineCache';
import { queryClient } from './queryClient';
import { callServer } from './server';

const STALE_TIME_MS = 10 * MINUTE_MS;

export const SHOP_CONFIG_KEY = ['shopConfig'];

async function fetchShopConfig() {
  const config = await callServer('getShopConfig');
  syncClock(config.serverTime);
  return config;
}

// Defaults, so that they also apply to a query that `primeShopConfig` creates.
queryClient.setQueryDefaults(SHOP_CONFIG_KEY, {
  queryFn: fetchShopConfig,
  staleTime: () => (isClockSynced() ? STALE_TIME_MS : 0),
  ...getPersistOptions('public'),
});

/** Caches a `config` that another call has just returned, which saves the request for it. */
export function primeShopConfig(config) {
  syncClock(config.serverTime);
  queryClient.setQueryData(SHOP_CONFIG_KEY, config);
}

/** Fetches the config, and with it the server's time, unless a fresh one is cached. */
export function prefetchShopConfig() {
  return queryClient.prefetchQuery({ queryKey: SHOP_CONFIG_KEY });
}

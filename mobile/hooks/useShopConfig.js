import { useQuery } from '@tanstack/react-query';

import { SHOP_CONFIG_KEY } from '../lib/shopConfig';

/** A query for `{ settings, signInMethods, gatewayMethods, linkBaseUrl }`. */
export function useShopConfig(options) {
  return useQuery({ queryKey: SHOP_CONFIG_KEY, ...options });
}

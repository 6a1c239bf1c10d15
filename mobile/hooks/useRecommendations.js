import { MINUTE_MS } from '@fyeka/domain/time';
import { useIsFocused } from 'expo-router';

import { fetchRecommendations } from '../lib/discovery';
import { useAccount } from './useAccount';
import { usePagedCall } from './usePagedCall';

export const RECOMMENDATIONS_KEY = ['products', 'recommendations'];

/** The shopper's feed; idle for a guest. `firstPage` also ranks `categories` and `brands`. */
export function useRecommendations() {
  const { uid } = useAccount();
  return usePagedCall([...RECOMMENDATIONS_KEY, uid], fetchRecommendations, {
    enabled: uid !== null,
    persist: 'private',
    staleTime: 5 * MINUTE_MS,
    subscribed: useIsFocused(),
  });
}

import { useIsFocused } from 'expo-router';

import {
  adjustStock,
  deleteListing,
  fetchListingPage,
  fetchOwnListing,
  moderateListing,
  saveListing,
  setListingHidden,
} from '../lib/listings';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { usePagedCall } from './usePagedCall';
import { useServerQuery } from './useServerQuery';

const invalidates = [['products']];

/** Pages through a store's listings. `request` is `{ storeId, text, filter }`. */
export function useStoreListings(request) {
  // Orders change stock while the tab stays mounted, so it refetches when it regains focus.
  const isFocused = useIsFocused();
  return usePagedCall(
    ['products', 'listings', request],
    (cursor) => fetchListingPage(request, cursor),
    { subscribed: isFocused },
  );
}

/** Never cached: a form filled from an old copy would save its old values. */
export function useOwnListing(productId) {
  const { storeId } = useAccount().profile;
  return useServerQuery(
    ['products', 'editor', productId],
    () => fetchOwnListing(storeId, productId),
    { gcTime: 0 },
  );
}

export const useSaveListing = () => useAction(saveListing, { invalidates });
export const useAdjustStock = () => useAction(adjustStock, { invalidates });
export const useSetListingHidden = (onSuccess) =>
  useAction(setListingHidden, { invalidates, onSuccess });
export const useDeleteListing = (onSuccess) => useAction(deleteListing, { invalidates, onSuccess });
export const useModerateListing = (onSuccess) =>
  useAction(moderateListing, { invalidates, onSuccess });

import { useIsFocused } from 'expo-router';

import {
  applyForStore,
  describeStoresByStatus,
  reviewStore,
  saveStore,
} from '../lib/storeAdministration';
import { useAction } from './useAction';
import { useDocument } from './useDocument';
import { usePagedList } from './usePagedList';

const invalidates = [['stores'], ['storeContacts'], ['products']];

/** Refetched whenever its tab regains focus, because applications arrive while it stays mounted. */
export function useStoresByStatus(status) {
  return usePagedList(describeStoresByStatus(status), { staleTime: 0, enabled: useIsFocused() });
}

export const useStoreContact = (storeId) => useDocument('storeContacts', storeId, { gcTime: 0 });

export const useApplyForStore = () => useAction(applyForStore, { invalidates });
export const useSaveStore = () => useAction(saveStore, { invalidates });
export const useReviewStore = (onSuccess) => useAction(reviewStore, { invalidates, onSuccess });

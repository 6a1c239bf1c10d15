import { useQueryClient } from '@tanstack/react-query';

import {
  addSavedItem,
  fetchSavedProducts,
  getSavedItemsPath,
  removeSavedItem,
} from '../lib/savedItems';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { getDocumentKey, useDocument } from './useDocument';
import { usePagedCall } from './usePagedCall';
import { RECOMMENDATIONS_KEY } from './useRecommendations';

const SAVED_PRODUCTS_KEY = ['products', 'saved'];

export function useSavedProducts() {
  return usePagedCall(SAVED_PRODUCTS_KEY, fetchSavedProducts, { persist: 'private' });
}

export function useIsSaved(productId) {
  const { uid } = useAccount();
  const enabled = useCanStartBackgroundWork() && uid !== null;
  const savedItem = useDocument(getSavedItemsPath(uid), productId, { enabled, persist: 'private' });
  return Boolean(savedItem.data);
}

/** An action whose input is whether the product `{ id, categoryId }` is to be saved. */
export function useSetSaved(product) {
  const queryClient = useQueryClient();
  const { uid } = useAccount();
  const documentKey = getDocumentKey(getSavedItemsPath(uid), product.id);
  return useAction(
    (isSaved) => (isSaved ? addSavedItem(uid, product) : removeSavedItem(uid, product.id)),
    {
      invalidates: [documentKey, SAVED_PRODUCTS_KEY, RECOMMENDATIONS_KEY],
      onSuccess: (_result, isSaved) =>
        queryClient.setQueryData(documentKey, isSaved ? { id: product.id } : null),
    },
  );
}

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

export const useStoresByStatus = (status) => usePagedList(describeStoresByStatus(status));
export const useStoreContact = (storeId) => useDocument('storeContacts', storeId, { gcTime: 0 });

export const useApplyForStore = () => useAction(applyForStore, { invalidates });
export const useSaveStore = () => useAction(saveStore, { invalidates });
export const useReviewStore = (onSuccess) => useAction(reviewStore, { invalidates, onSuccess });

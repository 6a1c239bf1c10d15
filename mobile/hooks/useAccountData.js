import { useIsFocused } from 'expo-router';

import { checkAccountDeletion, deleteAccount, shareAccountData } from '../lib/accountData';
import { useAction } from './useAction';
import { useServerQuery } from './useServerQuery';

export const useShareAccountData = () => useAction(shareAccountData);

/** A query for `{ problems }`, refetched whenever the screen regains focus. */
export function useDeletionCheck() {
  const options = { staleTime: 0, enabled: useIsFocused() };
  return useServerQuery(['accountDeletion'], checkAccountDeletion, options);
}

export const useDeleteAccount = (onSuccess) => useAction(deleteAccount, { onSuccess });

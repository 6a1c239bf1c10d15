import { useAccount } from './useAccount';
import { useLiveDocument } from './useLiveDocument';

/** A live query for the account's store. Idle if the account has none. */
export function useOwnStore() {
  const { profile } = useAccount();
  return useLiveDocument('stores', profile?.storeId);
}

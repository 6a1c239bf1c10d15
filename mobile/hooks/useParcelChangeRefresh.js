import { describeLastChangedParcels } from '../lib/orders';
import { useAccount } from './useAccount';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { useLiveList } from './useLiveList';

/**
 * Refetches the queries of `collection` when one of the account's parcels changes status, which
 * keeps paged lists and counts current with a listener on only a few documents.
 * @param {'profileId' | 'sellerId'} ownerField The parcel field that holds the account's id.
 */
export function useParcelChangeRefresh(ownerField, collection) {
  const { uid } = useAccount();
  const { data: parcels } = useLiveList(uid && describeLastChangedParcels(ownerField, uid));
  const version = parcels?.map(({ id, status }) => `${id}:${status}`).join();
  useInvalidateOnChange(version, [[collection]]);
}

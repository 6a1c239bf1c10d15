import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { describeLastChangedParcels } from '../lib/orders';
import { useAccount } from './useAccount';
import { useLiveList } from './useLiveList';

/**
 * Refetches the queries of `collection` when one of the account's parcels changes status, which
 * keeps paged lists and counts current with a listener on only a few documents.
 * @param {'profileId' | 'sellerId'} ownerField The parcel field that holds the account's id.
 */
export function useParcelChangeRefresh(ownerField, collection) {
  const queryClient = useQueryClient();
  const { uid } = useAccount();
  const { data: parcels } = useLiveList(uid && describeLastChangedParcels(ownerField, uid));
  const version = parcels?.map(({ id, status }) => `${id}:${status}`).join();
  const previousVersion = useRef(version);

  useEffect(() => {
    const isFirstSnapshot = previousVersion.current === undefined;
    if (!isFirstSnapshot && previousVersion.current !== version) {
      queryClient.invalidateQueries({ queryKey: [collection] });
    }
    previousVersion.current = version;
  }, [version, collection, queryClient]);
}

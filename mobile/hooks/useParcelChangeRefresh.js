import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { describeLastChangedParcel } from '../lib/orders';
import { useAccount } from './useAccount';
import { useLiveList } from './useLiveList';

/**
 * Refetches the queries of `collection` when one of the account's parcels changes status, which
 * keeps paged lists and counts current with a listener on a single document.
 * @param {'profileId' | 'sellerId'} ownerField The parcel field that holds the account's id.
 */
export function useParcelChangeRefresh(ownerField, collection) {
  const queryClient = useQueryClient();
  const { uid } = useAccount();
  const { data: parcels } = useLiveList(uid && describeLastChangedParcel(ownerField, uid));
  const changedAt = parcels && (parcels[0]?.statusChangedAt ?? 0);
  const previousChangedAt = useRef(changedAt);

  useEffect(() => {
    const isFirstSnapshot = previousChangedAt.current === undefined;
    if (!isFirstSnapshot && previousChangedAt.current !== changedAt) {
      queryClient.invalidateQueries({ queryKey: [collection] });
    }
    previousChangedAt.current = changedAt;
  }, [changedAt, collection, queryClient]);
}

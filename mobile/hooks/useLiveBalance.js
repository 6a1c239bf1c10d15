import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLiveDocument } from './useLiveDocument';

const EMPTY_BALANCE = { pending: 0, available: 0, requested: 0, paid: 0, cashCollected: 0 };
const HISTORY_COLLECTIONS = {
  earnerBalances: ['commissions', 'payouts'],
  storeBalances: ['ledger', 'payouts'],
};

const applyDefaults = (balance) => ({ ...EMPTY_BALANCE, ...balance });

/**
 * A live query for a balance, with absent fields as 0. A change refetches the lists that explain it.
 * @param {'earnerBalances' | 'storeBalances'} collection
 */
export function useLiveBalance(collection, ownerId) {
  const queryClient = useQueryClient();
  const query = useLiveDocument(collection, ownerId, { select: applyDefaults });
  const balance = query.data;
  const previousBalance = useRef(balance);

  useEffect(() => {
    if (previousBalance.current && previousBalance.current !== balance) {
      for (const name of HISTORY_COLLECTIONS[collection]) {
        queryClient.invalidateQueries({ queryKey: [name] });
      }
    }
    previousBalance.current = balance;
  }, [balance, collection, queryClient]);

  return query;
}

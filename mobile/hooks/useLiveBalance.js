import { useInvalidateOnChange } from './useInvalidateOnChange';
import { useLiveDocument } from './useLiveDocument';

const EMPTY_BALANCE = { pending: 0, available: 0, requested: 0, paid: 0, cashCollected: 0 };
const HISTORY_KEYS = {
  earnerBalances: [['commissions'], ['payouts']],
  storeBalances: [['ledger'], ['payouts']],
};

const applyDefaults = (balance) => ({ ...EMPTY_BALANCE, ...balance });

/**
 * A live query for a balance, with absent fields as 0. A change refetches the lists that explain it.
 * @param {'earnerBalances' | 'storeBalances'} collection
 */
export function useLiveBalance(collection, ownerId) {
  const query = useLiveDocument(collection, ownerId, { select: applyDefaults });
  useInvalidateOnChange(query.data, HISTORY_KEYS[collection]);

  return query;
}

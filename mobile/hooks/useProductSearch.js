import { SECOND_MS } from '@fyeka/domain/time';
import { keepPreviousData } from '@tanstack/react-query';

import { searchProducts } from '../lib/discovery';
import { useIsOnline } from './useIsOnline';
import { usePagedCall } from './usePagedCall';

/** Pages through the `search` call for `input`. `firstPage.total` is the number of matches. */
export function useProductSearch(input, options) {
  const isOnline = useIsOnline();
  return usePagedCall(
    ['products', 'search', input],
    (cursor) => searchProducts({ ...input, cursor }),
    {
      staleTime: 5 * SECOND_MS,
      // A refetch loads every page again.
      refetchOnWindowFocus: false,
      // Offline, the previous results would stay on screen as if they answered the new search.
      placeholderData: isOnline ? keepPreviousData : undefined,
      ...options,
    },
  );
}

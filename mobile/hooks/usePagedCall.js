import { useInfiniteQuery } from '@tanstack/react-query';

import { getPersistOptions } from '../lib/offlineCache';

function selectResult({ pages }) {
  // An item that moved between two page requests can be on both pages.
  const items = pages.flatMap((page) => page.items);
  const itemsById = new Map(items.map((item) => [item.id ?? item, item]));
  return { items: [...itemsById.values()], firstPage: pages[0] };
}

/**
 * Pages through `fetchPage(cursor)`, which resolves to `{ items, cursor }`. `data` is the flat
 * array of items, and `firstPage` holds the response's other fields, such as a total.
 */
export function usePagedCall(queryKey, fetchPage, { persist, ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.cursor,
    select: selectResult,
    ...getPersistOptions(persist),
    ...options,
  });
  return { ...query, data: query.data?.items, firstPage: query.data?.firstPage };
}

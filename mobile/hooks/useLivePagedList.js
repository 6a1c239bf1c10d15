import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { listDocuments } from '../lib/firestore';
import { appendPage, applyFirstPage, getNextCursor } from '../lib/livePages';
import { useLiveList } from './useLiveList';

const NO_PAGES = { items: [], hasNextPage: false };

/**
 * Like `usePagedList`, with a listener on the first page. `listQuery` has a `limit` and one
 * ordering, and is constant while mounted. Later pages are read once, so a screen that changes
 * their items also calls `updateItems(mapItem)`.
 */
export function useLivePagedList(listQuery, options) {
  const firstPageQuery = useLiveList(listQuery, options);
  const [pages, setPages] = useState(NO_PAGES);
  const [appliedFirstPage, setAppliedFirstPage] = useState();

  const firstPage = firstPageQuery.data;
  if (firstPage !== appliedFirstPage) {
    setAppliedFirstPage(firstPage);
    setPages((current) => (firstPage ? applyFirstPage(current, firstPage, listQuery) : NO_PAGES));
  }

  const nextPageRequest = useMutation({
    mutationFn: (cursor) => listDocuments(listQuery, cursor),
    onSuccess: (page, cursor) => setPages((current) => appendPage(current, cursor, page)),
  });

  return {
    data: firstPage && pages.items,
    error: firstPageQuery.error,
    isError: firstPageQuery.isError,
    fetchStatus: firstPageQuery.fetchStatus,
    refetch: firstPageQuery.refetch,
    hasNextPage: pages.hasNextPage,
    isFetching: nextPageRequest.isPending,
    isFetchNextPageError: nextPageRequest.isError,
    fetchNextPage: () => nextPageRequest.mutate(getNextCursor(pages, listQuery)),
    updateItems: (mapItem) =>
      setPages((current) => ({ ...current, items: current.items.map(mapItem) })),
  };
}

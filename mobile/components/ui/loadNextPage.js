/** For the end of a list. After a failure, only the button of PagedListFooter loads the page. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
}

/**
 * @typedef {object} LivePages A contiguous run of a query's results, from the first one on.
 * @property {object[]} items
 * @property {boolean} hasNextPage
 */

/**
 * Applies a snapshot of the first page of `listQuery` to `pages`. Later items are kept only if the
 * snapshot overlaps them; otherwise unseen items may lie in between, so they are paged in again.
 * @returns {LivePages}
 */
export function applyFirstPage(pages, firstPage, { limit, orderBy: [[sortField]] }) {
  if (firstPage.length < limit) return { items: firstPage, hasNextPage: false };

  const lastItem = firstPage.at(-1);
  const overlapIndex = pages.items.findIndex(
    (item) => item.id === lastItem.id && item[sortField] === lastItem[sortField],
  );
  if (overlapIndex === -1) return { items: firstPage, hasNextPage: true };

  const firstPageIds = new Set(firstPage.map(({ id }) => id));
  const laterItems = pages.items.slice(overlapIndex + 1).filter(({ id }) => !firstPageIds.has(id));
  return { items: [...firstPage, ...laterItems], hasNextPage: pages.hasNextPage };
}

/** Returns the `listDocuments` cursor of the page that follows `pages`. */
export function getNextCursor({ items }, { orderBy: [[sortField]] }) {
  const lastItem = items.at(-1);
  return [lastItem[sortField], lastItem.id];
}

/**
 * Appends the page that was requested with `requestCursor`, unless `pages` no longer ends there.
 * @returns {LivePages}
 */
export function appendPage(pages, requestCursor, { items, cursor }) {
  const [, previousItemId] = requestCursor;
  if (pages.items.at(-1)?.id !== previousItemId) return pages;

  const loadedIds = new Set(pages.items.map(({ id }) => id));
  const newItems = items.filter(({ id }) => !loadedIds.has(id));
  return { items: [...pages.items, ...newItems], hasNextPage: cursor !== null };
}

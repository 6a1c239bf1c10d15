import { appendPage, applyFirstPage, getNextCursor } from '../../mobile/lib/livePages';

const LIST_QUERY = { orderBy: [['createdAt', 'desc']], limit: 2 };

const createItems = (times) => times.map((createdAt) => ({ id: `item${createdAt}`, createdAt }));
const createPages = (times, hasNextPage) => ({ items: createItems(times), hasNextPage });

test('an item that a new one pushes off the first page stays in the list', () => {
  const pages = applyFirstPage(createPages([3, 2, 1], false), createItems([4, 3]), LIST_QUERY);
  expect(pages).toEqual(createPages([4, 3, 2, 1], false));
});

test('a first page that does not overlap the loaded items restarts paging', () => {
  const pages = applyFirstPage(createPages([2, 1], false), createItems([9, 8]), LIST_QUERY);
  expect(pages).toEqual(createPages([9, 8], true));
});

test('an item that moves to the top is listed once', () => {
  const firstPage = [{ id: 'item1', createdAt: 4 }, ...createItems([3])];
  const { items } = applyFirstPage(createPages([3, 2, 1], false), firstPage, LIST_QUERY);
  expect(items.map(({ id }) => id)).toEqual(['item1', 'item3', 'item2']);
});

test('a next page is appended after the last item', () => {
  const pages = createPages([3, 2], true);
  const nextPage = { items: createItems([1]), cursor: null };
  const cursor = getNextCursor(pages, LIST_QUERY);
  expect(appendPage(pages, cursor, nextPage)).toEqual(createPages([3, 2, 1], false));
});

test('a next page is discarded if paging restarted while it loaded', () => {
  const staleCursor = getNextCursor(createPages([3, 2], true), LIST_QUERY);
  const pages = createPages([9, 8], true);
  expect(appendPage(pages, staleCursor, { items: createItems([1]), cursor: null })).toBe(pages);
});

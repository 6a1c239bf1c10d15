import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { isLowOnStock, LOW_STOCK_THRESHOLD } from '@fyeka/domain/listing';
import { isOperator } from '../../core/callable.js';
import { countDocuments } from '../../core/documents.js';
import { listPage } from '../../core/paging.js';
import { createRefusal } from '../../core/refusal.js';
import { getSearchWords } from './searchKeys.js';

const PAGE_SIZE = 20;
const MAX_BATCHES_PER_CALL = 10;
const MAX_COUNTED_WORDS = 8;

const ROW_FIELDS = [
  'id',
  'title',
  'categoryId',
  'sku',
  'unit',
  'retailPrice',
  'stock',
  'reserved',
  'variants',
  'active',
  'hiddenBy',
];

const FILTER_PREDICATES = {
  all: () => true,
  active: ({ active }) => active,
  lowStock: isLowOnStock,
  hidden: ({ active }) => !active,
};

function buildRow(product) {
  return {
    ...Object.fromEntries(ROW_FIELDS.map((field) => [field, product[field]])),
    image: product.images[0] ?? null,
    hiddenReason: product.moderation?.reason ?? null,
  };
}

function applyFilter(query, filter) {
  if (filter === 'all') return query;
  const filteredQuery = query.where('active', '==', filter !== 'hidden');
  if (filter !== 'lowStock') return filteredQuery;
  return filteredQuery.where('stock', '<=', LOW_STOCK_THRESHOLD);
}

/** A query takes one `array-contains`, so it gets the word that the fewest listings have. */
async function applyRarestWord(query, words) {
  const wordQueries = words
    .slice(0, MAX_COUNTED_WORDS)
    .map((word) => query.where('searchKeys', 'array-contains', word));
  if (wordQueries.length === 1) return wordQueries[0];

  const counts = await Promise.all(
    wordQueries.map((wordQuery) => countDocuments(wordQuery.limit(MAX_COUNTED_DOCUMENTS))),
  );
  return wordQueries[counts.indexOf(Math.min(...counts))];
}

/** Reads a bounded number of batches, so a page can be short or empty and still have a cursor. */
async function readPage(query, { ordering: [sortField, direction], isMatch, cursor }) {
  const page = { items: [], cursor };
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_CALL; batchIndex += 1) {
    const batch = await listPage(query, {
      cursor: page.cursor,
      pageSize: PAGE_SIZE,
      sortField,
      direction,
    });
    page.items.push(...batch.items.filter(isMatch).map(buildRow));
    page.cursor = batch.cursor;
    if (!page.cursor || page.items.length >= PAGE_SIZE) break;
  }
  return page;
}

/**
 * Returns a page of a store's listings, hidden ones included, to its seller or the operator.
 * Each word of `text` must start a word of the title or SKU.
 */
export async function listStoreListings({ db, caller }, { storeId, text, filter, cursor }) {
  if (storeId !== caller.storeId && !isOperator(caller)) throw createRefusal('notFound');
  const storeQuery = db
    .collection('products')
    .where('storeId', '==', storeId)
    .where('deleted', '==', false);
  const words = getSearchWords(text);
  const isSearch = words.length > 0;

  const query = isSearch
    ? await applyRarestWord(storeQuery, words)
    : applyFilter(storeQuery, filter);
  return readPage(query, {
    ordering: filter === 'lowStock' && !isSearch ? ['stock', 'asc'] : ['createdAt', 'desc'],
    isMatch: (product) =>
      FILTER_PREDICATES[filter](product) &&
      words.every((word) => product.searchKeys.includes(word)),
    cursor,
  });
}

import { createProductCard } from '@fyeka/domain/productCard';
import { createCategoryMatcher, findPriceRangeProblem } from '@fyeka/domain/search';
import { getDocuments } from '../../core/documents.js';
import { throwIfProblem } from '../../core/refusal.js';
import { getSearchCatalog } from './getSearchCatalog.js';
import { matchSimilar } from './matchSimilar.js';
import { selectPage } from './paging.js';

async function findMatches(catalog, { text, similarToId }) {
  if (similarToId) return matchSimilar(catalog, similarToId);
  if (!text) return Array.from(catalog.entries.values(), (entry) => ({ entry, relevance: 0 }));
  // Imported here so that no other function loads MiniSearch and the synonyms.
  const { matchText } = await import('./matchText.js');
  return matchText(catalog, text);
}

function createFilter(catalog, input, now) {
  const { categoryId, storeId, minPrice, maxPrice, minRating, mode } = input;
  const isInCategory = categoryId && createCategoryMatcher(categoryId);
  const conditions = [
    storeId && ((entry) => entry.storeId === storeId),
    categoryId && ((entry) => isInCategory(entry.categoryId)),
    minRating && ((entry) => entry.rating >= minRating),
    mode === 'retail' && ((entry) => !entry.wholesaleOnly),
    mode === 'wholesale' && ((entry) => entry.wholesaleTiers.length > 0),
    (entry) => catalog.stores.get(entry.storeId)?.status === 'active',
    minPrice != null && ((entry) => catalog.getPrice(entry, now) >= minPrice),
    maxPrice != null && ((entry) => catalog.getPrice(entry, now) <= maxPrice),
  ].filter(Boolean);
  return ({ entry }) => conditions.every((isMet) => isMet(entry));
}

/** Returns a function from a match to its sort key: integers, compared in ascending order. */
function createSortKeyGetter(catalog, { sort, text }, now) {
  const getters = {
    // Among equal text matches, the shorter title is more about the query.
    relevance: ({ entry, relevance }) => [
      -relevance,
      entry.inStock ? 0 : 1,
      -entry.popularity,
      text ? entry.termText.length : -entry.createdAt,
    ],
    priceAsc: ({ entry }) => [catalog.getPrice(entry, now)],
    priceDesc: ({ entry }) => [-catalog.getPrice(entry, now)],
    rating: ({ entry }) => [-Math.round(entry.rating * 10), -entry.ratingCount],
    newest: ({ entry }) => [-entry.createdAt],
  };
  return getters[sort];
}

function* iteratePositions(matches, getSortKey) {
  for (const match of matches) yield { id: match.entry.id, sortKey: getSortKey(match) };
}

/** Filters and sorts in memory, and reads only the page's products. */
export async function searchProducts(context, input) {
  throwIfProblem(findPriceRangeProblem(input));
  const { db, now } = context;
  const catalog = await getSearchCatalog(context);
  const matches = (await findMatches(catalog, input)).filter(createFilter(catalog, input, now));
  const positions = iteratePositions(matches, createSortKeyGetter(catalog, input, now));
  const { ids, cursor } = selectPage(positions, input);

  const paths = ids.map((id) => `products/${id}`);
  const items = (await getDocuments(db, paths))
    .filter((product) => product?.active)
    .map((product) => createProductCard(product, catalog.findLiveSale(product, now)));
  return { items, total: matches.length, cursor };
}

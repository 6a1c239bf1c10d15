import { createCategoryMatcher } from '@fyeka/domain/search';
import { matchSimilar } from './matchSimilar.js';
import { selectPage } from './paging.js';

// Matches are streamed, because an array of one object per product outlives several GC cycles.
function* iterateAllProducts(catalog) {
  for (const entry of catalog.entries.values()) yield { entry, relevance: 0 };
}

async function findMatches(catalog, { text, similarToId }) {
  if (similarToId) return matchSimilar(catalog, similarToId);
  if (!text) return iterateAllProducts(catalog);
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

function* iteratePositions(matches, isIncluded, getSortKey) {
  for (const match of matches) {
    if (isIncluded(match)) yield { id: match.entry.id, sortKey: getSortKey(match) };
  }
}

/** Answers the search `input` from memory, as `{ ids, total, cursor }`. */
export async function queryCatalog(catalog, input, now) {
  const positions = iteratePositions(
    await findMatches(catalog, input),
    createFilter(catalog, input, now),
    createSortKeyGetter(catalog, input, now),
  );
  return selectPage(positions, input);
}

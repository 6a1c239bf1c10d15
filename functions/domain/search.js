import { buildSubcategoryId } from './categories.js';

export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_TEXT_LENGTH = 300;
export const SEARCH_SORTS = ['relevance', 'priceAsc', 'priceDesc', 'rating', 'newest'];
export const SEARCH_MODES = ['retail', 'wholesale'];

export function findPriceRangeProblem({ minPrice, maxPrice }) {
  const isReversed = (minPrice ?? 0) > (maxPrice ?? Infinity);
  return isReversed ? { reason: 'priceRangeReversed', field: 'maxPrice', minPrice } : null;
}

/** Returns a predicate for the ids of `categoryId` and of its subcategories. */
export function createCategoryMatcher(categoryId) {
  const subcategoryPrefix = buildSubcategoryId(categoryId, '');
  return (id) => id === categoryId || id.startsWith(subcategoryPrefix);
}

import { getWordPattern } from './terms.js';

// Shorter terms are mostly units and stop words.
const DESCRIPTIVE_WORD = /\p{L}{3,}/gu;

/** Returns the other products of `productId`'s category. Shared title words give the relevance. */
export function matchSimilar(catalog, productId) {
  const source = catalog.entries.get(productId);
  if (!source) return [];

  const patterns = [...new Set(source.termText.match(DESCRIPTIVE_WORD))].map(getWordPattern);
  return [...catalog.entries.values()]
    .filter((entry) => entry.categoryId === source.categoryId && entry !== source && entry.inStock)
    .map((entry) => ({
      entry,
      relevance: patterns.filter((pattern) => entry.termText.includes(pattern)).length,
    }));
}

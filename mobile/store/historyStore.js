import { addSignOutListener } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_SEARCHES = 8;
const MAX_VIEWED_PRODUCTS = 12;
const INITIAL_STATE = { recentSearches: [], viewedProducts: [] };

/** Searches and viewed products, newest first. They stay on the phone. */
export const useHistoryStore = createPersistedStore('history', INITIAL_STATE);

addSignOutListener(() => useHistoryStore.setState(INITIAL_STATE));

export function addRecentSearch(typedText) {
  const text = typedText.trim();
  if (text === '') return;
  useHistoryStore.setState(({ recentSearches }) => {
    const others = recentSearches.filter((other) => other.toLowerCase() !== text.toLowerCase());
    return { recentSearches: [text, ...others].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches() {
  useHistoryStore.setState({ recentSearches: [] });
}

/** `product` is `{ id, title, image, categoryId }`. A price is not kept, as it would go stale. */
export function addViewedProduct(product) {
  useHistoryStore.setState(({ viewedProducts }) => {
    const others = viewedProducts.filter(({ id }) => id !== product.id);
    return { viewedProducts: [product, ...others].slice(0, MAX_VIEWED_PRODUCTS) };
  });
}

export function clearViewedProducts() {
  useHistoryStore.setState({ viewedProducts: [] });
}

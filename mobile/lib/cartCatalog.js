import { MAX_ORDER_LINES } from '@fyeka/domain/limits';

import { PRODUCT_PAGE_KEY, toCartCatalog } from './productPage';
import { queryClient } from './queryClient';
import { callServer } from './server';

export const CART_CATALOG_KEY = ['products', 'cartCatalog'];

const CATALOG_FIELDS = ['products', 'stores', 'flashSales', 'flashPurchasedQty', 'campaigns'];

function mergeCatalogs(catalogs) {
  const mergeField = (field) => Object.assign({}, ...catalogs.map((catalog) => catalog[field]));
  return Object.fromEntries(CATALOG_FIELDS.map((field) => [field, mergeField(field)]));
}

/** Fetches the `CartCatalog` of `items`, each `{ productId, variantId, slashId }`. */
export async function getCartCatalog(items) {
  const requests = [];
  for (let index = 0; index < items.length; index += MAX_ORDER_LINES) {
    const lines = items.slice(index, index + MAX_ORDER_LINES);
    requests.push(callServer('getCartCatalog', { lines }));
  }
  return mergeCatalogs(await Promise.all(requests));
}

function listCachedCatalogs(queryKey, toCatalog) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => Boolean(state.data) })
    .map(({ state }) => ({ catalog: toCatalog(state.data), updatedAt: state.dataUpdatedAt }));
}

/** Combines every cached catalog and product page; the newest copy of a document is kept. */
export function getCachedCatalog() {
  const entries = [
    ...listCachedCatalogs(PRODUCT_PAGE_KEY, toCartCatalog),
    ...listCachedCatalogs(CART_CATALOG_KEY, (catalog) => catalog),
  ].sort((first, second) => first.updatedAt - second.updatedAt);
  return mergeCatalogs(entries.map(({ catalog }) => catalog));
}

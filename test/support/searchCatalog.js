import { DEFAULT_CATEGORIES } from '@fyeka/domain/categories';
import { getProductDefaults } from '../../functions/features/listings/productRecord.js';
import { queryCatalog } from '../../functions/features/search/queryCatalog.js';
import { searchSchema } from '../../functions/features/search/schemas.js';
import { createEntry, SearchCatalog } from '../../functions/features/search/SearchCatalog.js';

const DEFAULT_STORE = { id: 'store', name: 'Mlima Traders', brand: null, status: 'active' };

export function buildProduct(fields) {
  const defaults = { title: 'Kettle', categoryId: 'electronics', retailPrice: 5000, stock: 100 };
  return { ...getProductDefaults(DEFAULT_STORE.id, 0), ...defaults, ...fields };
}

/** Returns a search catalogue of `products` that needs no database. */
export function buildCatalog(products, stores = [DEFAULT_STORE]) {
  const catalog = new SearchCatalog();
  catalog.categories = DEFAULT_CATEGORIES;
  for (const store of stores) catalog.setStore(store);
  for (const product of products) catalog.setEntry(createEntry(product));
  return catalog;
}

/** Runs the raw `input` of a `search` call against `catalog`. */
export function runQuery(catalog, input) {
  return queryCatalog(catalog, searchSchema.parse(input), 0);
}

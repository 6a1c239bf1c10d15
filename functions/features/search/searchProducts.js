import { createProductCard } from '@fyeka/domain/productCard';
import { findPriceRangeProblem } from '@fyeka/domain/search';
import { getDocuments } from '../../core/documents.js';
import { throwIfProblem } from '../../core/refusal.js';
import { getSearchCatalog } from './getSearchCatalog.js';
import { queryCatalog } from './queryCatalog.js';

/** Filters and sorts in memory, and reads only the page's products. */
export async function searchProducts(context, input) {
  throwIfProblem(findPriceRangeProblem(input));
  const { db, now } = context;
  const catalog = await getSearchCatalog(context);
  const { ids, total, cursor } = await queryCatalog(catalog, input, now);

  const paths = ids.map((id) => `products/${id}`);
  const items = (await getDocuments(db, paths))
    .filter((product) => product?.active)
    .map((product) => createProductCard(product, catalog.findLiveSale(product, now)));
  return { items, total, cursor };
}

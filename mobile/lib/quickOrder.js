import { getLineId } from '@fyeka/domain/cartLines';
import { getUniqueValues } from '@fyeka/domain/collections';
import { DAY_MS } from '@fyeka/domain/time';

import { CART_CATALOG_KEY, getCartCatalog } from './cartCatalog';
import { searchProducts } from './discovery';
import { listDocuments } from './firestore';
import { describeOrders } from './orders';
import { queryClient } from './queryClient';

// An order has up to 100 lines, so a few orders fill a page.
const ORDER_PAGE_SIZE = 5;

/** Fetches the current catalog of `productIds` into the cache, from which quick order and the cart price lines. */
export function fetchProductCatalog(productIds) {
  return queryClient.fetchQuery({
    queryKey: [...CART_CATALOG_KEY, 'byProductIds', productIds],
    queryFn: () => getCartCatalog(productIds.map((productId) => ({ productId }))),
    staleTime: 0,
    // The query has no observer, and must outlast the typing of a long order.
    gcTime: DAY_MS,
    networkMode: 'always',
    retry: false,
  });
}

async function fetchProductsOnSale(productIds) {
  const { products, stores } = await fetchProductCatalog(productIds);
  return productIds
    .map((id) => products[id])
    .filter((product) => product?.active && stores[product.storeId].status === 'active');
}

export async function fetchStoreProductPage({ storeId, text }, cursor) {
  const page = await searchProducts({ storeId, text, cursor });
  return { items: await fetchProductsOnSale(page.items.map(({ id }) => id)), cursor: page.cursor };
}

/**
 * Resolves to a page of the products that `uid` has ordered, latest first. Each has `lastQtys`, the
 * latest ordered quantity by line id. The cursor carries the products that earlier pages listed.
 */
export async function fetchBoughtProductPage(uid, { orderCursor, listedIds = [] } = {}) {
  const orders = await listDocuments(
    { ...describeOrders(uid, 'all'), limit: ORDER_PAGE_SIZE },
    orderCursor,
  );
  const lines = orders.items
    .flatMap((order) => order.lines)
    .filter(({ productId }) => !listedIds.includes(productId));
  const productIds = getUniqueValues(lines.map(({ productId }) => productId));
  const lastQtys = {};
  for (const { productId, variantId, qty } of lines)
    lastQtys[getLineId({ productId, variantId })] ??= qty;

  const products = await fetchProductsOnSale(productIds);
  const cursor = orders.cursor && {
    orderCursor: orders.cursor,
    listedIds: [...listedIds, ...productIds],
  };
  return { items: products.map((product) => ({ ...product, lastQtys })), cursor };
}

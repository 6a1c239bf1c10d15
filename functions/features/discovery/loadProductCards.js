import { findLiveFlashWindow } from '@fyeka/domain/pricing';
import { createProductCard } from '@fyeka/domain/productCard';
import { getDocumentsById } from '../../core/documents.js';

/** Returns `{ card, store }` for each of `products` that is active and in an active store. */
export async function loadProductCards({ db, now }, products) {
  const activeProducts = products.filter((product) => product?.active);
  const getSaleId = (product) => findLiveFlashWindow(product, now)?.id;
  const storeIds = activeProducts.map((product) => product.storeId);
  const [stores, sales] = await Promise.all([
    getDocumentsById(db, 'stores', storeIds),
    getDocumentsById(db, 'flashSales', activeProducts.map(getSaleId)),
  ]);
  return activeProducts
    .filter((product) => stores[product.storeId]?.status === 'active')
    .map((product) => ({
      card: createProductCard(product, sales[getSaleId(product)] ?? null),
      store: stores[product.storeId],
    }));
}

/** As `loadProductCards`, without what is sold out or is in the caller's own store. */
export async function loadBuyableCards(context, products) {
  const listings = await loadProductCards(context, products);
  return listings.filter(
    ({ card, store }) => !card.isSoldOut && store.ownerId !== context.caller?.id,
  );
}

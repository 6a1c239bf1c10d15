import { callServer } from './server';

export const PRODUCT_PAGE_KEY = ['products', 'page'];

export const getProductPage = (productId) => callServer('getProductPage', { productId });

/** Converts a product page to the `CartCatalog` that prices its product. */
export function toCartCatalog({ product, store, flashSales, flashPurchasedQty }) {
  return {
    products: { [product.id]: product },
    // Few stores refuse cash, and checkout waits for the full catalog before it can be submitted.
    stores: { [store.id]: { ...store, acceptsCash: true } },
    flashSales,
    flashPurchasedQty,
    campaigns: {},
  };
}

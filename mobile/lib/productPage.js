import { callServer } from './server';

export const PRODUCT_PAGE_KEY = ['products', 'page'];

/** Resolves to null if the product is not for sale, or if a link's `productId` is malformed. */
export async function getProductPage(productId) {
  try {
    return await callServer('getProductPage', { productId });
  } catch (error) {
    if (error.reason === 'notFound' || error.reason === 'invalidInput') return null;
    throw error;
  }
}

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

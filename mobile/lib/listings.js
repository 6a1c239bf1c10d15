import { getDocument } from './firestore';
import { callServer } from './server';

/** The server reads a bounded number of listings per call, so a search can give an empty page. */
export async function fetchListingPage(request, cursor) {
  const page = await callServer('listStoreListings', { ...request, cursor });
  return page.items.length === 0 && page.cursor ? fetchListingPage(request, page.cursor) : page;
}

/** Resolves to the product, or to null unless it is a current listing of `storeId`. */
export async function fetchOwnListing(storeId, productId) {
  const product = await getDocument('products', productId);
  return product?.storeId === storeId && !product.deleted ? product : null;
}

export const saveListing = (input) => callServer('saveListing', input);
export const adjustStock = (input) => callServer('adjustStock', input);
export const setListingHidden = (input) => callServer('setListingHidden', input);
export const deleteListing = (input) => callServer('deleteListing', input);
export const moderateListing = (input) => callServer('moderateListing', input);

import { renderProductPhotos } from '../catalog/pictures.js';
import { DEMO_STORES } from '../catalog/stores.js';
import { DEMO_SUBCATEGORIES } from '../catalog/subcategories.js';

const LISTED_DAYS_AGO = 80;

async function createSubcategories(demo) {
  const subcategoryIds = {};
  for (const [key, subcategory] of Object.entries(DEMO_SUBCATEGORIES)) {
    const { categoryId } = await demo.call(demo.accounts.operator, 'saveCategory', subcategory);
    subcategoryIds[key] = categoryId;
  }
  return subcategoryIds;
}

async function uploadPhotos(demo, seller, picture) {
  const urls = [];
  for (const photo of await renderProductPhotos(picture)) {
    const { url } = await demo.call(seller, 'uploadMedia', { purpose: 'listing', ...photo });
    urls.push(url);
  }
  return urls;
}

async function prepareListings(demo, storeKey) {
  const seller = demo.accounts[DEMO_STORES[storeKey].owner];
  const { default: products } = await import(`../catalog/products/${storeKey}.js`);
  const listings = [];
  for (const [key, { category, picture, ...fields }] of Object.entries(products)) {
    const images = await uploadPhotos(demo, seller, picture);
    listings.push({ key, seller, category, index: listings.length, fields: { ...fields, images } });
  }
  return listings;
}

/** Fills `demo.products`, by the keys in dev/demo/catalog/products/. */
export async function seedDemoData(demo) {
  await demo.runInPast({ days: LISTED_DAYS_AGO }, async () => {
    const subcategoryIds = await createSubcategories(demo);
    const listingsByStore = await Promise.all(
      Object.keys(DEMO_STORES).map((storeKey) => prepareListings(demo, storeKey)),
    );
    const listings = listingsByStore.flat();

    // The stores alternate, and each one's first product is its newest. The calls are sequential
    // because the emulator locks a whole collection for a query in a transaction.
    const products = {};
    for (const { key, seller, category, fields } of listings.toSorted(
      (first, second) => second.index - first.index,
    )) {
      const categoryId = subcategoryIds[category] ?? category;
      products[key] = await demo.createProduct(seller, { ...fields, categoryId });
    }
    for (const { key } of listings) demo.products[key] = products[key];
  });
}

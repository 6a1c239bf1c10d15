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

async function createStoreProducts(demo, storeKey, subcategoryIds) {
  const seller = demo.accounts[DEMO_STORES[storeKey].owner];
  const { default: listings } = await import(`../catalog/products/${storeKey}.js`);
  const products = {};
  for (const [key, { category, picture, ...fields }] of Object.entries(listings)) {
    products[key] = await demo.createProduct(seller, {
      ...fields,
      categoryId: subcategoryIds[category] ?? category,
      images: await uploadPhotos(demo, seller, picture),
    });
  }
  return products;
}

/** Fills `demo.products`, by the keys in dev/demo/catalog/products/. */
export async function seedDemoData(demo) {
  await demo.runInPast({ days: LISTED_DAYS_AGO }, async () => {
    const subcategoryIds = await createSubcategories(demo);
    const productsByStore = await Promise.all(
      Object.keys(DEMO_STORES).map((key) => createStoreProducts(demo, key, subcategoryIds)),
    );
    Object.assign(demo.products, ...productsByStore);
  });
}

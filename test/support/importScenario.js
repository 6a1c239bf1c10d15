import { createTestShop } from './shop.js';

/** Returns `[row, reason]` for each problem of an import's report. */
export function listProblems({ problems }) {
  return problems.map(({ row, reason }) => [row, reason]);
}

/** Creates a seller with an empty store, and the functions that import into it. */
export async function createImportScenario(shop = createTestShop()) {
  const seller = await shop.createSeller();

  function importFile(content, options, instance = shop) {
    const base64 = Buffer.from(content).toString('base64');
    return instance.call(seller, 'importListings', { fileName: 'list.csv', base64, ...options });
  }

  async function listProducts() {
    const products = await shop.listDocuments('products', {
      storeId: seller.storeId,
      deleted: false,
    });
    return products.toSorted((first, second) => first.title.localeCompare(second.title));
  }

  return {
    shop,
    seller,
    importFile,
    listProducts,
    createProduct: (fields) => shop.createProduct(seller, fields),
  };
}

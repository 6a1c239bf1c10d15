import { createTestShop } from './shop.js';

/** Returns a shop with a product at 100,000 that 4 helpers slash to 60,000, and calls on it. */
export async function createSlashScenario(shopOptions) {
  const shop = createTestShop(shopOptions);
  const [seller, operator, owner, helper] = await Promise.all([
    shop.createSeller(),
    shop.createOperator(),
    shop.createShopper({ name: 'Asha Juma' }),
    shop.createShopper({ name: 'Neema Lyimo' }),
  ]);

  async function createOffer(productFields, ruleFields) {
    const listing = await shop.createProduct(seller, { retailPrice: 100_000, ...productFields });
    await shop.createSlashRule(listing, { operator, ...ruleFields });
    return listing;
  }
  const product = await createOffer();

  async function getHeldCounts() {
    const { reserved } = await shop.getDocument(`products/${product.id}`);
    const { quotaUsed } = await shop.getDocument(`slashRules/${product.id}`);
    return { reserved, quotaUsed };
  }

  return {
    shop,
    seller,
    operator,
    owner,
    helper,
    product,
    createOffer,
    getHeldCounts,
    editListing: (fields) =>
      shop.createProduct(seller, { productId: product.id, retailPrice: 100_000, ...fields }),
  };
}

import { createTestShop } from './shop.js';

/** Returns a shop with `buyerCount` shoppers and one product at 5,000, and calls on them. */
export async function createOrderScenario({ buyerCount = 1, stock = 100, config } = {}) {
  const shop = createTestShop({ config });
  const [seller, buyers] = await Promise.all([
    shop.createSeller(),
    shop.createShoppers(buyerCount),
  ]);
  const product = await shop.createProduct(seller, { stock });
  const lines = [{ productId: product.id, qty: 1 }];

  /** Returns `{ buyer, request }` for each shopper to order one unit at the current price. */
  async function buildOrders(fields) {
    const request = await shop.buildOrderRequest(buyers[0], { lines, ...fields });
    return buyers.map((buyer) => ({ buyer, request: { ...request, addressId: buyer.addressId } }));
  }

  return {
    shop,
    buyer: buyers[0],
    product,
    lines,
    buildOrders,
    getProduct: () => shop.getDocument(`products/${product.id}`),
    getOrder: ({ id }) => shop.getDocument(`orders/${id}`),
  };
}

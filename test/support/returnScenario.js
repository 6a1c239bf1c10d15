/**
 * Delivers 20 units at 4,000, with delivery 3,000, from a stock of 100.
 * `orderFields` are those of `placeOrder`.
 */
export async function createReturnScenario(
  shop,
  { retailPrice = 4000, qty = 20, ...orderFields } = {},
) {
  const [buyer, seller, operator] = await Promise.all([
    shop.createShopper(),
    shop.createSeller(),
    shop.createOperator(),
  ]);
  const product = await shop.createProduct(seller, { retailPrice });
  const lines = [{ productId: product.id, qty }];
  const order = await shop.createDeliveredOrder(buyer, { lines, ...orderFields });
  const [parcelId] = order.parcelIds;

  return {
    shop,
    buyer,
    seller,
    operator,
    product,
    lines,
    order,
    parcelId,
    getParcel: () => shop.getDocument(`parcels/${parcelId}`),
    getOrder: () => shop.getDocument(`orders/${order.id}`),
    getPayment: () => shop.getDocument(`payments/${order.paymentId}`),
    getProduct: () => shop.getDocument(`products/${product.id}`),
    getStoreBalance: () => shop.getDocument(`storeBalances/${seller.storeId}`),
  };
}

import { createTestShop } from '../support/shop.js';

/** A store with 100 units at 5,000, and a buyer whose orders of 4 cost 23,000 with delivery. */
export async function createFulfilmentFixture() {
  const shop = createTestShop();
  const [seller, buyer] = await Promise.all([shop.createSeller(), shop.createShopper()]);
  const product = await shop.createProduct(seller);
  const lines = [{ productId: product.id, qty: 4 }];

  const shipParcel = ({ id, sellerId }, shipment) =>
    shop.call({ id: sellerId }, 'shipParcels', { parcelIds: [id], ...shipment });

  async function createConfirmedParcel(fields) {
    const order = await shop.createConfirmedOrder(buyer, { lines, ...fields });
    return shop.getDocument(`parcels/${order.parcelIds[0]}`);
  }

  async function createShippedParcel(fields) {
    const parcel = await createConfirmedParcel(fields);
    await shipParcel(parcel);
    return parcel;
  }

  /** Places an order with parcels of 23,000 and, from a second store, 13,000. */
  async function placeTwoParcelOrder(fields) {
    const otherSeller = await shop.createSeller({ storeName: 'Twiga Tech' });
    const otherProduct = await shop.createProduct(otherSeller);
    const order = await shop.placeOrder(buyer, {
      lines: [...lines, { productId: otherProduct.id, qty: 2 }],
      ...fields,
    });
    return { order, parcels: await shop.getParcels(order) };
  }

  return {
    ...shop,
    seller,
    buyer,
    lines,
    createConfirmedParcel,
    createShippedParcel,
    placeTwoParcelOrder,
    shipParcel,
    deliverParcel: ({ id, sellerId }) =>
      shop.call({ id: sellerId }, 'markDelivered', { parcelId: id }),
    cancelParcel: ({ id, sellerId }, input) =>
      shop.call({ id: sellerId }, 'cancelParcel', { parcelId: id, ...input }),
    getParcel: ({ id }) => shop.getDocument(`parcels/${id}`),
    getOrder: ({ orderId }) => shop.getDocument(`orders/${orderId}`),
    getPayment: async ({ orderId }) => (await shop.listDocuments('payments', { orderId }))[0],
    getProduct: () => shop.getDocument(`products/${product.id}`),
    getBalance: () => shop.getDocument(`storeBalances/${seller.storeId}`),
    getLedgerTotals: async (kind, { id }) =>
      (await shop.getDocument(`ledger/${kind}_${id}`)).totals,
    listRefundAmounts: async () =>
      (await shop.listDocuments('refunds')).map(({ amount }) => amount),
    listInboxItems: ({ id }, kind) => shop.listDocuments(`profiles/${id}/inbox`, { kind }),
  };
}

import { randomUUID } from 'node:crypto';
import { mergeLines } from '@fyeka/domain/cartLines';
import { quoteCart } from '@fyeka/domain/quote';

/** Saves `{ productId, qty, variantId? }` in the cart of `buyer`, as their app does. */
export function addCartLine(shop, buyer, fields) {
  const [line] = mergeLines([fields]);
  const createdAt = shop.clock.getTime();
  return shop.db.doc(`carts/${buyer.id}/lines/${line.id}`).set({ ...line, createdAt });
}

/** Builds the input of `placeOrder` as the app does, with the total that its cart would show. */
export async function buildOrderRequest(shop, buyer, { lines, ...fields }) {
  const { voucherCode } = fields;
  const [context, address, catalog, voucher] = await Promise.all([
    shop.createContext(),
    shop.getDocument(`addresses/${buyer.addressId}`),
    shop.call(buyer, 'getCartCatalog', { lines: lines.map(({ qty, ...item }) => item) }),
    voucherCode ? shop.call(buyer, 'checkVoucher', { voucherCode }) : null,
  ]);
  const { settings, now } = context;
  const { region } = address;
  const quote = quoteCart({ lines, catalog, voucher, region, buyerId: buyer.id, settings, now });
  return {
    requestId: randomUUID(),
    lines,
    addressId: buyer.addressId,
    paymentMethod: 'mobile',
    expectedTotal: quote.total,
    ...fields,
  };
}

/** Places an order, by mobile money unless `fields.paymentMethod` is set, and returns it. */
export async function placeOrder(shop, buyer, fields) {
  const request = await buildOrderRequest(shop, buyer, fields);
  const { orderId } = await shop.call(buyer, 'placeOrder', request);
  return shop.getDocument(`orders/${orderId}`);
}

/** Has the gateway report `status` for the current attempt, and returns the order. */
export async function payOrder(shop, { id }, status = 'paid') {
  const { paymentId } = await shop.getDocument(`orders/${id}`);
  await shop.settlePayment(await shop.getDocument(`payments/${paymentId}`), status);
  return shop.getDocument(`orders/${id}`);
}

export async function createConfirmedOrder(shop, buyer, fields) {
  const order = await placeOrder(shop, buyer, fields);
  return order.status === 'placed' ? payOrder(shop, order) : order;
}

export function getParcels(shop, order) {
  return Promise.all(order.parcelIds.map((parcelId) => shop.getDocument(`parcels/${parcelId}`)));
}

/** Ships and delivers every live parcel of a confirmed `order`, and returns the order. */
export async function deliverOrder(shop, order) {
  for (const { id, sellerId, status } of await getParcels(shop, order)) {
    if (status === 'cancelled') continue;
    await shop.call({ id: sellerId }, 'shipParcels', { parcelIds: [id] });
    await shop.call({ id: sellerId }, 'markDelivered', { parcelId: id });
  }
  return shop.getDocument(`orders/${order.id}`);
}

export async function createDeliveredOrder(shop, buyer, fields) {
  return deliverOrder(shop, await createConfirmedOrder(shop, buyer, fields));
}

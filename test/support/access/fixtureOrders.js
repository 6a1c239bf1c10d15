import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { uploadPhoto } from '../photos.js';
import { PRIVATE_VALUES } from './fixtureAccounts.js';

/** Completes a referred sale: both stores get a balance, and `owner` an open payout. */
export async function createFixtureEarnings(shop, { owner, friend }, catalog) {
  const products = [catalog.costlyProduct, catalog.otherProduct];
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  const referredOrder = await shop.createDeliveredOrder(friend, { lines });
  shop.clock.advanceTime(RETURN_WINDOW_MS);
  await Promise.all([shop.runJob('confirmCommissions'), shop.runJob('releaseSellerFunds')]);
  return { referredOrder, payout: await shop.requestPayout(owner) };
}

/** Gives `owner` an order from `seller` in each state. */
export async function createFixtureOrders(shop, { owner }, { product, dealProduct }) {
  const { payerPhone, unlistedVoucherCode } = PRIVATE_VALUES;
  const lines = [{ productId: product.id, qty: 10 }];
  const unpaidOrder = await shop.placeOrder(owner, { lines, payerPhone });
  await shop.payOrder(unpaidOrder, 'failed');
  const bankOrder = await shop.placeOrder(owner, { lines, paymentMethod: 'bank' });
  const confirmedOrder = await shop.createConfirmedOrder(owner, {
    lines,
    voucherCode: unlistedVoucherCode,
  });
  const shippedOrder = await shop.placeOrder(owner, { lines, paymentMethod: 'cod' });
  const [shippedParcel] = await shop.getParcels(shippedOrder);
  await shop.call({ id: shippedParcel.sellerId }, 'shipParcels', { parcelIds: [shippedParcel.id] });
  const deliveredOrder = await shop.createDeliveredOrder(owner, {
    lines: [...lines, { productId: dealProduct.id, qty: 1 }],
    payerPhone,
  });
  return {
    unpaidOrder,
    bankOrder,
    confirmedOrder,
    confirmedParcelId: confirmedOrder.parcelIds[0],
    shippedParcelId: shippedParcel.id,
    deliveredParcelId: deliveredOrder.parcelIds[0],
  };
}

/** Gives `owner` a return in each open state, and a refund that is due. */
export async function createFixtureReturns(shop, { owner }, { deliveredParcelId }) {
  const requestReturn = (fields) => shop.requestReturn(deliveredParcelId, { qty: 1, ...fields });
  const returnPhotoUrl = await uploadPhoto(shop, owner, { purpose: 'return' });
  const { refundId } = await shop.createReceivedReturn(deliveredParcelId, { qty: 1 });
  return {
    returnPhotoUrl,
    refundId,
    requestedReturn: await requestReturn({ photos: [returnPhotoUrl] }),
    approvedReturn: await shop.approveReturn(await requestReturn()),
    rejectedReturn: await shop.rejectReturn(await requestReturn()),
    disputedReturn: await requestReturn({ reason: 'neverArrived' }),
  };
}

import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

let shop, seller, buyer, product;

beforeEach(async () => {
  shop = createTestShop();
  [seller, buyer] = await Promise.all([shop.createSeller(), shop.createShopper()]);
  product = await shop.createProduct(seller, { wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }] });
});

function orderUnits(qty, fields) {
  return shop.placeOrder(buyer, { lines: [{ productId: product.id, qty }], ...fields });
}

function getProduct() {
  return shop.getDocument(`products/${product.id}`);
}

describe('placeOrder', () => {
  test('charges the tier price and the delivery fee', async () => {
    assertFields(await orderUnits(10), { subtotal: 40_000, deliveryFee: 3000, total: 43_000 });
  });

  test('holds stock until the order is paid', async () => {
    await orderUnits(10);
    assertFields(await getProduct(), { stock: 100, reserved: 10 });
  });

  test('confirms a cash order and takes its stock at once', async () => {
    const order = await orderUnits(10, { paymentMethod: 'cod' });
    assertFields(order, { status: 'confirmed', paymentStatus: 'pending' });
    assertFields(await getProduct(), { stock: 90, reserved: 0 });
  });

  test('creates one parcel per store, each with its own fee', async () => {
    const otherProduct = await shop.createProduct(await shop.createSeller({ region: 'Mwanza' }));
    const lines = [product, otherProduct].map(({ id }) => ({ productId: id, qty: 1 }));
    const parcels = await shop.getParcels(await shop.placeOrder(buyer, { lines }));
    assert.deepEqual(
      parcels.map((parcel) => parcel.total),
      [8000, 13_000],
    );
  });

  test('holds the stock of the chosen variant only', async () => {
    const variants = [
      { name: 'S', stock: 5 },
      { name: 'M', stock: 7 },
    ];
    product = await shop.createProduct(seller, { variants });
    await shop.placeOrder(buyer, {
      lines: [{ productId: product.id, variantId: product.variants[1].id, qty: 2 }],
    });
    const heldProduct = await getProduct();
    assertFields(heldProduct, { stock: 12, reserved: 2 });
    assert.deepEqual(
      heldProduct.variants.map((variant) => variant.reserved),
      [0, 2],
    );
  });

  test('gives one order and one gateway call for a repeated requestId', async () => {
    const request = await shop.buildOrderRequest(buyer, {
      lines: [{ productId: product.id, qty: 1 }],
    });
    const replies = await Promise.all([1, 2, 3].map(() => shop.call(buyer, 'placeOrder', request)));
    assert.equal(new Set(replies.map((reply) => reply.orderId)).size, 1);
    assert.equal(shop.services.gateway.startedPayments.length, 1);
    assertFields(await getProduct(), { reserved: 1 });
  });

  test('case "Oversell": 50 shoppers at once get 10 orders from a stock of 10', async () => {
    product = await shop.createProduct(seller, { stock: 10 });
    const request = await shop.buildOrderRequest(buyer, {
      lines: [{ productId: product.id, qty: 1 }],
    });
    const calls = (await shop.createShoppers(50)).map((shopper) =>
      shop.call(shopper, 'placeOrder', { ...request, addressId: shopper.addressId }),
    );
    assert.deepEqual(await countOutcomes(calls), { ok: 10, soldOut: 40 });
    assert.equal(shop.services.gateway.startedPayments.length, 10);
  });
});

describe('placeOrder refuses', () => {
  test('a total that the buyer did not see, and places nothing', async () => {
    await assertRefused(orderUnits(1, { expectedTotal: 7000 }), 'totalChanged', { total: 8000 });
    assert.deepEqual(await shop.listDocuments('orders'), []);
  });

  test('more units than are available', async () => {
    await assertRefused(orderUnits(101), 'notEnoughStock', { availableQty: 100 });
  });

  test("a purchase from the buyer's own store", async () => {
    buyer = seller;
    await assertRefused(orderUnits(1), 'ownStore');
  });

  test("another shopper's address", async () => {
    await assertRefused(orderUnits(1, { addressId: seller.addressId }), 'addressNotFound');
  });

  test('cash on delivery above 1,000,000 with delivery, but not at exactly that total', async () => {
    product = await shop.createProduct(seller, { retailPrice: 997_001 });
    await assertRefused(orderUnits(1, { paymentMethod: 'cod' }), 'cashLimit');
    product = await shop.createProduct(seller, { retailPrice: 997_000 });
    assertFields(await orderUnits(1, { paymentMethod: 'cod' }), { total: 1_000_000 });
  });

  test('cash on delivery from a store that owes more than 200,000', async () => {
    await shop.db.doc(`storeBalances/${seller.storeId}`).set({ available: -200_001 });
    await assertRefused(orderUnits(1, { paymentMethod: 'cod' }), 'storeTakesNoCash');
  });

  test('a bank transfer while the shop has no bank account', async () => {
    await assertRefused(orderUnits(1, { paymentMethod: 'bank' }), 'paymentMethodUnavailable');
  });

  test('an order past the unpaid limit, until one is paid', async () => {
    await shop.setSettings({ maxUnpaidOrders: 1 });
    const order = await orderUnits(1);
    await assertRefused(orderUnits(1), 'tooManyUnpaidOrders', { limit: 1 });
    await shop.payOrder(order);
    assertFields(await orderUnits(1), { status: 'placed' });
  });

  test('a cash order past the limit, until one is delivered', async () => {
    await shop.setSettings({ maxOpenCashOrders: 1 });
    const order = await orderUnits(1, { paymentMethod: 'cod' });
    await assertRefused(orderUnits(1, { paymentMethod: 'cod' }), 'tooManyCashOrders');
    await shop.deliverOrder(order);
    assertFields(await orderUnits(1, { paymentMethod: 'cod' }), { status: 'confirmed' });
  });
});

describe('cancelOrder', () => {
  const cancelOrder = (order) => shop.call(buyer, 'cancelOrder', { orderId: order.id });

  test('releases the hold of an unpaid order', async () => {
    await cancelOrder(await orderUnits(10));
    assertFields(await getProduct(), { stock: 100, reserved: 0 });
  });

  test('restores the stock of a paid order once, however often it is called', async () => {
    const order = await shop.payOrder(await orderUnits(10));
    await Promise.all([cancelOrder(order), cancelOrder(order)]);
    assertFields(await getProduct(), { stock: 100, reserved: 0, soldCount: 0 });
  });

  test('turns the money paid into a refund due', async () => {
    await cancelOrder(await shop.payOrder(await orderUnits(10)));
    const [refund] = await shop.listDocuments('refunds');
    assertFields(refund, { amount: 43_000, status: 'due', mobileNumber: buyer.phone });
  });

  test('is refused once a parcel has shipped', async () => {
    const order = await orderUnits(1, { paymentMethod: 'cod' });
    await shop.call(seller, 'shipParcels', { parcelIds: order.parcelIds });
    await assertRefused(cancelOrder(order), 'orderShipped');
  });
});

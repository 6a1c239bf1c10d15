import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

let shop, product, buyer, request;

before(async () => {
  shop = createTestShop();
  product = await shop.createProduct(await shop.createSeller());
});

beforeEach(async () => {
  buyer = await shop.createShopper();
  request = await shop.buildOrderRequest(buyer, { lines: [{ productId: product.id, qty: 1 }] });
});

const placeOrder = () => shop.call(buyer, 'placeOrder', request);
const closeRequest = (caller = buyer) =>
  shop.call(caller, 'closeOrderRequest', { requestId: request.requestId });

test('placeOrder refuses an address whose region is unknown', async () => {
  await shop.db.doc(`addresses/${buyer.addressId}`).update({ region: 'Kigoma ' });
  await assertRefused(placeOrder(), 'addressInvalid', { field: 'addressId' });
});

describe('closeOrderRequest', () => {
  test('gives the order that the request made', async () => {
    const { orderId } = await placeOrder();
    assert.deepEqual(await closeRequest(), { orderId });
  });

  test('stops a delayed request from making an order', async () => {
    assert.deepEqual(await closeRequest(), { orderId: null });
    await assertRefused(placeOrder(), 'orderNotPlaced');
  });

  test('agrees with a placeOrder that runs at the same time', async () => {
    const [, closing] = await Promise.allSettled([placeOrder(), closeRequest()]);
    const [order] = await shop.listDocuments('orders', { profileId: buyer.id });
    assert.equal(closing.value.orderId, order?.id ?? null);
  });

  test("does not reveal another shopper's order", async () => {
    await placeOrder();
    assert.deepEqual(await closeRequest(await shop.createShopper()), { orderId: null });
  });
});

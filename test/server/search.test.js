import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '@fyeka/domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import { assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

/** Returns a shop with one product at 5,000, whose search index has already been built. */
async function createWarmShop() {
  const shop = createTestShop();
  const seller = await shop.createSeller();
  const product = await shop.createProduct(seller, { title: 'Steel kettle' });
  await shop.call(null, 'search', { text: 'kettle' });
  return { shop, seller, product };
}

async function searchAfterDelay(shop, input = { text: 'kettle' }) {
  shop.clock.advanceTime(5 * SECOND_MS);
  return shop.call(null, 'search', input);
}

async function listPricesBelowRetail(shop) {
  const { items, total } = await searchAfterDelay(shop, { maxPrice: 4999 });
  assert.equal(total, items.length);
  return items.map(({ price }) => price);
}

test('an item holds only what a card shows', async () => {
  const { shop, product } = await createWarmShop();
  const item = {
    id: product.id,
    title: 'Steel kettle',
    price: 5000,
    categoryId: 'health-beauty',
    image: null,
  };
  assert.deepEqual(await searchAfterDelay(shop), { items: [item], total: 1, cursor: null });
});

test('a new listing is found within 5 s', async () => {
  const { shop, seller } = await createWarmShop();
  await shop.createProduct(seller, { title: 'Glass kettle' });
  assert.equal((await searchAfterDelay(shop)).total, 2);
});

test('a renamed listing is found only by its new title', async () => {
  const { shop, seller, product } = await createWarmShop();
  await shop.createProduct(seller, { productId: product.id, title: 'Steel bucket' });
  assert.equal((await searchAfterDelay(shop, { text: 'kettle' })).total, 0);
  assert.equal((await searchAfterDelay(shop, { text: 'bucket' })).total, 1);
});

test('a hidden listing is not found', async () => {
  const { shop, seller, product } = await createWarmShop();
  await shop.call(seller, 'setListingHidden', { productId: product.id, isHidden: true });
  assert.equal((await searchAfterDelay(shop)).total, 0);
});

test("a store's products are not found while it is suspended", async () => {
  const { shop, seller } = await createWarmShop();
  const operator = await shop.createOperator();
  await shop.call(operator, 'reviewStore', { storeId: seller.storeId, status: 'suspended' });
  assert.equal((await searchAfterDelay(shop)).total, 0);
  await shop.call(operator, 'reviewStore', { storeId: seller.storeId, status: 'active' });
  assert.equal((await searchAfterDelay(shop)).total, 1);
});

test('a flash price applies from the start of its sale to the end', async () => {
  const { shop, product } = await createWarmShop();
  const sale = await shop.createFlashSale(product, { startAt: shop.clock.getTime() + HOUR_MS });
  assert.deepEqual(await listPricesBelowRetail(shop), []);
  shop.clock.setTime(sale.startAt);
  assert.deepEqual(await listPricesBelowRetail(shop), [sale.salePrice]);
  shop.clock.setTime(sale.endAt);
  assert.deepEqual(await listPricesBelowRetail(shop), []);
});

test('a flash price decides the price order', async () => {
  const { shop, seller, product } = await createWarmShop();
  await shop.createProduct(seller, { retailPrice: 4000 });
  await shop.createFlashSale(product, { salePrice: 3000 });
  const { items } = await searchAfterDelay(shop, { sort: 'priceAsc' });
  assert.deepEqual(
    items.map(({ price }) => price),
    [3000, 4000],
  );
});

test('a flash price ends when its sale is stopped', async () => {
  const { shop, product } = await createWarmShop();
  const sale = await shop.createFlashSale(product);
  assert.deepEqual(await listPricesBelowRetail(shop), [sale.salePrice]);
  await shop.call(await shop.createOperator(), 'stopFlashSale', { id: sale.id });
  assert.deepEqual(await listPricesBelowRetail(shop), []);
});

test('a flash price ends when its units sell out, and returns with a cancelled order', async () => {
  const { shop, product } = await createWarmShop();
  const sale = await shop.createFlashSale(product, { qtyLimit: 1 });
  assert.deepEqual(await listPricesBelowRetail(shop), [sale.salePrice]);
  const buyer = await shop.createShopper();
  const order = await shop.placeOrder(buyer, { lines: [{ productId: product.id, qty: 1 }] });
  assert.deepEqual(await listPricesBelowRetail(shop), []);
  await shop.call(buyer, 'cancelOrder', { orderId: order.id });
  assert.deepEqual(await listPricesBelowRetail(shop), [sale.salePrice]);
});

test('a new instance combines the snapshot with later changes', async () => {
  const { shop, seller, product } = await createWarmShop();
  await Promise.all([shop.runJob('renewSearchSnapshot'), shop.runJob('renewSearchSnapshot')]);
  // With an old stamp, only the snapshot can supply this product.
  await shop.db.doc(`products/${product.id}`).update({ changedAt: Timestamp.fromMillis(-HOUR_MS) });
  await shop.createProduct(seller, { title: 'Glass kettle' });

  const newInstance = createTestShop({ projectId: shop.projectId, services: shop.services });
  assert.equal((await searchAfterDelay(newInstance)).total, 2);
});

test('renewing the snapshot deletes the expired chunks', async () => {
  const { shop, seller } = await createWarmShop();
  await shop.runJob('renewSearchSnapshot');
  await shop.createProduct(seller);
  shop.clock.advanceTime(2 * HOUR_MS);
  await shop.runJob('renewSearchSnapshot');
  assert.equal((await shop.listDocuments('searchSnapshotChunks')).length, 1);
});

test('invalid input is refused with its field', async () => {
  const shop = createTestShop();
  const callSearch = (input) => shop.call(null, 'search', input);
  await assertRefused(callSearch({ cursor: 'page two' }), 'invalidInput', { field: 'cursor' });
  await assertRefused(callSearch({ text: 'a'.repeat(301) }), 'tooLong', { field: 'text' });
  await assertRefused(callSearch({ minPrice: 2, maxPrice: 1 }), 'priceRangeReversed', {
    field: 'maxPrice',
  });
});

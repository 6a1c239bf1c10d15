import assert from 'node:assert/strict';
import { before, beforeEach, test } from 'node:test';
import { DAY_MS } from '@fyeka/domain/time';
import { assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

let shop, seller, operator, product;

before(async () => {
  shop = createTestShop();
  [seller, operator] = await Promise.all([shop.createSeller(), shop.createOperator()]);
});

beforeEach(async () => {
  product = await shop.createProduct(seller);
});

const getPage = ({ id }, caller = null) => shop.call(caller, 'getProductPage', { productId: id });

async function createReviews(reviewCount) {
  for (let index = 0; index < reviewCount; index += 1) {
    const review = { profileId: 'asha', firstName: 'Asha', stars: 5, text: '', createdAt: index };
    await shop.db.collection('reviews').add({ ...review, productId: product.id });
  }
  await shop.db.doc(`products/${product.id}`).update({ ratingCount: reviewCount });
}

test('a guest gets the product with its store', async () => {
  const page = await getPage(product);
  assert.deepEqual([page.product.title, page.store.name], [product.title, 'Pwani Beauty']);
});

test('the page holds only the live sale and the next one', async () => {
  const saleIds = [];
  for (const dayOffset of [2, 1, 0]) {
    const startAt = shop.clock.getTime() + dayOffset * DAY_MS;
    saleIds[dayOffset] = (await shop.createFlashSale(product, { operator, startAt })).id;
  }
  assert.deepEqual(Object.keys((await getPage(product)).flashSales), saleIds.slice(0, 2));
});

test("the page counts the caller's flash units", async () => {
  const sale = await shop.createFlashSale(product, { operator });
  const buyer = await shop.createShopper();
  await shop.placeOrder(buyer, { lines: [{ productId: product.id, qty: 2 }] });
  assert.deepEqual((await getPage(product, buyer)).flashPurchasedQty, { [sale.id]: 2 });
});

test('the page holds the three latest reviews', async () => {
  await createReviews(4);
  const { reviews } = await getPage(product);
  assert.deepEqual(
    reviews.map(({ createdAt }) => createdAt),
    [3, 2, 1],
  );
});

test("a review leaves out its author's account", async () => {
  await createReviews(1);
  const [review] = (await getPage(product)).reviews;
  assert.deepEqual(Object.keys(review).sort(), ['createdAt', 'firstName', 'id', 'stars', 'text']);
});

test('an unknown product has no page', async () => {
  await assertRefused(getPage({ id: 'unknown' }), 'notFound');
});

test('a hidden product has no page', async () => {
  await shop.db.doc(`products/${product.id}`).update({ active: false });
  await assertRefused(getPage(product), 'notFound');
});

test('a product of a suspended store has no page', async () => {
  const otherProduct = await shop.createProduct(await shop.createSeller());
  await shop.db.doc(`stores/${otherProduct.storeId}`).update({ status: 'suspended' });
  await assertRefused(getPage(otherProduct), 'notFound');
});

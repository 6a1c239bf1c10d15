import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const [seller, operator, shopper] = await Promise.all([
  shop.createSeller(),
  shop.createOperator(),
  shop.createShopper(),
]);

const reloadProduct = ({ id }) => shop.getDocument(`products/${id}`);

function adjustStock(product, changes, requestId = randomUUID()) {
  return shop.call(seller, 'adjustStock', { productId: product.id, requestId, changes });
}

function setHidden(product, isHidden) {
  return shop.call(seller, 'setListingHidden', { productId: product.id, isHidden });
}

function moderateListing(product, isHidden, reason = 'Counterfeit') {
  return shop.call(operator, 'moderateListing', { productId: product.id, isHidden, reason });
}

function placeOrder(product, qty, paymentMethod) {
  return shop.placeOrder(shopper, { lines: [{ productId: product.id, qty }], paymentMethod });
}

test('a stock change and a concurrent sale both count', async () => {
  const product = await shop.createProduct(seller, { stock: 10 });
  await Promise.all([placeOrder(product, 3, 'cod'), adjustStock(product, [{ difference: 20 }])]);
  assertFields(await reloadProduct(product), { stock: 27 });
});

test('a repeated stock change applies once', async () => {
  const product = await shop.createProduct(seller, { stock: 10 });
  await adjustStock(product, [{ difference: 5 }], 'repeated');
  await adjustStock(product, [{ difference: 5 }], 'repeated');
  assertFields(await reloadProduct(product), { stock: 15 });
});

test('stock can fall to what is held, and no lower', async () => {
  const product = await shop.createProduct(seller, { stock: 10 });
  await placeOrder(product, 4, 'mobile');
  await assertRefused(adjustStock(product, [{ difference: -7 }]), 'stockRemovalHeld', {
    available: 6,
  });
  await adjustStock(product, [{ difference: -6 }]);
  assertFields(await reloadProduct(product), { stock: 4, reserved: 4 });
});

test("a variant's change also changes the product's total", async () => {
  const product = await shop.createProduct(seller, {
    variants: [
      { name: 'S', stock: 2 },
      { name: 'M', stock: 2 },
    ],
  });
  await adjustStock(product, [{ variantId: product.variants[1].id, difference: 5 }]);
  const { stock, variants } = await reloadProduct(product);
  assert.deepEqual(
    variants.map((variant) => variant.stock),
    [2, 7],
  );
  assert.equal(stock, 9);
});

test('one refused variant leaves the others unchanged', async () => {
  const product = await shop.createProduct(seller, {
    variants: [
      { name: 'S', stock: 9 },
      { name: 'M', stock: 2 },
    ],
  });
  const changes = product.variants.map(({ id }) => ({ variantId: id, difference: -3 }));
  await assertRefused(adjustStock(product, changes), 'stockBelowZero', {
    field: 'changes.1.difference',
  });
  assertFields(await reloadProduct(product), { stock: 11 });
});

test('a change to a product with variants must name one', async () => {
  const product = await shop.createProduct(seller, { variants: [{ name: 'S', stock: 2 }] });
  await assertRefused(adjustStock(product, [{ difference: 1 }]), 'variantsChanged');
});

test('a seller hides a listing and shows it again', async () => {
  const product = await shop.createProduct(seller);
  await setHidden(product, true);
  assertFields(await reloadProduct(product), { active: false, hiddenBy: 'seller' });
  await setHidden(product, false);
  assertFields(await reloadProduct(product), { active: true, hiddenBy: null });
});

test("no action of the seller undoes the operator's hide", async () => {
  const product = await shop.createProduct(seller);
  await moderateListing(product, true);
  await assertRefused(setHidden(product, false), 'listingHiddenByOperator');
  await assertRefused(setHidden(product, true), 'listingHiddenByOperator');
  await shop.createProduct(seller, { productId: product.id, title: 'Edited' });
  assertFields(await reloadProduct(product), { active: false, hiddenBy: 'operator' });
});

test('the seller is told once why the operator hid a listing', async () => {
  const product = await shop.createProduct(seller, { title: 'Watch' });
  await moderateListing(product, true);
  await moderateListing(product, true);
  const items = await shop.listDocuments(`profiles/${seller.id}/inbox`, {
    link: `/seller/listing/${product.id}`,
  });
  assert.deepEqual(
    items.map(({ text }) => text.en.body),
    ['Watch. Reason: Counterfeit'],
  );
});

test("the operator's hide needs a reason", async () => {
  await assertRefused(moderateListing(await shop.createProduct(seller), true, ' '), 'required');
});

test("undoing the operator's hide restores the seller's own choice", async () => {
  for (const wasHidden of [false, true]) {
    const product = await shop.createProduct(seller);
    await setHidden(product, wasHidden);
    await moderateListing(product, true);
    await moderateListing(product, false);
    assertFields(await reloadProduct(product), { active: !wasHidden, moderation: null });
  }
});

test('a deleted listing is kept, and cannot be shown again', async () => {
  const product = await shop.createProduct(seller);
  await shop.call(seller, 'deleteListing', { productId: product.id });
  await assertRefused(setHidden(product, false), 'notFound');
  await assertRefused(moderateListing(product, false), 'notFound');
  assertFields(await reloadProduct(product), { active: false, deleted: true });
});

test("a seller cannot act on another store's listing", async () => {
  const product = await shop.createProduct(await shop.createSeller());
  await assertRefused(adjustStock(product, [{ difference: 1 }]), 'notFound');
  await assertRefused(setHidden(product, true), 'notFound');
  await assertRefused(shop.call(seller, 'deleteListing', { productId: product.id }), 'notFound');
});

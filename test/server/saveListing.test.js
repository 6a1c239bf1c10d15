import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const [seller, otherSeller, shopper] = await Promise.all([
  shop.createSeller(),
  shop.createSeller(),
  shop.createShopper(),
]);

const SIZES = [
  { name: 'S', stock: 4 },
  { name: 'M', stock: 0 },
];

const getStockByName = ({ variants }) =>
  Object.fromEntries(variants.map(({ name, stock }) => [name, stock]));

/** Saves the default listing with `fields` over `product`, and returns the stored result. */
function editProduct(product, fields) {
  return shop.createProduct(seller, { productId: product.id, ...fields });
}

test("a new listing is on sale in the seller's store", async () => {
  const wholesaleTiers = [{ minQty: 10, unitPrice: 4000 }];
  const product = await shop.createProduct(seller, { wholesaleTiers, stock: 40 });
  assertFields(product, {
    storeId: seller.storeId,
    active: true,
    unit: 'piece',
    stock: 40,
    wholesaleTiers,
  });
});

test('a shopper cannot list', async () => {
  await assertRefused(shop.createProduct(shopper), 'forbidden');
});

test("a seller cannot edit another store's listing", async () => {
  await assertRefused(editProduct(await shop.createProduct(otherSeller)), 'notFound');
});

test('an edit never changes stock', async () => {
  const product = await shop.createProduct(seller, { stock: 40 });
  assertFields(await editProduct(product, { title: 'Lotion', stock: 1 }), {
    title: 'Lotion',
    stock: 40,
  });
});

test('a repeated request creates one listing', async () => {
  const [first, second] = await Promise.all([
    shop.createProduct(seller, { requestId: 'repeated' }),
    shop.createProduct(seller, { requestId: 'repeated' }),
  ]);
  assert.equal(second.id, first.id);
});

test('a request that was edited before its retry is saved as edited', async () => {
  await shop.createProduct(seller, { requestId: 'edited', retailPrice: 500 });
  const product = await shop.createProduct(seller, { requestId: 'edited', retailPrice: 5000 });
  assert.equal(product.retailPrice, 5000);
});

for (const [fields, reason, field] of [
  [{ title: ' ' }, 'required', 'title'],
  [{ retailPrice: 0 }, 'outOfRange', 'retailPrice'],
  [{ stock: -1 }, 'outOfRange', 'stock'],
  [{ categoryId: 'cars' }, 'categoryUnknown', 'categoryId'],
  [{ wholesaleOnly: true }, 'wholesaleOnlyNeedsTier', 'wholesaleOnly'],
  [{ images: Array(7).fill('/media/photo') }, 'invalidInput', 'images'],
]) {
  test(`an invalid ${field} is refused as ${reason}`, async () => {
    await assertRefused(shop.createProduct(seller, fields), reason, { field });
  });
}

test('a SKU is unique within its store, whatever its letter case', async () => {
  await shop.createProduct(seller, { sku: 'PB-1' });
  await assertRefused(shop.createProduct(seller, { sku: 'pb-1' }), 'skuTaken');
  await assert.doesNotReject(shop.createProduct(otherSeller, { sku: 'PB-1' }));
});

test('deleting a listing frees its SKU', async () => {
  const product = await shop.createProduct(seller, { sku: 'PB-2' });
  await shop.call(seller, 'deleteListing', { productId: product.id });
  await assert.doesNotReject(shop.createProduct(seller, { sku: 'PB-2' }));
});

test('an edit cannot put the price below a flash sale', async () => {
  const product = await shop.createProduct(seller);
  const startAt = shop.clock.getTime();
  await shop.call(await shop.createOperator(), 'saveFlashSale', {
    productId: product.id,
    salePrice: 4000,
    startAt,
    endAt: startAt + HOUR_MS,
    qtyLimit: 5,
  });
  await assertRefused(editProduct(product, { retailPrice: 3900 }), 'priceBelowSale');
});

test("a listing's stock is the sum over its variants", async () => {
  const product = await shop.createProduct(seller, { variants: SIZES });
  assert.equal(product.stock, 4);
});

test('an edit keeps the stock of a renamed variant and adds that of a new one', async () => {
  const product = await shop.createProduct(seller, { variants: SIZES });
  const variants = [
    { id: product.variants[0].id, name: 'Small', stock: 99 },
    { name: 'L', stock: 3 },
  ];
  const editedProduct = await editProduct(product, { variants });
  assert.deepEqual(getStockByName(editedProduct), { Small: 4, L: 3 });
  assert.equal(editedProduct.stock, 7);
});

test('a variant with stock cannot be removed', async () => {
  const product = await shop.createProduct(seller, { variants: SIZES });
  await assertRefused(editProduct(product, { variants: [] }), 'variantHasStock', { name: 'S' });
});

test('the first variants must add up to the existing stock', async () => {
  const product = await shop.createProduct(seller, { stock: 5 });
  await assertRefused(editProduct(product, { variants: SIZES }), 'variantStockMismatch', {
    stock: 5,
  });
  await assert.doesNotReject(
    editProduct(product, { variants: [...SIZES, { name: 'L', stock: 1 }] }),
  );
});

test('variants cannot be introduced while an order holds stock', async () => {
  const product = await shop.createProduct(seller, { stock: 4 });
  await shop.placeOrder(shopper, {
    lines: [{ productId: product.id, qty: 1 }],
    paymentMethod: 'mobile',
  });
  await assertRefused(editProduct(product, { variants: SIZES }), 'variantsWhileHeld');
});

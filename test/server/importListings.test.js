import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_IMPORTS_PER_HOUR } from '@fyeka/domain/listingImport';
import { Query } from 'firebase-admin/firestore';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createImportScenario, listProblems } from '../support/importScenario.js';
import { generatePriceList } from '../support/priceLists.js';
import { createTestShop } from '../support/shop.js';

const TIERS = [{ minQty: 10, unitPrice: 4000 }];
const SAVE_TIMEOUT_MS = 1000;

test('a shopper cannot import', async () => {
  const shop = createTestShop();
  const input = { fileName: 'list.csv', base64: '' };
  await assertRefused(shop.call(await shop.createShopper(), 'importListings', input), 'forbidden');
});

test('a preview reports a change and saves nothing', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  const product = await createProduct({ sku: 'A1' });
  const { updates } = await importFile('SKU,Price\nA1,6000', { dryRun: true });

  assert.deepEqual(updates[0].changes, [{ field: 'retailPrice', from: 5000, to: 6000 }]);
  assert.deepEqual(await listProducts(), [product]);
});

test('empty cells and missing columns keep the stored values', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  const { changedAt, ...product } = await createProduct({
    sku: 'A1',
    description: 'Soft',
    unit: 'carton',
    wholesaleTiers: TIERS,
  });
  await importFile('SKU,Title,Description,Tier 1 price,Stock,Price\nA1,,,-,,6000', {
    updateStock: true,
    categoryId: 'baby',
  });
  assertFields((await listProducts())[0], { ...product, retailPrice: 6000 });
});

test('a row without an SKU matches by title, ignoring letter case and spaces', async () => {
  const { createProduct, importFile } = await createImportScenario();
  await createProduct({ title: 'Tea cups', sku: 'A1' });
  assertFields(await importFile('Title,Price\nTEA  CUPS,6000'), { created: 0, updated: 1 });
});

test('a new SKU goes to the listing of the same title that has none', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  const { id } = await createProduct({ title: 'Tea cups' });
  await importFile('SKU,Title\nA1,Tea cups');
  assertFields((await listProducts())[0], { id, sku: 'A1', skuKey: 'a1' });
});

test('a title that two listings share is reported', async () => {
  const { createProduct, importFile } = await createImportScenario();
  await createProduct({ title: 'Tea cups' });
  await createProduct({ title: 'Tea cups' });
  assert.deepEqual(listProblems(await importFile('Title,Price\nTea cups,6000')), [
    [2, 'importTitleAmbiguous'],
  ]);
});

test("a row cannot take another listing's SKU", async () => {
  const { createProduct, importFile } = await createImportScenario();
  await createProduct({ sku: 'A1' });
  const { id } = await createProduct({ sku: 'A2' });
  assert.deepEqual(listProblems(await importFile(`Fyeka ID,SKU\n${id},A1`)), [[2, 'skuTaken']]);
});

test("a row with the id and SKU of another store's listing does not change it", async () => {
  const { shop, importFile } = await createImportScenario();
  const product = await shop.createProduct(await shop.createSeller(), { sku: 'A1' });
  await importFile(`Fyeka ID,SKU,Title,Price\n${product.id},A1,Pot,10`, { categoryId: 'baby' });
  assert.deepEqual(await shop.getDocument(`products/${product.id}`), product);
});

test('a deleted listing is not matched', async () => {
  const { shop, seller, createProduct, importFile } = await createImportScenario();
  const { id } = await createProduct({ sku: 'P-0' });
  await shop.call(seller, 'deleteListing', { productId: id });
  assertFields(await importFile(generatePriceList(1)), { created: 1, updated: 0 });
});

test('one row finds its listing in a much larger store', async () => {
  const { importFile } = await createImportScenario();
  await importFile(generatePriceList(20));
  assertFields(await importFile('SKU,Price\nP-7,6000'), { created: 0, updated: 1 });
});

test('a price below a live flash sale is reported', async () => {
  const { shop, createProduct, importFile } = await createImportScenario();
  await shop.createFlashSale(await createProduct({ sku: 'A1' }), { salePrice: 3000 });
  assert.deepEqual(listProblems(await importFile('SKU,Price\nA1,2500')), [[2, 'priceBelowSale']]);
});

test('variants of one listing cannot have different prices', async () => {
  const { importFile } = await createImportScenario();
  const report = await importFile('Title,Variant,Price\nShirt,M,5000\nShirt,L,6000', {
    categoryId: 'fashion',
  });
  assert.deepEqual(listProblems(report), [[3, 'importVariantConflict']]);
});

test('two server instances that import one file at once create each listing once', async () => {
  const { shop, importFile, listProducts } = await createImportScenario();
  const instances = [shop, createTestShop({ projectId: shop.projectId, services: shop.services })];
  await Promise.all(instances.map((instance) => importFile(generatePriceList(5), {}, instance)));
  assert.equal((await listProducts()).length, 5);
});

test('a listing saved while an import plans the same SKU is not duplicated', async (t) => {
  const { shop, seller, importFile, listProducts } = await createImportScenario();
  let saveOutcome;
  // The save starts once the import has read the store's listings, and gets time to commit first.
  t.mock.method(Query.prototype, 'select', function selectFields() {
    const get = async () => {
      const snapshot = await this.get();
      saveOutcome ??= countOutcomes([shop.createInstance().createProduct(seller, { sku: 'P-0' })]);
      await Promise.race([saveOutcome, sleep(SAVE_TIMEOUT_MS)]);
      return snapshot;
    };
    return { get };
  });
  await importFile(generatePriceList(1));
  await saveOutcome;
  assert.equal((await listProducts()).length, 1);
});

test('a later batch updates a listing that was saved during the import', async (t) => {
  const { shop, seller, importFile } = await createImportScenario();
  // The transactions are the rate limit, the first batch and the second batch.
  t.mock.method(shop.db, 'runTransaction').mock.mockImplementationOnce(async (work) => {
    await shop.createInstance().createProduct(seller, { sku: 'P-250' });
    return shop.db.runTransaction(work);
  }, 2);
  assertFields(await importFile(generatePriceList(251)), { created: 250, updated: 1 });
});

test('importing again after an interruption creates only the missing listings', async (t) => {
  const { shop, importFile } = await createImportScenario();
  // The transactions are the rate limit, the first batch and the second batch.
  t.mock
    .method(shop.db, 'runTransaction')
    .mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost.')), 2);
  await assert.rejects(importFile(generatePriceList(260)), /Connection lost/);

  assertFields(await importFile(generatePriceList(260)), { created: 10, unchanged: 250 });
});

test('an import records its progress under its requestId', async () => {
  const { shop, seller, importFile } = await createImportScenario();
  await importFile(generatePriceList(3), { requestId: 'first' });
  assertFields(await shop.getDocument(`listingImports/${seller.storeId}`), {
    requestId: 'first',
    processedCount: 3,
    totalCount: 3,
  });
});

test('an import past the hourly limit is refused', async () => {
  const { shop, importFile } = await createImportScenario();
  await importFile(generatePriceList(1));
  for (const { id } of await shop.listDocuments('rateLimits')) {
    await shop.db.doc(`rateLimits/${id}`).update({ useCount: MAX_IMPORTS_PER_HOUR });
  }
  await assertRefused(importFile(generatePriceList(1)), 'rateLimited');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { createImportScenario, listProblems } from '../support/importScenario.js';
import { generatePriceList } from '../support/priceLists.js';

const VARIANTS = [
  { name: 'M', stock: 10 },
  { name: 'L', stock: 20 },
];
const UPDATE_STOCK = { updateStock: true };

function getStockByVariant({ variants }) {
  return Object.fromEntries(variants.map(({ name, stock }) => [name, stock]));
}

test('existing stock is kept by default, and the report counts it', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  await createProduct({ sku: 'A1', stock: 100 });
  assertFields(await importFile('SKU,Stock\nA1,40'), { updated: 0, keptStockCount: 1 });
  assert.equal((await listProducts())[0].stock, 100);
});

test('updateStock replaces existing stock', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  await createProduct({ sku: 'A1', stock: 100 });
  await importFile('SKU,Stock\nA1,0', UPDATE_STOCK);
  assert.equal((await listProducts())[0].stock, 0);
});

test('stock below what is held is reported', async () => {
  const { shop, createProduct, importFile } = await createImportScenario();
  const { id } = await createProduct({ sku: 'A1' });
  await shop.placeOrder(await shop.createShopper(), { lines: [{ productId: id, qty: 5 }] });
  assert.deepEqual(listProblems(await importFile('SKU,Stock\nA1,4', UPDATE_STOCK)), [
    [2, 'importStockBelowHeld'],
  ]);
});

test('variants are updated and added by name, and those left out stay', async () => {
  const { createProduct, importFile, listProducts } = await createImportScenario();
  await createProduct({ sku: 'A1', variants: VARIANTS });
  await importFile('SKU,Variant,Stock\nA1,m,7\nA1,XL,3', UPDATE_STOCK);

  const [product] = await listProducts();
  assert.deepEqual(getStockByVariant(product), { M: 7, L: 20, XL: 3 });
  assert.equal(product.stock, 30);
});

test('one stock figure for a listing with variants is reported', async () => {
  const { createProduct, importFile } = await createImportScenario();
  await createProduct({ sku: 'A1', variants: VARIANTS });
  assert.deepEqual(listProblems(await importFile('SKU,Stock\nA1,4', UPDATE_STOCK)), [
    [2, 'importStockNeedsVariant'],
  ]);
});

test('without updateStock, the first variants must add up to the existing stock', async () => {
  const { createProduct, importFile } = await createImportScenario();
  await createProduct({ sku: 'A1', stock: 100 });
  assert.deepEqual(listProblems(await importFile('SKU,Variant,Stock\nA1,M,7')), [
    [2, 'variantStockMismatch'],
  ]);
});

/** Imports a stock of 40 for a product that has 100, and orders 3 of it just before its batch. */
async function importDuringOrder(t, { paymentMethod, updateStock }) {
  const { shop, createProduct, importFile } = await createImportScenario();
  const { id } = await createProduct({ sku: 'P-250', stock: 100 });
  const buyer = await shop.createShopper();
  // The transactions are the rate limit, the first batch and the second batch.
  t.mock.method(shop.db, 'runTransaction').mock.mockImplementationOnce(async (work) => {
    await shop.placeOrder(buyer, { lines: [{ productId: id, qty: 3 }], paymentMethod });
    return shop.db.runTransaction(work);
  }, 2);
  const report = await importFile(generatePriceList(251), { updateStock });
  return { report, product: await shop.getDocument(`products/${id}`) };
}

test('a hold placed during an import is kept', async (t) => {
  const { product } = await importDuringOrder(t, { paymentMethod: 'mobile', updateStock: true });
  assertFields(product, { stock: 40, reserved: 3 });
});

test("units sold during an import are not restored by the file's stock", async (t) => {
  const { report, product } = await importDuringOrder(t, {
    paymentMethod: 'cod',
    updateStock: true,
  });
  assert.deepEqual(listProblems(report), [[252, 'importSoldMeanwhile']]);
  assertFields(product, { stock: 97, soldCount: 3 });
});

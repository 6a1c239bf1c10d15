import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@fyeka/domain/time';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createImportScenario } from '../support/importScenario.js';

const FORMULA_TITLE = '=1+1 offer plates';

const decodeFile = ({ base64 }) => Buffer.from(base64, 'base64');
const parseCsv = (file) =>
  Papa.parse(decodeFile(file).toString(), { header: true, skipEmptyLines: true }).data;

const LISTINGS = [
  { title: FORMULA_TITLE, sku: '00731', description: '- Two lines,\r\n"quoted" & <b>' },
  { title: "'=already escaped", sku: '-' },
  {
    title: 'Same title',
    unit: 'carton',
    wholesaleOnly: true,
    wholesaleTiers: [{ minQty: 5, unitPrice: 4000 }],
  },
  {
    title: 'Same title',
    variants: [
      { name: '+2', stock: 3 },
      { name: '42', stock: 0 },
    ],
  },
  { title: 'Total', sku: '1E+5' },
];

for (const [format, language] of [
  ['csv', 'en'],
  ['xlsx', 'sw'],
]) {
  test(`a ${format} export in "${language}" imports back unchanged`, async () => {
    const { shop, seller, createProduct, importFile } = await createImportScenario();
    await shop.db.doc(`profiles/${seller.id}`).update({ language });
    for (const listing of LISTINGS) await createProduct(listing);

    const file = await shop.call(seller, 'exportListings', { format });
    const report = await importFile(decodeFile(file), {
      fileName: file.fileName,
      updateStock: true,
    });
    assertFields(report, { problems: [], updates: [], created: 0, unchanged: LISTINGS.length });
    assert.deepEqual(report.layout.ignoredColumns, []);
  });

  test(`the template in "${language}" imports without problems`, async () => {
    const { shop, seller, importFile } = await createImportScenario();
    await shop.db.doc(`profiles/${seller.id}`).update({ language });
    const file = await shop.call(seller, 'getImportTemplate');
    assertFields(await importFile(decodeFile(file), { fileName: file.fileName }), {
      created: 2,
      problems: [],
    });
  });
}

test('a title that starts like a formula is a text cell in a workbook', async () => {
  const { shop, seller, createProduct } = await createImportScenario();
  await createProduct({ title: FORMULA_TITLE });
  const bytes = decodeFile(await shop.call(seller, 'exportListings', { format: 'xlsx' }));

  assert.equal((await readSheet(bytes))[1][1], FORMULA_TITLE);
  assert.doesNotMatch(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']), /<f>/);
});

test('an export larger than an import continues in a second file', async () => {
  const { shop, seller, importFile } = await createImportScenario();
  const buildRows = (title) => Array.from({ length: 50 }, (_, size) => `${title},${size},5000`);
  const importTitles = (titles) =>
    importFile(['Title,Variant,Price', ...titles.flatMap(buildRows)].join('\n'), {
      categoryId: 'fashion',
    });
  await importTitles(Array.from({ length: 200 }, (_, index) => `Shoe ${index}`));
  await importTitles(['Sandal']);

  const firstFile = await shop.call(seller, 'exportListings', { format: 'csv' });
  const secondFile = await shop.call(seller, 'exportListings', {
    format: 'csv',
    cursor: firstFile.cursor,
  });
  assertFields(secondFile, { rowCount: 50, cursor: null });
  assert.equal(
    new Set([firstFile, secondFile].flatMap(parseCsv).map((row) => row.Title)).size,
    201,
  );
});

async function createOrderScenario() {
  const { shop, seller, createProduct } = await createImportScenario();
  const products = [
    await createProduct({ title: FORMULA_TITLE }),
    await shop.createProduct(await shop.createSeller()),
  ];
  const lines = products.map(({ id }) => ({ productId: id, qty: 2 }));
  await shop.createConfirmedOrder(await shop.createShopper({ name: '@Neema' }), { lines });
  return { shop, seller };
}

test("an order export has the seller's own lines and amounts only", async () => {
  const { shop, seller } = await createOrderScenario();
  const rows = parseCsv(await shop.call(seller, 'exportOrders', { format: 'csv' }));
  assert.equal(rows.length, 1);
  assertFields(rows[0], {
    'Quantity ordered': '2',
    'Your sale with delivery': '13000',
    'Fyeka fee': '500',
  });
});

test('text that starts like a formula is escaped in a CSV', async () => {
  const { shop, seller } = await createOrderScenario();
  const [row] = parseCsv(await shop.call(seller, 'exportOrders', { format: 'csv' }));
  assertFields(row, { Title: `'${FORMULA_TITLE}`, Customer: "'@Neema" });
});

test('an order export leaves out orders before its period', async () => {
  const { shop, seller } = await createOrderScenario();
  shop.clock.advanceTime(7 * DAY_MS);
  await assertRefused(shop.call(seller, 'exportOrders', { dayCount: 7 }), 'exportNoOrders');
});

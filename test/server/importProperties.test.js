import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatNumber } from '@fyeka/domain/money';
import fc from 'fast-check';
import Papa from 'papaparse';
import { assertFields } from '../support/assertions.js';
import { createImportScenario } from '../support/importScenario.js';
import { createTestShop } from '../support/shop.js';

const SEED = 731;
const HEADINGS = ['SKU', 'Title', 'Price', 'Stock'];
const OPTIONS = { categoryId: 'baby', updateStock: true };

const textArbitrary = fc.string({ unit: fc.constantFrom(...'aé5 ,;|"\'=\t\n'), maxLength: 10 });
const productArbitrary = fc.record({
  title: textArbitrary.map((text) => `Pot ${text}`.replace(/\s+/g, ' ').trim()),
  retailPrice: fc.integer({ min: 1, max: 5_000_000 }),
  stock: fc.nat(5000),
});
const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});
const priceFormatArbitrary = fc.constantFrom(
  String,
  formatNumber,
  (price) => `TSh ${formatNumber(price)}/=`,
  (price) => formatNumber(price).replaceAll(',', '.'),
  (price) => `${formatNumber(price).replaceAll(',', ' ')}.00`,
);

test('any valid list, in any dialect, is stored as written and imports again unchanged', async () => {
  const shop = createTestShop();
  const productsArbitrary = fc.array(productArbitrary, { minLength: 1, maxLength: 6 });

  async function checkImport(products, dialect, formatPrice) {
    const { importFile, listProducts } = await createImportScenario(shop);
    const rows = products.map(({ title, retailPrice, stock }, index) => [
      `00${index}`,
      title,
      formatPrice(retailPrice),
      stock,
    ]);
    const csv = Papa.unparse([HEADINGS, ...rows], dialect);

    assertFields(await importFile(csv, OPTIONS), { problems: [], created: products.length });
    for (const product of await listProducts())
      assertFields(product, { ...products[Number(product.sku)] });
    assertFields(await importFile(csv, OPTIONS), { unchanged: products.length });
  }

  await fc.assert(
    fc.asyncProperty(productsArbitrary, dialectArbitrary, priceFormatArbitrary, checkImport),
    { seed: SEED, numRuns: 15 },
  );
});

test('every row of any list is either imported or reported', async () => {
  const { importFile } = await createImportScenario();
  const cellArbitrary = fc.oneof(textArbitrary, fc.integer({ min: -2, max: 9 }).map(String));
  const rowArbitrary = fc
    .array(cellArbitrary, { minLength: 2, maxLength: 5 })
    .filter((cells) => cells.join('').trim() !== '');

  async function checkRowsAreAccountedFor(rows, dialect) {
    const report = await importFile(Papa.unparse([HEADINGS, ...rows], dialect), {
      ...OPTIONS,
      dryRun: true,
    });
    const problemRows = new Set(report.problems.map(({ row }) => row));
    const reportedRows = [...problemRows, ...report.creations.map(({ row }) => row)];
    assert.deepEqual(
      reportedRows.toSorted((first, second) => first - second),
      rows.map((_, index) => index + 2),
    );
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(rowArbitrary, { minLength: 1 }),
      dialectArbitrary,
      checkRowsAreAccountedFor,
    ),
    { seed: SEED, numRuns: 60 },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createImportScenario, listProblems } from '../support/importScenario.js';
import { generatePriceList, readPriceList } from '../support/priceLists.js';
import { buildWorkbook, replaceSheetXml, setDeclaredSheetSize } from '../support/workbooks.js';

const SAMPLE_LISTINGS = [
  ['DP-M', 'Bébé diapers, size M', 'baby', 'carton', 1_150_000, [[3, 1_090_000]], 15],
  ['LT-400', 'Coconut body lotion 400 ml', 'health-beauty', 'piece', 5000, [[10, 4000]], 640],
  ['00731', 'Kitenge wax 6 yards', 'fashion', 'piece', 28_000, [[6, 24_500]], 120],
  ['TV-32', 'LED television 32"', 'electronics', 'piece', 298_000, [], 9],
  ['SF-005', 'Sufuria, 5L', 'kitchen-dining', 'piece', 25_000, [[12, 21_000]], 40],
];
const CLEAN_CSV = readPriceList('clean.csv').toString();
const SWAHILI_CSV = readPriceList('typed-in-swahili.csv').toString();
const WORKBOOK = readPriceList('workbook.xlsx');
const XLSX = { fileName: 'list.xlsx' };

const previewScenario = await createImportScenario();
const previewFile = (content, options) =>
  previewScenario.importFile(content, { dryRun: true, ...options });
const previewRows = (rows, options) =>
  previewFile(rows.join('\n'), { categoryId: 'baby', ...options });
const previewSheets = async (rowsBySheet, options) =>
  previewFile(await buildWorkbook(rowsBySheet), { ...XLSX, categoryId: 'baby', ...options });

function summarizeProduct({ sku, title, categoryId, unit, retailPrice, wholesaleTiers, stock }) {
  const tiers = wholesaleTiers.map(({ minQty, unitPrice }) => [minQty, unitPrice]);
  return [sku, title, categoryId, unit, retailPrice, tiers, stock];
}

const EQUIVALENT_FILES = {
  'clean.csv': CLEAN_CSV,
  'typed-in-swahili.csv': SWAHILI_CSV,
  'workbook.xlsx': WORKBOOK,
  'tabs.txt': SWAHILI_CSV.replaceAll(';', '\t'),
  'pipes.csv': SWAHILI_CSV.replaceAll(';', '|'),
  'carriage-returns.csv': CLEAN_CSV.replaceAll('\n', '\r'),
  'mixed-line-ends.csv': CLEAN_CSV.replace('\n', '\r\n'),
  'UPPER-CASE-HEADINGS.CSV': CLEAN_CSV.replace(/.*/, (header) => header.toUpperCase()),
  'empty-rows.csv': CLEAN_CSV.replaceAll('\n', '\n\n,,,\n'),
  'title-rows.csv': `Bidhaa\nPrices, January; all in TSh\n\n${CLEAN_CSV}`,
  'repeated-header.csv': CLEAN_CSV + CLEAN_CSV.split('\n')[0],
  'declared-delimiter.csv': `sep=,\n${CLEAN_CSV}`,
  'decomposed-accents.csv': CLEAN_CSV.normalize('NFD'),
};

for (const [fileName, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`${fileName} imports to the five sample listings`, async () => {
    const { importFile, listProducts } = await createImportScenario(previewScenario.shop);
    assertFields(await importFile(content, { fileName }), { created: 5, problems: [] });
    assert.deepEqual((await listProducts()).map(summarizeProduct), SAMPLE_LISTINGS);
  });
}

test('with-problems.csv imports rows 2 and 8, and reports the others by cause', async () => {
  const { importFile, listProducts } = await createImportScenario();
  const report = await importFile(readPriceList('with-problems.csv'));

  assert.deepEqual(listProblems(report), [
    [3, 'moneyRange'],
    [4, 'tierPriceTooHigh'],
    [5, 'required'],
    [6, 'quantityNegative'],
    [7, 'importSkuRepeated'],
  ]);
  const titles = (await listProducts()).map(({ title }) => title);
  assert.deepEqual(titles, ['=1+1 offer plates', 'Thermos flask 2L']);
});

test('case "Spreadsheet marks": a byte-order mark and quoted commas give one product', async () => {
  const { creations } = await previewRows(['\uFEFFTitle,Price,Stock', '"Sufuria, 5L","25,000",40']);
  assertFields(creations[0], { title: 'Sufuria, 5L', retailPrice: 25_000, stock: 40 });
});

test('a problem has the row number that the spreadsheet shows', async () => {
  const rows = [
    'Price list',
    '',
    'Title,Description,Price',
    'Pot,"Two\nlines",5000',
    '',
    'Pan,,free',
  ];
  assert.deepEqual(listProblems(await previewRows(rows)), [[6, 'moneyInvalid']]);
});

const ROW_PROBLEMS = [
  ['A1,Pot,25,000,pcs', 'importExtraCells'],
  ['A1,Pot,25,000,', 'importExtraCells'],
  ['6.00123E+12,Pot,5000,pcs', 'importSkuRounded'],
  ['A1,Pot,5000,bucket', 'importUnitUnknown'],
  ['A1,#REF!,5000,pcs', 'importFormulaError'],
  ['A1,Pot,$12,pcs', 'moneyCurrency'],
  [',TOTAL,1500000,', 'importTotalRow'],
];

for (const [row, reason] of ROW_PROBLEMS) {
  test(`the row ${row} is reported as ${reason}`, async () => {
    assert.deepEqual(listProblems(await previewRows(['SKU,Title,Price,Unit', row])), [[2, reason]]);
  });
}

test('an unrecognised column is reported as ignored', async () => {
  const { layout } = await previewRows(['Title,Price (USD),Price (TZS)', 'Pot,2,5000']);
  assert.deepEqual(layout.ignoredColumns, ['Price (USD)']);
});

test('neither of two columns with the same heading is chosen', async () => {
  const { layout } = await previewRows(['Title,Price,Price', 'Pot,4000,5000']);
  assert.deepEqual(layout.ignoredColumns, ['Price (B)', 'Price (C)']);
});

test('a requested column replaces a recognised one', async () => {
  const columns = { title: 'Kitu', retailPrice: 'Mpya' };
  const { creations } = await previewRows(['Kitu,Bei,Mpya', 'Pot,4000,5000'], { columns });
  assertFields(creations[0], { title: 'Pot', retailPrice: 5000 });
});

test('rows pasted without a header keep their first product', async () => {
  const columns = { title: '(A)', retailPrice: '(B)' };
  const report = await previewRows(['Pot\t25,000', 'Pan\t15,000'], { columns });
  assertFields(report, { created: 2, problems: [] });
});

const TWO_SHEETS = {
  Kitchen: [
    ['Title', 'Price'],
    ['Pot', 5000],
  ],
  Baby: [
    ['Title', 'Price'],
    ['Bib', 2000],
  ],
};

test('a second sheet is reported as ignored', async () => {
  const { layout } = await previewSheets(TWO_SHEETS);
  assertFields(layout, { sheetName: 'Kitchen', ignoredSheets: ['Baby'] });
});

test('sheetName selects the sheet', async () => {
  const { creations } = await previewSheets(TWO_SHEETS, { sheetName: 'Baby' });
  assert.equal(creations[0].title, 'Bib');
});

test('the number cell 1.234 is a fraction, not 1,234', async () => {
  const report = await previewSheets({
    List: [
      ['Title', 'Price'],
      ['Pot', 1.234],
    ],
  });
  assert.deepEqual(listProblems(report), [[2, 'moneyFraction']]);
});

test("a formula's floating-point error is not a fraction", async () => {
  const { creations } = await previewSheets({
    List: [
      ['Title', 'Price'],
      ['Pot', 3000 * 1.1],
    ],
  });
  assert.equal(creations[0].retailPrice, 3300);
});

test('a number cell that is shown as 00731 keeps its zeros', async () => {
  const skuCell = { value: 731, type: Number, format: '00000' };
  const { creations } = await previewSheets({
    List: [
      ['SKU', 'Title', 'Price'],
      [skuCell, 'Pot', 5000],
    ],
  });
  assert.equal(creations[0].sku, '00731');
});

test('a title that is wrapped in its cell becomes one line', async () => {
  const { creations } = await previewRows(['Title,Price', '"Steel pot \n5L",5000']);
  assert.equal(creations[0].title, 'Steel pot 5L');
});

test('an SKU that became a date is reported', async () => {
  const report = await previewSheets({
    List: [
      ['SKU', 'Title', 'Price'],
      [new Date('2026-03-01'), 'Pot', 5000],
    ],
  });
  assert.deepEqual(listProblems(report), [[2, 'importCellIsDate']]);
});

const FORMULA_CELLS = {
  failed: '<c r="G4" t="e"><f>1/0</f><v>#DIV/0!</v></c>',
  uncalculated: '<c r="G4"><f>E4-4000</f></c>',
};

for (const [state, cellXml] of Object.entries(FORMULA_CELLS)) {
  test(`a formula that is ${state} is reported, not read as empty`, async () => {
    const workbook = replaceSheetXml(WORKBOOK, /<c r="G4".*?<\/c>/, cellXml);
    assert.deepEqual(listProblems(await previewFile(workbook, XLSX)), [[4, 'importFormulaError']]);
  });
}

const DISTANT_ROW = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
const FILE_REFUSALS = [
  ['windows-1252.csv', () => Buffer.from(CLEAN_CSV, 'latin1'), 'importEncoding'],
  ['utf-16.txt', () => Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'importEncoding'],
  ['unclosed-quote.csv', () => 'Title,Price\n"Pot,5000\nPan,4000', 'importQuotes', { row: 2 }],
  ['header-only.csv', () => 'Title,Price\n', 'importEmpty'],
  ['unknown-headings.csv', () => 'Kitu,Pesa\nPot,5000', 'importTitleColumnMissing'],
  ['old-excel.xls', () => WORKBOOK, 'importFileType', { extension: '.xls' }],
  ['truncated.xlsx', () => WORKBOOK.subarray(0, 2000), 'importWorkbookUnreadable'],
  ['10001-rows.csv', () => generatePriceList(10_001), 'importTooManyRows', { limit: 10_000 }],
  ['over-5-mb.csv', () => Buffer.alloc(5 * 2 ** 20 + 1), 'importFileTooLarge', { maxMegabytes: 5 }],
  [
    'over-40-mb-unpacked.xlsx',
    () => replaceSheetXml(WORKBOOK, /$/, ' '.repeat(40 * 2 ** 20)),
    'importUnpackedTooLarge',
  ],
  [
    'understated-size.xlsx',
    () => setDeclaredSheetSize(replaceSheetXml(WORKBOOK, /$/, ' '.repeat(2 ** 20)), 100_000),
    'importWorkbookUnreadable',
  ],
  [
    'distant-cell.xlsx',
    () => replaceSheetXml(WORKBOOK, '</sheetData>', DISTANT_ROW),
    'importSheetTooLarge',
  ],
];

for (const [fileName, buildContent, reason, expectedValues] of FILE_REFUSALS) {
  test(`${fileName} is refused with ${reason}`, async () => {
    await assertRefused(previewFile(buildContent(), { fileName }), reason, expectedValues);
  });
}

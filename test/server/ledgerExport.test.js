import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getEndOfDate, getLocalDate } from '@fyeka/domain/time';
import Papa from 'papaparse';
import { formatCsvRows } from '../../functions/core/csv.js';
import { assertRefused } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

const parseRows = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

async function createFixture() {
  const shop = createTestShop();
  const scenario = await createMoneyScenario(shop);
  const date = getLocalDate(shop.clock.getTime());
  const exportPage = (fields) =>
    shop.call(scenario.operator, 'exportLedger', { fromDate: date, toDate: date, ...fields });
  return { shop, ...scenario, date, exportPage };
}

test('each leg is a row with a debit or a credit', async () => {
  const { shop, buyer, createLines, exportPage } = await createFixture();
  await shop.createConfirmedOrder(buyer, { lines: await createLines([10_000]) });
  const rows = parseRows((await exportPage()).csv);
  assert.deepEqual(
    rows.map((row) => [row.Kind, row.Account, row.Debit, row.Credit]),
    [
      ['payment', 'cash', '13000', ''],
      ['payment', 'order', '', '13000'],
    ],
  );
});

test('the range ends with the last millisecond of its last day', async () => {
  const { shop, buyer, date, createLines, exportPage } = await createFixture();
  const lines = await createLines([10_000]);
  shop.clock.advanceTime(getEndOfDate(date) - 1 - shop.clock.getTime());
  await shop.createConfirmedOrder(buyer, { lines });
  shop.clock.advanceTime(1);
  await shop.createConfirmedOrder(buyer, { lines });
  assert.deepEqual(
    parseRows((await exportPage()).csv).map((row) => row.Time),
    ['23:59', '23:59'],
  );
});

test('pages concatenate to one file with every entry', async () => {
  const { shop, exportPage } = await createFixture();
  const entry = {
    kind: 'payment',
    legs: [{ account: 'cash', amount: 1 }],
    createdAt: shop.clock.getTime(),
  };
  const batch = shop.db.batch();
  for (let index = 0; index < 1001; index += 1)
    batch.set(shop.db.doc(`ledger/entry${index}`), entry);
  await batch.commit();

  const firstPage = await exportPage();
  const lastPage = await exportPage({ cursor: firstPage.cursor });
  assert.equal(parseRows(firstPage.csv + lastPage.csv).length, 1001);
});

test('a reversed range is refused', async () => {
  const { exportPage } = await createFixture();
  await assertRefused(exportPage({ toDate: '2020-01-01' }), 'dateRangeReversed');
});

test('a range of 367 days is refused', async () => {
  const { shop, exportPage } = await createFixture();
  const toDate = getLocalDate(shop.clock.getTime() + 366 * DAY_MS);
  await assertRefused(exportPage({ toDate }), 'dateRangeTooLong', { maxDays: 366 });
});

test('a text cell that starts like a formula stays text', async () => {
  const csv = await formatCsvRows([['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nB']]);
  assert.equal(csv, `"'=1+1","'+1","'-1","'@SUM(A1)","'=A1\nB"\r\n`);
});

test('a negative number stays a number', async () => {
  assert.equal(await formatCsvRows([[-5000]]), '-5000\r\n');
});

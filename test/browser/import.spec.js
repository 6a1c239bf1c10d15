import { readFile } from 'node:fs/promises';
import { readPriceList } from '../support/priceLists.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function chooseFile(page, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('an import names each problem by row, and saves the good rows', async ({ shop, openApp }) => {
  const page = await openApp(await shop.createSeller(), '/seller/listings');
  await getButton(page, 'Import listings').click();
  await chooseFile(page, 'with-problems.csv', readPriceList('with-problems.csv'));

  await expect(page.getByText(/^Row \d ·/)).toHaveText([
    'Row 3 · Retail price: 5000-6000',
    'Row 4 · Tier 1 price: 9500',
    'Row 5 · Title',
    'Row 6 · Stock: -2',
    'Row 7 · SKU: A1',
  ]);
  await expect(page.getByText('Enter one amount, not a range.')).toBeVisible();
  expect(await shop.listDocuments('products')).toEqual([]);

  await getButton(page, 'Import 2 listings').click();
  await getButton(page, 'View listings').click();
  await expect(page.getByText('Thermos flask 2L')).toBeVisible();
  await expect(page.getByText('=1+1 offer plates')).toBeVisible();
});

test('pasted rows import with a column and a category chosen by hand', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(await shop.createSeller(), '/seller/import');
  await page.getByRole('textbox', { name: 'Or paste rows' }).fill('Kitu\tBei\nBébé bib\t15,000');
  await getButton(page, 'Check pasted rows').click();

  await getButton(page, 'Match columns').click();
  await getButton(page, 'Kitu').click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await getButton(page, 'Use these columns').click();
  await getButton(page, 'Category for this file').click();
  await page.getByRole('radio', { name: 'Baby' }).click();
  await getButton(page, 'Import 1 listing').click();

  await expect(page.getByText('1 listing saved')).toBeVisible();
  expect(await shop.listDocuments('products')).toMatchObject([
    { title: 'Bébé bib', retailPrice: 15_000, categoryId: 'baby' },
  ]);
});

test('a downloaded export has nothing to import', async ({ shop, openApp }) => {
  const seller = await shop.createSeller();
  await shop.createProduct(seller);
  const page = await openApp(seller, '/seller/listings');
  await getButton(page, 'Export').click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export listings').click();
  const download = await pendingDownload;

  await getButton(page, 'Back').click();
  await getButton(page, 'Import listings').click();
  await chooseFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  await expect(page.getByText('Rows to fix')).toBeHidden();
});

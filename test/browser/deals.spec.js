import {
  DAY_MS,
  getEndOfDate,
  getLocalDate,
  MINUTE_MS,
  parseLocalDateTime,
} from '@fyeka/domain/time';
import { expect, test } from './support/fixtures.js';

async function setClocks(shop, page, timestamp) {
  await shop.moveClock(timestamp - shop.clock.getTime());
  await page.clock.setSystemTime(timestamp);
}

test('the operator limits a sale above a tier, schedules it and stops it', async ({
  shop,
  openApp,
}) => {
  const product = await shop.createProduct(await shop.createSeller(), {
    wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }],
  });
  const saleDate = getLocalDate(shop.clock.getTime() + 2 * DAY_MS);
  const page = await openApp(await shop.createOperator(), '/admin/deals');

  await page.getByRole('button', { name: 'New flash sale' }).click();
  await page.getByRole('button', { name: /^Product/ }).click();
  await page.getByText(product.title).click();
  await page.getByLabel('Sale price').fill('4,500');
  await page.getByLabel('Units on sale').fill('100');
  await page.getByLabel('Limit per buyer').clear();
  await page.getByRole('button', { name: 'Limit to 9' }).click();
  await expect(page.getByText('TSh 50,000')).toBeVisible();
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByLabel('First day').fill(saleDate);
  await page.getByLabel('Start time').selectOption('10:00');
  await page.getByLabel('End time').selectOption('14:00');
  await page.getByRole('button', { name: 'Save flash sale' }).click();

  await expect(page.getByText('TSh 4,500 · 9 per buyer')).toBeVisible();
  expect(await shop.listDocuments('flashSales')).toMatchObject([
    {
      startAt: parseLocalDateTime(saleDate, '10:00'),
      endAt: parseLocalDateTime(saleDate, '14:00'),
    },
  ]);

  await page.getByRole('button', { name: `Stop: ${product.title}` }).click();
  await page.getByRole('button', { name: 'Stop deal' }).click();
  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
});

test('the operator creates a voucher that includes its last day', async ({ shop, openApp }) => {
  const lastDate = getLocalDate(shop.clock.getTime() + 7 * DAY_MS);
  const page = await openApp(await shop.createOperator(), '/admin/deal/voucher');

  await page.getByRole('textbox', { name: 'Code' }).fill('leo 5000');
  await page.getByLabel('Discount').fill('5k');
  await page.getByLabel('Total uses').fill('40');
  await page.getByLabel('Until').fill(lastDate);
  await expect(page.getByText('TSh 200,000')).toBeVisible();
  await page.getByRole('button', { name: 'Save voucher' }).click();

  await expect(page.getByText('0 of 40 used')).toBeVisible();
  expect(await shop.listDocuments('vouchers')).toMatchObject([
    { code: 'LEO5000', value: 5000, endAt: getEndOfDate(lastDate) },
  ]);
});

test('a sale starts and ends on Deals without a refresh', async ({ shop, openApp }) => {
  const product = await shop.createProduct(await shop.createSeller());
  const startAt = shop.clock.getTime() + 10 * MINUTE_MS;
  const { endAt } = await shop.createFlashSale(product, { startAt });
  const page = await openApp(null, '/deals');
  await expect(page.getByText('Coming up')).toBeVisible();

  await setClocks(shop, page, startAt + MINUTE_MS);
  await expect(page.getByRole('button', { name: 'Get this deal' })).toBeVisible();
  await expect(page.getByText('Coming up')).toBeHidden();

  await setClocks(shop, page, endAt + MINUTE_MS);
  await expect(page.getByText('No flash sale right now')).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import { formatCode } from '@fyeka/domain/text';
import { getButton, getInput } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const BANK_ACCOUNT = {
  bankName: 'Ruvu Bank',
  accountName: 'Fyeka Limited',
  accountNumber: '0150000123456',
};

async function createLines(shop, sellerOptions) {
  const product = await shop.createProduct(await shop.createSeller(sellerOptions));
  return [{ productId: product.id, qty: 1 }];
}

async function readDownload(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('an operator corrects and saves the platform fee, and Activity shows it', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(await shop.createOperator(), '/admin/settings');
  await getButton(page, 'Platform fee').click();
  await getInput(page, 'Platform fee').fill('3');
  await getButton(page, 'Save').click();
  await expect(page.getByText('The fee must be above the 3% commission')).toBeVisible();

  await getInput(page, 'Platform fee').fill('7');
  await getButton(page, 'Save').click();
  await expect(page.getByText('7% of the goods sold')).toBeVisible();

  await getButton(page, 'Activity').click();
  await expect(page.getByText(/Platform fee: 7%\s+Amani Kileo/)).toBeVisible();
});

test('an operator finds a cancelled order by phone and records its late transfer', async ({
  shop,
  openApp,
}) => {
  await shop.setSettings({ bankAccount: BANK_ACCOUNT });
  const buyer = await shop.createShopper({ contact: '0754000101' });
  const order = await shop.placeOrder(buyer, {
    lines: await createLines(shop),
    paymentMethod: 'bank',
  });
  await shop.call(buyer, 'cancelOrder', { orderId: order.id });

  const page = await openApp(await shop.createOperator(), '/admin/orders');
  await expect(page.getByText('Recent orders')).toBeVisible();
  await page.getByRole('searchbox').fill('+255 754-000 101');
  await expect(page.getByText('Recent orders')).toBeHidden();
  await getButton(page, formatCode(order.number)).click();

  await getButton(page, 'Record a late transfer').click();
  await getInput(page, 'Amount received').fill('8,000');
  await getInput(page, "Bank's reference").fill('FT270088');
  await getButton(page, 'Record as a refund due').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Refund due: TSh 8,000')).toBeVisible();
});

test("an operator blocks a seller and cancels the store's open parcel", async ({
  shop,
  openApp,
}) => {
  const lines = await createLines(shop, { contact: 'asha@example.com' });
  const order = await shop.createConfirmedOrder(await shop.createShopper(), { lines });
  const page = await openApp(await shop.createOperator(), '/admin/accounts');
  await page.getByRole('searchbox').fill('Asha@Example.com ');
  await getButton(page, 'Block account').click();
  await getButton(page.getByRole('dialog'), 'Block account').click();
  await getButton(page, formatCode(order.number)).click();

  await getButton(page, 'Cancel parcel').click();
  await page.getByRole('dialog').getByText("Can't deliver to the address").click();
  await getButton(page.getByRole('dialog'), 'Cancel this parcel').click();
  await expect(page.getByText('Refund due: TSh 8,000')).toBeVisible();
});

test("an operator downloads this month's ledger", async ({ shop, openApp }) => {
  await shop.createConfirmedOrder(await shop.createShopper(), { lines: await createLines(shop) });
  const page = await openApp(await shop.createOperator(), '/admin/ledger');
  expect(await readDownload(page, 'Export as CSV')).toContain(',cash,,8000,');
});

test('a shopper exports their data and deletes their account', async ({ shop, openApp }) => {
  const shopper = await shop.createShopper();
  const page = await openApp(shopper, '/account');
  const accountData = JSON.parse(await readDownload(page, 'Export my data'));
  expect(accountData.addresses).toMatchObject([{ street: '12 Uhuru Street' }]);

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(await shop.getDocument(`profiles/${shopper.id}`)).toBeNull();
});

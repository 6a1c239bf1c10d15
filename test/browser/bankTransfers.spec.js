import { formatCode } from '@fyeka/domain/text';
import { expect, test } from './support/fixtures.js';

const BANK_ACCOUNT = { bankName: 'Ruvu Bank', accountName: 'Fyeka', accountNumber: '0150000123' };

/** Creates a bank order of 23,000 that awaits its transfer. */
async function arrangeBankOrder(shop) {
  const [buyer, seller, operator] = await Promise.all([
    shop.createShopper(),
    shop.createSeller(),
    shop.createOperator(),
    shop.setSettings({ bankAccount: BANK_ACCOUNT }),
  ]);
  const product = await shop.createProduct(seller);
  const lines = [{ productId: product.id, qty: 4 }];
  return { buyer, operator, order: await shop.placeOrder(buyer, { lines, paymentMethod: 'bank' }) };
}

async function enterTransfer(page, amountText) {
  await page.getByRole('button', { name: 'Record transfer' }).click();
  await page.getByLabel('Amount received').fill(amountText);
  await page.getByLabel("Bank's reference").fill('FT27008XK2');
}

test('the operator confirms a bank transfer', async ({ shop, openApp }) => {
  const { operator, order } = await arrangeBankOrder(shop);
  const page = await openApp(operator, '/admin/queues');
  await page.getByRole('button', { name: /Bank transfers.*1/ }).click();
  await enterTransfer(page, '23,000/=');
  await page.getByRole('button', { name: 'Confirm payment' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await shop.getDocument(`orders/${order.id}`)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'paid',
  });
  await page.goBack();
  await expect(page.getByRole('button', { name: /Bank transfers.*0/ })).toBeVisible();
});

test('a transfer for a cancelled order is found by reference and becomes a refund', async ({
  shop,
  openApp,
}) => {
  const { buyer, operator, order } = await arrangeBankOrder(shop);
  await shop.call(buyer, 'cancelOrder', { orderId: order.id });
  const page = await openApp(operator, '/admin/queue/transfers');
  await page.getByRole('searchbox').fill(formatCode(order.number).toLowerCase());
  await enterTransfer(page, '23000');
  await page.getByRole('button', { name: 'Record as a refund due' }).click();

  await expect(page.getByText('TSh 23,000 is now in Refunds due')).toBeVisible();
  await expect(page.getByText('The order is already cancelled')).toBeVisible();
});

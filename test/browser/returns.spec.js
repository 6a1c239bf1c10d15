import { formatPhone } from '@fyeka/domain/phone';
import { DAY_MS } from '@fyeka/domain/time';
import { createReturnScenario } from '../support/returnScenario.js';
import { getExactButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function settleOldestRefund(page, amountText) {
  await getExactButton(page, 'Settle refund').first().click();
  await page.getByLabel('Receipt number').fill('QGH7K2LM90');
  await getExactButton(page, `Mark sent · ${amountText}`).click();
  await expect(page.getByText(amountText, { exact: true })).toHaveCount(0);
}

test('acceptance 9: the return button is hidden 8 days after delivery', async ({
  shop,
  openApp,
}) => {
  const { buyer, order } = await createReturnScenario(shop);
  const page = await openApp(buyer, `/orders/${order.id}`);
  await expect(getExactButton(page, 'Request a return')).toBeVisible();

  await shop.moveClock(8 * DAY_MS);
  await page.reload();
  await expect(page.getByText('The time to ask for a return ended')).toBeVisible();
  await expect(getExactButton(page, 'Request a return')).toBeHidden();
});

test('acceptance 10: a settled return shows refunded for all that was paid', async ({
  shop,
  openApp,
}) => {
  const { buyer, operator, order, parcelId, getPayment } = await createReturnScenario(shop);
  await shop.createReceivedReturn(parcelId);
  const [buyerPage, operatorPage] = await Promise.all([
    openApp(buyer, `/orders/${order.id}`),
    openApp(operator, '/admin/queues'),
  ]);

  await operatorPage.getByRole('button', { name: /Refunds due.*1/ }).click();
  await expect(operatorPage.getByRole('group', { name: buyer.name })).toContainText(
    formatPhone(buyer.phone),
  );
  await settleOldestRefund(operatorPage, 'TSh 83,000');

  await expect(buyerPage.getByText('Refunded TSh 83,000')).toBeVisible();
  expect(await getPayment()).toMatchObject({ status: 'refunded', refundedAmount: 83_000 });
});

test('an appealed cash return is refunded with an advance', async ({ shop, openApp }) => {
  const { buyer, operator, parcelId } = await createReturnScenario(shop, { paymentMethod: 'cod' });
  const { id } = await shop.rejectReturn(await shop.requestReturn(parcelId, { qty: 2 }));
  const buyerPage = await openApp(buyer, `/returns/${id}`);
  await expect(buyerPage.getByText('The seal is broken.')).toBeVisible();
  await getExactButton(buyerPage, 'Appeal to Fyeka').click();
  await buyerPage.getByLabel('Why do you disagree?').fill('It came unsealed.');
  await getExactButton(buyerPage, 'Send appeal').click();
  await expect(buyerPage.getByText('Fyeka is looking into it')).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/queue/disputes');
  await getExactButton(operatorPage, 'Decide').click();
  await expect(operatorPage.getByText('It came unsealed.')).toBeVisible();
  await getExactButton(operatorPage, 'Decide').click();
  await operatorPage.getByRole('radio', { name: 'Refund TSh 8,300 now' }).click();
  await getExactButton(operatorPage, 'Confirm decision').click();
  await getExactButton(operatorPage, 'Open').click();
  await getExactButton(operatorPage, 'Settle refund').click();
  await operatorPage.getByLabel('Receipt number').fill('QGH7K2LM90');
  await expect(getExactButton(operatorPage, 'Mark sent · TSh 8,300')).toBeDisabled();
  await operatorPage.getByRole('switch', { name: 'Fyeka advances TSh 8,300' }).click();
  await getExactButton(operatorPage, 'Mark sent · TSh 8,300').click();

  await expect(buyerPage.getByText('Refunded TSh 8,300')).toBeVisible();
});

test('an order from two stores goes from shipping to a part refund', async ({ shop, openApp }) => {
  const [buyer, operator, lotionSeller, headsetSeller] = await Promise.all([
    shop.createShopper(),
    shop.createOperator(),
    shop.createSeller(),
    shop.createSeller({ storeName: 'Twiga Tech' }),
  ]);
  const lotion = await shop.createProduct(lotionSeller, { retailPrice: 4000 });
  const headset = await shop.createProduct(headsetSeller, {
    title: 'Headset',
    retailPrice: 24_000,
  });
  const order = await shop.createConfirmedOrder(buyer, {
    lines: [
      { productId: lotion.id, qty: 20 },
      { productId: headset.id, qty: 1 },
    ],
  });
  const [buyerPage, sellerPage, headsetSellerPage] = await Promise.all([
    openApp(buyer, `/orders/${order.id}`),
    openApp(lotionSeller, `/seller/parcel/${order.parcelIds[0]}`),
    openApp(headsetSeller, `/seller/parcel/${order.parcelIds[1]}`),
  ]);

  await test.step('one store ships and the other cancels', async () => {
    await getExactButton(sellerPage, 'Mark shipped').click();
    await getExactButton(sellerPage, 'Confirm shipment').click();
    await getExactButton(headsetSellerPage, 'Cancel parcel').click();
    await headsetSellerPage.getByRole('radio', { name: 'Out of stock' }).click();
    await expect(headsetSellerPage.getByText('Fyeka will refund TSh 27,000')).toBeVisible();
    await getExactButton(headsetSellerPage, 'Cancel this parcel').click();
    await expect(buyerPage.getByText('Refund due: TSh 27,000')).toBeVisible();
  });

  await test.step('the buyer confirms the delivery and reviews it', async () => {
    await getExactButton(buyerPage, 'Confirm received').click();
    await getExactButton(buyerPage, 'Yes, I have it').click();
    await buyerPage.getByRole('button', { name: 'Write a review' }).click();
    await buyerPage.getByRole('radio', { name: /^4/ }).click();
    await buyerPage.getByLabel('Your review').fill('Good, but two bottles leaked.');
    await getExactButton(buyerPage, 'Post review').click();
    await expect(buyerPage.getByText('Reviewed')).toBeVisible();
  });

  await test.step('the buyer asks to return 2 of 20', async () => {
    await getExactButton(buyerPage, 'Request a return').click();
    await buyerPage.getByRole('textbox', { name: 'Quantity to return' }).fill('2');
    await buyerPage.getByRole('radio', { name: 'Arrived damaged' }).click();
    await getExactButton(buyerPage, 'Send request · TSh 8,300').click();
    await expect(buyerPage.getByText('Waiting for the store')).toBeVisible();
  });

  await test.step('the seller approves and receives the return', async () => {
    await sellerPage.goto('/seller/returns');
    await expect(getVisibleText(sellerPage, 'Refund TSh 8,300')).toBeVisible();
    await getExactButton(sellerPage, 'Decide').click();
    await getExactButton(sellerPage, 'Approve').click();
    await getExactButton(sellerPage, 'Approve return').click();
    await expect(buyerPage.getByText('Send the goods back')).toBeVisible();
    await getExactButton(sellerPage, 'Mark received').click();
    await sellerPage.getByRole('radio', { name: 'Yes, back into stock' }).click();
    await getExactButton(sellerPage, 'Confirm receipt').click();
    await sellerPage.getByRole('button', { name: 'View order' }).click();
    await expect(sellerPage.getByText('TSh 71,100')).toBeVisible();
  });

  await test.step('the operator settles both refunds', async () => {
    const operatorPage = await openApp(operator, '/admin/queue/refunds');
    await settleOldestRefund(operatorPage, 'TSh 27,000');
    await settleOldestRefund(operatorPage, 'TSh 8,300');
    await expect(getVisibleText(buyerPage, 'Refunded TSh 8,300')).toBeVisible();
    await buyerPage.getByRole('button', { name: 'View order' }).click();
    await expect(buyerPage.getByText('Refunded TSh 35,300')).toBeVisible();
  });

  await test.step('the review stays on the product', async () => {
    await buyerPage.goto(`/reviews/${lotion.id}`);
    await expect(buyerPage.getByText('Good, but two bottles leaked.')).toBeVisible();
    await expect(buyerPage.getByRole('progressbar', { name: '4 stars' })).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
  });
});

import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { expect, test } from './support/fixtures.js';
import { signUp } from './support/signIn.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('acceptance 12: a payout of 8,000 is refused with the 10,000 minimum', async ({
  shop,
  openApp,
}) => {
  const { earner, completeSale } = await createMoneyScenario(shop);
  await completeSale([266_667]);
  const page = await openApp(earner, '/earn');

  await clickButton(page, 'Request payout');

  await expect(page.getByRole('alert')).toHaveText(
    'The minimum payout is TSh 10,000. You have TSh 8,000.',
  );
  await expect(shop.requestPayout(earner)).rejects.toMatchObject({
    details: { reason: 'payoutBelowMinimum', minimum: 10_000 },
  });
});

test('a referral link leads through sign-up, an order and 7 days to a settled payout', async ({
  shop,
  openApp,
}) => {
  const [operator, seller, earner] = await Promise.all([
    shop.createOperator(),
    shop.createSeller(),
    shop.createShopper(),
  ]);
  const earnerPage = await openApp(earner, '/earn');
  await clickButton(earnerPage, 'Join for free');
  await earnerPage.getByRole('button', { name: 'Your referral link' }).click();
  await expect(earnerPage.getByText('Copied')).toBeVisible();
  const link = await earnerPage.evaluate(() => window.navigator.clipboard.readText());

  const friendPage = await openApp(null, link);
  await friendPage.getByRole('link', { name: 'Continue in the browser' }).click();
  await friendPage.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(friendPage, 'Sign in');
  await signUp(friendPage, shop, { contact: '0712 345 678', name: 'Asha Juma' });

  const [friend] = await shop.listDocuments('profiles', { phone: '+255712345678' });
  const address = await shop.getDocument(`addresses/${earner.addressId}`);
  await shop.db.doc('addresses/friend').set({ ...address, id: 'friend', profileId: friend.id });
  const product = await shop.createProduct(seller, { retailPrice: 400_000 });
  const lines = [{ productId: product.id, qty: 1 }];
  await shop.createDeliveredOrder({ ...friend, addressId: 'friend' }, { lines });
  await shop.moveClock(RETURN_WINDOW_MS);
  await shop.runJob('confirmCommissions');

  await expect(earnerPage.getByText('Confirmed', { exact: true })).toBeVisible();
  await clickButton(earnerPage, 'Request payout');
  await clickButton(earnerPage, 'Request TSh 12,000');
  await expect(earnerPage.getByText('Your payout of TSh 12,000 is waiting')).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/queue/payouts');
  await clickButton(operatorPage, 'Settle payout');
  await operatorPage.getByLabel('Receipt number').fill('QGH7K2LM90');
  await clickButton(operatorPage, 'Mark sent');
  await expect(operatorPage.getByText('Nothing is waiting')).toBeVisible();

  await earnerPage.getByRole('radio', { name: 'Payouts' }).click();
  await expect(earnerPage.getByText('Receipt QGH7K2LM90')).toBeVisible();
});

test('a guest corrects an unknown referral code, signs up and carries on joining', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(null, '/earn?ref=000000');
  await clickButton(page, 'Join for free');
  await page.getByLabel('Phone number or e-mail').fill('0712 345 678');
  await clickButton(page, 'Send code');
  await expect(page.getByText("We don't know this referral code.")).toBeVisible();

  await page.getByLabel('Referral code').clear();
  await signUp(page, shop, { contact: '0712 345 678', name: 'Asha Juma' });
  await expect(page.getByText('Your referral code')).toBeVisible();
});

test("a seller's failed payout returns to the balance with its reason", async ({
  shop,
  openApp,
}) => {
  const { operator, seller, completeSale } = await createMoneyScenario(shop);
  await completeSale([100_000]);
  const sellerPage = await openApp(seller, '/seller/money?tab=payouts');
  await clickButton(sellerPage, 'Request payout');
  await clickButton(sellerPage, 'Request TSh 98,000');
  await expect(sellerPage.getByText('Requested', { exact: true })).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/queue/payouts');
  await clickButton(operatorPage, 'Settle payout');
  await clickButton(operatorPage, "The money couldn't be sent");
  await operatorPage.getByLabel('Reason').fill('The number is not registered.');
  await clickButton(operatorPage, 'Mark failed');

  await expect(sellerPage.getByText('The number is not registered.').first()).toBeVisible();
  await expect(sellerPage.getByText('TSh 98,000 can be sent')).toBeVisible();
});

test("a recorded repayment clears the seller's debt notice", async ({ shop, openApp }) => {
  const { operator, seller, completeSale } = await createMoneyScenario(shop);
  await completeSale([100_000], { paymentMethod: 'cod' });
  const sellerPage = await openApp(seller, '/seller/money');
  const debtNotice = sellerPage.getByText('You owe Fyeka TSh 5,000');
  await expect(debtNotice).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/queue/debts');
  await clickButton(operatorPage, 'Open store');
  await clickButton(operatorPage, 'Record repayment');
  await operatorPage.getByLabel('Amount received').fill('5,000/=');
  await operatorPage.getByLabel('Receipt number').fill('QGH7K2LM90');
  await clickButton(operatorPage, 'Add to balance');

  await expect(debtNotice).toBeHidden();
  await expect(sellerPage.getByText('+TSh 5,000')).toBeVisible();
});

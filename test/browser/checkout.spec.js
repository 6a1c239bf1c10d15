import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/network.js';

let shopper, product;

test.beforeEach(async ({ shop }) => {
  shopper = await shop.createShopper();
  product = await shop.createProduct(await shop.createSeller(), { retailPrice: 57_000 });
});

const getPlaceOrderButton = (page) => page.getByRole('button', { name: 'Place order' });

async function openWithCart({ shop, openApp }, qty, path = '/checkout') {
  await shop.addCartLine(shopper, { productId: product.id, qty });
  return openApp(shopper, path);
}

test('acceptance 7: cash on delivery is disabled above its limit', async ({ shop, openApp }) => {
  const page = await openWithCart({ shop, openApp }, 21);
  await expect(getPlaceOrderButton(page)).toContainText('1,200,000');

  const cashOption = page.getByRole('radio', { name: 'Cash on delivery' });
  await expect(cashOption).toBeDisabled();
  await expect(cashOption).toContainText('Only for orders up to TSh 1,000,000');
});

test('acceptance 8: a mobile payment confirms the order and takes stock', async ({
  shop,
  openApp,
}) => {
  const page = await openWithCart({ shop, openApp }, 2);
  await getPlaceOrderButton(page).click();
  await expect(page.getByText('Enter your PIN')).toBeVisible();

  const [order] = await shop.listDocuments('orders');
  await shop.payOrder(order);

  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
  expect(await shop.getDocument(`products/${product.id}`)).toMatchObject({ stock: 98 });
});

test('acceptance 11: checkout is disabled offline', async ({ shop, openApp }) => {
  const page = await openWithCart({ shop, openApp }, 1, '/cart');
  const checkoutButton = page.getByRole('button', { name: 'Checkout · TSh 60,000' });
  await checkoutButton.waitFor();

  await goOffline(page);
  await checkoutButton.click();

  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});

test('Buy now reaches a cash order in three taps', async ({ openApp }) => {
  const page = await openApp(shopper, `/product/${product.id}`);

  await page.getByRole('button', { name: 'Buy now' }).click();
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  await getPlaceOrderButton(page).click();

  await expect(page.getByText('Have TSh 60,000 ready in cash')).toBeVisible();
});

test('a failed payment is paid on the second attempt', async ({ shop, openApp }) => {
  const order = await shop.placeOrder(shopper, { lines: [{ productId: product.id, qty: 1 }] });
  await shop.payOrder(order, 'failed');
  const page = await openApp(shopper, `/payment/${order.id}`);

  await page.getByRole('button', { name: 'Try again · TSh 60,000' }).click();
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await shop.payOrder(order);

  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
});

test('a flash sale that sells out during checkout asks again', async ({ shop, openApp }) => {
  await shop.createFlashSale(product, { salePrice: 40_000, qtyLimit: 1 });
  const page = await openWithCart({ shop, openApp }, 1);
  await expect(getPlaceOrderButton(page)).toContainText('43,000');
  await shop.placeOrder(await shop.createShopper(), { lines: [{ productId: product.id, qty: 1 }] });

  await getPlaceOrderButton(page).click();

  const dialog = page.getByRole('dialog', { name: 'The total is now TSh 60,000' });
  await expect(dialog).toContainText('was TSh 40,000, now TSh 57,000');
  expect(await shop.listDocuments('orders', { profileId: shopper.id })).toEqual([]);
  await getPlaceOrderButton(dialog).click();
  await expect(page.getByText('to pay TSh 60,000')).toBeVisible();
});

test('an order whose reply is lost is found, and placed once', async ({ shop, openApp }) => {
  const page = await openWithCart({ shop, openApp }, 1);
  await page.route('**/placeOrder', async (route) => {
    await route.fetch();
    await route.abort('internetdisconnected');
  });

  await getPlaceOrderButton(page).click();

  await expect(page.getByText('Enter your PIN')).toBeVisible();
  expect(await shop.listDocuments('orders')).toHaveLength(1);
  await expect.poll(() => shop.listDocuments(`carts/${shopper.id}/lines`)).toEqual([]);
});

test('an app closed before its order is sent keeps the cart', async ({ shop, openApp }) => {
  const page = await openWithCart({ shop, openApp }, 1);
  await page.route('**/placeOrder', () => page.reload());

  await getPlaceOrderButton(page).click();

  await expect(page.getByText("Your order didn't go through")).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeEnabled();
});

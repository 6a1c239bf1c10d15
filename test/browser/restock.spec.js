import { generatePriceList } from '../support/priceLists.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

let seller, shopper;

test.beforeEach(async ({ shop }) => {
  [seller, shopper] = await Promise.all([shop.createSeller(), shop.createShopper()]);
});

const getQuantityField = (page, name) => page.getByRole('textbox', { name });
const getQuantities = (order) => Object.fromEntries(order.lines.map(({ id, qty }) => [id, qty]));

test('a 25-line order is placed again in 5 taps from Home', async ({ shop, openApp }) => {
  const base64 = Buffer.from(generatePriceList(25)).toString('base64');
  await shop.call(seller, 'importListings', { fileName: 'list.csv', base64 });
  const lines = (await shop.listDocuments('products')).map(({ id }) => ({
    productId: id,
    qty: 12,
  }));
  const firstOrder = await shop.createDeliveredOrder(shopper, { lines });
  const page = await openApp(shopper);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'My orders').click();
  await getButton(page, 'Order again').click();
  await getButton(page, 'Checkout').click();
  await getButton(page, 'Place order').click();

  await expect(page.getByText('Enter your PIN')).toBeVisible();
  const [secondOrder] = await shop.listDocuments('orders', { status: 'placed' });
  expect(getQuantities(secondOrder)).toEqual(getQuantities(firstOrder));
});

test('Order again says what has changed in price and stock', async ({ shop, openApp }) => {
  const products = await Promise.all([
    shop.createProduct(seller, { title: 'Soap' }),
    shop.createProduct(seller, { title: 'Rice', stock: 8 }),
    shop.createProduct(seller, { title: 'Salt', stock: 5 }),
  ]);
  const lines = products.map(({ id }) => ({ productId: id, qty: 5 }));
  const order = await shop.createConfirmedOrder(shopper, { lines });
  await shop.db.doc(`products/${products[0].id}`).update({ retailPrice: 6000 });
  const page = await openApp(shopper, `/orders/${order.id}`);
  await getButton(page, 'Order again').click();

  await expect(page.getByText('Price up from TSh 5,000 to TSh 6,000.')).toBeVisible();
  await expect(page.getByText('Only 3 in stock; you ordered 5.')).toBeVisible();
  await expect(page.getByText('Left out. This product is sold out.')).toBeVisible();
  await getButton(page, 'Add 2 items · TSh 45,000').click();
  await expect(getButton(page, 'Checkout · TSh 48,000')).toBeEnabled();
});

test("quick order prices a product's variants together as they are typed", async ({
  shop,
  openApp,
}) => {
  await shop.createProduct(seller, {
    wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }],
    variants: [
      { name: 'Red', stock: 20 },
      { name: 'Blue', stock: 20 },
    ],
  });
  const page = await openApp(null, `/quick-order?storeId=${seller.storeId}`);

  await getQuantityField(page, 'Red').fill('6');
  await expect(getButton(page, 'Add 1 item · TSh 30,000')).toBeEnabled();
  await getQuantityField(page, 'Blue').fill('4');
  await getButton(page, 'Add 2 items · TSh 40,000').click();
  await expect(getButton(page, 'Checkout · TSh 40,000')).toBeVisible();
});

test('quick order lists what was bought before, and stops at the stock', async ({
  shop,
  openApp,
}) => {
  const product = await shop.createProduct(seller, { title: 'Rice', stock: 20 });
  await shop.createConfirmedOrder(shopper, { lines: [{ productId: product.id, qty: 12 }] });
  const page = await openApp(shopper, '/orders');
  await getButton(page, 'Quick order').click();
  await expect(page.getByText('Last time 12')).toBeVisible();

  await getQuantityField(page, 'Rice').fill('12');
  await expect(getButton(page, 'Add 1 item')).toBeDisabled();
  await getButton(page, 'Change to 8').click();
  await expect(getButton(page, 'Add 1 item · TSh 40,000')).toBeEnabled();
});

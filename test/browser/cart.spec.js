import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/network.js';

let product;

test.beforeEach(async ({ shop }) => {
  const wholesaleTiers = [{ minQty: 10, unitPrice: 4000 }];
  product = await shop.createProduct(await shop.createSeller(), { wholesaleTiers });
});

async function createShopperWithCart(shop, qty) {
  const shopper = await shop.createShopper();
  await shop.addCartLine(shopper, { productId: product.id, qty });
  return shopper;
}

test('acceptance 2: a cart quantity of 10 shows the wholesale price', async ({ shop, openApp }) => {
  const page = await openApp(await createShopperWithCart(shop, 1), '/cart');
  await expect(page.getByText('TSh 5,000 each')).toBeVisible();

  await page.getByRole('textbox', { name: 'Quantity of' }).fill('10');

  await expect(page.getByText('TSh 4,000 each')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Checkout · TSh 43,000' })).toBeVisible();
});

test('acceptance 3: a voucher below its minimum spend is rejected', async ({ shop, openApp }) => {
  await shop.createVoucher({ code: 'LEO5000', minSpend: 50_000 });
  const page = await openApp(await createShopperWithCart(shop, 6), '/cart');

  await page.getByLabel('Voucher code').fill('leo 5000');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('needs a minimum spend of TSh 50,000')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Checkout · TSh 33,000' })).toBeVisible();
});

test('a visited product can go in the cart offline after a restart', async ({ shop, openApp }) => {
  const page = await openApp(null, `/product/${product.id}`);
  await page.waitForFunction(
    (title) => window.localStorage.getItem('fyeka.queries')?.includes(title),
    product.title,
  );

  await restartOffline(page, shop, `/product/${product.id}`);

  await expect(page.getByText('Showing saved content')).toBeVisible();
  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'Cart, 1' }).click();
  await expect(page.getByText('TSh 5,000 each')).toBeVisible();
});

import { readFile } from 'node:fs/promises';
import { formatCode } from '@fyeka/domain/text';
import { getExactButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

/** Creates a store and a confirmed order of 23,000. */
async function arrangeOrder(shop, paymentMethod) {
  const [seller, buyer] = await Promise.all([shop.createSeller(), shop.createShopper()]);
  const product = await shop.createProduct(seller);
  const request = { lines: [{ productId: product.id, qty: 4 }], paymentMethod };
  return { seller, buyer, request, order: await shop.createConfirmedOrder(buyer, request) };
}

test('a buyer cancels a paid order and sees the refund due', async ({ shop, openApp }) => {
  const { buyer, order } = await arrangeOrder(shop, 'mobile');
  const page = await openApp(buyer, '/orders');
  const orderCard = page.getByRole('button', { name: formatCode(order.number) });
  await orderCard.click();
  await getExactButton(page, 'Cancel order').click();
  await getExactButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('Refund due: TSh 23,000')).toBeVisible();
  await expect(getExactButton(page, 'Cancel order')).toBeHidden();
  await page.goBack();
  await expect(orderCard).toContainText('Cancelled');
});

test('a seller ships many parcels at once, including new arrivals', async ({ shop, openApp }) => {
  const { seller, buyer, request } = await arrangeOrder(shop, 'cod');
  const page = await openApp(seller, '/seller/orders');
  await expect(page.getByRole('tab', { name: 'To ship 1' })).toBeVisible();
  await expect(page.getByText('Collect TSh 23,000 in cash')).toBeVisible();
  await shop.placeOrder(buyer, request);
  await shop.placeOrder(buyer, request);
  await expect(page.getByRole('tab', { name: 'To ship 3' })).toBeVisible();

  await getExactButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all (3)' }).click();
  await getExactButton(page, 'Mark 3 shipped').click();
  await page.getByLabel('Carrier').fill('Ruvu Express');
  await getExactButton(page, 'Confirm shipment').click();

  await page.getByRole('tab', { name: 'On the way 3' }).click();
  await expect(page.getByText('Ruvu Express')).toHaveCount(3);
});

test("a cash parcel's shipment and delivery reach the buyer live", async ({ shop, openApp }) => {
  const { seller, buyer, order } = await arrangeOrder(shop, 'cod');
  const [buyerPage, sellerPage] = await Promise.all([
    openApp(buyer, `/orders/${order.id}`),
    openApp(seller, `/seller/parcel/${order.parcelIds[0]}`),
  ]);
  await expect(buyerPage.getByText('Have TSh 23,000 ready in cash.')).toBeVisible();

  await getExactButton(sellerPage, 'Mark shipped').click();
  await sellerPage.getByLabel('Waybill number').fill('20418');
  await getExactButton(sellerPage, 'Confirm shipment').click();
  await expect(buyerPage.getByText('Waybill 20418')).toBeVisible();
  await expect(getExactButton(buyerPage, 'Cancel order')).toBeHidden();

  await getExactButton(sellerPage, 'Mark delivered').click();
  await getExactButton(sellerPage, 'Yes, delivered').click();
  await expect(getExactButton(buyerPage, 'Receipt')).toBeVisible();
});

test('a buyer confirms a cash delivery and gets its receipt', async ({ shop, openApp }) => {
  const { seller, buyer, order } = await arrangeOrder(shop, 'cod');
  await shop.call(seller, 'shipParcels', { parcelIds: order.parcelIds });
  const page = await openApp(buyer, `/orders/${order.id}`);
  await getExactButton(page, 'Confirm received').click();
  await getExactButton(page, 'Yes, I have it').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getExactButton(page, 'Receipt').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Paid<\/td>\s*<td>TSh 23,000/);
});

test('a seller finds a parcel by number and closes it as refused', async ({ shop, openApp }) => {
  const { seller, order } = await arrangeOrder(shop, 'cod');
  await shop.call(seller, 'shipParcels', { parcelIds: order.parcelIds });
  const number = formatCode(order.number);
  const page = await openApp(seller, '/seller/orders');
  await page.getByRole('searchbox').fill(` ${number.slice(0, 6).toLowerCase()}`);
  await page.getByRole('button', { name: number }).click();
  await getExactButton(page, 'Close as lost or refused').click();
  await page.getByRole('radio', { name: 'Refused on delivery' }).click();
  await page.getByRole('radio', { name: 'Yes, restock them' }).click();
  await getExactButton(page, 'Close this parcel').click();

  await expect(page.getByText('Cancelled by the store')).toBeVisible();
  expect(await shop.getDocument(`products/${order.lines[0].productId}`)).toMatchObject({
    stock: 100,
  });
});

test('Today draws the sales chart', async ({ shop, openApp }) => {
  const { seller } = await arrangeOrder(shop, 'cod');
  const page = await openApp(seller, '/seller');
  const chart = page.getByRole('img', { name: /^Sales, last 7 days.*TSh 23,000/ });
  await expect(chart.locator('svg').first()).toBeVisible();
});

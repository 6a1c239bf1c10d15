import { expect, test } from './support/fixtures.js';

const getUnreadItems = (page) => page.getByRole('button', { name: /^Unread/ });

test('a new inbox item arrives live and opens its subject', async ({ shop, openApp }) => {
  const [shopper, seller] = await Promise.all([shop.createShopper(), shop.createSeller()]);
  const product = await shop.createProduct(seller);
  const page = await openApp(shopper, '/inbox');
  await expect(page.getByText('Nothing new')).toBeVisible();

  const lines = [{ productId: product.id, qty: 1 }];
  const order = await shop.createConfirmedOrder(shopper, { lines, paymentMethod: 'mobile' });
  await getUnreadItems(page).click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect
    .poll(() => shop.listDocuments(`profiles/${shopper.id}/inbox`, { read: false }))
    .toEqual([]);
});

test("marking all as read clears Home's badge", async ({ shop, openApp }) => {
  const { shopper, seller, thread } = await shop.createChat();
  await shop.sendMessage(shopper, thread);
  const page = await openApp(seller, '/');
  await page.getByRole('button', { name: 'Notifications, 2' }).click();
  await expect(getUnreadItems(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(getUnreadItems(page)).toHaveCount(0);
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('offers are off until chosen', async ({ shop, openApp }) => {
  const shopper = await shop.createShopper();
  const page = await openApp(shopper, '/notification-settings');
  const offersSwitch = page.getByRole('switch', { name: 'Offers' });
  await expect(offersSwitch).not.toBeChecked();
  await offersSwitch.click();
  await expect
    .poll(() => shop.getDocument(`profiles/${shopper.id}`))
    .toMatchObject({ notifications: { marketing: true, orders: true } });
});

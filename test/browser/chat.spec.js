import { getExactButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { goOffline } from './support/network.js';

const getSentMessage = (page, text) =>
  page.getByRole('button', { name: new RegExp(`${text}.*Sent$`) });

async function sendMessage(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await getExactButton(page, 'Send').click();
}

test('a shopper and a seller chat about a product', async ({ shop, openApp }) => {
  const [shopper, seller] = await Promise.all([shop.createShopper(), shop.createSeller()]);
  const product = await shop.createProduct(seller);
  const [shopperPage, sellerPage] = await Promise.all([
    openApp(shopper, `/product/${product.id}`),
    openApp(seller, '/seller'),
  ]);

  await getExactButton(shopperPage, 'Message seller').click();
  await sendMessage(shopperPage, 'I need 40 bottles');
  await expect(getSentMessage(shopperPage, 'I need 40 bottles')).toBeVisible();

  await getExactButton(sellerPage, 'Messages, 1').click();
  await sellerPage.getByRole('button', { name: 'Neema, 1 unread message' }).click();
  await expect(sellerPage.getByRole('button', { name: 'View product' })).toContainText(
    product.title,
  );
  await sendMessage(sellerPage, 'We have them');
  await expect(shopperPage.getByText('We have them')).toBeVisible();

  await goOffline(shopperPage);
  await expect(shopperPage.getByText('Connect to send messages.')).toBeVisible();
});

test('older messages are paged in with no gap after a live one', async ({ shop, openApp }) => {
  const { shopper, seller, thread } = await shop.createChat();
  const texts = Array.from({ length: 30 }, (_, index) => `Message ${index + 1}`);
  for (const [index, text] of texts.entries()) {
    await shop.sendMessage(index % 2 ? seller : shopper, thread, { text });
  }
  const page = await openApp(shopper, `/chat/new?storeId=${seller.storeId}`);
  await expect(page.getByText('Message 30')).toBeVisible();
  await shop.sendMessage(seller, thread, { text: 'Message 31' });
  await expect(page.getByText('Message 31')).toBeInViewport();

  await page.getByText('Message 6').scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Message \d+$/)).toHaveText(['Message 31', ...texts.toReversed()]);
});

test('a reported message reaches the operator, who blocks its sender', async ({
  shop,
  openApp,
}) => {
  const [{ shopper, seller, thread }, operator] = await Promise.all([
    shop.createChat(),
    shop.createOperator(),
  ]);
  await shop.sendMessage(seller, thread, { text: 'Pay my own number' });
  const shopperPage = await openApp(shopper, `/chat/${thread.id}`);
  await shopperPage.getByText('Pay my own number').click();
  await getExactButton(shopperPage, 'Report').click();
  await shopperPage.getByRole('radio', { name: 'Scam' }).click();
  await getExactButton(shopperPage, 'Send report').click();
  await expect(shopperPage.getByText('We will look into it.')).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/queue/reports');
  await expect(operatorPage.getByText('Pay my own number')).toBeVisible();
  await getExactButton(operatorPage, 'Decide').click();
  await operatorPage.getByRole('radio', { name: "Block the sender's account" }).click();
  await operatorPage.getByLabel('Reason').fill('Asks for payment outside the app.');
  await getExactButton(operatorPage, 'Confirm decision').click();
  await expect(operatorPage.getByText('Nothing is waiting')).toBeVisible();
  expect(await shop.getDocument(`profiles/${seller.id}`)).toMatchObject({ blocked: true });
});

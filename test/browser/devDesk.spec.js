import { expect, test } from './support/fixtures.js';

async function placeUnpaidOrder(shop, paymentMethod) {
  const [buyer, seller] = await Promise.all([shop.createShopper(), shop.createSeller()]);
  const product = await shop.createProduct(seller);
  return shop.placeOrder(buyer, { lines: [{ productId: product.id, qty: 1 }], paymentMethod });
}

function pollOrder(shop, order) {
  return expect.poll(() => shop.getDocument(`orders/${order.id}`));
}

test('Fail on the card page fails the payment', async ({ shop, openApp }) => {
  const order = await placeUnpaidOrder(shop, 'card');
  const { redirectUrl } = await shop.getDocument(`payments/${order.paymentId}`);
  const cardPage = await openApp(null, redirectUrl);

  await cardPage.getByRole('button', { name: 'Fail' }).click();

  await pollOrder(shop, order).toMatchObject({ status: 'placed', paymentStatus: 'failed' });
});

test('the dev desk runs the jobs at the moved time', async ({ shop, openApp }) => {
  const order = await placeUnpaidOrder(shop, 'mobile');
  const desk = await openApp(null, shop.urls.desk);

  await desk.getByRole('button', { name: '+1 hour' }).click();
  await desk.getByRole('button', { name: 'Run the scheduled jobs' }).click();

  await pollOrder(shop, order).toMatchObject({ status: 'cancelled' });
});

test('the dev desk shows markup in a message as text', async ({ shop, openApp }) => {
  await shop.services.sms.send('+255712345678', '<b>Asha</b> & co');

  const desk = await openApp(null, shop.urls.desk);

  await expect(desk.getByText('<b>Asha</b> & co')).toBeVisible();
});

import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

let shop, seller, buyer, product, order;

async function placeOrder(retailPrice, fields) {
  product = await shop.createProduct(seller, { retailPrice });
  order = await shop.placeOrder(buyer, { lines: [{ productId: product.id, qty: 2 }], ...fields });
}

beforeEach(async () => {
  shop = createTestShop();
  [seller, buyer] = await Promise.all([shop.createSeller(), shop.createShopper()]);
});

const getOrder = () => shop.getDocument(`orders/${order.id}`);
const getProduct = () => shop.getDocument(`products/${product.id}`);
const retryPayment = () => shop.call(buyer, 'retryPayment', { orderId: order.id });
const reportPaid = (reference, amount = order.total) =>
  shop.sendCallback(reference, { status: 'paid', amount });
const reportFailed = (reference) => shop.sendCallback(reference, { status: 'failed' });

async function listRefunds() {
  return (await shop.listDocuments('refunds')).map(({ amount, cause }) => ({ amount, cause }));
}

function listInboxItems(kind) {
  return shop.listDocuments(`profiles/${buyer.id}/inbox`, { kind });
}

describe('a mobile money order of 53,000', () => {
  beforeEach(() => placeOrder(25_000));

  test('is confirmed by a successful callback, which takes the stock', async () => {
    await reportPaid(order.paymentId);
    assertFields(await getOrder(), { status: 'confirmed', paymentStatus: 'paid' });
    assertFields(await getProduct(), { stock: 98, reserved: 0 });
  });

  test('posts its payment to the ledger', async () => {
    await reportPaid(order.paymentId);
    const entry = await shop.getDocument(`ledger/payment_${order.paymentId}`);
    assert.deepEqual(entry.totals, { cash: 53_000, order: -53_000 });
  });

  test('ignores an unauthenticated callback', async () => {
    const response = await shop.fetchEndpoint('/paymentWebhook', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        reference: order.paymentId,
        result: { status: 'paid', amount: 53_000 },
      }),
    });
    assert.equal(response.status, 401);
    assertFields(await getOrder(), { status: 'placed' });
  });

  test('is looked up at the gateway when the callback carries no result', async () => {
    shop.services.gateway.resultsByReference.set(order.paymentId, {
      status: 'paid',
      amount: 53_000,
    });
    await shop.sendCallback(order.paymentId);
    assertFields(await getOrder(), { status: 'confirmed' });
  });

  test('is confirmed by the job when no callback arrives', async () => {
    shop.services.gateway.resultsByReference.set(order.paymentId, {
      status: 'paid',
      amount: 53_000,
    });
    shop.clock.advanceTime(MINUTE_MS);
    await shop.runJob('checkPendingPayments');
    assertFields(await getOrder(), { status: 'confirmed' });
  });

  test('is cancelled after 30 minutes, which releases the hold', async () => {
    shop.clock.advanceTime(30 * MINUTE_MS);
    await shop.runJob('cancelUnpaidOrders');
    assertFields(await getOrder(), { status: 'cancelled' });
    assertFields(await getProduct(), { stock: 100, reserved: 0 });
  });

  test('is not cancelled at the deadline if the gateway reports it paid', async () => {
    shop.services.gateway.resultsByReference.set(order.paymentId, {
      status: 'paid',
      amount: 53_000,
    });
    shop.clock.advanceTime(30 * MINUTE_MS);
    await shop.runJob('cancelUnpaidOrders');
    assertFields(await getOrder(), { status: 'confirmed' });
  });

  test('starts one new attempt for a doubled retry', async () => {
    await reportFailed(order.paymentId);
    await Promise.all([retryPayment(), retryPayment()]);
    assert.equal(shop.services.gateway.startedPayments.length, 2);
  });

  test('refunds the second of two paid attempts', async () => {
    shop.clock.advanceTime(2 * MINUTE_MS);
    const { paymentId } = await retryPayment();
    await reportPaid(order.paymentId);
    await reportPaid(paymentId);
    assertFields(await getOrder(), { paymentId: order.paymentId, paymentStatus: 'paid' });
    assert.deepEqual(await listRefunds(), [{ amount: 53_000, cause: 'duplicatePayment' }]);
  });

  test('case "Late failure": stays paid when the first attempt fails again', async () => {
    await reportFailed(order.paymentId);
    await reportPaid((await retryPayment()).paymentId);
    await reportFailed(order.paymentId);
    assertFields(await getOrder(), { status: 'confirmed', paymentStatus: 'paid' });
  });

  test('case "Slow PIN": stays pending for 150 seconds and is then paid', async () => {
    shop.clock.advanceTime(150 * SECOND_MS);
    await shop.runJob('checkPendingPayments');
    assertFields(await getOrder(), { paymentStatus: 'pending' });
    await reportPaid(order.paymentId);
    assertFields(await getOrder(), { paymentStatus: 'paid' });
  });

  test('case "Short payment": 50,000 does not confirm it and is refunded', async () => {
    await reportPaid(order.paymentId, 50_000);
    assertFields(await getOrder(), { status: 'placed' });
    assert.deepEqual(await listRefunds(), [{ amount: 50_000, cause: 'wrongAmount' }]);
  });
});

test('case "Late success": money for a cancelled order of 203,000 is refunded', async () => {
  await placeOrder(100_000);
  shop.clock.advanceTime(HOUR_MS);
  await shop.runJob('cancelUnpaidOrders');
  await reportPaid(order.paymentId);

  assertFields(await getOrder(), { status: 'cancelled' });
  assert.deepEqual(await listRefunds(), [{ amount: 203_000, cause: 'latePayment' }]);
  assert.equal((await listInboxItems('strayPayment')).length, 1);
});

describe('a bank transfer order of 53,000', () => {
  let operator;

  beforeEach(async () => {
    const bankAccount = { bankName: 'Test Bank', accountName: 'Fyeka', accountNumber: '0150' };
    await shop.setSettings({ bankAccount });
    operator = await shop.createOperator();
    await placeOrder(25_000, { paymentMethod: 'bank' });
  });

  function confirmTransfer(amount, bankReference) {
    return shop.call(operator, 'confirmBankTransfer', { orderId: order.id, amount, bankReference });
  }

  test('is confirmed by the operator', async () => {
    await confirmTransfer(53_000, 'FT001');
    assertFields(await getOrder(), { status: 'confirmed', paymentStatus: 'paid' });
  });

  test('records which operator confirmed it', async () => {
    await confirmTransfer(53_000, 'FT001');
    const [action] = await shop.listDocuments('operatorActions', { action: 'confirmBankTransfer' });
    assertFields(action, { operatorId: operator.id, createdAt: shop.clock.getTime() });
  });

  test('refuses a bank reference that was used, in any spelling', async () => {
    await confirmTransfer(53_000, 'FT001');
    await placeOrder(25_000, { paymentMethod: 'bank' });
    await assertRefused(confirmTransfer(53_000, 'ft 001'), 'bankReferenceUsed');
  });

  test('refunds a short transfer and accepts a later correct one', async () => {
    await confirmTransfer(50_000, 'FT001');
    await confirmTransfer(53_000, 'FT002');
    assertFields(await getOrder(), { status: 'confirmed', paymentStatus: 'paid' });
    assert.deepEqual(await listRefunds(), [{ amount: 50_000, cause: 'wrongAmount' }]);
  });

  test('is cancelled at 72 hours and not before', async () => {
    shop.clock.advanceTime(72 * HOUR_MS - 1);
    await shop.runJob('cancelUnpaidOrders');
    assertFields(await getOrder(), { status: 'placed' });
    shop.clock.advanceTime(1);
    await shop.runJob('cancelUnpaidOrders');
    assertFields(await getOrder(), { status: 'cancelled' });
  });

  test('needs a verified phone', async () => {
    buyer = await shop.createShopper({ contact: 'neema@example.com' });
    await assertRefused(placeOrder(25_000, { paymentMethod: 'bank' }), 'phoneRequired');
  });
});

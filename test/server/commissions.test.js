import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { DAY_MS } from '@fyeka/domain/time';
import { assertFields } from '../support/assertions.js';
import { createMoneyScenario, selectReturnLines } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

// 3% of this price, rounded down, is 8,000.
const PRICE_FOR_8000 = 266_667;

let shop, scenario;

beforeEach(async () => {
  shop = createTestShop();
  scenario = await createMoneyScenario(shop);
});

const getAvailableAmount = async () => (await scenario.getEarnerBalance()).available;

test('a commission is 3% of the goods after the voucher, rounded down', async () => {
  const { code } = await shop.createVoucher({ operator: scenario.operator, value: 5000 });
  await scenario.deliverGoods([38_333], { voucherCode: code });
  assert.deepEqual(await shop.call(scenario.earner, 'getEarnerSummary'), {
    pendingAmount: 999,
    referralCount: 1,
  });
});

test('a commission is confirmed 7 days after delivery and not before', async () => {
  const parcel = await scenario.deliverGoods([100_000]);
  await scenario.advanceTime(RETURN_WINDOW_MS - 1);
  assertFields(await scenario.getCommission(parcel), { status: 'pending' });
  await scenario.advanceTime(1);
  assertFields(await scenario.getCommission(parcel), { status: 'confirmed', amount: 3000 });
});

test('two runs of the jobs at once credit the earner and the seller once', async () => {
  await scenario.deliverGoods([100_000]);
  shop.clock.advanceTime(RETURN_WINDOW_MS);
  const results = await Promise.all([scenario.runMoneyJobs(), scenario.runMoneyJobs()]);
  assert.ok(results.flat().every(({ failedCount }) => failedCount === 0));
  assert.equal(await getAvailableAmount(), 3000);
  assertFields(await scenario.getStoreBalance(), { pending: 0, available: 98_000 });
});

test('cancelling a paid order voids its commission', async () => {
  const lines = await scenario.createLines([100_000]);
  const { id: orderId } = await shop.createConfirmedOrder(scenario.buyer, { lines });
  await shop.call(scenario.buyer, 'cancelOrder', { orderId });
  assertFields(await scenario.getCommission({ orderId }), { status: 'void' });
});

/** With 8,000 confirmed, requests a return on day 6 of an order of 100,000; refunds it on day 9. */
async function refundAfterWindow(selectLines) {
  await scenario.completeSale([PRICE_FOR_8000]);
  const parcel = await scenario.deliverGoods([60_000, 40_000]);
  await scenario.advanceTime(6 * DAY_MS);
  const returnRequest = await shop.requestReturn(parcel.id, selectLines(parcel));
  await scenario.advanceTime(3 * DAY_MS);
  assert.equal(await getAvailableAmount(), 8000);

  const { refundId } = await shop.receiveReturn(await shop.approveReturn(returnRequest));
  await shop.settleRefund(refundId, { operator: scenario.operator });
  await scenario.runMoneyJobs();
  return scenario.getCommission(parcel);
}

test('case "Commission outlives a return": the balance stays 8,000 throughout', async () => {
  assertFields(await refundAfterWindow(() => ({})), { status: 'void' });
  assert.equal(await getAvailableAmount(), 8000);
});

test('case "Commission outlives a return": with 40,000 back, the commission is 1,800', async () => {
  const commission = await refundAfterWindow((parcel) => ({
    lines: selectReturnLines(parcel, 40_000),
  }));
  assertFields(commission, { status: 'confirmed', amount: 1800 });
  assert.equal(await getAvailableAmount(), 9800);
});

test('case "Repeated callback": three success callbacks for 2 units count once', async () => {
  const { buyer, seller } = scenario;
  const product = await shop.createProduct(seller, { stock: 10 });
  const order = await shop.placeOrder(buyer, { lines: [{ productId: product.id, qty: 2 }] });
  const sendCallback = (instance) =>
    instance.sendCallback(order.paymentId, { status: 'paid', amount: order.total });

  const responses = await Promise.all([shop, createTestShop(shop)].map(sendCallback));
  responses.push(await sendCallback(shop));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200],
  );
  assertFields(await shop.getDocument(`products/${product.id}`), { stock: 8, reserved: 0 });
  assert.deepEqual(
    (await shop.listDocuments('commissions')).map(({ amount }) => amount),
    [300],
  );
  assert.equal((await shop.listDocuments(`profiles/${buyer.id}/inbox`)).length, 1);
});

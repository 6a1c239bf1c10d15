import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getEndOfDate, getLocalDate } from '@fyeka/domain/time';
import { assertFields } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

async function createFixture() {
  const shop = createTestShop();
  const scenario = await createMoneyScenario(shop);
  const firstDate = getLocalDate(shop.clock.getTime());
  return {
    shop,
    ...scenario,
    firstDate,
    getOverview: () => shop.call(scenario.operator, 'getOverview'),
    getFirstSummary: () => shop.getDocument(`dailySummaries/${firstDate}`),
  };
}

test('sales are split at midnight East Africa Time', async () => {
  const { shop, firstDate, deliverGoods, getOverview } = await createFixture();
  shop.clock.advanceTime(getEndOfDate(firstDate) - 1 - shop.clock.getTime());
  await deliverGoods([10_000]);
  shop.clock.advanceTime(1);
  await deliverGoods([20_000]);
  const { days } = await getOverview();
  assert.deepEqual(
    days.slice(-2).map((day) => day.salesAmount),
    [13_000, 23_000],
  );
});

test('an unpaid order is not a sale', async () => {
  const { shop, buyer, createLines, getOverview } = await createFixture();
  await shop.placeOrder(buyer, { lines: await createLines([10_000]) });
  assertFields((await getOverview()).days.at(-1), { orderCount: 0, salesAmount: 0 });
});

test('the job writes the days that it missed', async () => {
  const { shop, deliverGoods, getFirstSummary } = await createFixture();
  await deliverGoods([10_000]);
  shop.clock.advanceTime(5 * DAY_MS);
  await shop.runJob('writeDailySummaries');
  assertFields(await getFirstSummary(), { orderCount: 1, salesAmount: 13_000 });
});

test('the job removes a later cancellation from the day of its sale', async () => {
  const { shop, buyer, createLines, getFirstSummary } = await createFixture();
  const order = await shop.createConfirmedOrder(buyer, { lines: await createLines([10_000]) });
  shop.clock.advanceTime(DAY_MS);
  await shop.runJob('writeDailySummaries');
  await shop.call(buyer, 'cancelOrder', { orderId: order.id });
  shop.clock.advanceTime(DAY_MS);
  await shop.runJob('writeDailySummaries');
  assertFields(await getFirstSummary(), { orderCount: 0, salesAmount: 0 });
});

test('a promotion counts on delivery, and the fee and commission a week later', async () => {
  const { shop, operator, completeSale, getOverview } = await createFixture();
  await shop.createVoucher({ operator });
  await completeSale([100_000], { voucherCode: 'LEO5000' });
  const { days } = await getOverview();
  assertFields(days.at(-8), { promotionCost: 5000, feeIncome: 0, commissionCost: 0 });
  assertFields(days.at(-1), { promotionCost: 0, feeIncome: 5000, commissionCost: 2850 });
});

test('the balances include refunds due, open payouts and undelivered orders', async () => {
  const fixture = await createFixture();
  const { shop, buyer, seller } = fixture;
  await fixture.completeSale([100_000]);
  await shop.requestPayout(seller);
  await shop.createConfirmedOrder(buyer, { lines: await fixture.createLines([20_000]) });
  const order = await shop.createConfirmedOrder(buyer, {
    lines: await fixture.createLines([7000]),
  });
  await shop.call(buyer, 'cancelOrder', { orderId: order.id });

  assert.deepEqual((await fixture.getOverview()).balances, {
    owedToBuyers: 10_000,
    owedToSellers: 98_000,
    owedToEarners: 3000,
    heldForOrders: 23_000,
    owedByStores: 0,
  });
});

test('the fee on a cash sale is owed by the store', async () => {
  const { completeSale, getOverview } = await createFixture();
  await completeSale([100_000], { paymentMethod: 'cod' });
  assertFields((await getOverview()).balances, { owedByStores: 5000, owedToSellers: 0 });
});

import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createMoneyScenario, selectReturnLines } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

let shop, scenario;

beforeEach(async () => {
  shop = createTestShop();
  scenario = await createMoneyScenario(shop);
});

const assertBalance = async (expected) => assertFields(await scenario.getStoreBalance(), expected);

test('prepaid money is released after 7 days, less 5% of the goods', async () => {
  await scenario.deliverGoods([100_000]);
  await scenario.advanceTime(RETURN_WINDOW_MS - 1);
  await assertBalance({ pending: 103_000 });
  await scenario.advanceTime(1);
  await assertBalance({ pending: 0, available: 98_000 });
});

test('an open return holds the money, and the fee then covers only the goods kept', async () => {
  const parcel = await scenario.deliverGoods([60_000, 40_000]);
  const lines = selectReturnLines(parcel, 40_000);
  const returnRequest = await shop.requestReturn(parcel.id, { lines });
  await scenario.advanceTime(RETURN_WINDOW_MS);
  await assertBalance({ pending: 103_000 });

  await shop.receiveReturn(await shop.approveReturn(returnRequest));
  await scenario.runMoneyJobs();
  await assertBalance({ pending: 0, available: 60_000 + 1800 - 3000 });
});

test('a returned cash parcel leaves the seller owing its cash and no fee', async () => {
  const parcel = await scenario.deliverGoods([100_000], { paymentMethod: 'cod' });
  await shop.createReceivedReturn(parcel.id);
  await scenario.advanceTime(RETURN_WINDOW_MS);
  await assertBalance({ pending: 0, available: -103_000 });
});

describe('a seller is told when cash orders are paused', () => {
  beforeEach(() => shop.setSettings({ maxStoreDebt: 4999 }));

  const listPauseNotifications = () =>
    shop.listDocuments(`profiles/${scenario.seller.id}/inbox`, { kind: 'cashOrdersPaused' });

  test('by a fee', async () => {
    await scenario.completeSale([100_000], { paymentMethod: 'cod' });
    assert.equal((await listPauseNotifications()).length, 1);
  });

  test('by a return', async () => {
    const parcel = await scenario.deliverGoods([100_000], { paymentMethod: 'cod' });
    await shop.createReceivedReturn(parcel.id);
    assert.equal((await listPauseNotifications()).length, 1);
  });
});

describe('a store that owes the fee of 5,000 on a cash sale', () => {
  beforeEach(() => scenario.completeSale([100_000], { paymentMethod: 'cod' }));

  const recordRepayment = (fields) =>
    shop.call(scenario.operator, 'recordRepayment', {
      storeId: scenario.seller.storeId,
      amount: 2000,
      receipt: 'QGH7-K2LM',
      ...fields,
    });

  test('is credited once per receipt, in any spelling', async () => {
    await recordRepayment();
    await assertRefused(recordRepayment({ receipt: 'qgh7 k2lm' }), 'receiptUsed');
    await assertBalance({ available: -3000, net: -3000 });
  });

  test('is credited with more than its debt only after confirmation', async () => {
    await assertRefused(recordRepayment({ amount: 50_000 }), 'repaymentExceedsDebt', {
      debt: 5000,
    });
    await recordRepayment({ amount: 50_000, confirmExcess: true });
    await assertBalance({ available: 45_000 });
  });
});

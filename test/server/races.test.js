import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { sumBy } from '@fyeka/domain/collections';
import { MINUTE_MS } from '@fyeka/domain/time';
import { createRefusal } from '../../functions/core/refusal.js';
import { assertFields, countOutcomes } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createOrderScenario } from '../support/orderScenario.js';
import { retryWhileBusy } from '../support/retry.js';
import { createTestShop } from '../support/shop.js';
import { startOrderProcess } from './faults/startOrderProcess.js';

/** Runs `sendCall(instance, item)` for all `items` at once on two instances; counts the outcomes. */
async function raceOnInstances(shop, items, sendCall) {
  const instances = [shop, shop.createInstance()];
  // Connects first, so that both instances start at the same time.
  await instances[1].createContext();
  return countOutcomes(
    items.map((item, index) => retryWhileBusy(() => sendCall(instances[index % 2], item))),
  );
}

const sendOrder = (instance, { buyer, request }) => instance.call(buyer, 'placeOrder', request);

async function reportPaid(instance, { paymentId, total }) {
  const response = await instance.sendCallback(paymentId, { status: 'paid', amount: total });
  if (response.status === 503) throw createRefusal('busy');
  assert.equal(response.status, 200);
}

/** Returns a shop whose earner has a confirmed commission of 12,000. */
async function createEarnerScenario() {
  const shop = createTestShop();
  const scenario = await createMoneyScenario(shop);
  await scenario.completeSale([400_000]);
  return { shop, ...scenario };
}

describe('across server instances', { concurrency: true }, () => {
  test('three processes sell exactly the last 5 units to 12 shoppers', async () => {
    const { shop, buildOrders, getProduct } = await createOrderScenario({
      buyerCount: 12,
      stock: 5,
    });
    const orders = await buildOrders();
    const processes = await Promise.all(
      [0, 4, 8].map((offset) => startOrderProcess(shop, orders.slice(offset, offset + 4))),
    );
    const outcomeCounts = await Promise.all(processes.map((placeOrders) => placeOrders()));
    const sumOutcome = (outcome) => sumBy(outcomeCounts, (counts) => counts[outcome] ?? 0);

    assert.deepEqual([sumOutcome('ok'), sumOutcome('soldOut')], [5, 7]);
    assertFields(await getProduct(), { stock: 5, reserved: 5 });
    await shop.assertAuditIsClean();
  });

  test('8 orders take exactly the 3 flash units', async () => {
    const { shop, product, buildOrders } = await createOrderScenario({ buyerCount: 8 });
    const sale = await shop.createFlashSale(product, { qtyLimit: 3 });
    const outcomeCounts = await raceOnInstances(shop, await buildOrders(), sendOrder);
    assert.deepEqual(outcomeCounts, { ok: 3, totalChanged: 5 });
    assertFields(await shop.getDocument(`flashSales/${sale.id}`), { qtySold: 3 });
  });

  test('8 orders take exactly the 3 voucher uses', async () => {
    const { shop, buildOrders } = await createOrderScenario({ buyerCount: 8 });
    const voucher = await shop.createVoucher({ totalUses: 3 });
    const orders = await buildOrders({ voucherCode: voucher.code });
    assert.deepEqual(await raceOnInstances(shop, orders, sendOrder), { ok: 3, voucherUsedUp: 5 });
    assertFields(await shop.getDocument(`vouchers/${voucher.id}`), { used: 3 });
  });

  test('one requestId gives one order and one gateway call', async () => {
    const { shop, buildOrders, getProduct } = await createOrderScenario();
    const [order] = await buildOrders();
    assert.deepEqual(await raceOnInstances(shop, [order, order], sendOrder), { ok: 2 });
    assert.equal(shop.services.gateway.startedPayments.length, 1);
    assertFields(await getProduct(), { reserved: 1 });
  });

  test('a doubled callback takes the stock once', async () => {
    const { shop, buyer, lines, getProduct } = await createOrderScenario();
    const order = await shop.placeOrder(buyer, { lines });
    await raceOnInstances(shop, [order, order], reportPaid);
    assertFields(await getProduct(), { stock: 99, reserved: 0 });
    await shop.assertAuditIsClean();
  });

  test('a payment at its expiry either confirms the order or is refunded', async () => {
    const { shop, buyer, lines, getOrder, getProduct } = await createOrderScenario();
    const order = await shop.placeOrder(buyer, { lines });
    shop.clock.advanceTime(30 * MINUTE_MS);
    const expireOrder = (instance) => instance.runJob('cancelUnpaidOrders');
    await raceOnInstances(shop, [reportPaid, expireOrder], (instance, run) => run(instance, order));

    const expectedStates = {
      confirmed: { stock: 99, refundAmounts: [] },
      cancelled: { stock: 100, refundAmounts: [8000] },
    };
    const { stock } = await getProduct();
    const refundAmounts = (await shop.listDocuments('refunds')).map(({ amount }) => amount);
    assert.deepEqual({ stock, refundAmounts }, expectedStates[(await getOrder(order)).status]);
    await shop.assertAuditIsClean();
  });

  test('two payout requests take the balance once', async () => {
    const { shop, earner, getEarnerBalance } = await createEarnerScenario();
    const requestPayout = (instance) => instance.requestPayout(earner);
    assertFields(await raceOnInstances(shop, [1, 2], requestPayout), { ok: 1 });
    assertFields(await getEarnerBalance(), { available: 0, requested: 12_000 });
  });

  test('two settlements with different receipts pay a payout once', async () => {
    const { shop, earner, operator, getEarnerBalance } = await createEarnerScenario();
    const payout = await shop.requestPayout(earner);
    const outcomeCounts = await raceOnInstances(
      shop,
      ['QGH7K2LM91', 'QGH7K2LM92'],
      (instance, receipt) => instance.settlePayout(payout, { operator, receipt }),
    );
    assert.deepEqual(outcomeCounts, { ok: 1, alreadySettled: 1 });
    assertFields(await getEarnerBalance(), { requested: 0, paid: 12_000 });
  });

  test('8 wrong codes lock the contact at the fifth', async () => {
    const shop = createTestShop();
    const { challengeId } = await shop.call(null, 'requestCode', { contact: '0712345678' });
    const code = shop.services.sms.sentMessages[0].body.includes('000000') ? '111111' : '000000';
    const guesses = Array.from({ length: 8 }, () => ({ challengeId, code }));
    const outcomeCounts = await raceOnInstances(shop, guesses, (instance, guess) =>
      instance.call(null, 'verifyCode', guess),
    );
    assert.deepEqual(outcomeCounts, { codeWrong: 4, contactLocked: 4 });
  });
});

describe('a burst on one product', { concurrency: true }, () => {
  /** Returns a function that counts the locking transactions that `db` has run since. */
  function watchLockingTransactions(db) {
    const spy = mock.method(db, 'runTransaction');
    return () => spy.mock.calls.filter((call) => !call.arguments[1].readOnly).length;
  }

  test('places its first order alone and the other 11 with one commit', async () => {
    const { shop, buildOrders, getProduct } = await createOrderScenario({ buyerCount: 12 });
    const orders = await buildOrders({ paymentMethod: 'cod' });
    const getLockCount = watchLockingTransactions(shop.db);
    await Promise.all(orders.map((order) => sendOrder(shop, order)));
    assert.equal(getLockCount(), 2);
    assertFields(await getProduct(), { stock: 88, reserved: 0, soldCount: 12 });
  });

  test('refuses its queued orders without a lock', async () => {
    const { shop, buildOrders } = await createOrderScenario({ buyerCount: 6, stock: 1 });
    const orders = await buildOrders();
    const getLockCount = watchLockingTransactions(shop.db);
    const outcomeCounts = await countOutcomes(orders.map((order) => sendOrder(shop, order)));
    assert.deepEqual(outcomeCounts, { ok: 1, soldOut: 5 });
    assert.equal(getLockCount(), 1);
  });

  test("keeps one buyer's limit across the orders of one commit", async () => {
    const { shop, buildOrders } = await createOrderScenario();
    const [{ buyer, request }] = await buildOrders();
    const calls = Array.from({ length: 8 }, (_, index) =>
      shop.call(buyer, 'placeOrder', { ...request, requestId: `request-${index}` }),
    );
    assert.deepEqual(await countOutcomes(calls), { ok: 5, tooManyUnpaidOrders: 3 });
  });

  test('confirms each order once from doubled callbacks', async () => {
    const { shop, buildOrders, getProduct } = await createOrderScenario({ buyerCount: 8 });
    await Promise.all((await buildOrders()).map((order) => sendOrder(shop, order)));
    const orders = await shop.listDocuments('orders');
    await Promise.all([...orders, ...orders].map((order) => reportPaid(shop, order)));
    assertFields(await getProduct(), { stock: 92, reserved: 0, soldCount: 8 });
    await shop.assertAuditIsClean();
  });
});

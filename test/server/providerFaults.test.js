import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { MINUTE_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createOrderScenario } from '../support/orderScenario.js';
import { createTestShop } from '../support/shop.js';
import { startOrderProcess } from './faults/startOrderProcess.js';

const config = { providerTimeoutMs: 50 };
const PAID = { status: 'paid', amount: 8000 };
const FAULTS = {
  throws: () => {
    throw new Error('Simulated provider outage.');
  },
  hangs: () => new Promise(() => {}),
};

function replaceOnce(service, methodName, implementation) {
  mock.method(service, methodName, implementation, { times: 1 });
}

async function assertConfirmed({ shop, getOrder, getProduct }, order) {
  assertFields(await getOrder(order), { status: 'confirmed', paymentStatus: 'paid' });
  assertFields(await getProduct(), { stock: 99, reserved: 0 });
  await shop.assertAuditIsClean();
}

async function assertRetrySucceeds(scenario, order) {
  const { shop, buyer } = scenario;
  await shop.call(buyer, 'retryPayment', { orderId: order.id });
  await shop.sendCallback(shop.services.gateway.startedPayments.at(-1).reference, PAID);
  await assertConfirmed(scenario, order);
}

async function assertJobConfirms(scenario, order) {
  const { shop } = scenario;
  shop.services.gateway.resultsByReference.set(order.paymentId, PAID);
  shop.clock.advanceTime(MINUTE_MS);
  await shop.runJob('checkPendingPayments');
  await assertConfirmed(scenario, order);
}

/** Places an order of 8,000 with the next call of the gateway's `methodName` replaced. */
async function placeOrderWithFault(methodName, implementation) {
  const scenario = await createOrderScenario({ config });
  const { shop, buyer, lines } = scenario;
  replaceOnce(shop.services.gateway, methodName, implementation);
  return { scenario, shop, order: await shop.placeOrder(buyer, { lines }) };
}

describe('sending a code', { concurrency: true }, () => {
  const contacts = { sms: '0712345678', mail: 'asha@example.com' };
  for (const [serviceName, contact] of Object.entries(contacts)) {
    for (const [faultName, fault] of Object.entries(FAULTS)) {
      test(`can be repeated at once after ${serviceName} ${faultName}`, async () => {
        const shop = createTestShop({ config });
        replaceOnce(shop.services[serviceName], 'send', fault);
        await assertRefused(shop.call(null, 'requestCode', { contact }), 'codeNotSent');
        await shop.call(null, 'requestCode', { contact });
        assert.equal(shop.services[serviceName].sentMessages.length, 1);
      });
    }
  }

  async function failOnlySmsOfDay(fault) {
    const shop = createTestShop({ config });
    await shop.setSettings({ maxCodesPerContactPerDay: 1, maxSmsPerDay: 1 });
    const requestCode = () => shop.call(null, 'requestCode', { contact: contacts.sms });
    replaceOnce(shop.services.sms, 'send', fault);
    await assertRefused(requestCode(), 'codeNotSent');
    return requestCode;
  }

  test('that the provider rejects does not count toward the daily limits', async () => {
    const requestCode = await failOnlySmsOfDay(FAULTS.throws);
    assert.ok((await requestCode()).challengeId);
  });

  test('that times out counts toward the daily limits, since it may arrive', async () => {
    const requestCode = await failOnlySmsOfDay(FAULTS.hangs);
    await assertRefused(requestCode(), 'tooManyCodes');
  });
});

describe('an order is still paid when', { concurrency: true }, () => {
  for (const [faultName, fault] of Object.entries(FAULTS)) {
    test(`push ${faultName}, and its inbox item is kept`, async () => {
      const scenario = await createOrderScenario();
      const { shop, buyer, lines } = scenario;
      shop.services.push.send = fault;
      await assertConfirmed(scenario, await shop.createConfirmedOrder(buyer, { lines }));
      const [item] = await shop.listDocuments(`profiles/${buyer.id}/inbox`);
      assertFields(item, { kind: 'orderConfirmed' });
    });
  }

  test('start throws, by an immediate retry', async () => {
    const { scenario, order } = await placeOrderWithFault('start', FAULTS.throws);
    assertFields(order, { status: 'placed', paymentStatus: 'failed' });
    await assertRetrySucceeds(scenario, order);
  });

  test('start throws although the gateway took the money, by the check at expiry', async () => {
    const { scenario, shop, order } = await placeOrderWithFault('start', FAULTS.throws);
    shop.services.gateway.resultsByReference.set(order.paymentId, PAID);
    shop.clock.advanceTime(30 * MINUTE_MS);
    await shop.runJob('cancelUnpaidOrders');
    await assertConfirmed(scenario, order);
  });

  const startFaults = {
    hangs: FAULTS.hangs,
    'returns nothing': async () => {},
    'returns a script as its redirectUrl': async () => ({
      providerRef: 'A1',
      redirectUrl: 'javascript:alert(1)',
    }),
  };
  for (const [faultName, fault] of Object.entries(startFaults)) {
    test(`start ${faultName}, by a retry after 2 minutes`, async () => {
      const { scenario, shop, order } = await placeOrderWithFault('start', fault);
      const payment = await shop.getDocument(`payments/${order.paymentId}`);
      assertFields(payment, { status: 'pending', redirectUrl: null });
      shop.clock.advanceTime(2 * MINUTE_MS);
      await assertRetrySucceeds(scenario, order);
    });
  }

  const startEndings = { returns: () => ({ providerRef: 'A1' }), throws: FAULTS.throws };
  for (const [endingName, finishStart] of Object.entries(startEndings)) {
    test(`its callback arrives before start ${endingName}`, async () => {
      const scenario = await createOrderScenario({ config: { providerTimeoutMs: MINUTE_MS } });
      const { shop, buyer, lines } = scenario;
      replaceOnce(shop.services.gateway, 'start', async ({ reference }) => {
        await shop.sendCallback(reference, PAID);
        return finishStart();
      });
      await assertConfirmed(scenario, await shop.placeOrder(buyer, { lines }));
    });
  }

  const callbackFaults = {
    ...FAULTS,
    'returns nothing': async () => {},
    'omits the amount': async ({ body }) => ({ ...body, result: { status: 'paid' } }),
  };
  for (const [faultName, fault] of Object.entries(callbackFaults)) {
    test(`readCallback ${faultName}, by the job`, async () => {
      const { scenario, shop, order } = await placeOrderWithFault('readCallback', fault);
      assert.equal((await shop.sendCallback(order.paymentId, PAID)).ok, false);
      await assertJobConfirms(scenario, order);
    });
  }

  const statusFaults = { ...FAULTS, 'returns an unknown status': async () => ({ status: 'OK' }) };
  for (const [faultName, fault] of Object.entries(statusFaults)) {
    test(`no callback arrives and status ${faultName} once, by the next run`, async () => {
      const { scenario, shop, order } = await placeOrderWithFault('status', fault);
      shop.clock.advanceTime(MINUTE_MS);
      assertFields(await shop.runJob('checkPendingPayments'), { failedCount: 1 });
      assertFields(await scenario.getOrder(order), { paymentStatus: 'pending' });
      await assertJobConfirms(scenario, order);
    });
  }

  test('the server is killed between commit and gateway, by a retry after 2 minutes', async () => {
    const scenario = await createOrderScenario();
    const { shop, buyer, buildOrders } = scenario;
    const orders = await buildOrders();
    const placeOrders = await startOrderProcess(shop, orders, { isKilledAtGateway: true });
    await assert.rejects(placeOrders(), { signal: 'SIGKILL' });

    const { requestId } = orders[0].request;
    const { orderId } = await shop.call(buyer, 'closeOrderRequest', { requestId });
    shop.clock.advanceTime(2 * MINUTE_MS);
    await assertRetrySucceeds(scenario, { id: orderId });
  });
});

test('a gateway that hangs at the payment deadline does not keep the stock held', async () => {
  const { scenario, shop } = await placeOrderWithFault('status', FAULTS.hangs);
  shop.clock.advanceTime(30 * MINUTE_MS);
  await shop.runJob('cancelUnpaidOrders');
  assertFields(await scenario.getProduct(), { stock: 100, reserved: 0 });
  await shop.assertAuditIsClean();
});

test('a callback that names a cash payment is refused and records no money', async () => {
  const { shop, buyer, lines } = await createOrderScenario();
  const order = await shop.placeOrder(buyer, { lines, paymentMethod: 'cod' });
  assert.equal((await shop.sendCallback(order.paymentId, PAID)).status, 404);
  assert.deepEqual(await shop.listDocuments('ledger'), []);
});

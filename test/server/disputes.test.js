import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createReturnScenario } from '../support/returnScenario.js';
import { createTestShop } from '../support/shop.js';

const createScenario = (fields) => createReturnScenario(createTestShop(), fields);

describe("a seller's rejection", { concurrency: true }, () => {
  test('needs a reason', async () => {
    const { shop, parcelId } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId);
    await assertRefused(shop.rejectReturn(returnRequest, ' '), 'required', { field: 'note' });
  });

  test('stays open for 3 days, and is then closed once by concurrent jobs', async () => {
    const { shop, parcelId, getParcel } = await createScenario();
    await shop.rejectReturn(await shop.requestReturn(parcelId));
    shop.clock.advanceTime(3 * DAY_MS - 1);
    await shop.runJob('closeRejectedReturns');
    assert.equal((await getParcel()).openReturnCount, 1);

    shop.clock.advanceTime(1);
    await Promise.all([shop.runJob('closeRejectedReturns'), shop.runJob('closeRejectedReturns')]);
    assert.equal((await getParcel()).openReturnCount, 0);
  });

  test('cannot be appealed after 3 days', async () => {
    const { shop, parcelId } = await createScenario();
    const returnRequest = await shop.rejectReturn(await shop.requestReturn(parcelId));
    shop.clock.advanceTime(3 * DAY_MS);
    await assertRefused(shop.appealReturn(returnRequest), 'appealClosed');
  });
});

describe('an appeal', { concurrency: true }, () => {
  async function createAppeal() {
    const scenario = await createScenario();
    const { shop, parcelId } = scenario;
    const rejectedReturn = await shop.rejectReturn(await shop.requestReturn(parcelId));
    return { ...scenario, returnRequest: await shop.appealReturn(rejectedReturn) };
  }

  test('can be approved after the return window has closed', async () => {
    const { shop, operator, returnRequest } = await createAppeal();
    shop.clock.advanceTime(10 * DAY_MS);
    await shop.runJob('closeRejectedReturns');
    await shop.decideDispute(operator, returnRequest, 'approve');
    assertFields(await shop.receiveReturn(returnRequest), {
      status: 'received',
      refundAmount: 83_000,
    });
  });

  test('that the operator rejects is closed for good', async () => {
    const { shop, operator, returnRequest, getParcel } = await createAppeal();
    await shop.decideDispute(operator, returnRequest, 'reject');
    assert.equal((await getParcel()).openReturnCount, 0);
    await assertRefused(shop.appealReturn(returnRequest), 'appealClosed');
  });

  test('is decided once by concurrent decisions', async () => {
    const { shop, operator, returnRequest } = await createAppeal();
    const calls = ['approve', 'refund', 'reject'].map((decision) =>
      shop.decideDispute(operator, returnRequest, decision),
    );
    assert.deepEqual(await countOutcomes(calls), { ok: 1, returnStatusChanged: 2 });
  });

  test('is not for the buyer to decide', async () => {
    const { shop, buyer, returnRequest } = await createAppeal();
    await assertRefused(shop.decideDispute(buyer, returnRequest, 'refund'), 'forbidden');
  });
});

describe("a seller's silence", { concurrency: true }, () => {
  test('lets the operator decide after 3 days', async () => {
    const { shop, operator, parcelId } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId);
    shop.clock.advanceTime(3 * DAY_MS - 1);
    await assertRefused(
      shop.decideDispute(operator, returnRequest, 'approve'),
      'returnStatusChanged',
    );
    shop.clock.advanceTime(1);
    assert.equal((await shop.decideDispute(operator, returnRequest, 'approve')).status, 'approved');
  });

  test('after approving lets the operator refund 3 days later', async () => {
    const { shop, operator, parcelId } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId);
    shop.clock.advanceTime(4 * DAY_MS);
    await shop.approveReturn(returnRequest);
    await assertRefused(
      shop.decideDispute(operator, returnRequest, 'refund'),
      'returnStatusChanged',
    );
    shop.clock.advanceTime(3 * DAY_MS);
    assertFields(await shop.decideDispute(operator, returnRequest, 'refund'), {
      status: 'received',
      restocked: false,
    });
  });
});

describe('"never arrived"', { concurrency: true }, () => {
  test('is not for the seller to decide', async () => {
    const { shop, parcelId } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId, { reason: 'neverArrived' });
    await assertRefused(shop.rejectReturn(returnRequest), 'returnStatusChanged');
  });

  test('on a prepaid parcel cannot be closed without its refund', async () => {
    const { shop, operator, parcelId } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId, { reason: 'neverArrived' });
    await assertRefused(
      shop.decideDispute(operator, returnRequest, 'voidDelivery'),
      'returnStatusChanged',
    );
    const { refundId } = await shop.decideDispute(operator, returnRequest, 'refund');
    assert.equal((await shop.getDocument(`refunds/${refundId}`)).amount, 83_000);
  });

  test('on an unpaid cash parcel reverses the delivery and its subsidy, with no refund', async () => {
    const shop = createTestShop();
    const { code } = await shop.createVoucher();
    const { operator, parcelId, getOrder, getPayment, getStoreBalance } =
      await createReturnScenario(shop, { paymentMethod: 'cod', voucherCode: code });
    const returnRequest = await shop.requestReturn(parcelId, { reason: 'neverArrived' });
    await shop.decideDispute(operator, returnRequest, 'voidDelivery');

    assert.equal((await getOrder()).status, 'cancelled');
    assertFields(await getPayment(), { status: 'failed', receivedAmount: 0 });
    assertFields(await getStoreBalance(), { pending: 0, cashCollected: 0 });
    assert.deepEqual(await shop.listDocuments('refunds'), []);
  });
});

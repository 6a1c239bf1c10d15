import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createReturnScenario } from '../support/returnScenario.js';
import { createTestShop } from '../support/shop.js';

const createScenario = (fields) => createReturnScenario(createTestShop(), fields);

describe('settling a refund', { concurrency: true }, () => {
  test('for part of an order leaves its payment paid', async () => {
    const { shop, operator, parcelId, getPayment } = await createScenario();
    const { id, refundId } = await shop.createReceivedReturn(parcelId, { qty: 2 });
    await shop.settleRefund(refundId, { operator });
    assertFields(await getPayment(), { status: 'paid', refundedAmount: 8300 });
    assert.equal((await shop.getDocument(`returns/${id}`)).status, 'refunded');
  });

  test('for the last part marks the payment and the order refunded', async () => {
    const { shop, operator, parcelId, getPayment, getOrder } = await createScenario();
    const returnRequests = await Promise.all(
      [2, 18].map((qty) => shop.createReceivedReturn(parcelId, { qty })),
    );
    await Promise.all(
      returnRequests.map(({ refundId }) => shop.settleRefund(refundId, { operator })),
    );
    assertFields(await getPayment(), { status: 'refunded', refundedAmount: 83_000 });
    assertFields(await getOrder(), { status: 'returned', paymentStatus: 'refunded' });
  });

  test('by two operators on two instances settles it once', async () => {
    const { shop, parcelId, getPayment } = await createScenario();
    const { refundId } = await shop.createReceivedReturn(parcelId, { qty: 2 });
    const otherInstance = createTestShop({ projectId: shop.projectId, services: shop.services });
    const outcomes = await countOutcomes([
      shop.settleRefund(refundId, { receipt: 'FIRST' }),
      otherInstance.settleRefund(refundId, { receipt: 'SECOND' }),
    ]);
    assert.deepEqual(outcomes, { ok: 1, alreadySettled: 1 });
    assert.equal((await getPayment()).refundedAmount, 8300);
  });

  test('again with the same receipt records and notifies once', async () => {
    const { shop, buyer, operator, parcelId } = await createScenario();
    const { refundId } = await shop.createReceivedReturn(parcelId);
    await shop.settleRefund(refundId, { operator });
    await shop.settleRefund(refundId, { operator });
    const items = await shop.listDocuments(`profiles/${buyer.id}/inbox`, { kind: 'refundSettled' });
    const actions = await shop.listDocuments('operatorActions', { action: 'settleRefund' });
    assert.equal(items.length, 1);
    assert.deepEqual(
      actions.map(({ operatorId }) => operatorId),
      [operator.id],
    );
  });

  test('is for operators only', async () => {
    const { shop, seller, parcelId } = await createScenario();
    const { refundId } = await shop.createReceivedReturn(parcelId);
    await assertRefused(shop.settleRefund(refundId, { operator: seller }), 'forbidden');
  });

  test('of a short payment still lets the buyer pay the order', async () => {
    const { shop, buyer, operator, lines } = await createScenario();
    const order = await shop.placeOrder(buyer, { lines });
    await shop.sendCallback(order.paymentId, { status: 'paid', amount: 50_000 });
    await shop.settleRefund(`stray_${order.paymentId}`, { operator });
    await shop.call(buyer, 'retryPayment', { orderId: order.id });
    assertFields(await shop.payOrder(order), { status: 'confirmed', paymentStatus: 'paid' });
  });
});

describe("a cash order's refund", { concurrency: true }, () => {
  test('goes to the verified phone by default', async () => {
    const { shop, buyer, parcelId } = await createScenario({ paymentMethod: 'cod' });
    const { refundId } = await shop.createReceivedReturn(parcelId);
    assert.equal((await shop.getDocument(`refunds/${refundId}`)).mobileNumber, buyer.phone);
  });

  test('goes to the number given, which stays off the return that the seller reads', async () => {
    const { shop, parcelId } = await createScenario({ paymentMethod: 'cod' });
    const returnRequest = await shop.createReceivedReturn(parcelId, {
      mobileNumber: '0688-111 222',
    });
    const refund = await shop.getDocument(`refunds/${returnRequest.refundId}`);
    assert.equal(refund.mobileNumber, '+255688111222');
    assert.doesNotMatch(JSON.stringify(returnRequest), /\+255/);
  });

  test("needs the operator's confirmation of an advance if the store cannot cover it", async () => {
    const { shop, operator, parcelId, getPayment } = await createScenario({ paymentMethod: 'cod' });
    const { refundId } = await shop.createReceivedReturn(parcelId);
    await assertRefused(shop.settleRefund(refundId, { operator }), 'advanceNotConfirmed', {
      amount: 83_000,
    });
    await shop.settleRefund(refundId, { operator, confirmAdvance: true });
    assertFields(await getPayment(), { status: 'refunded', refundedAmount: 83_000 });
  });

  test("needs no advance if the store's balance covers it", async () => {
    const { shop, buyer, operator, lines, parcelId } = await createScenario({
      paymentMethod: 'cod',
    });
    await shop.createDeliveredOrder(buyer, { lines });
    const { refundId } = await shop.createReceivedReturn(parcelId);
    assert.equal((await shop.settleRefund(refundId, { operator })).status, 'settled');
  });
});

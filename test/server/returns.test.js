import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { uploadPhoto } from '../support/photos.js';
import { createReturnScenario } from '../support/returnScenario.js';
import { createTestShop } from '../support/shop.js';

const createScenario = (fields) => createReturnScenario(createTestShop(), fields);

describe('a return request', { concurrency: true }, () => {
  test('quotes the refund, counts its units as open and tells the seller', async () => {
    const { shop, seller, product, parcelId, getParcel } = await createScenario();
    const returnRequest = await shop.requestReturn(parcelId, { qty: 2 });

    assertFields(returnRequest, {
      status: 'requested',
      refundAmount: 8300,
      lineProductIds: [product.id],
    });
    const parcel = await getParcel();
    assert.equal(parcel.openReturnCount, 1);
    assertFields(parcel.lines[0], { openReturnQty: 2, returnedQty: 0 });
    const [item] = await shop.listDocuments(`profiles/${seller.id}/inbox`, {
      kind: 'returnRequested',
    });
    assert.equal(item.link, `/seller/return/${returnRequest.id}`);
  });

  test('sent twice at once with one requestId opens one return', async () => {
    const { shop, parcelId, getParcel } = await createScenario();
    const sendRequest = () => shop.requestReturn(parcelId, { qty: 20, requestId: 'first' });
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    assert.equal(first.id, second.id);
    assert.equal((await getParcel()).openReturnCount, 1);
  });

  test('cannot claim the units of a concurrent request', async () => {
    const { shop, parcelId } = await createScenario();
    const requests = Array.from({ length: 5 }, () => shop.requestReturn(parcelId, { qty: 8 }));
    assert.deepEqual(await countOutcomes(requests), { ok: 2, returnQtyTooHigh: 3 });
  });

  test('is accepted until 168 hours after delivery', async () => {
    const { shop, parcelId } = await createScenario();
    shop.clock.advanceTime(168 * HOUR_MS - 1);
    await shop.requestReturn(parcelId, { qty: 1 });
    shop.clock.advanceTime(1);
    await assertRefused(shop.requestReturn(parcelId, { qty: 1 }), 'returnWindowClosed');
  });

  test("is refused once the seller's money is released, whatever its own clock", async () => {
    const { shop, parcelId } = await createScenario();
    await shop.db.doc(`parcels/${parcelId}`).update({ fundsStatus: 'released' });
    await assertRefused(shop.requestReturn(parcelId), 'returnWindowClosed');
  });

  test('is refused once the commission is confirmed, whatever its own clock', async () => {
    const { shop, order, parcelId } = await createScenario();
    await shop.db.doc(`commissions/${order.id}`).set({ status: 'confirmed' });
    await assertRefused(shop.requestReturn(parcelId), 'returnWindowClosed');
  });

  test('is refused before delivery', async () => {
    const { shop, buyer, lines } = await createScenario();
    const order = await shop.createConfirmedOrder(buyer, { lines });
    await assertRefused(shop.requestReturn(order.parcelIds[0]), 'parcelNotDelivered');
  });

  test('is refused with the cause for invalid input', async () => {
    const { shop, product, parcelId } = await createScenario({ paymentMethod: 'cod' });
    const line = { lineId: product.id, qty: 15 };
    const invalidInputs = [
      [{ lines: [] }, 'returnItemsRequired'],
      [{ lines: [line, line] }, 'invalidInput'],
      [{ lines: [{ lineId: 'unknown', qty: 1 }] }, 'invalidInput'],
      [{ qty: 21 }, 'returnQtyTooHigh'],
      [{ reason: 'other', note: ' ' }, 'required'],
      [{ photos: ['https://example.test/photo.jpg'] }, 'photoNotAccepted'],
      [{ photos: [`/media/${'a'.repeat(20)}`] }, 'photoNotAccepted'],
      [{ photos: Array(4).fill('/media/photo') }, 'invalidInput'],
      [{ mobileNumber: '12345' }, 'phoneInvalid'],
    ];
    for (const [fields, reason] of invalidInputs) {
      await assertRefused(shop.requestReturn(parcelId, fields), reason);
    }
  });

  test("takes only the buyer's own private photos", async () => {
    const { shop, buyer, seller, parcelId } = await createScenario();
    const [ownUrl, otherUrl] = await Promise.all(
      [buyer, seller].map((account) => uploadPhoto(shop, account, { purpose: 'return' })),
    );
    await assertRefused(shop.requestReturn(parcelId, { photos: [otherUrl] }), 'photoNotAccepted');
    assertFields(await shop.requestReturn(parcelId, { photos: [ownUrl] }), { photos: [ownUrl] });
  });

  test('is not found by another shopper or another store', async () => {
    const { shop, parcelId } = await createScenario();
    const { id: returnId } = await shop.requestReturn(parcelId, { qty: 1 });
    const otherSeller = await shop.createSeller({ storeName: 'Twiga Tech' });
    const inputs = {
      requestReturn: { requestId: 'first', parcelId, lines: [], reason: 'damaged' },
      withdrawReturn: { returnId },
      appealReturn: { returnId, note: 'Please.' },
      decideReturn: { returnId, decision: 'approve' },
      receiveReturn: { returnId, restock: true },
    };
    for (const [name, input] of Object.entries(inputs)) {
      await assertRefused(shop.call(otherSeller, name, input), 'notFound');
    }
  });

  test('withdrawn twice frees its units once', async () => {
    const { shop, buyer, parcelId, getParcel } = await createScenario();
    const { id: returnId } = await shop.requestReturn(parcelId);
    await Promise.all([1, 2].map(() => shop.call(buyer, 'withdrawReturn', { returnId })));
    const parcel = await getParcel();
    assert.equal(parcel.openReturnCount, 0);
    assert.equal(parcel.lines[0].openReturnQty, 0);
  });
});

describe('receiving a return', { concurrency: true }, () => {
  test('needs an approval first', async () => {
    const { shop, parcelId } = await createScenario();
    await assertRefused(
      shop.receiveReturn(await shop.requestReturn(parcelId)),
      'returnStatusChanged',
    );
  });

  test('twice at once restocks, debits the seller and records the refund once', async () => {
    const { shop, parcelId, getProduct, getStoreBalance } = await createScenario();
    const returnRequest = await shop.approveReturn(await shop.requestReturn(parcelId, { qty: 2 }));
    await Promise.all([shop.receiveReturn(returnRequest), shop.receiveReturn(returnRequest)]);

    assertFields(await getProduct(), { stock: 82, soldCount: 18 });
    assert.equal((await getStoreBalance()).pending, 74_700);
    const refunds = await shop.listDocuments('refunds', { status: 'due' });
    assert.deepEqual(
      refunds.map(({ amount }) => amount),
      [8300],
    );
  });

  test('without restocking leaves the stock', async () => {
    const { shop, parcelId, getProduct } = await createScenario();
    await shop.createReceivedReturn(parcelId, { qty: 2, restock: false });
    assert.equal((await getProduct()).stock, 80);
  });

  test('excludes a withdrawal at the same time', async () => {
    const { shop, buyer, parcelId, getParcel } = await createScenario();
    const returnRequest = await shop.approveReturn(await shop.requestReturn(parcelId));
    const outcomes = await countOutcomes([
      shop.receiveReturn(returnRequest),
      shop.call(buyer, 'withdrawReturn', { returnId: returnRequest.id }),
    ]);
    assert.deepEqual(outcomes, { ok: 1, returnStatusChanged: 1 });
    assert.equal((await getParcel()).openReturnCount, 0);
  });

  test('out of order, after a withdrawal, refunds exactly what was paid', async () => {
    const { shop, buyer, order, parcelId } = await createScenario({ retailPrice: 1000, qty: 7 });
    const first = await shop.requestReturn(parcelId, { qty: 1 });
    const second = await shop.requestReturn(parcelId, { qty: 1 });
    const third = await shop.requestReturn(parcelId, { qty: 5 });
    await shop.call(buyer, 'withdrawReturn', { returnId: first.id });
    const fourth = await shop.requestReturn(parcelId, { qty: 1 });

    const amounts = [];
    for (const returnRequest of [third, fourth, second]) {
      amounts.push(
        (await shop.receiveReturn(await shop.approveReturn(returnRequest))).refundAmount,
      );
    }
    assert.equal(order.total, 10_000);
    assert.deepEqual(amounts, [7142, 1429, 1429]);
  });

  test('of goods that a voucher paid for completes it with no refund', async () => {
    const shop = createTestShop();
    const { code } = await shop.createVoucher({ value: 12_000 });
    const { parcelId, getStoreBalance } = await createReturnScenario(shop, {
      qty: 2,
      voucherCode: code,
    });
    assertFields(await shop.createReceivedReturn(parcelId), { status: 'refunded', refundId: null });
    assert.equal((await getStoreBalance()).pending, 0);
  });

  test('lowers the commission that the open return held back', async () => {
    const { shop, buyer, operator: earner, lines } = await createScenario({ retailPrice: 5000 });
    await shop.db.doc(`profiles/${buyer.id}`).update({ referredBy: earner.id });
    const order = await shop.createDeliveredOrder(buyer, { lines });
    const getCommission = () => shop.getDocument(`commissions/${order.id}`);

    const returnRequest = await shop.requestReturn(order.parcelIds[0], { qty: 8 });
    assertFields(await getCommission(), { amount: 3000, hasOpenReturn: true });
    await shop.receiveReturn(await shop.approveReturn(returnRequest));
    assertFields(await getCommission(), { amount: 1800, hasOpenReturn: false });
  });
});

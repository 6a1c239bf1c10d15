import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';
import { createFulfilmentFixture } from './fulfilmentFixture.js';

const cancelOrder = (shop, { orderId }) => shop.call(shop.buyer, 'cancelOrder', { orderId });

describe('cancellation by the buyer', { concurrency: true }, () => {
  test('sent twice restores the stock and refunds once', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createConfirmedParcel();
    await Promise.all([cancelOrder(shop, parcel), cancelOrder(shop, parcel)]);
    assertFields(await shop.getProduct(), { stock: 100, reserved: 0, soldCount: 0 });
    assert.deepEqual(await shop.listRefundAmounts(), [23_000]);
  });

  test('tells the seller not to ship', async () => {
    const shop = await createFulfilmentFixture();
    await cancelOrder(shop, await shop.createConfirmedParcel());
    const [item] = await shop.listInboxItems(shop.seller, 'parcelCancelled');
    assert.match(item.text.en.body, /Do not ship it/);
  });

  test('is refused once one of two parcels has shipped', async () => {
    const shop = await createFulfilmentFixture();
    const { parcels } = await shop.placeTwoParcelOrder({ paymentMethod: 'cod' });
    await shop.shipParcel(parcels[1]);
    await assertRefused(cancelOrder(shop, parcels[0]), 'orderShipped');
  });

  test('racing a shipment on another instance applies exactly one of them', async () => {
    const shop = await createFulfilmentFixture();
    const otherInstance = createTestShop({ projectId: shop.projectId, services: shop.services });
    const parcel = await shop.createConfirmedParcel();
    const [cancelOutcomes, { shippedCount }] = await Promise.all([
      countOutcomes([cancelOrder(shop, parcel)]),
      otherInstance.call(shop.seller, 'shipParcels', { parcelIds: [parcel.id] }),
    ]);

    const { status } = await shop.getOrder(parcel);
    const { stock } = await shop.getProduct();
    const refunds = await shop.listRefundAmounts();
    const expectedByStatus = {
      shipped: { cancelOutcomes: { orderShipped: 1 }, shippedCount: 1, stock: 96, refunds: [] },
      cancelled: { cancelOutcomes: { ok: 1 }, shippedCount: 0, stock: 100, refunds: [23_000] },
    };
    assert.deepEqual({ cancelOutcomes, shippedCount, stock, refunds }, expectedByStatus[status]);
  });
});

describe('cancellation of one of two parcels', { concurrency: true }, () => {
  test('refunds only that parcel of a paid order', async () => {
    const shop = await createFulfilmentFixture();
    const { order, parcels } = await shop.placeTwoParcelOrder();
    await shop.payOrder(order);
    await shop.cancelParcel(parcels[1], { reason: 'outOfStock' });
    assertFields(await shop.getOrder(parcels[1]), { status: 'confirmed' });
    assert.deepEqual(await shop.listRefundAmounts(), [13_000]);
    assert.deepEqual(await shop.getLedgerTotals('paidParcelCancelled', parcels[1]), {
      order: 13_000,
      refund: -13_000,
    });
  });

  test('lowers the payment of a cash order, with no refund', async () => {
    const shop = await createFulfilmentFixture();
    const { parcels } = await shop.placeTwoParcelOrder({ paymentMethod: 'cod' });
    await shop.cancelParcel(parcels[1], { reason: 'outOfStock' });
    assertFields(await shop.getPayment(parcels[0]), { amount: 23_000, status: 'pending' });
    assert.deepEqual(await shop.listRefundAmounts(), []);
  });

  test("cancels the other parcel of an unpaid order, without the first store's note", async () => {
    const shop = await createFulfilmentFixture();
    const { parcels } = await shop.placeTwoParcelOrder();
    await shop.cancelParcel(parcels[1], { reason: 'outOfStock', note: 'Back on Monday' });
    assertFields(await shop.getParcel(parcels[0]), {
      status: 'cancelled',
      cancellation: { actor: 'system', reason: 'otherParcel', note: '' },
    });
  });

  test("requires a note with the reason 'other'", async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createConfirmedParcel();
    await assertRefused(shop.cancelParcel(parcel, { reason: 'other' }), 'required', {
      field: 'note',
    });
  });
});

describe('a shipped parcel', { concurrency: true }, () => {
  test('that is lost is refunded and stays out of stock', async () => {
    const shop = await createFulfilmentFixture();
    await shop.cancelParcel(await shop.createShippedParcel(), { reason: 'lost', restock: false });
    assertFields(await shop.getProduct(), { stock: 96 });
    assert.deepEqual(await shop.listRefundAmounts(), [23_000]);
  });

  test('that is refused on cash delivery is restocked with no ledger entry', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createShippedParcel({ paymentMethod: 'cod' });
    await shop.cancelParcel(parcel, { reason: 'refused', restock: true });
    assertFields(await shop.getProduct(), { stock: 100 });
    assert.deepEqual(await shop.listDocuments('ledger'), []);
  });

  test('cannot be cancelled as out of stock', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createShippedParcel();
    await assertRefused(shop.cancelParcel(parcel, { reason: 'outOfStock' }), 'parcelStatusChanged');
  });

  test('closed by the operator does not tell the seller not to ship', async () => {
    const shop = await createFulfilmentFixture();
    const { id: parcelId } = await shop.createShippedParcel();
    await shop.call(await shop.createOperator(), 'cancelParcel', { parcelId, reason: 'lost' });
    const [{ text }] = await shop.listInboxItems(shop.seller, 'parcelCancelled');
    assert.match(text.en.body, /^The parcel of order \S+ was lost on the way\.$/);
    assert.match(text.sw.body, /^Kifurushi cha oda \S+ kimepotea njiani\.$/);
  });
});

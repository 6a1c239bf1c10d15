import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, parseLocalDateTime } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createFulfilmentFixture } from './fulfilmentFixture.js';

describe('shipping', { concurrency: true }, () => {
  test('records the carrier and waybill', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createConfirmedParcel();
    await shop.shipParcel(parcel, { carrier: ' Ruvu Express ', waybill: '20418' });
    assertFields(await shop.getParcel(parcel), {
      status: 'shipped',
      carrier: 'Ruvu Express',
      waybill: '20418',
    });
  });

  test('posts no ledger entry', async () => {
    const shop = await createFulfilmentFixture();
    await shop.createShippedParcel();
    const entries = await shop.listDocuments('ledger');
    assert.deepEqual(
      entries.map(({ kind }) => kind),
      ['payment'],
    );
  });

  test('twice notifies the buyer once', async () => {
    const shop = await createFulfilmentFixture();
    await shop.shipParcel(await shop.createShippedParcel());
    assert.equal((await shop.listInboxItems(shop.buyer, 'parcelShipped')).length, 1);
  });

  test('a batch skips and names an unpaid parcel', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createConfirmedParcel();
    const unpaidOrder = await shop.placeOrder(shop.buyer, { lines: shop.lines });
    const parcelIds = [parcel.id, ...unpaidOrder.parcelIds];
    assert.deepEqual(await shop.call(shop.seller, 'shipParcels', { parcelIds }), {
      shippedCount: 1,
      skipped: [{ id: parcelIds[1], orderNumber: unpaidOrder.number, status: 'placed' }],
    });
  });
});

describe('delivery', { concurrency: true }, () => {
  test('of a prepaid parcel moves its money to the pending balance', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createShippedParcel();
    await shop.deliverParcel(parcel);
    assert.deepEqual(await shop.getLedgerTotals('deliveredPrepaid', parcel), {
      order: 23_000,
      sellerPending: -23_000,
    });
    assertFields(await shop.getBalance(), { pending: 23_000, available: undefined });
  });

  test('of a cash parcel credits the seller with only the voucher', async () => {
    const shop = await createFulfilmentFixture();
    const now = shop.clock.getTime();
    await shop.call(await shop.createOperator(), 'saveVoucher', {
      code: 'KARIBU',
      kind: 'fixed',
      value: 5000,
      minSpend: 0,
      maxDiscount: null,
      startAt: now,
      endAt: now + DAY_MS,
      usesPerUser: 1,
      totalUses: 10,
    });
    const parcel = await shop.createShippedParcel({ paymentMethod: 'cod', voucherCode: 'KARIBU' });
    await shop.deliverParcel(parcel);
    assert.deepEqual(await shop.getLedgerTotals('deliveredCash', parcel), {
      promotions: 5000,
      sellerPending: -5000,
    });
    assertFields(await shop.getBalance(), { pending: 5000, cashCollected: 18_000 });
  });

  test('confirmed by the buyer starts the return window', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createShippedParcel();
    shop.clock.advanceTime(DAY_MS);
    await shop.call(shop.buyer, 'confirmReceived', { parcelId: parcel.id });
    assertFields(await shop.getParcel(parcel), {
      status: 'delivered',
      returnDeadline: shop.clock.getTime() + 7 * DAY_MS,
    });
  });

  test('reported by both sides concurrently credits the seller once', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createShippedParcel();
    await Promise.all([
      shop.deliverParcel(parcel),
      shop.call(shop.buyer, 'confirmReceived', { parcelId: parcel.id }),
    ]);
    assertFields(await shop.getBalance(), { pending: 23_000 });
  });

  test('is refused before shipping', async () => {
    const shop = await createFulfilmentFixture();
    const parcel = await shop.createConfirmedParcel();
    await assertRefused(shop.deliverParcel(parcel), 'parcelStatusChanged', { status: 'confirmed' });
  });

  test('of one of two cash parcels leaves the order open and its payment pending', async () => {
    const shop = await createFulfilmentFixture();
    const { parcels } = await shop.placeTwoParcelOrder({ paymentMethod: 'cod' });
    await shop.shipParcel(parcels[0]);
    await shop.deliverParcel(parcels[0]);
    assertFields(await shop.getOrder(parcels[0]), { status: 'confirmed' });
    assertFields(await shop.getPayment(parcels[0]), { status: 'pending', receivedAmount: 23_000 });
  });

  test('of both cash parcels marks the payment paid', async () => {
    const shop = await createFulfilmentFixture();
    const { order, parcels } = await shop.placeTwoParcelOrder({ paymentMethod: 'cod' });
    assertFields(await shop.deliverOrder(order), { status: 'delivered', paymentStatus: 'paid' });
    assertFields(await shop.getPayment(parcels[0]), { receivedAmount: 36_000 });
  });
});

test("another account's parcel is not found", async (context) => {
  const shop = await createFulfilmentFixture();
  const { id: parcelId, orderId } = await shop.createShippedParcel();
  const otherSeller = await shop.createSeller({ storeName: 'Twiga Tech' });
  const inputsByCallable = {
    shipParcels: { parcelIds: [parcelId] },
    markDelivered: { parcelId },
    confirmReceived: { parcelId },
    cancelParcel: { parcelId, reason: 'lost' },
    cancelOrder: { orderId },
  };
  for (const [name, input] of Object.entries(inputsByCallable)) {
    await context.test(`by ${name}`, () =>
      assertRefused(shop.call(otherSeller, name, input), 'notFound'),
    );
  }
});

describe("the seller's summary", { concurrency: true }, () => {
  test('splits sales at midnight in East Africa Time', async () => {
    const shop = await createFulfilmentFixture();
    shop.clock.setTime(parseLocalDateTime('2027-03-11') - 1);
    await shop.createConfirmedParcel();
    shop.clock.advanceTime(1);
    await shop.createShippedParcel();
    const { dailySales } = await shop.call(shop.seller, 'getSellerSummary');
    assert.deepEqual(
      dailySales.map(({ amount }) => amount),
      [0, 0, 0, 0, 0, 23_000, 23_000],
    );
    assert.equal(dailySales.at(-1).date, '2027-03-11');
  });

  test('excludes cancelled parcels and those of other stores from sales', async () => {
    const shop = await createFulfilmentFixture();
    const { parcels } = await shop.placeTwoParcelOrder({ paymentMethod: 'cod' });
    await shop.cancelParcel(parcels[0], { reason: 'outOfStock' });
    const { dailySales } = await shop.call(shop.seller, 'getSellerSummary');
    assert.equal(dailySales.at(-1).amount, 0);
  });

  test('deducts a negative pending balance from the payable amount', async () => {
    const shop = await createFulfilmentFixture();
    await shop.db
      .doc(`storeBalances/${shop.seller.storeId}`)
      .set({ available: 30_000, pending: -8000 });
    assertFields(await shop.call(shop.seller, 'getSellerSummary'), {
      payableAmount: 22_000,
      debtAmount: 0,
    });
  });

  test('counts listings with at most 5 in stock as low', async () => {
    const shop = await createFulfilmentFixture();
    await shop.createProduct(shop.seller, { title: 'Soap', stock: 5 });
    await shop.createProduct(shop.seller, { title: 'Comb', stock: 6 });
    assertFields(await shop.call(shop.seller, 'getSellerSummary'), { lowStockCount: 1 });
  });
});

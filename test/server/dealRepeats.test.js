import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, getLocalDate, getStartOfDay, HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createDealShop } from '../support/dealShop.js';

// The clock starts at 12:00 on 10 March, and the default sale runs from 11:00 to 14:00.

async function runJobAfter(shop, durationMs) {
  shop.clock.advanceTime(durationMs);
  assertFields(await shop.runJob('repeatDailyDeals'), { failedCount: 0 });
}

async function listSaleDates(shop) {
  const sales = await shop.listDocuments('flashSales');
  return sales.map(({ startAt }) => getLocalDate(startAt)).sort();
}

describe('a daily repeat', { concurrency: true }, () => {
  test('gives each day of a sale its own units and limit per buyer', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop();
    await createSale({ repeatDaily: true, qtyLimit: 1, limitPerBuyer: 1 });
    await shop.placeOrder(buyer, { lines: buildLines(1) });
    await runJobAfter(shop, DAY_MS);
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(1) }), { subtotal: 3000 });
  });

  test('renews the uses of an all-day voucher exactly at midnight', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop();
    const startAt = getStartOfDay(shop.clock.getTime());
    const { code, endAt } = await createVoucher({ repeatDaily: true, startAt, totalUses: 1 });
    const cart = { lines: buildLines(2), voucherCode: code };
    await shop.placeOrder(buyer, cart);
    shop.clock.setTime(endAt);
    assertFields(await shop.placeOrder(buyer, cart), { discount: 5000 });
  });

  test('creates a day once when the job runs twice at once', async () => {
    const { shop, createSale } = await createDealShop();
    await createSale({ repeatDaily: true });
    await Promise.all([runJobAfter(shop, DAY_MS), runJobAfter(shop, 0)]);
    assert.deepEqual(await listSaleDates(shop), ['2027-03-10', '2027-03-11']);
  });

  test('resumes with the current day after missed days', async () => {
    const { shop, createSale } = await createDealShop();
    await createSale({ repeatDaily: true });
    await runJobAfter(shop, 9 * DAY_MS);
    assert.deepEqual(await listSaleDates(shop), ['2027-03-10', '2027-03-19']);
  });

  test('ends after its last day', async () => {
    const { shop, createSale } = await createDealShop();
    await createSale({ repeatDaily: true, repeatUntil: shop.clock.getTime() + DAY_MS });
    await runJobAfter(shop, DAY_MS);
    await runJobAfter(shop, DAY_MS);
    assert.deepEqual(await listSaleDates(shop), ['2027-03-10', '2027-03-11']);
  });

  test('ends, with the day already created, when one of its days is stopped', async () => {
    const { shop, operator, product, createSale } = await createDealShop();
    const { id } = await createSale({ repeatDaily: true });
    await runJobAfter(shop, 12 * HOUR_MS);
    await shop.call(operator, 'stopFlashSale', { id });
    assertFields(await shop.getDocument(`products/${product.id}`), { flashWindows: [] });
    await runJobAfter(shop, 36 * HOUR_MS);
    assertFields(await shop.call(null, 'listDeals'), { items: [] });
  });

  test('never owes the seller more than the price when it was created', async () => {
    const { shop, buyer, buildLines, createSale, editListing } = await createDealShop();
    await createSale({ repeatDaily: true });
    await editListing({ retailPrice: 50_000 });
    await runJobAfter(shop, DAY_MS);
    const [parcel] = await shop.getParcels(await shop.placeOrder(buyer, { lines: buildLines(1) }));
    assertFields(parcel.lines[0], { sellerAmount: 5000 + parcel.deliveryFee });
  });

  test('blocks a sale in its hours on a day that it has not created yet', async () => {
    const { shop, createSale } = await createDealShop();
    await createSale({ repeatDaily: true });
    await assertRefused(
      createSale({ startAt: shop.clock.getTime() + 20 * DAY_MS }),
      'repeatOverlap',
    );
  });

  test('is refused if a later day would overlap a scheduled sale', async () => {
    const { shop, createSale } = await createDealShop();
    await createSale({ startAt: shop.clock.getTime() + 20 * DAY_MS });
    await assertRefused(createSale({ repeatDaily: true }), 'saleOverlap');
  });
});

describe('a daily sale whose product has become cheaper', { concurrency: true }, () => {
  async function createSkippedRepeat() {
    const dealShop = await createDealShop();
    const { endAt } = await dealShop.createSale({ repeatDaily: true });
    dealShop.shop.clock.setTime(endAt);
    await dealShop.editListing({ retailPrice: 2500 });
    await runJobAfter(dealShop.shop, 22 * HOUR_MS);
    return dealShop;
  }

  test('is skipped, and the operator sees why', async () => {
    const { shop, operator } = await createSkippedRepeat();
    const { items } = await shop.call(operator, 'listOperatorDeals', {
      type: 'flashSales',
      status: 'daily',
    });
    assert.deepEqual(await listSaleDates(shop), ['2027-03-10']);
    assertFields(items[0].skipped.problem, { reason: 'saleNotBelowRetail', retailPrice: 2500 });
  });

  test('runs again once the price is restored', async () => {
    const { shop, editListing } = await createSkippedRepeat();
    await editListing({ retailPrice: 5000 });
    await runJobAfter(shop, 0);
    assert.deepEqual(await listSaleDates(shop), ['2027-03-10', '2027-03-11']);
  });
});

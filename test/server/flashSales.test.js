import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createDealShop } from '../support/dealShop.js';

const TIERED_PRODUCT = { wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }] };

describe('saving a flash sale', { concurrency: true }, () => {
  test('case "A sale raises the price": 4,500 is refused while a buyer can reach the tier', async () => {
    const { createSale } = await createDealShop(TIERED_PRODUCT);
    for (const limitPerBuyer of [undefined, 10]) {
      await assertRefused(
        createSale({ salePrice: 4500, qtyLimit: 100, limitPerBuyer }),
        'saleAboveTier',
        { maxLimitPerBuyer: 9 },
      );
    }
  });

  test('case "A sale raises the price": with a limit of 9, ten units still cost 40,000', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop(TIERED_PRODUCT);
    await createSale({ salePrice: 4500, qtyLimit: 100, limitPerBuyer: 9 });
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(10) }), { subtotal: 40_000 });
  });

  test('refuses a price that is not below retail', async () => {
    const { createSale } = await createDealShop();
    await assertRefused(createSale({ salePrice: 5000 }), 'saleNotBelowRetail');
  });

  test('refuses an unknown product', async () => {
    const { createSale } = await createDealShop();
    await assertRefused(createSale({ productId: 'missing' }), 'saleProductUnavailable');
  });

  test('refuses an overlap of one millisecond and accepts an adjacent sale', async () => {
    const { createSale } = await createDealShop();
    const { endAt } = await createSale();
    await assertRefused(createSale({ startAt: endAt - 1 }), 'saleOverlap', { endAt });
    assertFields(await createSale({ startAt: endAt }), { startAt: endAt, qtySold: 0 });
  });
});

describe('flash units', { concurrency: true }, () => {
  test('20 orders at once take exactly the 5 units, and nobody pays more unasked', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop();
    const sale = await createSale({ qtyLimit: 5 });
    const request = await shop.buildOrderRequest(buyer, { lines: buildLines(1) });
    const shoppers = await shop.createShoppers(20);

    const outcomes = await countOutcomes(
      shoppers.map((shopper) =>
        shop.call(shopper, 'placeOrder', { ...request, addressId: shopper.addressId }),
      ),
    );

    assert.deepEqual(outcomes, { ok: 5, totalChanged: 15 });
    assertFields(await shop.getDocument(`flashSales/${sale.id}`), { qtySold: 5 });
  });

  test('the limit per buyer counts earlier orders', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop();
    await createSale({ limitPerBuyer: 3 });
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(2) }), { subtotal: 6000 });
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(2) }), { subtotal: 10_000 });
  });

  test('cancelling the order gives them back to the sale and to the buyer', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop();
    await createSale({ qtyLimit: 2, limitPerBuyer: 2 });
    const order = await shop.createConfirmedOrder(buyer, { lines: buildLines(2) });
    await shop.call(buyer, 'cancelOrder', { orderId: order.id });
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(2) }), { subtotal: 6000 });
  });
});

describe('a listing with a flash sale', { concurrency: true }, () => {
  test('cannot drop its retail price to that of a scheduled sale until the sale ends', async () => {
    const { shop, createSale, editListing } = await createDealShop();
    const sale = await createSale({ startAt: shop.clock.getTime() + DAY_MS });
    await assertRefused(editListing({ retailPrice: 3000 }), 'priceBelowSale', { salePrice: 3000 });
    shop.clock.setTime(sale.endAt);
    await assert.doesNotReject(editListing({ retailPrice: 3000 }));
  });

  test('cannot gain a cheaper tier that a buyer could reach', async () => {
    const { createSale, editListing } = await createDealShop();
    await createSale({ salePrice: 4500 });
    await assertRefused(editListing(TIERED_PRODUCT), 'priceBelowSale');
  });

  test('sells at retail once the sale is stopped', async () => {
    const { shop, buyer, operator, buildLines, createSale } = await createDealShop();
    const { id } = await createSale();
    await shop.call(operator, 'stopFlashSale', { id });
    assertFields(await shop.placeOrder(buyer, { lines: buildLines(1) }), { subtotal: 5000 });
  });

  test('keeps only unfinished sales in flashWindows', async () => {
    const { shop, product, createSale } = await createDealShop();
    const firstSale = await createSale();
    const { id, startAt, endAt } = await createSale({ startAt: firstSale.endAt });
    shop.clock.setTime(firstSale.endAt);
    await shop.runJob('pruneFlashWindows');
    assertFields(await shop.getDocument(`products/${product.id}`), {
      flashWindows: [{ id, startAt, endAt }],
    });
  });
});

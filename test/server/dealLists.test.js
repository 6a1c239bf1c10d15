import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fyeka/domain/time';
import { listLiveDeals } from '../../functions/features/deals/listLiveDeals.js';
import { assertFields } from '../support/assertions.js';
import { createDealShop } from '../support/dealShop.js';

const getIds = (deals) => deals.map(({ id }) => id);
const listHomeDeals = async (shop) => listLiveDeals(await shop.createContext());

describe('the lists of deals', { concurrency: true }, () => {
  test('include a sale that starts soon but not one that starts tomorrow', async () => {
    const { shop, createSale } = await createDealShop();
    const now = shop.clock.getTime();
    const liveSale = await createSale({ endAt: now + 10 * MINUTE_MS });
    const nextSale = await createSale({ startAt: liveSale.endAt });
    await createSale({ startAt: now + DAY_MS });
    assert.deepEqual(getIds((await listHomeDeals(shop)).flashSales), [liveSale.id, nextSale.id]);
  });

  test('never show more units left than are in stock', async () => {
    const { shop, createSale } = await createDealShop({ stock: 4 });
    await createSale({ qtyLimit: 10 });
    assertFields((await listHomeDeals(shop)).flashSales[0], { qtyLeft: 4 });
  });

  test('omit a sold-out sale', async () => {
    const { shop, buyer, buildLines, createSale } = await createDealShop();
    await createSale({ qtyLimit: 1 });
    await shop.placeOrder(buyer, { lines: buildLines(1) });
    assertFields(await listHomeDeals(shop), { flashSales: [] });
  });

  test('omit the sale of a suspended store', async () => {
    const { shop, operator, product, createSale } = await createDealShop();
    await createSale();
    await shop.call(operator, 'reviewStore', { storeId: product.storeId, status: 'suspended' });
    assertFields(await listHomeDeals(shop), { flashSales: [] });
  });

  test('omit unlisted and used-up vouchers', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop();
    const voucher = await createVoucher();
    await createVoucher({ code: 'SIRI', listed: false });
    await createVoucher({ code: 'MOJA', totalUses: 1 });
    await shop.placeOrder(buyer, { lines: buildLines(2), voucherCode: 'MOJA' });
    assert.deepEqual(getIds((await listHomeDeals(shop)).vouchers), [voucher.id]);
  });

  test('page through every live sale once', async () => {
    const { shop, seller, operator } = await createDealShop();
    const sales = [];
    while (sales.length < 9) {
      sales.push(await shop.createFlashSale(await shop.createProduct(seller), { operator }));
    }
    const firstPage = await shop.call(null, 'listDeals');
    const secondPage = await shop.call(null, 'listDeals', { cursor: firstPage.cursor });
    assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]), getIds(sales).sort());
    assert.equal(secondPage.cursor, null);
  });

  test('page through every live voucher once', async () => {
    const { shop, createVoucher } = await createDealShop();
    const vouchers = [];
    while (vouchers.length < 6)
      vouchers.push(await createVoucher({ code: `LEO${vouchers.length}` }));
    const firstPage = await shop.call(null, 'listDeals');
    const secondPage = await shop.call(null, 'listDeals', {
      list: 'vouchers',
      cursor: firstPage.voucherCursor,
    });
    assert.deepEqual(getIds([...firstPage.vouchers, ...secondPage.items]), getIds(vouchers).sort());
  });

  test('page through every upcoming sale once', async () => {
    const { shop, createSale } = await createDealShop();
    const sales = [];
    while (sales.length < 13) {
      const startAt = shop.clock.getTime() + (sales.length + 1) * MINUTE_MS;
      sales.push(await createSale({ startAt, endAt: startAt + MINUTE_MS }));
    }
    const firstPage = await shop.call(null, 'listDeals');
    const secondPage = await shop.call(null, 'listDeals', {
      list: 'upcomingSales',
      cursor: firstPage.upcomingCursor,
    });
    assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]), getIds(sales));
  });

  test('are split by status for the operator', async () => {
    const { shop, operator, createSale } = await createDealShop();
    const now = shop.clock.getTime();
    const salesByStatus = {
      live: await createSale(),
      scheduled: await createSale({ startAt: now + DAY_MS }),
      ended: await createSale({ startAt: now + 2 * DAY_MS }),
    };
    await shop.call(operator, 'stopFlashSale', { id: salesByStatus.ended.id });
    for (const [status, sale] of Object.entries(salesByStatus)) {
      const page = await shop.call(operator, 'listOperatorDeals', { type: 'flashSales', status });
      assert.deepEqual(getIds(page.items), [sale.id]);
    }
  });
});

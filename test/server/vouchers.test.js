import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_VOUCHER_GUESSES_PER_HOUR } from '@fyeka/domain/limits';
import { getEndOfDate, HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createDealShop } from '../support/dealShop.js';
import { createTestShop } from '../support/shop.js';

const voucherCode = 'LEO5000';

describe('a voucher at checkout', { concurrency: true }, () => {
  test('case "Voucher race": 50 orders at once take exactly the 5 uses', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop({
      retailPrice: 40_000,
    });
    const voucher = await createVoucher({ totalUses: 5 });
    const request = await shop.buildOrderRequest(buyer, { lines: buildLines(1), voucherCode });
    const shoppers = await shop.createShoppers(50);

    const outcomes = await countOutcomes(
      shoppers.map((shopper) =>
        shop.call(shopper, 'placeOrder', { ...request, addressId: shopper.addressId }),
      ),
    );

    assert.deepEqual(outcomes, { ok: 5, voucherUsedUp: 45 });
    const orders = await shop.listDocuments('orders');
    assert.deepEqual(
      orders.map(({ total }) => total),
      Array(5).fill(38_000),
    );
    assertFields(await shop.getDocument(`vouchers/${voucher.id}`), { used: 5 });
  });

  test('case "Zero total": 12,000 off 11,000 is confirmed without the gateway', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop({ retailPrice: 8000 });
    await createVoucher({ value: 12_000 });
    const order = await shop.placeOrder(buyer, { lines: buildLines(1), voucherCode });
    assertFields(order, { total: 0, status: 'confirmed', paymentStatus: 'paid' });
    assert.deepEqual(shop.services.gateway.startedPayments, []);
  });

  test('case "Zero total": 10,000 off 11,000 leaves 1,000 to pay', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop({ retailPrice: 8000 });
    await createVoucher({ value: 10_000 });
    const order = await shop.placeOrder(buyer, { lines: buildLines(1), voucherCode });
    assertFields(order, { total: 1000, status: 'placed' });
  });

  test('case "Rounding": 15% off 3 × 3,333 is 11,500 in cart, order, gateway and refund', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop({ retailPrice: 3333 });
    await createVoucher({ kind: 'percent', value: 15 });
    const cart = { lines: buildLines(3), voucherCode };
    assertFields(await shop.buildOrderRequest(buyer, cart), { expectedTotal: 11_500 });

    const order = await shop.createConfirmedOrder(buyer, cart);
    await shop.call(buyer, 'cancelOrder', { orderId: order.id });

    assertFields(order, { discount: 1499, total: 11_500 });
    assertFields(shop.services.gateway.startedPayments[0], { amount: 11_500 });
    assertFields((await shop.listDocuments('refunds'))[0], { amount: 11_500 });
  });

  test('case "Last day lost": "until 31 March" ends at 21:00:00 UTC that day', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop();
    await createVoucher({ endAt: getEndOfDate('2027-03-31'), usesPerUser: 2 });
    const cart = { lines: buildLines(2), voucherCode };
    const lateRequest = await shop.buildOrderRequest(buyer, cart);

    shop.clock.setTime(Date.parse('2027-03-31T20:59:59Z'));
    assertFields(await shop.placeOrder(buyer, cart), { discount: 5000 });
    shop.clock.setTime(Date.parse('2027-03-31T21:00:00Z'));
    await assertRefused(shop.call(buyer, 'placeOrder', lateRequest), 'voucherExpired');
  });

  test('cancelling the order gives the use back', async () => {
    const { shop, buyer, buildLines, createVoucher } = await createDealShop();
    await createVoucher({ totalUses: 1 });
    const cart = { lines: buildLines(2), voucherCode };
    const order = await shop.placeOrder(buyer, cart);
    await assertRefused(shop.placeOrder(buyer, cart), 'voucherUserLimit');

    await shop.call(buyer, 'cancelOrder', { orderId: order.id });

    assertFields(await shop.placeOrder(buyer, cart), { discount: 5000 });
  });
});

describe('a voucher code', { concurrency: true }, () => {
  async function createVoucherShop(fields) {
    const shop = createTestShop();
    const operator = await shop.createOperator();
    const voucher = await shop.createVoucher({ operator, ...fields });
    const checkCode = (code) => shop.call(operator, 'checkVoucher', { voucherCode: code });
    return { shop, operator, voucher, checkCode };
  }

  test('ignores letter case and spaces when saved and when typed', async () => {
    const { checkCode } = await createVoucherShop({ code: ' karibu 10 ' });
    assertFields(await checkCode('Kari bu10'), { code: 'KARIBU10' });
  });

  test('is refused for the rest of the hour after too many wrong guesses', async () => {
    const { shop, checkCode } = await createVoucherShop();
    const guesses = Array.from({ length: MAX_VOUCHER_GUESSES_PER_HOUR + 2 }, (_, index) =>
      checkCode(`GUESS${index}`),
    );
    assert.deepEqual(await countOutcomes(guesses), {
      voucherNotFound: MAX_VOUCHER_GUESSES_PER_HOUR,
      rateLimited: 2,
    });
    await assertRefused(checkCode(voucherCode), 'rateLimited');
    shop.clock.advanceTime(HOUR_MS);
    assertFields(await checkCode(voucherCode), { value: 5000 });
  });

  test('is given to only one of several vouchers saved at once', async () => {
    const { shop, operator } = await createVoucherShop();
    const saves = ['SIKU', 'siku', 'SI KU'].map((code) => shop.createVoucher({ operator, code }));
    assert.deepEqual(await countOutcomes(saves), { ok: 1, voucherCodeOverlap: 2 });
  });

  test('selects the current voucher when a later one reuses it', async () => {
    const { shop, operator, voucher, checkCode } = await createVoucherShop();
    await shop.createVoucher({ operator, startAt: voucher.endAt, value: 7000 });
    assertFields(await checkCode(voucherCode), { value: 5000 });
    shop.clock.setTime(voucher.endAt);
    assertFields(await checkCode(voucherCode), { value: 7000 });
  });

  test('is refused once its voucher is stopped', async () => {
    const { shop, operator, voucher, checkCode } = await createVoucherShop();
    await shop.call(operator, 'stopVoucher', { id: voucher.id });
    await assertRefused(checkCode(voucherCode), 'voucherExpired');
  });
});

test('saveVoucher names the field that it refuses', async () => {
  const shop = createTestShop();
  const operator = await shop.createOperator();
  const now = shop.clock.getTime();
  const refusals = [
    [{ code: 'A/B' }, 'voucherCodeInvalid', 'code'],
    [{ kind: 'percent', value: 101 }, 'outOfRange', 'value'],
    [{ totalUses: 0 }, 'outOfRange', 'totalUses'],
    [{ startAt: now, endAt: now }, 'dealEndsBeforeStart', 'endAt'],
    [{ endAt: now }, 'dealAlreadyEnded', 'endAt'],
    [{ repeatDaily: true, endAt: now + 25 * HOUR_MS }, 'repeatTooLong', 'endAt'],
    [{ repeatDaily: true, repeatUntil: now - 2 * HOUR_MS }, 'repeatHasNoDays', 'repeatUntil'],
  ];
  for (const [fields, reason, field] of refusals) {
    await assertRefused(shop.createVoucher({ operator, ...fields }), reason, { field });
  }
});

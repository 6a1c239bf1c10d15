import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getParcelEarnings } from '@fyeka/domain/fulfilment';
import { getOrderAmounts, hasReceipt } from '@fyeka/domain/orderAmounts';

const CASH_ORDER = { paymentMethod: 'cod', total: 60_000, confirmedAt: 1 };

test('a cash order splits into collected, due and waived amounts', () => {
  const parcels = [
    { isCash: true, status: 'delivered', deliveredAt: 2, total: 10_000 },
    { isCash: true, status: 'shipped', total: 20_000 },
    { isCash: true, status: 'cancelled', total: 30_000 },
  ];
  assert.deepEqual(getOrderAmounts(CASH_ORDER, parcels), {
    paidAmount: 10_000,
    cashDue: 20_000,
    waivedAmount: 30_000,
  });
});

test('a cash order has no receipt before its first delivery', () => {
  assert.equal(hasReceipt(CASH_ORDER, [{ status: 'shipped', deliveredAt: null }]), false);
});

test('an order cancelled before payment has paid nothing', () => {
  const order = { paymentMethod: 'mobile', total: 23_000, confirmedAt: null };
  assert.equal(getOrderAmounts(order, [{ status: 'cancelled', total: 23_000 }]).paidAmount, 0);
});

test('a partial return lowers the earnings, the subsidy and the fee in proportion', () => {
  const line = {
    qty: 20,
    returnedQty: 2,
    sellerAmount: 83_000,
    paidAmount: 78_000,
    platformFee: 4000,
  };
  assert.deepEqual(getParcelEarnings({ lines: [line], deliveryFee: 3000 }), {
    goodsAmount: 80_000,
    subsidyAmount: 4500,
    returnedAmount: 8300,
    platformFee: 3600,
    netAmount: 71_100,
  });
});

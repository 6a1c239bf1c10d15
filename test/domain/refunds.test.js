import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@fyeka/domain/collections';
import { allocateLineAmounts } from '@fyeka/domain/lineAmounts';
import { quoteLineRefund, quoteRefund } from '@fyeka/domain/returnRequest';
import { getAdvanceAmount } from '@fyeka/domain/settlement';
import fc from 'fast-check';
import { buildProduct, buildQuote, buildVoucher } from './cartFixtures.js';

/** `items` maps each line's id to `[unitPrice, qty]`. */
function buildParcel(items, quoteFields) {
  const entries = Object.entries(items);
  const quote = buildQuote({
    products: entries.map(([id, [retailPrice]]) => buildProduct({ id, retailPrice })),
    lines: entries.map(([productId, [, qty]]) => ({ productId, qty })),
    ...quoteFields,
  });
  const amounts = allocateLineAmounts(quote, 5);
  const lines = quote.lines.map((line) => ({
    ...line,
    ...amounts.get(line.id),
    returnedQty: 0,
    openReturnQty: 0,
  }));
  return { total: quote.total, lines };
}

const quoteUnitRefund = (parcel, lineId) => quoteRefund(parcel, [{ lineId, qty: 1 }]);

test('case "Refund ignores the discount": the pan refunds 38,000 and the kettle 57,000', () => {
  const parcel = buildParcel(
    { kettle: [60_000, 1], pan: [40_000, 1] },
    { voucher: buildVoucher('percent', 10), deliveryFee: 5000 },
  );
  assert.equal(parcel.total, 95_000);
  assert.equal(quoteUnitRefund(parcel, 'pan'), 38_000);
  assert.equal(quoteUnitRefund(parcel, 'kettle'), 57_000);
});

test('case "Leftover shillings": three equal lines refund 10,333, 10,334 and 10,333', () => {
  const parcel = buildParcel(
    { first: [10_000, 1], second: [10_000, 1], third: [10_000, 1] },
    { voucher: buildVoucher('fixed', 1000), deliveryFee: 2000 },
  );
  const amounts = parcel.lines.map(({ id }) => quoteUnitRefund(parcel, id));
  assert.deepEqual(amounts, [10_333, 10_334, 10_333]);
});

test('case "Part return": 2 of 20 refund 8,300 and the other 18 refund 74,700', () => {
  const [line] = buildParcel({ lotion: [4000, 20] }).lines;
  assert.equal(quoteLineRefund(line, 2), 8300);
  assert.equal(quoteLineRefund({ ...line, returnedQty: 2 }, 18), 74_700);
});

test('case "Rounding": returning 3 × 3,333 at 15% off refunds 11,500', () => {
  const [line] = buildParcel({ soap: [3333, 3] }, { voucher: buildVoucher('percent', 15) }).lines;
  assert.equal(quoteLineRefund(line, 3), 11_500);
});

test('the refunds of any split of a line add up to what was paid for it', () => {
  const quantities = fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 1, maxLength: 10 });
  const paidAmounts = fc.integer({ min: 0, max: 100_000_000_000 });
  fc.assert(
    fc.property(quantities, paidAmounts, (returnQuantities, paidAmount) => {
      const line = {
        qty: sumBy(returnQuantities, (qty) => qty),
        paidAmount,
        returnedQty: 0,
        openReturnQty: 0,
      };
      let refundedAmount = 0;
      for (const qty of returnQuantities) {
        refundedAmount += quoteLineRefund(line, qty);
        line.openReturnQty += qty;
      }
      assert.equal(refundedAmount, paidAmount);
    }),
  );
});

test("an advance is the store's deficit, up to the refund", () => {
  const refund = { amount: 8300 };
  assert.equal(getAdvanceAmount(refund, { pending: -8300, available: 8300 }), 0);
  assert.equal(getAdvanceAmount(refund, { pending: -8300, available: 5000 }), 3300);
  assert.equal(getAdvanceAmount(refund, { pending: -8300, available: -5000 }), 8300);
});

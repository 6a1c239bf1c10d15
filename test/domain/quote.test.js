import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sumBy } from '@fyeka/domain/collections';
import { allocateLineAmounts } from '@fyeka/domain/lineAmounts';
import fc from 'fast-check';
import { assertFields } from '../support/assertions.js';
import { buildProduct, buildQuote, buildVoucher, NOW } from './cartFixtures.js';

const wholesaleTiers = [
  { minQty: 10, unitPrice: 4000 },
  { minQty: 48, unitPrice: 3600 },
];
const variants = ['small', 'large'].map((id) => ({ id, name: id, stock: 50, reserved: 0 }));

function priceLines(productFields, lines, catalogFields) {
  return buildQuote({
    products: [buildProduct({ wholesaleTiers, ...productFields })],
    lines: lines.map((line) => ({ productId: 'lotion', ...line })),
    ...catalogFields,
  }).lines;
}

describe('list prices', () => {
  for (const [qty, unitPrice] of [
    [9, 5000],
    [10, 4000],
    [47, 4000],
    [48, 3600],
  ]) {
    test(`${qty} units cost ${unitPrice} each`, () => {
      assert.equal(priceLines({}, [{ qty }])[0].unitPrice, unitPrice);
    });
  }

  test('variants count together toward a tier', () => {
    const lines = priceLines({ variants }, [
      { variantId: 'small', qty: 4 },
      { variantId: 'large', qty: 6 },
    ]);
    assert.deepEqual(
      lines.map((line) => line.unitPrice),
      [4000, 4000],
    );
  });

  test('repeated lines are merged before stock is checked', () => {
    const [line] = priceLines({ stock: 5 }, [{ qty: 3 }, { qty: 3 }]);
    assert.deepEqual(line.problem, { reason: 'notEnoughStock', availableQty: 5 });
  });

  test('a wholesale-only product has its first tier as the minimum', () => {
    const [line] = priceLines({ wholesaleOnly: true }, [{ qty: 9 }]);
    assert.deepEqual(line.problem, { reason: 'belowMinimumQty', minQty: 10 });
  });
});

describe('flash prices', () => {
  const flashWindows = [{ id: 'sale', startAt: NOW, endAt: NOW + 1 }];
  const sale = {
    id: 'sale',
    salePrice: 3000,
    qtyLimit: 20,
    qtySold: 0,
    limitPerBuyer: 5,
    sellerPrices: { retailPrice: 5000, wholesaleTiers },
  };
  const flashSales = { sale };

  test('apply up to the limit per buyer', () => {
    const [line] = priceLines({ flashWindows }, [{ qty: 5 }], { flashSales });
    assertFields(line, { unitPrice: 3000, priceSource: 'flash' });
  });

  test('do not apply to any of a line above the allowance', () => {
    const [line] = priceLines({ flashWindows }, [{ qty: 4 }], {
      flashSales,
      flashPurchasedQty: { sale: 2 },
    });
    assertFields(line, { unitPrice: 5000, exceededFlashAllowance: 3 });
  });

  test('share one allowance between variants', () => {
    const lines = priceLines(
      { flashWindows, variants },
      [
        { variantId: 'small', qty: 3 },
        { variantId: 'large', qty: 3 },
      ],
      { flashSales },
    );
    assert.deepEqual(
      lines.map((line) => line.unitPrice),
      [3000, 5000],
    );
  });

  test('owe the seller no more than the price when the sale was made', () => {
    const [line] = priceLines({ flashWindows, retailPrice: 90_000 }, [{ qty: 1 }], { flashSales });
    assert.equal(line.sellerUnitPrice, 5000);
  });
});

test('what each line costs always adds up to the order total', () => {
  const itemArbitrary = fc.record({
    retailPrice: fc.integer({ min: 1, max: 5_000_000 }),
    qty: fc.integer({ min: 1, max: 1000 }),
  });
  const voucherArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 100 }).map((value) => buildVoucher('percent', value)),
    fc.integer({ min: 1, max: 10_000_000 }).map((value) => buildVoucher('fixed', value)),
  );
  const property = fc.property(
    fc.array(itemArbitrary, { minLength: 1 }),
    voucherArbitrary,
    (items, voucher) => {
      const quote = buildQuote({
        products: items.map(({ retailPrice }, index) =>
          buildProduct({ id: `p${index}`, retailPrice }),
        ),
        lines: items.map(({ qty }, index) => ({ productId: `p${index}`, qty })),
        voucher,
      });
      const amounts = [...allocateLineAmounts(quote, 5).values()];
      assert.equal(
        sumBy(amounts, ({ paidAmount }) => paidAmount),
        quote.total,
      );
      assert.ok(amounts.every(({ paidAmount }) => paidAmount >= 0));
    },
  );
  fc.assert(property, { seed: 20270108 });
});

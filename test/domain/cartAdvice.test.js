import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findLineAdvice } from '@fyeka/domain/cartAdvice';
import { buildProduct, buildQuote, NOW } from './cartFixtures.js';

const TIER = { minQty: 10, unitPrice: 4000 };

function listAdvice(items, productFields, catalogFields) {
  const product = buildProduct({ wholesaleTiers: [TIER], ...productFields });
  const cartLines = items.map((item) => ({ productId: product.id, ...item }));
  const { lines } = buildQuote({ products: [product], lines: cartLines, ...catalogFields });
  return lines.map((line) => findLineAdvice(line, lines, product));
}

test('a retail line is offered the first tier', () => {
  assert.deepEqual(listAdvice([{ qty: 8 }]), [{ kind: 'nextTier', ...TIER, suggestedQty: 10 }]);
});

test('a tier above the stock is not offered', () => {
  assert.deepEqual(listAdvice([{ qty: 8 }], { stock: 9 }), [null]);
});

test('variants share one tier hint', () => {
  const variants = ['red', 'blue'].map((id) => ({ id, name: id, stock: 50, reserved: 0 }));
  const advice = listAdvice(
    [
      { variantId: 'red', qty: 5 },
      { variantId: 'blue', qty: 3 },
    ],
    { variants },
  );
  assert.deepEqual(advice, [null, { kind: 'nextTier', ...TIER, suggestedQty: 5 }]);
});

const PROBLEM_CASES = [
  ['a line above the stock is lowered to it', { stock: 5, reserved: 2 }, 3],
  ['a sold-out line is removed', { stock: 0 }, 0],
  ['a line of a hidden product is removed', { active: false }, 0],
  ['a line below the wholesale minimum is raised to it', { wholesaleOnly: true }, 10],
  ['a line whose minimum is out of stock is removed', { wholesaleOnly: true, stock: 9 }, 0],
];

for (const [title, productFields, suggestedQty] of PROBLEM_CASES) {
  test(title, () => {
    assert.deepEqual(listAdvice([{ qty: 4 }], productFields), [{ kind: 'problem', suggestedQty }]);
  });
}

test('a line above the flash allowance is offered that allowance', () => {
  const sale = { id: 'sale', salePrice: 3000, qtyLimit: 10, qtySold: 2, limitPerBuyer: 5 };
  const advice = listAdvice(
    [{ qty: 4 }],
    { flashWindows: [{ id: sale.id, startAt: NOW, endAt: NOW + 1 }] },
    { flashSales: { sale }, flashPurchasedQty: { sale: 2 } },
  );
  assert.deepEqual(advice, [{ kind: 'flashAllowance', allowance: 3, suggestedQty: 3 }]);
});

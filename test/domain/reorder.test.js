import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMissingLines, planReorder } from '@fyeka/domain/reorder';
import { buildCatalog, buildProduct, NOW } from './cartFixtures.js';

const TIERS = [{ minQty: 10, unitPrice: 4000 }];
const ORDER_LINE = { productId: 'lotion', variantId: null, qty: 12, unitPrice: 4000 };

function planWithProduct(fields, orderLines = [ORDER_LINE]) {
  const catalog = buildCatalog([buildProduct({ wholesaleTiers: TIERS, ...fields })]);
  return planReorder({ orderLines, catalog, buyerId: 'buyer', now: NOW });
}

test('a line in stock at the same price is not a change', () => {
  const { changes, subtotal } = planWithProduct();
  assert.deepEqual({ changes, subtotal }, { changes: [], subtotal: 48_000 });
});

test('a line is reduced to the available stock, and priced at that quantity', () => {
  const [{ current }] = planWithProduct({ stock: 10, reserved: 3 }).changes;
  assert.deepEqual([current.qty, current.unitPrice], [7, 5000]);
});

const BLOCKING_CHANGES = {
  soldOut: { stock: 0 },
  productUnavailable: { active: false },
  belowMinimumQty: { wholesaleOnly: true, stock: 9 },
  variantRequired: { variants: [{ id: 'red', name: 'Red', stock: 50, reserved: 0 }] },
};

for (const [reason, fields] of Object.entries(BLOCKING_CHANGES)) {
  test(`a line is left out and reported as ${reason}`, () => {
    const { lines, changes } = planWithProduct(fields);
    assert.deepEqual(lines, []);
    assert.equal(changes[0].current.problem.reason, reason);
  });
}

test('a slashed unit is offered at the normal price', () => {
  const slashLine = {
    ...ORDER_LINE,
    qty: 1,
    unitPrice: 3000,
    priceSource: 'slash',
    slashId: 'old',
  };
  const [{ previous, current }] = planWithProduct({}, [slashLine]).changes;
  assert.deepEqual([previous.unitPrice, current.unitPrice, current.slashId], [3000, 5000, null]);
});

test('only the units that the cart lacks are added', () => {
  const lines = [
    { id: 'lotion', qty: 12 },
    { id: 'soap', qty: 5 },
  ];
  const cartLines = [
    { id: 'lotion', qty: 2 },
    { id: 'soap', qty: 9 },
  ];
  assert.deepEqual(listMissingLines(lines, cartLines), [{ id: 'lotion', qty: 10 }]);
});

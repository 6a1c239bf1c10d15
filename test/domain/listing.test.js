import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_STOCK } from '@fyeka/domain/limits';
import { findListingProblems, findStockChangeProblem } from '@fyeka/domain/listing';

function listProblems(fields) {
  const listing = {
    title: 'Soap',
    description: '',
    retailPrice: 2000,
    wholesaleTiers: [],
    ...fields,
  };
  return findListingProblems(listing).map(({ field, reason }) => `${field}: ${reason}`);
}

const FIRST_TIER = { minQty: 10, unitPrice: 1700 };

test('tiers with rising quantities and falling prices are valid', () => {
  assert.deepEqual(
    listProblems({ wholesaleTiers: [FIRST_TIER, { minQty: 11, unitPrice: 1699 }] }),
    [],
  );
});

test('a tier must improve on the one before it', () => {
  assert.deepEqual(listProblems({ wholesaleTiers: [FIRST_TIER, FIRST_TIER] }), [
    'wholesaleTiers.1.minQty: tierQtyTooLow',
    'wholesaleTiers.1.unitPrice: tierPriceTooHigh',
  ]);
});

test('the first tier must be below the retail price', () => {
  assert.deepEqual(listProblems({ retailPrice: 1700, wholesaleTiers: [FIRST_TIER] }), [
    'wholesaleTiers.0.unitPrice: tierPriceTooHigh',
  ]);
});

test('variant names are compared without letter case or extra spaces', () => {
  assert.deepEqual(listProblems({ variants: [{ name: 'Red XL' }, { name: ' red  xl' }] }), [
    'variants.1.name: variantRepeated',
  ]);
});

test('stock can reach its maximum but not pass it', () => {
  const product = { stock: MAX_STOCK - 1, reserved: 0 };
  assert.equal(findStockChangeProblem('stock', product, 1), null);
  assert.equal(findStockChangeProblem('stock', product, 2).reason, 'stockTooHigh');
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sumBy } from '@fyeka/domain/collections';
import { formatMoney, MAX_AMOUNT, parseMoney, splitAmount } from '@fyeka/domain/money';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270108 };
const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT });

describe('parseMoney', () => {
  const spellings = [
    '5000',
    '5,000',
    '5 000',
    '5\u00A0000',
    '5.000',
    '5,000.00',
    '5.000,00',
    '5000,00',
    'TSh 5,000',
    'tzs5000',
    '5000 Tsh',
    'Sh. 5,000/=',
    '5000/-',
    '5k',
    '5K',
  ];
  for (const text of spellings) {
    test(`reads ${JSON.stringify(text)} as 5000`, () => {
      assert.deepEqual(parseMoney(text), { value: 5000 });
    });
  }

  test('reads "2.5k" as 2500', () => {
    assert.deepEqual(parseMoney('2.5k'), { value: 2500 });
  });

  const refusals = [
    ['', 'required'],
    ['5000.50', 'moneyFraction'],
    ['5,5', 'moneyFraction'],
    ['0.500', 'moneyFraction'],
    ['5000-6000', 'moneyRange'],
    ['5k hadi 6k', 'moneyRange'],
    ['-5000', 'moneyNegative'],
    ['$50', 'moneyCurrency'],
    ['KSh 5,000', 'moneyCurrency'],
    ['5,00', 'moneyInvalid'],
    ['50,00,0', 'moneyInvalid'],
    ['1e5', 'moneyInvalid'],
    ['999999999999999999', 'moneyTooLarge'],
  ];
  for (const [text, reason] of refusals) {
    test(`refuses "${text}" with ${reason}`, () => {
      assert.deepEqual(parseMoney(text), { reason });
    });
  }

  test('reads back any formatted amount', () => {
    const property = fc.property(amountArbitrary, (amount) => {
      assert.deepEqual(parseMoney(formatMoney(amount)), { value: amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('splitAmount', () => {
  test('gives leftover shillings to the earlier lines when remainders are equal', () => {
    assert.deepEqual(splitAmount(2000, [1, 1, 1]), [667, 667, 666]);
  });

  test('gives leftover shillings to the largest remainder first', () => {
    assert.deepEqual(splitAmount(10, [1, 2]), [3, 7]);
  });

  test('always adds up to the amount, past 2^53 in the intermediate products', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: MAX_AMOUNT }), { minLength: 1 });
    const property = fc.property(amountArbitrary, weightsArbitrary, (amount, weights) => {
      assert.equal(
        sumBy(splitAmount(amount, weights), (share) => share),
        amount,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

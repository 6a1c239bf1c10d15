import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getUniqueValues } from '@fyeka/domain/collections';
import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';
import fc from 'fast-check';
import { assertInvariants } from './trading/invariants.js';
import { createMarket, VOUCHERS } from './trading/market.js';
import { SKIPPED, STEPS } from './trading/steps.js';

// Most generated steps are skipped or refused, so a sequence ends after this many have run.
const APPLIED_STEP_COUNT = 45;
const GENERATED_STEP_COUNT = 600;
const RUN_COUNT = Number(process.env.FYEKA_TRADING_RUNS ?? 1);
const SEED = Number(process.env.FYEKA_TRADING_SEED ?? 1);

// A step that is seldom possible is drawn more often. Every other step has weight 1.
const STEP_WEIGHTS = {
  placeDeliveredOrder: 4,
  advanceParcel: 2,
  advanceTime: 3,
  requestReturn: 3,
  acceptReturn: 6,
  decideDispute: 4,
  settleRefund: 2,
  requestEarnerPayout: 2,
  requestSellerPayout: 4,
  settlePayout: 4,
  failPayout: 3,
  repayDebt: 3,
};

// The refusals that a valid sequence can meet. Any other one fails the test.
const EXPECTED_REFUSALS = [
  'payoutAlreadyOpen',
  'payoutBelowMinimum',
  'payoutHeldForDebt',
  'cashLimit',
  'storeTakesNoCash',
  'slashAlreadyStarted',
  'slashOrderOpen',
  'tooManySlashes',
  'tooManyCuts',
  'soldOut',
  'notEnoughStock',
  'orderShipped',
];

const itemArbitrary = fc.record({
  productIndex: fc.nat(3),
  variantIndex: fc.nat(1),
  qty: fc.integer({ min: 1, max: 4 }),
});

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? 1,
    })),
  ),
  index: fc.nat(59),
  items: fc.uniqueArray(itemArbitrary, {
    minLength: 1,
    maxLength: 3,
    selector: (item) => item.productIndex,
  }),
  paymentMethod: fc.constantFrom('mobile', 'cod', 'bank'),
  voucherCode: fc.constantFrom(undefined, ...VOUCHERS.map(({ code }) => code)),
  hasSlash: fc.constantFrom(false, false, true),
  isPartial: fc.boolean(),
  restock: fc.boolean(),
  durationMs: fc.constantFrom(HOUR_MS, 4 * DAY_MS, 7 * DAY_MS),
});

/** Returns whether the step ran to its end. */
async function applyStep(market, { name, ...choices }) {
  try {
    return (await STEPS[name](market, choices)) !== SKIPPED;
  } catch (error) {
    if (!EXPECTED_REFUSALS.includes(error.details?.reason)) throw error;
    return false;
  }
}

async function runSequence(testContext, steps) {
  const market = await createMarket();
  let appliedCount = 0;
  for (const step of steps) {
    if (!(await applyStep(market, step))) continue;
    await assertInvariants(market.shop);
    appliedCount += 1;
    if (appliedCount === APPLIED_STEP_COUNT) break;
  }
  assert.equal(appliedCount, APPLIED_STEP_COUNT);

  const kinds = getUniqueValues(
    (await market.shop.listDocuments('ledger')).map(({ kind }) => kind),
  );
  testContext.diagnostic(`Posted ${kinds.length} kinds of entry: ${kinds.join(', ')}.`);
}

test('the books stay right after every step of a random trading sequence', async (testContext) => {
  const sequenceArbitrary = fc.array(stepArbitrary, {
    minLength: GENERATED_STEP_COUNT,
    maxLength: GENERATED_STEP_COUNT,
  });
  // Shrinking would replay the sequence on the emulator hundreds of times.
  const parameters = { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true };
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(testContext, steps)),
    parameters,
  );
});

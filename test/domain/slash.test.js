import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { applyCut, getCampaignPhase } from '@fyeka/domain/slash';
import {
  estimateRuleCost,
  findRuleProductProblem,
  getCampaignTerms,
  MAX_HELPERS,
} from '@fyeka/domain/slashRule';
import { DAY_MS } from '@fyeka/domain/time';
import fc from 'fast-check';

function listCutAmounts({ startPrice, floorPrice, helpersNeeded }) {
  const rule = { floorPrice, helpersNeeded, sellerPrice: startPrice };
  let campaign = { ...getCampaignTerms({ retailPrice: startPrice }, rule), status: 'active' };
  const amounts = [];
  while (campaign.status === 'active') {
    const changes = applyCut(campaign);
    amounts.push(campaign.currentPrice - changes.currentPrice);
    campaign = { ...campaign, ...changes };
  }
  return amounts;
}

describe('applyCut', () => {
  test('the last cut closes the remainder of cuts that were rounded down', () => {
    assert.deepEqual(
      listCutAmounts({ startPrice: 20_000, floorPrice: 10_000, helpersNeeded: 3 }),
      [3333, 3333, 3334],
    );
  });

  test('the last cut is smaller after cuts that were rounded up', () => {
    assert.deepEqual(
      listCutAmounts({ startPrice: 30_000, floorPrice: 10_000, helpersNeeded: 3 }),
      [6667, 6667, 6666],
    );
  });

  test('under any valid rule every helper cuts something and the cuts add up to the gap', () => {
    const helperCounts = fc.integer({ min: 1, max: MAX_HELPERS });
    const extraGaps = fc.oneof(fc.nat(100), fc.nat(100_000_000));
    const property = fc.property(helperCounts, extraGaps, (helpersNeeded, extraGap) => {
      const gap = helpersNeeded ** 2 + extraGap;
      const amounts = listCutAmounts({ startPrice: 1000 + gap, floorPrice: 1000, helpersNeeded });
      assert.equal(amounts.filter((amount) => amount > 0).length, helpersNeeded);
      assert.equal(
        amounts.reduce((sum, amount) => sum + amount),
        gap,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getCampaignPhase', () => {
  const expiresAt = 2 * DAY_MS;
  const cases = [
    ['an active campaign just before expiry', { status: 'active' }, expiresAt - 1, 'active'],
    ['an active campaign at expiry', { status: 'active' }, expiresAt, 'buyable'],
    ['a completed campaign before expiry', { status: 'completed' }, 0, 'buyable'],
    [
      'the last instant of the purchase window',
      { status: 'expired' },
      expiresAt + DAY_MS - 1,
      'buyable',
    ],
    ['the end of the purchase window', { status: 'completed' }, expiresAt + DAY_MS, 'closed'],
    ['a cancelled campaign', { status: 'expired', holdsUnit: false }, 0, 'closed'],
  ];
  for (const [description, fields, now, expectedPhase] of cases) {
    test(`${description} is ${expectedPhase}`, () => {
      assert.equal(getCampaignPhase({ expiresAt, holdsUnit: true, ...fields }, now), expectedPhase);
    });
  }
});

describe('slash rules', () => {
  const product = { active: true, retailPrice: 100_000 };
  const rule = { floorPrice: 60_000, helpersNeeded: 4, quota: 10, quotaUsed: 3 };

  test('a gap of exactly the square of the helpers is accepted', () => {
    assert.equal(findRuleProductProblem(product, { ...rule, floorPrice: 99_984 }), null);
  });

  test('a smaller gap is refused with the highest valid floor', () => {
    assert.equal(
      findRuleProductProblem(product, { ...rule, floorPrice: 99_985 }).maxFloorPrice,
      99_984,
    );
  });

  test('the maximum cost covers the unused quota', () => {
    assert.deepEqual(estimateRuleCost(product, rule), {
      cutAmount: 10_000,
      unitCost: 40_000,
      maxCost: 280_000,
    });
  });
});

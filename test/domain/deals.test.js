import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildSchedule, countWindows, hasScheduleOverlap } from '@fyeka/domain/dealSchedule';
import {
  findSaleProductProblem,
  getDiscountPercent,
  getMaxSaleCost,
} from '@fyeka/domain/flashSales';
import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';
import { getMaxVoucherCost } from '@fyeka/domain/voucherTerms';
import fc from 'fast-check';

const WHOLE_DAYS = {
  startDate: '2027-03-29',
  endDate: '2027-03-31',
  startTime: null,
  endTime: null,
  repeatDaily: false,
};

describe('buildSchedule', () => {
  test('includes the whole end date in East Africa Time', () => {
    assert.equal(buildSchedule(WHOLE_DAYS).endAt, Date.parse('2027-03-31T21:00:00Z'));
  });

  test('reads an end time of 00:00 as the end of the end date', () => {
    const { endAt } = buildSchedule({ ...WHOLE_DAYS, startTime: '18:00', endTime: '00:00' });
    assert.equal(endAt, Date.parse('2027-03-31T21:00:00Z'));
  });

  test('ends an overnight repeat on the following day', () => {
    const schedule = buildSchedule({
      ...WHOLE_DAYS,
      startTime: '22:00',
      endTime: '02:00',
      repeatDaily: true,
    });
    assert.equal(schedule.endAt - schedule.startAt, 4 * HOUR_MS);
  });
});

test('countWindows counts only the days of a repeat that have not ended', () => {
  const schedule = buildSchedule({ ...WHOLE_DAYS, repeatDaily: true });
  assert.equal(countWindows(schedule, schedule.startAt), 3);
  assert.equal(countWindows(schedule, schedule.endAt), 2);
});

test('hasScheduleOverlap agrees with comparing every pair of windows', () => {
  const scheduleArbitrary = fc
    .tuple(
      fc.nat(120),
      fc.integer({ min: 1, max: 24 }),
      fc.integer({ min: 1, max: 5 }),
      fc.boolean(),
    )
    .map(([startHour, hourCount, dayCount, repeatDaily]) => {
      const startAt = startHour * HOUR_MS;
      const endAt = startAt + hourCount * HOUR_MS * (repeatDaily ? 1 : dayCount);
      const windows = Array.from({ length: repeatDaily ? dayCount : 1 }, (_, index) => ({
        startAt: startAt + index * DAY_MS,
        endAt: endAt + index * DAY_MS,
      }));
      return { startAt, endAt, repeatDaily, repeatUntil: startAt + dayCount * DAY_MS, windows };
    });
  const property = fc.property(scheduleArbitrary, scheduleArbitrary, (first, second) => {
    const expected = first.windows.some(({ startAt, endAt }) =>
      second.windows.some((other) => startAt < other.endAt && other.startAt < endAt),
    );
    assert.equal(hasScheduleOverlap(first, second), expected);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

describe('a sale on a wholesale-only product', () => {
  const product = {
    retailPrice: 5000,
    wholesaleOnly: true,
    wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }],
  };
  const sale = { salePrice: 3500, qtyLimit: 100, limitPerBuyer: null };

  test('must allow a buyer the minimum quantity', () => {
    assert.deepEqual(findSaleProductProblem(product, { ...sale, limitPerBuyer: 5 }), {
      reason: 'saleBelowMinimumQty',
      field: 'limitPerBuyer',
      minQty: 10,
    });
  });

  test('costs at most the gap to the first tier on every unit', () => {
    assert.equal(getMaxSaleCost(product, sale), 50_000);
  });
});

test('a discount badge rounds down', () => {
  assert.equal(getDiscountPercent({ regularPrice: 3000, salePrice: 1000 }), 66);
});

test('a percent voucher has a maximum cost only if it has a cap', () => {
  const voucher = { kind: 'percent', value: 10, totalUses: 50 };
  assert.equal(getMaxVoucherCost({ ...voucher, maxDiscount: 8000 }), 400_000);
  assert.equal(getMaxVoucherCost({ ...voucher, maxDiscount: null }), null);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCommissionAmount, getCommissionConfirmTime } from '@fyeka/domain/commission';
import { findPayoutProblem, getPayableAmount } from '@fyeka/domain/payouts';
import { getDebtAmount } from '@fyeka/domain/store';

function buildParcel(fields) {
  const lines = [{ qty: 1, returnedQty: 0, paidGoodsAmount: 100_000 }];
  return { status: 'delivered', sellerId: 'seller', returnDeadline: 100, lines, ...fields };
}

test("goods from the earner's own store earn no commission", () => {
  const parcels = [buildParcel(), buildParcel({ sellerId: 'earner' })];
  assert.equal(getCommissionAmount(parcels, 'earner'), 3000);
});

test('a commission confirms when the last return window closes', () => {
  assert.equal(
    getCommissionConfirmTime([buildParcel(), buildParcel({ returnDeadline: 200 })]),
    200,
  );
});

test('a commission has no confirmation time while a parcel is undelivered', () => {
  const shippedParcel = buildParcel({ status: 'shipped', returnDeadline: null });
  assert.equal(getCommissionConfirmTime([buildParcel(), shippedParcel]), null);
});

test('exactly 10,000 can be paid out', () => {
  assert.equal(findPayoutProblem({ available: 10_000 }, null), null);
});

test('9,999 is below the payout minimum', () => {
  const expected = { reason: 'payoutBelowMinimum', amount: 9999, minimum: 10_000 };
  assert.deepEqual(findPayoutProblem({ available: 9999 }, null), expected);
});

test('an account with no balance document is below the payout minimum', () => {
  assert.equal(findPayoutProblem(null, null).reason, 'payoutBelowMinimum');
});

test('a suspended store cannot request a payout', () => {
  const problem = findPayoutProblem({ available: 50_000 }, { status: 'suspended' });
  assert.equal(problem.reason, 'payoutStoreSuspended');
});

test('a balance that a cash refund uses up is refused with that cause', () => {
  const problem = findPayoutProblem({ available: 50_000, pending: -45_000 }, { status: 'active' });
  assert.deepEqual(problem, { reason: 'payoutHeldForDebt', amount: 5000, minimum: 10_000 });
});

test('pending money is not payable', () => {
  assert.equal(getPayableAmount({ available: 20_000, pending: 90_000 }), 20_000);
});

test('a negative available balance that pending money covers is no debt', () => {
  assert.equal(getDebtAmount({ available: -5000, pending: 90_000 }), 0);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPaymentState } from '@fyeka/domain/paymentStatus';

const ORDER = {
  status: 'placed',
  paymentMethod: 'mobile',
  paymentStatus: 'pending',
  confirmedAt: null,
  paymentDeadline: 1_800_000,
};
const PAYMENT = { status: 'pending', createdAt: 0 };
const CONFIRMED = { status: 'confirmed', confirmedAt: 150_000 };

const CASES = [
  ['an unanswered payment before 2 minutes', { now: 119_999 }, 'pending'],
  ['an unanswered payment at 2 minutes', { now: 120_000 }, 'stillPending'],
  ['an unanswered payment at its deadline', { now: 1_800_000 }, 'expired'],
  ['a declined payment', { payment: { status: 'failed' } }, 'failed'],
  ['a confirmed order after its deadline', { order: CONFIRMED, now: 1_800_000 }, 'paid'],
  ['a confirmed cash order', { order: { ...CONFIRMED, paymentMethod: 'cod' } }, 'cash'],
  ['a bank order after 2 minutes', { order: { paymentMethod: 'bank' }, now: 120_000 }, 'transfer'],
  [
    'an order cancelled after payment',
    { order: { ...CONFIRMED, status: 'cancelled' } },
    'cancelled',
  ],
];

for (const [description, { order, payment, now = 0 }, expected] of CASES) {
  test(`${description} is "${expected}"`, () => {
    assert.equal(
      getPaymentState({ ...ORDER, ...order }, { ...PAYMENT, ...payment }, now),
      expected,
    );
  });
}

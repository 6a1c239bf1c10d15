import { getPercentage } from './money.js';

/** Checks the conditions that do not depend on the cart. `useCount` is this buyer's uses so far. */
export function findVoucherProblem(voucher, { useCount, now }) {
  if (!voucher) return { reason: 'voucherNotFound' };
  if (now >= voucher.endAt) return { reason: 'voucherExpired' };
  if (now < voucher.startAt) return { reason: 'voucherNotStarted', startAt: voucher.startAt };
  if (useCount >= voucher.usesPerUser) return { reason: 'voucherUserLimit' };
  if (voucher.used >= voucher.totalUses) return { reason: 'voucherUsedUp' };
  return null;
}

export function findMinSpendProblem(voucher, subtotal) {
  return subtotal < voucher.minSpend
    ? { reason: 'voucherMinSpend', minSpend: voucher.minSpend }
    : null;
}

/** Returns the parts of the discount that come off the goods and off delivery. */
export function getVoucherDiscount(voucher, { subtotal, deliveryFee }) {
  if (voucher.kind === 'percent') {
    const uncappedDiscount = getPercentage(subtotal, voucher.value);
    return { goods: Math.min(uncappedDiscount, voucher.maxDiscount ?? Infinity), delivery: 0 };
  }
  const goods = Math.min(voucher.value, subtotal);
  return { goods, delivery: Math.min(voucher.value - goods, deliveryFee) };
}

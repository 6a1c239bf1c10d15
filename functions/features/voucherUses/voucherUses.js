import { findVoucherProblem } from '@fyeka/domain/vouchers';
import { getContactHashes } from '../../core/ids.js';
import { throwIfProblem } from '../../core/refusal.js';

/** Uses are counted per contact, so deleting an account and signing up again earns no more. */
export function getVoucherUseIds({ config, caller }, voucherId) {
  return getContactHashes(config, caller).map((contactHash) => `${voucherId}_${contactHash}`);
}

/** Returns the path of the voucher, followed by those of the caller's use counters. */
export function getVoucherPaths(context, voucherId) {
  const usePaths = getVoucherUseIds(context, voucherId).map((id) => `voucherUses/${id}`);
  return [`vouchers/${voucherId}`, ...usePaths];
}

/**
 * Returns the voucher, or refuses if the caller cannot use it now.
 * @param {(paths: string[]) => Promise<object[]>} getAll
 */
export async function getUsableVoucher(context, getAll, voucherId) {
  const [voucher, ...uses] = await getAll(getVoucherPaths(context, voucherId));
  const useCount = Math.max(...uses.map((use) => use?.useCount ?? 0));
  const problem = findVoucherProblem(voucher, { useCount, now: context.now });
  throwIfProblem(problem, { field: 'voucherCode' });
  return voucher;
}

/** Adds `useCount` (1 or -1) to the counters of the voucher on `order`, if it has one. */
export function addVoucherUses(transaction, order, useCount) {
  if (!order.voucherId) return;
  transaction.increment(`vouchers/${order.voucherId}`, { used: useCount });
  for (const id of order.voucherUseIds) transaction.increment(`voucherUses/${id}`, { useCount });
}

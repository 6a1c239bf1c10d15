import { normalizeCode } from '@fyeka/domain/text';
import { findMinSpendProblem } from '@fyeka/domain/vouchers';
import { useQueryClient } from '@tanstack/react-query';

import { checkVoucher, isRefusal } from '../lib/checkout';
import { ServerError } from '../lib/errors';
import { setVoucherCode, useCartStore } from '../store/cartStore';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useServerQuery } from './useServerQuery';
import { useServerTime } from './useServerTime';

const getVoucherKey = (code) => ['vouchers', 'terms', code];

// A refusal is cached as data, so that it replaces the terms of a voucher that was usable before.
async function fetchVoucherResult(code) {
  try {
    return { voucher: await checkVoucher(code) };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { problem: { ...error.values, reason: error.reason } };
  }
}

/** The applied `code` with its `voucher` terms or its `problem`. Both are null until it is checked. */
export function useCartVoucher() {
  const { uid } = useAccount();
  const code = useCartStore((state) => state.voucherCode);
  const query = useServerQuery(getVoucherKey(code), () => fetchVoucherResult(code), {
    enabled: Boolean(uid && code),
  });
  const { voucher = null, problem = null } = query.data ?? {};
  const now = useServerTime(voucher ? [voucher.endAt] : []);

  if (voucher && now >= voucher.endAt) {
    return { code, query, voucher: null, problem: { reason: 'voucherExpired' } };
  }
  return { code, query, voucher, problem };
}

/** Applies a typed code, unless the server refuses it or `subtotal` is below its minimum spend. */
export function useApplyVoucher(subtotal) {
  const queryClient = useQueryClient();
  return useAction(async ({ voucherCode }) => {
    const voucher = await checkVoucher(voucherCode);
    const problem = findMinSpendProblem(voucher, subtotal);
    if (problem) throw new ServerError(problem);
    queryClient.setQueryData(getVoucherKey(normalizeCode(voucherCode)), { voucher });
    setVoucherCode(voucherCode);
  });
}

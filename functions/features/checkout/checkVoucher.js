import { getDocuments } from '../../core/documents.js';
import { findVoucherId } from '../voucherUses/findVoucherId.js';
import { getUsableVoucher } from '../voucherUses/voucherUses.js';

/** Returns the terms that `quoteCart` needs, if the caller can use the voucher. */
export async function checkVoucher(context, { voucherCode }) {
  const voucherId = await findVoucherId(context, voucherCode);
  const getAll = (paths) => getDocuments(context.db, paths);
  const voucher = await getUsableVoucher(context, getAll, voucherId);
  const { code, kind, value, minSpend, maxDiscount, endAt } = voucher;
  return { code, kind, value, minSpend, maxDiscount, endAt };
}

import { findVoucherTermProblems } from '@fyeka/domain/voucherTerms';
import { throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { scheduleDeal } from './scheduleDeal.js';

export function saveVoucher(context, voucher) {
  throwIfProblem(findVoucherTermProblems(voucher)[0]);
  return runTransaction(context, (transaction) => scheduleDeal(transaction, 'vouchers', voucher), {
    queueKeys: [`voucherCode:${voucher.code}`],
  });
}

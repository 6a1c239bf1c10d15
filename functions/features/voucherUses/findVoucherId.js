import { MAX_VOUCHER_GUESSES_PER_HOUR } from '@fyeka/domain/limits';
import { HOUR_MS } from '@fyeka/domain/time';
import { listDocuments } from '../../core/documents.js';
import { checkGuessLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';

// A daily voucher has one document per day, all with the same code.
async function findVoucherByCode({ db, now }, code) {
  const query = db.collection('vouchers').where('code', '==', code).limit(1);
  const [unfinishedVoucher] = await listDocuments(query.where('endAt', '>', now).orderBy('endAt'));
  return unfinishedVoucher ?? (await listDocuments(query))[0];
}

/** Returns the id of the voucher with `code`. Unknown codes count toward the caller's limit. */
export async function findVoucherId(context, code) {
  const voucher = await findVoucherByCode(context, code);
  const guessLimit = {
    key: `voucherGuesses:${context.caller.id}`,
    limit: MAX_VOUCHER_GUESSES_PER_HOUR,
    windowMs: HOUR_MS,
  };
  const work = (transaction) =>
    checkGuessLimit(transaction, guessLimit, { isCorrect: Boolean(voucher) });
  await runTransaction(context, work, { queueKeys: [guessLimit.key] });
  if (!voucher) throw createRefusal('voucherNotFound', { field: 'voucherCode' });
  return voucher.id;
}

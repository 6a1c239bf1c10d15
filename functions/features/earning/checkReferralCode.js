import { MAX_REFERRAL_GUESSES_PER_HOUR } from '@fyeka/domain/commission';
import { HOUR_MS } from '@fyeka/domain/time';
import { checkGuessLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { findReferrer } from '../accounts/profiles.js';

/** Refuses a `referralCode` that sign-up would ignore. Unknown codes count toward a limit. */
export async function checkReferralCode(context, { referralCode }) {
  const guessLimit = {
    key: `referralGuesses:${context.ip}`,
    limit: MAX_REFERRAL_GUESSES_PER_HOUR,
    windowMs: HOUR_MS,
    reason: 'tooManyReferralGuesses',
  };

  async function readReferrer(transaction) {
    const referrer = await findReferrer(transaction, referralCode);
    await checkGuessLimit(transaction, guessLimit, { isCorrect: Boolean(referrer) });
    return referrer;
  }

  const referrer = await runTransaction(context, readReferrer, { queueKeys: [guessLimit.key] });
  if (!referrer) throw createRefusal('referralCodeUnknown', { field: 'referralCode' });
}

import { parseContact } from './contact.js';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_DELAY_MS,
} from './limits.js';
import { isReferralCode, REFERRAL_CODE_LENGTH } from './profile.js';
import { normalizeCode } from './text.js';
import { findParseProblem } from './validation.js';

function findReferralCodeProblem(referralCode) {
  const code = normalizeCode(referralCode);
  if (code === '' || isReferralCode(code)) return null;
  return { reason: 'referralCodeInvalid', field: 'referralCode', length: REFERRAL_CODE_LENGTH };
}

export function findSignInProblems({ contact, referralCode }) {
  return [
    findParseProblem('contact', parseContact(contact)),
    findReferralCodeProblem(referralCode),
  ].filter(Boolean);
}

/** Stops an incomplete one-time `code` before it is sent and counted as a failure. */
export function findCodeProblem(code) {
  if (code.length === SIGN_IN_CODE_LENGTH) return null;
  return { reason: 'codeIncomplete', field: 'code', length: SIGN_IN_CODE_LENGTH };
}

/** Returns when the code of a `requestCode` result expires. */
export function getCodeExpiry({ resendAt }) {
  return resendAt - SIGN_IN_RESEND_DELAY_MS + SIGN_IN_CODE_LIFETIME_MS;
}

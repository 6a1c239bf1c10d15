import { MAX_NAME_LENGTH } from './limits.js';
import { hasCodeFormat } from './text.js';
import { findTextProblem } from './validation.js';

export const REFERRAL_CODE_LENGTH = 6;

/** Whether each topic raises a push or a local alert. The inbox receives every topic. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  orders: true,
  messages: true,
  slash: true,
  money: true,
  marketing: false,
};

export function findNameProblem(name) {
  return findTextProblem('name', name, { maxLength: MAX_NAME_LENGTH });
}

/** Tests the format of a normalized `code`, not whether an earner owns it. */
export function isReferralCode(code) {
  return hasCodeFormat(code, REFERRAL_CODE_LENGTH);
}

import { t } from 'i18next';

/** Explains why a line is not at the flash price. `allowance` is the units left to the buyer. */
export function formatFlashAllowance(allowance) {
  return t(allowance > 0 ? 'cart.advice.flashAllowance' : 'cart.advice.flashUsedUp', { allowance });
}

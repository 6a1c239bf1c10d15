import { parseMoney } from './money.js';
import { sanitizeInput } from './text.js';

/**
 * Parses a typed whole number such as '40', '1,200' or '1 200'.
 * @returns {{ value: number } | { reason: string }}
 */
export function parseQuantity(input) {
  const text = sanitizeInput(input);
  if (text === '') return { reason: 'required' };
  const { value, reason } = parseMoney(text);
  if (reason === 'moneyNegative') return { reason: 'quantityNegative' };
  // Digits are grouped as in money, but a currency mark means that this is not a quantity.
  return !reason && /^[\d,. ']+$/.test(text) ? { value } : { reason: 'quantityInvalid' };
}

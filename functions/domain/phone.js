import { sanitizeInput } from './text.js';

const SEPARATORS = /[\s().\u2010-\u2015-]/g;
const MOBILE_NUMBER = /^(?:\+255|00255|255)?0?([67]\d{8})$/;

/**
 * Parses any usual spelling of a Tanzanian mobile number into '+255…'.
 * @returns {{ value: string } | { reason: string }}
 */
export function parsePhone(input) {
  const digits = sanitizeInput(input).replace(SEPARATORS, '');
  if (digits === '') return { reason: 'required' };
  const match = MOBILE_NUMBER.exec(digits);
  return match ? { value: `+255${match[1]}` } : { reason: 'phoneInvalid' };
}

/** Formats '+255754000101' as '0754 000 101'. */
export function formatPhone(phone) {
  return phone.replace(/^\+255(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}

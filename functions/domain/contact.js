import { parsePhone } from './phone.js';
import { sanitizeInput } from './text.js';

const EMAIL_ADDRESS = /^[a-z0-9_'+-]+(\.[a-z0-9_'+-]+)*@([a-z0-9-]+\.)+[a-z]{2,}$/;

/**
 * Parses a phone number or an e-mail address into its stored form.
 * @returns {{ kind: 'phone' | 'email', value: string } | { reason: string }}
 */
export function parseContact(input) {
  const text = sanitizeInput(input).toLowerCase();
  if (/[@a-z]/.test(text)) {
    return EMAIL_ADDRESS.test(text) ? { kind: 'email', value: text } : { reason: 'emailInvalid' };
  }
  const phone = parsePhone(text);
  return phone.reason ? phone : { kind: 'phone', value: phone.value };
}

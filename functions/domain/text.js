// Soft hyphen, zero-width characters, direction marks and the byte-order mark.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// Firestore rejects a query value above 1,500 bytes, and a code point takes up to 4.
const MAX_QUERY_KEY_LENGTH = 375;

/** Removes the invisible characters that copy and paste adds, and trims `text`. */
export function sanitizeInput(text) {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Shortens a normalized `key` to what a query accepts. NFKC can turn one character into 18. */
export function truncateQueryKey(key) {
  return [...key].slice(0, MAX_QUERY_KEY_LENGTH).join('');
}

/** Normalizes a typed voucher, referral, slash or order code: upper case, no separators. */
export function normalizeCode(text) {
  const code = sanitizeInput(text).replace(/[\s\u2010-\u2015-]/g, '');
  return truncateQueryKey(code.toUpperCase());
}

/** Tests whether a normalized `code` is `length` capitals and digits. */
export function hasCodeFormat(code, length) {
  return code.length === length && /^[A-Z0-9]+$/.test(code);
}

/** Splits an 8-character `code` in two for reading aloud: '7KQ4M2XD' becomes '7KQ4-M2XD'. */
export function formatCode(code) {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

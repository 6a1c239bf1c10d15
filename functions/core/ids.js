import { createHash, createHmac } from 'node:crypto';
import { customAlphabet } from 'nanoid';

// Omits 0, 1, I, L and O, which are confused when a code is read aloud or typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const generateId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);

/** Generates a code of `length` capitals and digits for people to type. */
export const generateCode = customAlphabet(CODE_ALPHABET);

/** Derives a document id from `parts`, so that a repeated request addresses the same document. */
export function deriveId(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
}

export function computeKeyedHash(config, value) {
  return createHmac('sha256', config.hashSecret).update(value).digest('hex').slice(0, 32);
}

/** Returns a keyed hash per contact of `profile`. They outlast deletion of the account. */
export function getContactHashes(config, profile) {
  return [profile.phone, profile.email]
    .filter(Boolean)
    .map((contact) => computeKeyedHash(config, contact));
}

import { sanitizeInput } from '@fyeka/domain/text';

const ACCENTS_AND_APOSTROPHES = /[\p{M}'’`ʼ]/gu;
const TRADEMARK_SIGNS = /[™℠]/g;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3}(?!\d))/g;
const HYPHENATED_WORD = /[\p{L}\d]+(?:-[\p{L}\d]+)+/gu;
// A model number ("a15", "wh1000xm4") is one term. A number is separate from its unit and from a
// preceding word, so "128GB" equals "128 GB" and "iphone13" equals "iPhone 13".
const TERM = /(?<![\p{L}\d])\p{L}{1,2}\d[\p{L}\d]*|\d+(?:\.\d+)?|\p{L}+/gu;

function normalizeText(text) {
  return sanitizeInput(text.replace(TRADEMARK_SIGNS, ' '))
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(THOUSANDS_SEPARATOR, '');
}

export function splitTerms(text) {
  return normalizeText(text).match(TERM) ?? [];
}

/**
 * Returns the terms of `title` as one string, with a space on both sides of each.
 * A hyphenated word is also added joined, so that "wifi" finds "Wi-Fi".
 */
export function createTermText(title) {
  const hyphenatedWords = title.match(HYPHENATED_WORD) ?? [];
  const joinedTerms = hyphenatedWords.flatMap((word) => splitTerms(word.replaceAll('-', '')));
  return ['', ...splitTerms(title), ...joinedTerms, ''].join(' ');
}

/** Returns the substring of a term text that matches the whole of `term`. */
export function getWordPattern(term) {
  return ` ${term} `;
}

/** A number is never a prefix: "32" must not find "320". */
export function canBePrefix(term) {
  return !/^\d/.test(term);
}

/** Returns the substring of a term text that matches `term` as typed so far. */
export function getPrefixPattern(term) {
  return canBePrefix(term) ? ` ${term}` : getWordPattern(term);
}

export function includesAll(termText, patterns) {
  return patterns.every((pattern) => termText.includes(pattern));
}

import { getUniqueValues } from '@fyeka/domain/collections';
import { getMatchKey } from '@fyeka/domain/listing';

const MAX_KEY_LENGTH = 20;
// Letters and digits are separate words, so '400ml' matches '400 ml' and 'PB001' matches 'PB-001'.
const WORD = /\p{L}+|\p{N}+/gu;
const ACCENTS_AND_APOSTROPHES = /[\p{M}'’]/gu;

/** Returns the distinct words of `text`, in the form in which `getSearchKeys` stores them. */
export function getSearchWords(text) {
  const plainText = getMatchKey(text).normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
  const words = plainText.match(WORD) ?? [];
  return getUniqueValues(words.map((word) => [...word].slice(0, MAX_KEY_LENGTH).join('')));
}

function getPrefixes(word) {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns every prefix of every word of a listing's title and SKU. */
export function getSearchKeys({ title, sku }) {
  return getUniqueValues(getSearchWords(`${title} ${sku ?? ''}`).flatMap(getPrefixes));
}

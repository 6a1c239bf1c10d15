import { readFileSync } from 'node:fs';
import { splitTerms } from './terms.js';
import { getUnion, TextIndex } from './TextIndex.js';

/**
 * One required part of a query: a word, or a phrase of the synonym list.
 * @typedef {object} Concept
 * @property {string[]} terms As typed.
 * @property {string[][]} synonyms The terms of each equivalent phrase.
 * @property {boolean} canBeTypo Whether words one edit away from its single term match too.
 * @property {string[][]} corrections The terms of other phrases that it may be a misspelling of.
 */

const MAX_CONCEPTS = 12;
const MIN_TYPO_LENGTH = 4;

const { stopWords, groups } = JSON.parse(
  readFileSync(new URL('synonyms.json', import.meta.url), 'utf8'),
);

function removeStopWords(terms) {
  return terms.filter((term) => !stopWords.includes(term));
}

function indexSynonyms() {
  const synonyms = new Map();
  for (const group of groups) {
    const phrases = group.map(splitTerms);
    for (const phrase of phrases) {
      const key = phrase.join(' ');
      const others = phrases.filter((other) => other !== phrase).map(removeStopWords);
      synonyms.set(key, [...(synonyms.get(key) ?? []), ...others]);
    }
  }
  return synonyms;
}

const synonymsByPhrase = indexSynonyms();
const phrases = [...synonymsByPhrase.keys()];
const maxPhraseLength = Math.max(...phrases.map((phrase) => phrase.split(' ').length));
const synonymWordIndex = new TextIndex(
  phrases.filter((phrase) => !phrase.includes(' ')).map((word) => ({ id: word, termText: word })),
);

// A fuzzy match counts two swapped letters as two edits, so each swap is searched as its own word.
function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function listCorrections(term) {
  const transpositions = listTranspositions(term);
  // A misspelt or unfinished word also finds the synonyms of the whole one: "viato" finds shoes.
  const synonymWords = getUnion([
    synonymWordIndex.findFuzzyMatches(term),
    synonymWordIndex.findPrefixMatches(term),
    ...transpositions.map((word) => synonymWordIndex.findExactMatches(word)),
  ]);
  const synonyms = [...synonymWords].flatMap((word) => synonymsByPhrase.get(word));
  return [...transpositions.map((word) => [word]), ...synonyms];
}

function listSingulars(terms) {
  const singular = terms.at(-1).match(/^(\p{L}{2,}[^s])s$/u)?.[1];
  return singular ? [terms.with(-1, singular)] : [];
}

/** Returns the synonyms of the phrases that qualify `term`: "mafuta" covers "mafuta ya kupikia". */
function listQualifiedSynonyms(term) {
  return phrases
    .filter((phrase) => stopWords.some((stopWord) => phrase.startsWith(`${term} ${stopWord} `)))
    .flatMap((phrase) => synonymsByPhrase.get(phrase));
}

function listSynonyms(terms) {
  const phrase = terms.join(' ');
  return synonymsByPhrase.get(phrase) ?? listQualifiedSynonyms(phrase);
}

function createConcept(phrase) {
  const singulars = listSingulars(phrase);
  const synonyms = [phrase, ...singulars].flatMap(listSynonyms);
  const [term] = phrase;
  // A word of the synonym list is spelt correctly: "rice" must not find "mice".
  const canBeTypo = synonyms.length === 0 && term.length >= MIN_TYPO_LENGTH && !/\d/.test(term);
  return {
    terms: phrase.length > 1 ? removeStopWords(phrase) : phrase,
    synonyms: [...singulars, ...synonyms],
    canBeTypo,
    corrections: canBeTypo ? listCorrections(term) : [],
  };
}

/** Returns the longest phrase of the synonym list that `terms` starts with, or the first term. */
function findLeadingPhrase(terms) {
  const phrase = terms.slice(0, maxPhraseLength);
  while (phrase.length > 1 && !synonymsByPhrase.has(phrase.join(' '))) phrase.pop();
  return phrase;
}

/** @returns {Concept[]} */
export function parseQuery(text) {
  const terms = splitTerms(text);
  const queryPhrases = [];
  while (terms.length > 0) queryPhrases.push(terms.splice(0, findLeadingPhrase(terms).length));

  // A stop word on its own may be the start of a word, as "cha" is of "charger".
  const contentPhrases = queryPhrases.filter((phrase) => removeStopWords(phrase).length > 0);
  const searchedPhrases = contentPhrases.length > 0 ? contentPhrases : queryPhrases;
  return searchedPhrases.slice(0, MAX_CONCEPTS).map(createConcept);
}

import { sumBy } from '@fyeka/domain/collections';
import { createCategoryMatcher } from '@fyeka/domain/search';
import { parseQuery } from './parseQuery.js';
import {
  canBePrefix,
  createTermText,
  getPrefixPattern,
  getWordPattern,
  includesAll,
  splitTerms,
} from './terms.js';
import { getIntersection, getUnion, TextIndex } from './TextIndex.js';

const RELEVANCE = { word: 6, synonym: 3, prefix: 2, wholeQuery: 1 };
// Sellers misspell too, so corrections are kept if they outnumber the literal matches this much.
const MIN_CORRECTION_RATIO = 10;

// One letter is a prefix of too many words to look up, so it is checked on the other terms' results.
function isSingleLetter({ terms }) {
  return terms.length === 1 && /^\p{L}$/u.test(terms[0]);
}

function findConceptIds(textIndex, { terms, synonyms, canBeTypo, corrections }) {
  const findTypedIds = (term) =>
    canBePrefix(term) ? textIndex.findPrefixMatches(term) : textIndex.findExactMatches(term);
  const findPhraseIds = (phrase) =>
    getIntersection(phrase.map((term) => textIndex.findExactMatches(term)));

  const idSets = [...synonyms, ...corrections].map(findPhraseIds);
  if (canBeTypo) idSets.push(textIndex.findFuzzyMatches(terms[0]));
  return getUnion([getIntersection(terms.map(findTypedIds)), ...idSets]);
}

function findCandidates(catalog, concepts) {
  const wordConcepts = concepts.filter((concept) => !isSingleLetter(concept));
  const letterPatterns = concepts
    .filter(isSingleLetter)
    .map(({ terms }) => getPrefixPattern(terms[0]));
  const hasLetters = ({ termText }) => includesAll(termText, letterPatterns);
  if (wordConcepts.length === 0) return [...catalog.entries.values()].filter(hasLetters);

  catalog.textIndex ??= new TextIndex(catalog.entries.values());
  const idSets = wordConcepts.map((concept) => findConceptIds(catalog.textIndex, concept));
  return [...getIntersection(idSets)].map((id) => catalog.entries.get(id)).filter(hasLetters);
}

/** Returns a function that scores a term text for `concept`. A typo match scores 0. */
function createScorer({ terms, synonyms }) {
  const wordPatterns = terms.map(getWordPattern);
  const prefixPatterns = terms.map(getPrefixPattern);
  const synonymPatterns = synonyms.map((synonym) => synonym.map(getWordPattern));
  return (termText) => {
    if (includesAll(termText, wordPatterns)) return RELEVANCE.word;
    const isSynonym = synonymPatterns.some((patterns) => includesAll(termText, patterns));
    const isPrefix = includesAll(termText, prefixPatterns);
    return (isSynonym ? RELEVANCE.synonym : 0) + (isPrefix ? RELEVANCE.prefix : 0);
  };
}

function matchTitles(catalog, text) {
  const concepts = parseQuery(text);
  const scorers = concepts.map(createScorer);
  const queryPattern = getWordPattern(splitTerms(text).join(' '));
  const literalMatches = [];
  const corrections = [];
  for (const entry of findCandidates(catalog, concepts)) {
    const scores = scorers.map((getScore) => getScore(entry.termText));
    const bonus = entry.termText.includes(queryPattern) ? RELEVANCE.wholeQuery : 0;
    const match = { entry, relevance: sumBy(scores, Number) + bonus };
    (scores.includes(0) ? corrections : literalMatches).push(match);
  }
  const isMisspelt = corrections.length >= literalMatches.length * MIN_CORRECTION_RATIO;
  return isMisspelt ? literalMatches.concat(corrections) : literalMatches;
}

function matchJoinedTitles(catalog, text) {
  return text.includes('-') ? matchTitles(catalog, text.replaceAll('-', '')) : [];
}

function matchMembers(catalog, { stores = [], categories }) {
  if (stores.length === 0 && categories.length === 0) return [];
  const storeIds = new Set(stores.map(({ id }) => id));
  const categoryMatchers = categories.map(({ id }) => createCategoryMatcher(id));
  const isInCategory = (categoryId) => categoryMatchers.some((matches) => matches(categoryId));
  return [...catalog.entries.values()]
    .filter((entry) => storeIds.has(entry.storeId) || isInCategory(entry.categoryId))
    .map((entry) => ({ entry, relevance: 0 }));
}

function matchStoreOrCategory(catalog, text) {
  const patterns = splitTerms(text).map(getPrefixPattern);
  const isNamed = (...names) => includesAll(createTermText(names.join(' ')), patterns);
  return matchMembers(catalog, {
    stores: [...catalog.stores.values()].filter(({ name, brand }) => isNamed(name, brand)),
    categories: catalog.categories.filter(({ name, nameSw }) => isNamed(name, nameSw)),
  });
}

/** If `text` is a category's whole name, the category's other products follow the title matches. */
function matchTitlesAndCategory(catalog, text) {
  const titleMatches = matchTitles(catalog, text);
  const queryTermText = createTermText(text);
  const categories = catalog.categories.filter(({ name, nameSw }) =>
    [name, nameSw].some((categoryName) => createTermText(categoryName) === queryTermText),
  );
  if (categories.length === 0) return titleMatches;

  const matchedEntries = new Set(titleMatches.map(({ entry }) => entry));
  const categoryMatches = matchMembers(catalog, { categories });
  return titleMatches.concat(categoryMatches.filter(({ entry }) => !matchedEntries.has(entry)));
}

/** Returns `{ entry, relevance }` for each product found by the first strategy that finds any. */
export function matchText(catalog, text) {
  if (splitTerms(text).length === 0) return [];
  for (const findMatches of [matchTitlesAndCategory, matchJoinedTitles, matchStoreOrCategory]) {
    const matches = findMatches(catalog, text);
    if (matches.length > 0) return matches;
  }
  return [];
}

import { groupBy, sumBy } from './collections.js';

/** The limit of `interests` in firestore.rules. */
export const MAX_CHOSEN_INTERESTS = 50;

const SOURCE_WEIGHTS = { chosen: 3, bought: 2, saved: 1 };
// Caps one category's share of the feed.
const MAX_WEIGHT = 6;

/**
 * Ranks a shopper's interests, strongest first. `source` is an interest's strongest evidence.
 * An id that is not in `categories`, such as that of a deleted category, is ignored.
 * @param {{ chosen: string[], bought: string[], saved: string[] }} categoryIdsBySource
 * @returns {{ categoryId: string, source: string, weight: number }[]}
 */
export function rankInterests(categoryIdsBySource, categories) {
  const knownIds = new Set(categories.map(({ id }) => id));
  const signals = Object.keys(SOURCE_WEIGHTS)
    .flatMap((source) => categoryIdsBySource[source].map((categoryId) => ({ categoryId, source })))
    .filter(({ categoryId }) => knownIds.has(categoryId));
  const signalGroups = groupBy(signals, ({ categoryId }) => categoryId);

  const interests = Array.from(signalGroups, ([categoryId, group]) => {
    const totalWeight = sumBy(group, ({ source }) => SOURCE_WEIGHTS[source]);
    return { categoryId, source: group[0].source, weight: Math.min(totalWeight, MAX_WEIGHT) };
  });
  return interests.sort((first, second) => second.weight - first.weight);
}

/** Merges `lists` round-robin: the first item of each, then the second of each, and so on. */
export function interleaveLists(lists) {
  const roundCount = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: roundCount }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** Puts the items named by `rankedIds` first, in that order. The others keep their order. */
export function sortByRanking(items, rankedIds) {
  const getRank = ({ id }) => (rankedIds.includes(id) ? rankedIds.indexOf(id) : rankedIds.length);
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

import SearchableMap from 'minisearch/SearchableMap';

const MAX_EDIT_DISTANCE = 1;

function listTerms(termText) {
  return termText.split(' ').filter(Boolean);
}

/** The result may be one of `idSets`, so it must not be modified. */
export function getUnion(idSets) {
  const filledSets = idSets.filter(({ size }) => size > 0);
  if (filledSets.length === 1) return filledSets[0];
  const union = new Set();
  for (const ids of filledSets) for (const id of ids) union.add(id);
  return union;
}

/** The result may be one of `idSets`, so it must not be modified. */
export function getIntersection(idSets) {
  const [smallestSet = new Set(), ...otherSets] = idSets.toSorted(
    (first, second) => first.size - second.size,
  );
  if (otherSets.length === 0) return smallestSet;
  return new Set([...smallestSet].filter((id) => otherSets.every((ids) => ids.has(id))));
}

/**
 * The ids of the entries that contain each term. It uses MiniSearch's radix tree without its
 * scoring, which depends on every other product and would make cursors unstable.
 */
export class TextIndex {
  #idsByTerm = new Map();
  /** Holds the same sets. An exact look-up is several times faster in the Map. */
  #termTree = new SearchableMap();

  constructor(entries) {
    for (const entry of entries) this.addEntry(entry);
  }

  addEntry({ id, termText }) {
    for (const term of listTerms(termText)) {
      let ids = this.#idsByTerm.get(term);
      if (!ids) {
        ids = new Set();
        this.#idsByTerm.set(term, ids);
        this.#termTree.set(term, ids);
      }
      ids.add(id);
    }
  }

  removeEntry({ id, termText }) {
    for (const term of new Set(listTerms(termText))) {
      const ids = this.#idsByTerm.get(term);
      ids.delete(id);
      if (ids.size > 0) continue;
      this.#idsByTerm.delete(term);
      this.#termTree.delete(term);
    }
  }

  findExactMatches(term) {
    return this.#idsByTerm.get(term) ?? new Set();
  }

  findPrefixMatches(prefix) {
    return getUnion([...this.#termTree.atPrefix(prefix).values()]);
  }

  findFuzzyMatches(term) {
    const matches = this.#termTree.fuzzyGet(term, MAX_EDIT_DISTANCE);
    return getUnion([...matches.values()].map(([ids]) => ids));
  }
}

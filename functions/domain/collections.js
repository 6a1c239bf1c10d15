export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a Map from each key to its items, in order of first occurrence. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns an object from id to document, skipping null entries of `documents`. */
export function indexById(documents) {
  return Object.fromEntries(documents.filter(Boolean).map((document) => [document.id, document]));
}

/** Returns the distinct truthy entries of `values`. */
export function getUniqueValues(values) {
  return [...new Set(values.filter(Boolean))];
}

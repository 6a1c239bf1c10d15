import { getCategoryName } from '@fyeka/domain/categories';
import { getUniqueValues, groupBy } from '@fyeka/domain/collections';
import { getLabelKey } from './headings.js';

/** Returns 'Fashion', or 'Fashion > Shoes' for a subcategory. */
export function getCategoryPath(categories, category, language) {
  const parent = categories.find(({ id }) => id === category.parentId);
  return [parent, category]
    .filter(Boolean)
    .map((level) => getCategoryName(level, language))
    .join(' > ');
}

function indexByLabel(categories, listLabels) {
  const labels = categories.flatMap((category) =>
    getUniqueValues(listLabels(category).map(getLabelKey)).map((key) => ({ key, id: category.id })),
  );
  return groupBy(labels, ({ key }) => key);
}

/** Returns a function that gives the ids of the categories with a path, id or name, in either language. */
export function createCategoryLookup(categories) {
  const byPath = indexByLabel(categories, (category) => [
    category.id,
    getCategoryPath(categories, category, 'en'),
    getCategoryPath(categories, category, 'sw'),
  ]);
  const byName = indexByLabel(categories, ({ name, nameSw }) => [name, nameSw]);

  return function findCategoryIds(label) {
    const key = getLabelKey(label);
    return (byPath.get(key) ?? byName.get(key) ?? []).map(({ id }) => id);
  };
}

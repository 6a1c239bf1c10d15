import { findTextProblem } from './validation.js';

/** Categories and subcategories together. */
export const MAX_CATEGORIES = 100;
export const MAX_CATEGORY_NAME_LENGTH = 40;

const SUBCATEGORY_SEPARATOR = '_';

/** The categories of an empty shop. */
export const DEFAULT_CATEGORIES = [
  { id: 'electronics', name: 'Electronics', nameSw: 'Elektroniki', parentId: null },
  { id: 'fashion', name: 'Fashion', nameSw: 'Mitindo', parentId: null },
  { id: 'health-beauty', name: 'Health & Beauty', nameSw: 'Afya na Urembo', parentId: null },
  { id: 'kitchen-dining', name: 'Kitchen & Dining', nameSw: 'Jikoni na Mezani', parentId: null },
  { id: 'baby', name: 'Baby', nameSw: 'Watoto', parentId: null },
];

export function getCategoryName(category, language) {
  return language === 'sw' ? category.nameSw : category.name;
}

export function isDefaultCategory(categoryId) {
  return DEFAULT_CATEGORIES.some(({ id }) => id === categoryId);
}

/** A subcategory's id starts with its parent's, so finding the parent needs no read. */
export function buildSubcategoryId(parentId, suffix) {
  return `${parentId}${SUBCATEGORY_SEPARATOR}${suffix}`;
}

/** Returns the parent's id for a subcategory, and otherwise `categoryId` itself. */
export function getRootCategoryId(categoryId) {
  return categoryId.split(SUBCATEGORY_SEPARATOR)[0];
}

/** Returns the top-level categories, each with its `subcategories`. */
export function buildCategoryTree(categories) {
  const listChildren = (id) => categories.filter(({ parentId }) => parentId === id);
  return listChildren(null).map((root) => ({ ...root, subcategories: listChildren(root.id) }));
}

export function findCategoryProblems({ name, nameSw }) {
  const limits = { maxLength: MAX_CATEGORY_NAME_LENGTH };
  return [findTextProblem('name', name, limits), findTextProblem('nameSw', nameSw, limits)].filter(
    Boolean,
  );
}

import {
  buildSubcategoryId,
  findCategoryProblems,
  isDefaultCategory,
  MAX_CATEGORIES,
} from '@fyeka/domain/categories';
import { getMatchKey } from '@fyeka/domain/listing';
import { generateId } from '../../core/ids.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { listCategories } from './listCategories.js';

const CATEGORY_ID_LENGTH = 8;

/** Runs `work(transaction, categories)` with every category, in display order. */
async function runCategoryTransaction(context, work) {
  // Stores the default categories if the shop has none yet.
  await listCategories(context.db);
  const query = context.db.collection('categories').orderBy('position');
  return runTransaction(
    context,
    async (transaction) => work(transaction, await transaction.list(query)),
    { queueKeys: ['categories'] },
  );
}

function checkNamesAreUnique(categories, category) {
  const siblings = categories.filter(
    ({ id, parentId }) => parentId === category.parentId && id !== category.id,
  );
  for (const field of ['name', 'nameSw']) {
    const nameKey = getMatchKey(category[field]);
    if (siblings.some((sibling) => getMatchKey(sibling[field]) === nameKey)) {
      throw createRefusal('categoryNameTaken', { field });
    }
  }
}

function buildCategory(categories, parentId) {
  if (categories.length >= MAX_CATEGORIES) {
    throw createRefusal('tooManyCategories', { limit: MAX_CATEGORIES });
  }
  const position = categories.at(-1).position + 1;
  const id = generateId(CATEGORY_ID_LENGTH);
  if (!parentId) return { id, parentId: null, position };

  const parent = categories.find((category) => category.id === parentId);
  if (!parent || parent.parentId) throw createRefusal('categoryUnknown', { field: 'parentId' });
  return { id: buildSubcategoryId(parentId, id), parentId, position };
}

/** Creates a category or, with `categoryId`, renames one. `parentId` applies only to a new one. */
export function saveCategory(context, { categoryId, parentId, ...names }) {
  throwIfProblem(findCategoryProblems(names)[0]);
  return runCategoryTransaction(context, async (transaction, categories) => {
    const baseCategory = categoryId
      ? await transaction.getRequired(`categories/${categoryId}`)
      : buildCategory(categories, parentId);
    const category = { ...baseCategory, ...names };
    checkNamesAreUnique(categories, category);
    transaction.set(`categories/${category.id}`, category);
    return { categoryId: category.id };
  });
}

/** Swaps a category with the sibling before it, if there is one. */
export function moveCategoryUp(context, { categoryId }) {
  return runCategoryTransaction(context, async (transaction, categories) => {
    const category = await transaction.getRequired(`categories/${categoryId}`);
    const siblings = categories.filter(({ parentId }) => parentId === category.parentId);
    const index = siblings.findIndex(({ id }) => id === categoryId);
    const sibling = siblings[index - 1];
    if (!sibling) return;
    transaction.update(`categories/${category.id}`, { position: sibling.position });
    transaction.update(`categories/${sibling.id}`, { position: category.position });
  });
}

/** Deletes a category that the operator added and that has no subcategory and no listing. */
export function deleteCategory(context, { categoryId }) {
  if (isDefaultCategory(categoryId)) throw createRefusal('forbidden');
  const listingQuery = context.db
    .collection('products')
    .where('categoryId', '==', categoryId)
    .where('deleted', '==', false);

  return runCategoryTransaction(context, async (transaction, categories) => {
    await transaction.getRequired(`categories/${categoryId}`);
    if (categories.some(({ parentId }) => parentId === categoryId)) {
      throw createRefusal('categoryHasSubcategories');
    }
    const [product] = await transaction.list(listingQuery.limit(1));
    if (product) throw createRefusal('categoryHasListings', { title: product.title });
    transaction.delete(`categories/${categoryId}`);
  });
}

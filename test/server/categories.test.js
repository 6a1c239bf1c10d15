import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getRootCategoryId, MAX_CATEGORIES } from '@fyeka/domain/categories';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const DEFAULT_IDS = ['electronics', 'fashion', 'health-beauty', 'kitchen-dining', 'baby'];
const NAMES = { name: 'Shoes', nameSw: 'Viatu' };

let shop;
let operator;

beforeEach(async () => {
  shop = createTestShop();
  operator = await shop.createOperator();
});

async function saveCategory(fields) {
  return (await shop.call(operator, 'saveCategory', { ...NAMES, ...fields })).categoryId;
}

async function listCategoryIds() {
  return (await shop.call(null, 'listCategories')).categories.map(({ id }) => id);
}

const deleteCategory = (categoryId) => shop.call(operator, 'deleteCategory', { categoryId });

test('the first added category follows the five defaults', async () => {
  const categoryId = await saveCategory();
  assert.deepEqual(await listCategoryIds(), [...DEFAULT_IDS, categoryId]);
});

test('only the operator edits categories', async () => {
  await assertRefused(shop.call(await shop.createShopper(), 'saveCategory', NAMES), 'forbidden');
});

test("a subcategory's id gives its parent", async () => {
  assert.equal(
    getRootCategoryId(await saveCategory({ parentId: 'health-beauty' })),
    'health-beauty',
  );
});

test('a subcategory cannot have subcategories', async () => {
  const parentId = await saveCategory({ parentId: 'fashion' });
  await assertRefused(saveCategory({ parentId }), 'categoryUnknown');
});

test('renaming keeps the parent', async () => {
  const categoryId = await saveCategory({ parentId: 'fashion' });
  await saveCategory({ categoryId, name: 'Footwear' });
  assertFields(await shop.getDocument(`categories/${categoryId}`), {
    name: 'Footwear',
    parentId: 'fashion',
  });
});

test('a category needs a Swahili name', async () => {
  await assertRefused(saveCategory({ nameSw: ' ' }), 'required', { field: 'nameSw' });
});

test('siblings cannot share a name', async () => {
  await assertRefused(saveCategory({ nameSw: 'mitindo' }), 'categoryNameTaken', {
    field: 'nameSw',
  });
});

test('a category past the limit is refused', async () => {
  const batch = shop.db.batch();
  for (let position = 0; position < MAX_CATEGORIES; position += 1) {
    batch.set(shop.db.collection('categories').doc(), { ...NAMES, parentId: null, position });
  }
  await batch.commit();
  await assertRefused(saveCategory(), 'tooManyCategories', { limit: MAX_CATEGORIES });
});

test('moving a category up swaps it with the sibling before it', async () => {
  await shop.call(operator, 'moveCategoryUp', { categoryId: 'fashion' });
  assert.deepEqual((await listCategoryIds()).slice(0, 2), ['fashion', 'electronics']);
});

test('a category is deleted only once it has no listing', async () => {
  const [categoryId, seller] = await Promise.all([saveCategory(), shop.createSeller()]);
  const product = await shop.createProduct(seller, { categoryId });
  await assertRefused(deleteCategory(categoryId), 'categoryHasListings');
  await shop.call(seller, 'deleteListing', { productId: product.id });
  await deleteCategory(categoryId);
  assert.deepEqual(await listCategoryIds(), DEFAULT_IDS);
});

test('a category with a subcategory is not deleted', async () => {
  const parentId = await saveCategory();
  await saveCategory({ parentId });
  await assertRefused(deleteCategory(parentId), 'categoryHasSubcategories');
});

test('a default category is not deleted', async () => {
  await assertRefused(deleteCategory('baby'), 'forbidden');
});

import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { assertRefused } from '../support/assertions.js';
import { buildProduct } from '../support/searchCatalog.js';
import { createTestShop } from '../support/shop.js';

const PRODUCTS_PER_CATEGORY = 20;

// The tests share one catalogue, and each has a shopper of its own.
const shop = createTestShop();
let officialSeller;

function buildProducts(categoryId, { storeId }) {
  return Array.from({ length: PRODUCTS_PER_CATEGORY }, (_, index) =>
    buildProduct({ id: `${categoryId}${index}`, categoryId, storeId, soldCount: index * 10 }),
  );
}

before(async () => {
  const sellers = await Promise.all([
    shop.createSeller({ storeName: 'Twiga Tech', isOfficial: true }),
    shop.createSeller(),
    shop.createSeller(),
  ]);
  const [, seller, suspendedSeller] = sellers;
  [officialSeller] = sellers;
  const bestSeller = { storeId: seller.storeId, soldCount: 1000 };
  const products = [
    ...buildProducts('electronics', officialSeller),
    ...buildProducts('baby', seller),
    buildProduct({ ...bestSeller, id: 'hidden', active: false }),
    buildProduct({ ...bestSeller, id: 'soldOut', stock: 2, reserved: 2 }),
    buildProduct({ ...bestSeller, id: 'suspended', storeId: suspendedSeller.storeId }),
  ];
  const batch = shop.db.batch();
  for (const product of products) batch.set(shop.db.doc(`products/${product.id}`), product);
  batch.update(shop.db.doc(`stores/${suspendedSeller.storeId}`), { status: 'suspended' });
  await batch.commit();
});

async function setInterests(account, interests) {
  await shop.db.doc(`profiles/${account.id}`).update({ interests });
  return account;
}

async function createInterestedShopper(interests) {
  return setInterests(await shop.createShopper(), interests);
}

function saveItem(shopper, id, createdAt = 1) {
  const path = `profiles/${shopper.id}/savedItems/${id}`;
  return shop.db.doc(path).set({ id, categoryId: 'baby', createdAt });
}

const listIds = (items) => items.map(({ id }) => id);

test('the feed is empty for a guest and for a shopper with no interests', async () => {
  const expected = { items: [], categories: [], brands: [], cursor: null };
  assert.deepEqual(await shop.call(null, 'recommend'), expected);
  assert.deepEqual(await shop.call(await shop.createShopper(), 'recommend'), expected);
});

test('the feed alternates between interests, best sellers first', async () => {
  const shopper = await createInterestedShopper(['electronics', 'baby']);
  const { items } = await shop.call(shopper, 'recommend');
  assert.deepEqual(listIds(items.slice(0, 4)), [
    'electronics19',
    'baby19',
    'electronics18',
    'baby18',
  ]);
});

test('the feed pages through each buyable product once', async () => {
  const shopper = await createInterestedShopper(['electronics', 'baby', 'fashion']);
  const ids = [];
  let cursor;
  do {
    const page = await shop.call(shopper, 'recommend', { cursor });
    ids.push(...listIds(page.items));
    cursor = page.cursor;
  } while (cursor);
  const expectedIds = listIds(['baby', 'electronics'].flatMap((id) => buildProducts(id, {})));
  assert.deepEqual(ids.toSorted(), expectedIds.toSorted());
});

test("the feed leaves out a seller's own products", async () => {
  await setInterests(officialSeller, ['electronics']);
  assert.deepEqual((await shop.call(officialSeller, 'recommend')).items, []);
});

test('only official stores that match an interest are recommended brands', async () => {
  const shopper = await createInterestedShopper(['baby', 'electronics']);
  assert.deepEqual(listIds((await shop.call(shopper, 'recommend')).brands), [
    officialSeller.storeId,
  ]);
  await setInterests(shopper, ['baby']);
  assert.deepEqual((await shop.call(shopper, 'recommend')).brands, []);
});

test('a purchase adds an interest', async () => {
  const shopper = await shop.createShopper();
  await shop.createConfirmedOrder(shopper, { lines: [{ productId: 'baby0', qty: 1 }] });
  const { items } = await shop.call(shopper, 'recommend');
  assert.deepEqual(items[0].reason, { source: 'bought', categoryId: 'baby' });
});

test('a saved item adds an interest that ranks below a chosen one', async () => {
  const shopper = await createInterestedShopper(['electronics', 'deleted-category']);
  await saveItem(shopper, 'baby0');
  const { categories } = await shop.call(shopper, 'recommend');
  assert.deepEqual(
    categories.map(({ reason }) => reason),
    [
      { source: 'chosen', categoryId: 'electronics' },
      { source: 'saved', categoryId: 'baby' },
    ],
  );
});

test('a subcategory keeps its own reason and is not repeated under its parent', async () => {
  const separateShop = createTestShop();
  const [operator, seller] = await Promise.all([
    separateShop.createOperator(),
    separateShop.createSeller(),
  ]);
  const subcategory = { parentId: 'fashion', name: 'Shoes', nameSw: 'Viatu' };
  const { categoryId } = await separateShop.call(operator, 'saveCategory', subcategory);
  await separateShop.createProduct(seller, { categoryId });
  await separateShop.db
    .doc(`profiles/${operator.id}`)
    .update({ interests: ['fashion', categoryId] });

  const { items } = await separateShop.call(operator, 'recommend');
  assert.deepEqual(
    items.map(({ reason }) => reason.categoryId),
    [categoryId],
  );
});

test('Home has a full page of popular products that can be bought', async () => {
  const { popularProducts } = await shop.call(null, 'getHome');
  assert.equal(popularProducts.length, 16);
  assert.deepEqual(listIds(popularProducts.slice(0, 2)), ['electronics19', 'baby19']);
});

test('Home lists the official stores', async () => {
  const { officialStores } = await shop.call(null, 'getHome');
  assert.deepEqual(listIds(officialStores), [officialSeller.storeId]);
});

test('saved products are newest first', async () => {
  const shopper = await shop.createShopper();
  await Promise.all([saveItem(shopper, 'baby0', 1), saveItem(shopper, 'hidden', 2)]);
  const { items } = await shop.call(shopper, 'listSavedProducts');
  assert.deepEqual(listIds(items), ['hidden', 'baby0']);
});

test('a saved product that is hidden reveals only its id', async () => {
  const shopper = await shop.createShopper();
  await saveItem(shopper, 'hidden', 1);
  const { items } = await shop.call(shopper, 'listSavedProducts');
  assert.deepEqual(items, [{ id: 'hidden', isUnavailable: true }]);
});

test('a guest has no saved products', async () => {
  await assertRefused(shop.call(null, 'listSavedProducts'), 'signInRequired');
});

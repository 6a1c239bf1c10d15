import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getMatchKeys,
  getProductDefaults,
} from '../../functions/features/listings/productRecord.js';
import { assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const [seller, wholesaler] = await Promise.all([shop.createSeller(), shop.createSeller()]);

/** Writes `listings` in one batch, newest first. */
async function insertListings({ storeId }, listings) {
  const batch = shop.db.batch();
  for (const [index, listing] of listings.entries()) {
    const defaults = getProductDefaults(storeId, listings.length - index);
    batch.set(shop.db.collection('products').doc(), {
      ...defaults,
      ...listing,
      ...getMatchKeys(listing),
    });
  }
  await batch.commit();
}

async function listTitles(account, request) {
  const titles = [];
  let cursor = null;
  do {
    const page = await shop.call(account, 'listStoreListings', {
      storeId: account.storeId,
      ...request,
      cursor,
    });
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.cursor;
  } while (cursor);
  return titles;
}

await insertListings(seller, [
  { title: 'Coconut lotion, 400 ml', sku: 'PB-101', stock: 6 },
  { title: 'Coconut oil', stock: 5 },
  { title: "Crème ya ng'ombe", stock: 0 },
  { title: 'Rose lotion', stock: 1, active: false, hiddenBy: 'seller' },
  { title: 'Old lotion', active: false, deleted: true },
]);
await insertListings(wholesaler, [
  ...Array.from({ length: 210 }, (_, index) => ({ title: `Red cup ${index}` })),
  ...Array.from({ length: 210 }, (_, index) => ({ title: `Blue plate ${index}` })),
  { title: 'Red plate, enamel' },
]);

for (const [text, expectedTitles] of [
  ['LOTION', ['Coconut lotion, 400 ml', 'Rose lotion']],
  ['lot coco', ['Coconut lotion, 400 ml']],
  ['400ml', ['Coconut lotion, 400 ml']],
  ['pb101', ['Coconut lotion, 400 ml']],
  ['creme ngombe', ["Crème ya ng'ombe"]],
  ['rose oil', []],
  ['cup', []],
]) {
  test(`a search for "${text}" finds ${expectedTitles.length} of the store's listings`, async () => {
    assert.deepEqual(await listTitles(seller, { text }), expectedTitles);
  });
}

test('the low-stock filter lists listings on sale with at most 5, lowest first', async () => {
  assert.deepEqual(await listTitles(seller, { filter: 'lowStock' }), [
    "Crème ya ng'ombe",
    'Coconut oil',
  ]);
});

test('the hidden filter leaves out deleted listings', async () => {
  assert.deepEqual(await listTitles(seller, { filter: 'hidden' }), ['Rose lotion']);
});

test('a filter applies to a search', async () => {
  assert.deepEqual(await listTitles(seller, { text: 'coconut', filter: 'lowStock' }), [
    'Coconut oil',
  ]);
});

test('paging gives each match once', async () => {
  const titles = await listTitles(wholesaler, { text: 'cup' });
  assert.deepEqual(
    titles,
    Array.from({ length: 210 }, (_, index) => `Red cup ${index}`),
  );
});

test('one rare word finds the oldest listing in one call', async () => {
  const request = { storeId: wholesaler.storeId, text: 'red enamel' };
  const { items } = await shop.call(wholesaler, 'listStoreListings', request);
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Red plate, enamel'],
  );
});

test('a search of common words stops at the read limit and continues from its cursor', async () => {
  const request = { storeId: wholesaler.storeId, text: 'red plate' };
  const firstPage = await shop.call(wholesaler, 'listStoreListings', request);
  assert.deepEqual(firstPage.items, []);
  assert.deepEqual(await listTitles(wholesaler, request), ['Red plate, enamel']);
});

test("only the operator lists another store's listings", async () => {
  const request = { storeId: seller.storeId, filter: 'hidden' };
  await assertRefused(listTitles(wholesaler, request), 'notFound');
  assert.deepEqual(await listTitles(await shop.createOperator(), request), ['Rose lotion']);
});

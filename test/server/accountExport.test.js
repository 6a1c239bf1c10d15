import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const { buyer, seller, earner, deliverGoods } = await createMoneyScenario(shop);
const parcel = await deliverGoods([5000]);

async function exportPage(account, section, cursor) {
  const after = cursor && { section, cursor };
  const { pages } = await shop.call(account, 'exportAccountData', { after });
  return pages.find((page) => page.section === section);
}

test("an export holds the caller's profile", async () => {
  const { items } = await exportPage(buyer, 'profile');
  assertFields(items[0], { name: buyer.name, phone: buyer.phone });
});

test("an export holds the caller's orders", async () => {
  const { items } = await exportPage(buyer, 'orders');
  assert.deepEqual(
    items.map(({ id }) => id),
    [parcel.orderId],
  );
});

test("a seller's export holds no buyer's phone", async () => {
  const result = await shop.call(seller, 'exportAccountData');
  assert.ok(!JSON.stringify(result).includes(buyer.phone));
});

const PAGED_COLLECTIONS = { reviews: 'reviews', messages: 'threads/first/messages' };

for (const [section, collectionPath] of Object.entries(PAGED_COLLECTIONS)) {
  test(`the section "${section}" continues after its cursor`, async () => {
    const batch = shop.db.batch();
    for (let index = 0; index < 201; index += 1) {
      batch.set(shop.db.collection(collectionPath).doc(), {
        profileId: earner.id,
        senderId: earner.id,
      });
    }
    await batch.commit();

    const firstPage = await exportPage(earner, section);
    const lastPage = await exportPage(earner, section, firstPage.cursor);
    assert.deepEqual([firstPage.items.length, lastPage.items.length], [200, 1]);
  });
}

test('the sixth export in an hour is refused', async () => {
  const shopper = await shop.createShopper();
  for (let exportCount = 0; exportCount < 5; exportCount += 1) await exportPage(shopper, 'profile');
  await assertRefused(exportPage(shopper, 'profile'), 'rateLimited');
});

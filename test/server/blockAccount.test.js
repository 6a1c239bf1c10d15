import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

async function createFixture() {
  const shop = createTestShop();
  const scenario = await createMoneyScenario(shop);
  const {
    operator,
    seller: { storeId },
  } = scenario;
  return {
    shop,
    ...scenario,
    setBlocked: ({ id }, blocked) =>
      shop.call(operator, 'blockAccount', { profileId: id, blocked }),
    setStoreStatus: (status) => shop.call(operator, 'reviewStore', { storeId, status }),
    getStoreStatus: async () => (await shop.getDocument(`stores/${storeId}`)).status,
  };
}

test('a block refuses the next call', async () => {
  const { shop, buyer, setBlocked } = await createFixture();
  await setBlocked(buyer, true);
  await assertRefused(shop.call(buyer, 'saveName', { name: 'Asha' }), 'accountBlocked');
});

test('an unblocked account can call again', async () => {
  const { shop, buyer, setBlocked } = await createFixture();
  await setBlocked(buyer, true);
  await setBlocked(buyer, false);
  await assert.doesNotReject(shop.call(buyer, 'saveName', { name: 'Asha' }));
});

test('an operator cannot block their own account', async () => {
  const { operator, setBlocked } = await createFixture();
  await assertRefused(setBlocked(operator, true), 'cannotBlockSelf');
});

test("a blocked seller's store takes no order", async () => {
  const { shop, buyer, seller, createLines, setBlocked } = await createFixture();
  const request = await shop.buildOrderRequest(buyer, { lines: await createLines([5000]) });
  await setBlocked(seller, true);
  await assertRefused(shop.call(buyer, 'placeOrder', request), 'productUnavailable');
});

test("a blocked seller's store cannot be reopened", async () => {
  const { seller, setBlocked, setStoreStatus } = await createFixture();
  await setBlocked(seller, true);
  await assertRefused(setStoreStatus('active'), 'storeOwnerBlocked');
});

test('unblocking reopens the store, also after a repeated block', async () => {
  const { seller, setBlocked, getStoreStatus } = await createFixture();
  for (const blocked of [true, true, false]) await setBlocked(seller, blocked);
  assert.equal(await getStoreStatus(), 'active');
});

test('unblocking does not reopen a store that was suspended before the block', async () => {
  const { seller, setBlocked, setStoreStatus, getStoreStatus } = await createFixture();
  await setStoreStatus('suspended');
  for (const blocked of [true, false]) await setBlocked(seller, blocked);
  assert.equal(await getStoreStatus(), 'suspended');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

async function createFixture() {
  const shop = createTestShop();
  const scenario = await createMoneyScenario(shop);
  const saveSettings = (changes) => shop.call(scenario.operator, 'saveSettings', changes);
  return { shop, ...scenario, saveSettings };
}

test('saveSettings accepts every setting', async () => {
  const { saveSettings } = await createFixture();
  assert.deepEqual((await saveSettings(DEFAULT_SETTINGS)).settings, DEFAULT_SETTINGS);
});

test('concurrent saves of different settings are both kept', async () => {
  const { shop, saveSettings } = await createFixture();
  await Promise.all([saveSettings({ platformFeePercent: 7 }), saveSettings({ maxCutsPerDay: 4 })]);
  const { settings } = await shop.call(null, 'getShopConfig');
  assertFields(settings, { platformFeePercent: 7, maxCutsPerDay: 4 });
});

test('one invalid value saves nothing', async () => {
  const { shop, saveSettings } = await createFixture();
  await assertRefused(
    saveSettings({ maxCutsPerDay: 4, platformFeePercent: 3 }),
    'feeNotAboveCommission',
    { field: 'platformFeePercent' },
  );
  assert.equal(await shop.getDocument('settings/shop'), null);
});

test('a destination fee applies to the next order', async () => {
  const { shop, buyer, createLines, saveSettings } = await createFixture();
  await saveSettings({ regionDeliveryFees: [{ region: 'Dar es Salaam', fee: 1500 }] });
  const order = await shop.placeOrder(buyer, { lines: await createLines([5000]) });
  assert.equal(order.deliveryFee, 1500);
});

test('the bank account cannot be removed while an order awaits a transfer', async () => {
  const { shop, buyer, createLines, saveSettings } = await createFixture();
  await saveSettings({
    bankAccount: { bankName: 'Ruvu Bank', accountName: 'Fyeka', accountNumber: '0150000123456' },
  });
  await shop.placeOrder(buyer, { lines: await createLines([5000]), paymentMethod: 'bank' });
  await assertRefused(saveSettings({ bankAccount: null }), 'bankTransfersPending');
});

test("a seller is refused each of the console's calls", async () => {
  const { shop, seller } = await createFixture();
  const names = [
    'saveSettings',
    'getOverview',
    'findOrders',
    'exportLedger',
    'listActivity',
    'blockAccount',
  ];
  for (const name of names) await assertRefused(shop.call(seller, name, {}), 'forbidden');
});

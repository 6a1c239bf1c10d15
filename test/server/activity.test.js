import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';
import { callables } from '../../functions/registry.js';

const READ_ONLY_NAME = /^(export|find|get|list)/;

const shop = createTestShop();
const { operator, deliverGoods } = await createMoneyScenario(shop);

async function getEntryOf(performAction) {
  shop.clock.advanceTime(1);
  await performAction();
  return (await shop.call(operator, 'listActivity')).items[0];
}

test('every operator call that changes data has an activity text', async () => {
  const localeUrl = new URL('../../mobile/locales/en/onDemand/activity.json', import.meta.url);
  const { actions } = JSON.parse(await readFile(localeUrl, 'utf8')).activity;
  const missingNames = Object.keys(callables).filter(
    (name) =>
      callables[name].roles.includes('admin') && !READ_ONLY_NAME.test(name) && !actions[name],
  );
  assert.deepEqual(missingNames, []);
});

test('an entry names the operator and the time', async () => {
  const entry = await getEntryOf(() => shop.call(operator, 'saveSettings', { maxCutsPerDay: 4 }));
  assertFields(entry, {
    action: 'saveSettings',
    operatorName: 'Amani Kileo',
    createdAt: shop.clock.getTime(),
  });
});

test('a settled refund is described by its order and amount', async () => {
  const parcel = await deliverGoods([10_000]);
  const { refundId } = await shop.createReceivedReturn(parcel.id);
  const entry = await getEntryOf(() => shop.settleRefund(refundId, { operator }));
  assertFields(entry, {
    orderNumber: parcel.orderNumber,
    amount: 13_000,
    link: `/admin/order/${parcel.orderId}`,
  });
});

test('a stopped voucher is described by its code', async () => {
  const { id } = await shop.createVoucher({ operator });
  const entry = await getEntryOf(() => shop.call(operator, 'stopVoucher', { id }));
  assert.equal(entry.subjectName, 'LEO5000');
});

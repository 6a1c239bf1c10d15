import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCode } from '@fyeka/domain/text';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const { operator, buyer: bankBuyer, createLines } = await createMoneyScenario(shop);
const mobileBuyer = await shop.createShopper({ contact: '0754000101' });
const lines = await createLines([5000]);
await shop.setSettings({
  bankAccount: { bankName: 'Ruvu Bank', accountName: 'Fyeka', accountNumber: '0150000123456' },
});
const mobileOrder = await shop.placeOrder(mobileBuyer, { lines });
shop.clock.advanceTime(1);
const bankOrder = await shop.placeOrder(bankBuyer, { lines, paymentMethod: 'bank' });
await shop.call(operator, 'confirmBankTransfer', {
  orderId: bankOrder.id,
  amount: bankOrder.total,
  bankReference: 'FT27/0088-AB',
});

async function findOrderIds(text) {
  const { items } = await shop.call(operator, 'findOrders', { text });
  return items.map(({ id }) => id);
}

const MOBILE_ORDER_QUERIES = {
  'its number': mobileOrder.number,
  'its number as displayed, in lower case': formatCode(mobileOrder.number).toLowerCase(),
  'its number with a label': `Oda #${formatCode(mobileOrder.number)}`,
  'a local phone number': '0754 000 101',
  'a pasted international phone number': '\u202A+255 754-000-101\u202C',
  'its payment reference': mobileOrder.paymentId.toLowerCase(),
  "the provider's reference": `PROVIDER ${mobileOrder.paymentId}`,
};

for (const [description, text] of Object.entries(MOBILE_ORDER_QUERIES)) {
  test(`an order is found by ${description}`, async () => {
    assert.deepEqual(await findOrderIds(text), [mobileOrder.id]);
  });
}

test("an order is found by the bank's reference", async () => {
  assert.deepEqual(await findOrderIds('ft27/0088 ab'), [bankOrder.id]);
});

test('an empty query lists the newest orders first', async () => {
  assert.deepEqual(await findOrderIds(''), [bankOrder.id, mobileOrder.id]);
});

test('text that is not a valid document id matches nothing', async () => {
  for (const text of ['a/b', '..', '__name__', '-', '#'])
    assert.deepEqual(await findOrderIds(text), []);
});

test('paging returns each order once when their times are equal', async () => {
  const pagedShop = createTestShop();
  const pagedOperator = await pagedShop.createOperator();
  const writeOrder = (_value, index) => pagedShop.db.doc(`orders/order${index}`).set(mobileOrder);
  await Promise.all(Array.from({ length: 25 }, writeOrder));

  const firstPage = await pagedShop.call(pagedOperator, 'findOrders', {});
  const lastPage = await pagedShop.call(pagedOperator, 'findOrders', { cursor: firstPage.cursor });
  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size], [25, 25]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, countOutcomes } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

async function createFixture() {
  const shop = createTestShop();
  const deleteAccount = (account) => shop.call(account, 'deleteAccount');
  return { shop, ...(await createMoneyScenario(shop)), deleteAccount };
}

test('an open order prevents deletion of its buyer and its seller', async () => {
  const { shop, buyer, seller, createLines, deleteAccount } = await createFixture();
  await shop.placeOrder(buyer, { lines: await createLines([5000]) });
  await assertRefused(deleteAccount(buyer), 'deletionOrderOpen');
  await assertRefused(deleteAccount(seller), 'deletionStoreOrderOpen');
});

test('an open return prevents deletion of its buyer and its seller', async () => {
  const { shop, buyer, seller, deliverGoods, deleteAccount } = await createFixture();
  await shop.requestReturn((await deliverGoods([5000])).id);
  await assertRefused(deleteAccount(buyer), 'deletionReturnOpen');
  await assertRefused(deleteAccount(seller), 'deletionStoreReturnOpen');
});

test('a refund due prevents deletion', async () => {
  const { shop, buyer, deliverGoods, deleteAccount } = await createFixture();
  await shop.createReceivedReturn((await deliverGoods([5000])).id);
  await assertRefused(deleteAccount(buyer), 'deletionRefundDue');
});

test('a sale in its return window prevents deletion of its seller and its earner', async () => {
  const { seller, earner, deliverGoods, deleteAccount } = await createFixture();
  await deliverGoods([5000], { paymentMethod: 'cod' });
  await assertRefused(deleteAccount(seller), 'deletionFundsPending');
  await assertRefused(deleteAccount(earner), 'deletionCommissionPending');
});

test('a balance prevents deletion, and the refusal names it', async () => {
  const { seller, earner, completeSale, deleteAccount } = await createFixture();
  await completeSale([400_000]);
  await assertRefused(deleteAccount(seller), 'deletionStoreOwed', { amount: 383_000 });
  await assertRefused(deleteAccount(earner), 'deletionEarningsOwed', { amount: 12_000 });
});

test('a balance below the minimum payout is not waived without its exact amount', async () => {
  const { shop, earner, completeSale } = await createFixture();
  await completeSale([100_000]);
  const deletion = shop.call(earner, 'deleteAccount', { waivedAmount: 2000 });
  await assertRefused(deletion, 'deletionSmallBalance', { amount: 3000 });
});

test('waived balances leave nothing owed and the audit clean', async () => {
  const { shop, operator, seller, earner, completeSale } = await createFixture();
  await completeSale([5000]);
  await shop.call(earner, 'deleteAccount', { waivedAmount: 150 });
  await shop.call(seller, 'deleteAccount', { waivedAmount: 7750 });
  const { balances } = await shop.call(operator, 'getOverview');
  assert.deepEqual([balances.owedToEarners, balances.owedToSellers], [0, 0]);
  await shop.assertAuditIsClean();
});

test("a store's debt prevents deletion", async () => {
  const { seller, completeSale, deleteAccount } = await createFixture();
  await completeSale([100_000], { paymentMethod: 'cod' });
  await assertRefused(deleteAccount(seller), 'deletionStoreOwes', { amount: 5000 });
});

test('an open payout prevents deletion', async () => {
  const { shop, seller, completeSale, deleteAccount } = await createFixture();
  await completeSale([100_000]);
  await shop.requestPayout(seller);
  await assertRefused(deleteAccount(seller), 'deletionPayoutOpen');
});

test('the operator role prevents deletion', async () => {
  const { operator, deleteAccount } = await createFixture();
  await assertRefused(deleteAccount(operator), 'deletionOperator');
});

test('of a deletion and an order at the same time, only one succeeds', async () => {
  const { shop, buyer, createLines, deleteAccount } = await createFixture();
  const request = await shop.buildOrderRequest(buyer, { lines: await createLines([5000]) });
  const outcomes = await countOutcomes([
    deleteAccount(buyer),
    shop.call(buyer, 'placeOrder', request),
  ]);
  assert.equal(outcomes.ok, 1);
});

test('the job finishes an interrupted erasure', async ({ mock }) => {
  const { shop, buyer, deliverGoods, deleteAccount } = await createFixture();
  const { orderId } = await deliverGoods([5000]);
  mock.method(
    shop.server.auth,
    'deleteUser',
    () => Promise.reject(new Error('Auth is unavailable.')),
    { times: 1 },
  );
  await deleteAccount(buyer);
  assert.equal((await shop.getDocument(`orders/${orderId}`)).buyerName, buyer.name);

  await shop.runJob('finishAccountDeletions');
  assert.equal((await shop.getDocument(`orders/${orderId}`)).buyerName, '');
  assert.deepEqual(await shop.listDocuments('accountDeletions'), []);
});

test('signing up again earns no second cut', async () => {
  const { shop, buyer, earner, seller, deleteAccount } = await createFixture();
  const campaign = await shop.createCampaign(earner, await shop.createProduct(seller));
  await shop.cutCampaign(campaign, [buyer]);
  await deleteAccount(buyer);
  const newAccount = await shop.createShopper({ contact: buyer.phone });
  await assertRefused(shop.cutCampaign(campaign, [newAccount]), 'alreadySlashed');
});

test('signing up again earns no second voucher use', async () => {
  const { shop, buyer, operator, deliverGoods, deleteAccount } = await createFixture();
  const { code: voucherCode } = await shop.createVoucher({ operator });
  await deliverGoods([20_000], { voucherCode });
  await deleteAccount(buyer);
  const newAccount = await shop.createShopper({ contact: buyer.phone });
  await assertRefused(shop.call(newAccount, 'checkVoucher', { voucherCode }), 'voucherUserLimit');
});

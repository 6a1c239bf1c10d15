import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { COMMISSION_PAGE_SIZE } from '../../functions/features/payouts/markCommissionsPaid.js';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

let shop, scenario, operator, earner, seller, parcel;

// The earner has 12,000 available, and the seller 383,000.
beforeEach(async () => {
  shop = createTestShop();
  scenario = await createMoneyScenario(shop);
  ({ operator, earner, seller } = scenario);
  parcel = await scenario.completeSale([400_000]);
});

// A second server instance has its own queue, so Firestore must serialize the two calls.
const listInstances = () => [shop, createTestShop(shop)];
const suspendStore = () =>
  shop.call(operator, 'reviewStore', { storeId: seller.storeId, status: 'suspended' });

test('of two payout requests at once, one takes the whole balance', async () => {
  const calls = listInstances().map((instance) => instance.requestPayout(earner));
  assert.deepEqual(await countOutcomes(calls), { ok: 1, payoutAlreadyOpen: 1 });
  assertFields(await scenario.getEarnerBalance(), { available: 0, requested: 12_000 });
});

test("an earner cannot request a seller's payout", async () => {
  await assertRefused(shop.requestPayout(earner, { role: 'seller' }), 'forbidden');
});

test("a seller's payout leaves enough to cover a returned cash order", async () => {
  const cashParcel = await scenario.deliverGoods([100_000], { paymentMethod: 'cod' });
  await shop.createReceivedReturn(cashParcel.id);
  assertFields(await shop.requestPayout(seller), { amount: 383_000 - 103_000 });
});

test('a payout is not settled while its store is suspended', async () => {
  const payout = await shop.requestPayout(seller);
  await suspendStore();
  await assertRefused(shop.settlePayout(payout, { operator }), 'payoutStoreSuspended');
});

describe("an earner's open payout of 12,000", () => {
  let payout;
  beforeEach(async () => {
    payout = await shop.requestPayout(earner, { mobileNumber: '0712 345 678' });
  });

  const failPayout = () =>
    shop.call(operator, 'failPayout', { payoutId: payout.id, note: 'Unregistered number.' });

  test('is settled once by two operators at once', async () => {
    const calls = listInstances().map((instance, index) =>
      instance.settlePayout(payout, { operator, receipt: `RECEIPT${index}` }),
    );
    assert.deepEqual(await countOutcomes(calls), { ok: 1, alreadySettled: 1 });
    assertFields(await scenario.getEarnerBalance(), { requested: 0, paid: 12_000 });
  });

  test('cannot fail once it is settled', async () => {
    await shop.settlePayout(payout, { operator });
    await assertRefused(failPayout(), 'alreadySettled');
  });

  test('marks its commission paid, and not one confirmed after the request', async () => {
    const laterParcel = await scenario.completeSale([100_000]);
    await shop.settlePayout(payout, { operator });
    assertFields(await scenario.getCommission(parcel), { status: 'paid', payoutId: payout.id });
    assertFields(await scenario.getCommission(laterParcel), { status: 'confirmed' });
  });

  test('passes its amount and commission to the next payout when it fails', async () => {
    await Promise.all([failPayout(), failPayout()]);
    const { id, amount } = await shop.settlePayout(await shop.requestPayout(earner), { operator });
    assert.equal(amount, 12_000);
    assertFields(await scenario.getCommission(parcel), { status: 'paid', payoutId: id });
  });

  test('marks more commissions paid than one transaction holds', async () => {
    const commission = await scenario.getCommission(parcel);
    const batch = shop.db.batch();
    for (let index = 0; index < 2 * COMMISSION_PAGE_SIZE; index += 1) {
      batch.create(shop.db.doc(`commissions/copy${index}`), commission);
    }
    await batch.commit();

    await shop.settlePayout(payout, { operator });
    await shop.runJob('markRemainingCommissionsPaid');
    assert.deepEqual(await shop.listDocuments('commissions', { status: 'confirmed' }), []);
  });
});

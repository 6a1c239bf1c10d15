import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fyeka/domain/time';
import { assertFields } from '../support/assertions.js';
import { createDealShop } from '../support/dealShop.js';

async function createScenario(profileFields = { 'notifications.marketing': true }) {
  const dealShop = await createDealShop({ title: 'Teapot', retailPrice: 20_000 });
  const { shop, buyer } = dealShop;
  await shop.db.doc(`profiles/${buyer.id}`).update(profileFields);

  /** Runs the job and returns the buyer's inbox. */
  async function sendOffers() {
    await shop.runJob('sendDailyOffers');
    return shop.listDocuments(`profiles/${buyer.id}/inbox`);
  }

  return { ...dealShop, sendOffers };
}

describe('the daily offers item', { concurrency: true }, () => {
  test('names the live sale and voucher', async () => {
    const { createSale, createVoucher, sendOffers } = await createScenario();
    await Promise.all([createSale(), createVoucher()]);
    const [item] = await sendOffers();
    assert.equal(item.text.en.body, 'Teapot: TSh 12,000 instead of TSh 20,000. Voucher: LEO5000.');
  });

  test('is not sent to an account that did not choose offers', async () => {
    const { createSale, sendOffers } = await createScenario({ 'notifications.marketing': false });
    await createSale();
    assert.deepEqual(await sendOffers(), []);
  });

  test('is not sent to a blocked account', async () => {
    const { createSale, sendOffers } = await createScenario({
      'notifications.marketing': true,
      blocked: true,
    });
    await createSale();
    assert.deepEqual(await sendOffers(), []);
  });

  test('is not sent while no public deal is live', async () => {
    const { shop, createSale, createVoucher, sendOffers } = await createScenario();
    await createSale({ startAt: shop.clock.getTime() + MINUTE_MS });
    await createVoucher({ listed: false });
    assert.deepEqual(await sendOffers(), []);
  });

  test('is not sent twice on one day', async () => {
    const { shop, createSale, sendOffers } = await createScenario();
    await createSale();
    const items = await sendOffers();
    shop.clock.advanceTime(MINUTE_MS);
    assert.deepEqual(await sendOffers(), items);
  });

  test("replaces the previous day's", async () => {
    const { shop, createSale, sendOffers } = await createScenario();
    await createSale();
    await sendOffers();
    shop.clock.advanceTime(DAY_MS);
    await createSale();
    const items = await sendOffers();
    assert.equal(items.length, 1);
    assertFields(items[0], { createdAt: shop.clock.getTime() });
  });
});

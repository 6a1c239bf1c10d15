import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MAX_CAMPAIGN_STARTS_PER_DAY } from '@fyeka/domain/slash';
import { HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';
import { createSlashScenario } from '../support/slashScenario.js';

const WHOLESALE_ONLY = { wholesaleOnly: true, wholesaleTiers: [{ minQty: 10, unitPrice: 90_000 }] };

let shop, seller, operator, owner, helper, product, createOffer, editListing, getHeldCounts;

beforeEach(async () => {
  ({ shop, seller, operator, owner, helper, product, createOffer, editListing, getHeldCounts } =
    await createSlashScenario());
});

const startSlash = (account = owner) => shop.createCampaign(account, product);
const saveRule = (fields) => shop.createSlashRule(product, { operator, ...fields });
const stopRule = () => shop.call(operator, 'stopSlashRule', { productId: product.id });

describe('slash rules', () => {
  test('a seller cannot save a rule', async () => {
    await assertRefused(saveRule({ operator: seller }), 'forbidden');
  });

  test('a floor too near the price is refused under its field', async () => {
    await assertRefused(saveRule({ floorPrice: 99_990 }), 'slashFloorTooHigh', {
      field: 'floorPrice',
    });
  });

  test('a wholesale-only product cannot have a rule', async () => {
    await assertRefused(createOffer(WHOLESALE_ONLY), 'slashWholesaleOnly');
  });

  test('an edit keeps the quota already taken', async () => {
    await startSlash();
    assertFields(await saveRule({ quota: 5 }), { quota: 5, quotaUsed: 1 });
  });

  test('a stopped rule starts no campaign', async () => {
    await stopRule();
    await assertRefused(startSlash(), 'slashNotOffered');
  });

  test('a campaign keeps its terms after its rule is edited and stopped', async () => {
    const campaign = await startSlash();
    await saveRule({ floorPrice: 90_000 });
    await stopRule();
    assertFields(await shop.cutCampaign(campaign, [helper]), {
      currentPrice: 90_000,
      floorPrice: 60_000,
    });
  });

  test('the offers leave out a rule whose quota is taken', async () => {
    await shop.createCampaign(owner, await createOffer({}, { quota: 1 }));
    const { items } = await shop.call(null, 'listSlashOffers');
    assert.deepEqual(
      items.map(({ id }) => id),
      [product.id],
    );
  });

  test("the operator's list says why a rule is paused", async () => {
    await shop.call(operator, 'reviewStore', { storeId: seller.storeId, status: 'suspended' });
    const { items } = await shop.call(operator, 'listSlashRules');
    assertFields(items[0], { status: 'unlisted' });
  });
});

describe('startSlash', () => {
  test('copies the rule into a campaign of 48 hours', async () => {
    assertFields(await startSlash(), {
      status: 'active',
      startPrice: 100_000,
      currentPrice: 100_000,
      floorPrice: 60_000,
      helpersNeeded: 4,
      expiresAt: shop.clock.getTime() + 48 * HOUR_MS,
    });
  });

  test('holds one unit and one of the quota', async () => {
    await startSlash();
    assert.deepEqual(await getHeldCounts(), { reserved: 1, quotaUsed: 1 });
  });

  test("refuses a variant whose last unit is held by another's campaign", async () => {
    const dress = await createOffer({
      variants: [
        { name: 'S', stock: 1 },
        { name: 'M', stock: 5 },
      ],
    });
    const variantId = dress.variants[0].id;
    await shop.createCampaign(owner, dress, { variantId });
    await assertRefused(shop.createCampaign(helper, dress, { variantId }), 'soldOut');
  });

  test('ignores a price rise after the rule was saved', async () => {
    await editListing({ retailPrice: 500_000 });
    assertFields(await startSlash(), { startPrice: 100_000, sellerPrice: 100_000 });
  });

  test('starts from a price that the seller has lowered', async () => {
    await editListing({ retailPrice: 80_000 });
    assertFields(await startSlash(), { startPrice: 80_000, sellerPrice: 80_000 });
  });

  test('refuses once the price has dropped to the floor', async () => {
    await editListing({ retailPrice: 60_000 });
    await assertRefused(startSlash(), 'slashNotOffered');
  });

  test('refuses a product that has become wholesale-only', async () => {
    await editListing(WHOLESALE_ONLY);
    await assertRefused(startSlash(), 'slashNotOffered');
  });

  test('refuses a hidden listing', async () => {
    await shop.db.doc(`products/${product.id}`).update({ active: false });
    await assertRefused(startSlash(), 'productUnavailable');
  });

  test("refuses the product's seller", async () => {
    await assertRefused(startSlash(seller), 'ownStore');
  });

  test('refuses an account without a phone', async () => {
    await assertRefused(
      startSlash(await shop.createShopper({ contact: 'imani@example.com' })),
      'slashNeedsPhone',
    );
  });

  test('refuses in a shop without SMS', async () => {
    shop.services.sms = null;
    await assertRefused(startSlash(), 'slashDisabled');
  });

  test('names the live campaign when the shopper has one on the product', async () => {
    const campaign = await startSlash();
    await assertRefused(startSlash(), 'slashAlreadyStarted', { campaignId: campaign.id });
  });

  test('limits starting and giving up in one day', async () => {
    for (let startCount = 0; startCount < MAX_CAMPAIGN_STARTS_PER_DAY; startCount += 1) {
      await shop.call(owner, 'cancelSlash', { campaignId: (await startSlash()).id });
    }
    await assertRefused(startSlash(), 'tooManySlashStarts');
  });

  test('refuses the fourth of four concurrent campaigns', async () => {
    const products = [
      product,
      ...(await Promise.all([createOffer(), createOffer(), createOffer()])),
    ];
    const outcomes = await countOutcomes(
      products.map((offer) => shop.createCampaign(owner, offer)),
    );
    assert.deepEqual(outcomes, { ok: 3, tooManySlashes: 1 });
  });

  test('two server instances cannot both start a third campaign', async () => {
    const offers = await Promise.all([createOffer(), createOffer(), createOffer()]);
    for (const offer of offers.slice(1)) await shop.createCampaign(owner, offer);
    const otherInstance = createTestShop({ projectId: shop.projectId, services: shop.services });
    const outcomes = await countOutcomes([
      startSlash(),
      otherInstance.createCampaign(owner, offers[0]),
    ]);
    assert.deepEqual(outcomes, { ok: 1, tooManySlashes: 1 });
  });

  test('gives the last of the quota to one of five concurrent shoppers', async () => {
    await saveRule({ quota: 1 });
    const shoppers = await shop.createShoppers(5);
    const outcomes = await countOutcomes(shoppers.map((shopper) => startSlash(shopper)));
    assert.deepEqual(outcomes, { ok: 1, slashQuotaUsed: 4 });
  });
});

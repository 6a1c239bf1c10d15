import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { HOUR_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createSlashScenario } from '../support/slashScenario.js';

const NOTHING_HELD = { reserved: 0, quotaUsed: 0 };

let shop, seller, owner, helper, product, campaign, lines, createOffer, getHeldCounts;

beforeEach(async () => {
  ({ shop, seller, owner, helper, product, createOffer, getHeldCounts } =
    await createSlashScenario());
  campaign = await shop.createCampaign(owner, product);
  lines = [{ productId: product.id, slashId: campaign.id, qty: 1 }];
});

const getCampaign = () => shop.getDocument(`slashCampaigns/${campaign.id}`);
const buyCampaign = () => shop.placeOrder(owner, { lines });
const cancelOrder = (order) => shop.call(owner, 'cancelOrder', { orderId: order.id });
const cancelSlash = (account) => shop.call(account, 'cancelSlash', { campaignId: campaign.id });
const runExpiryJob = () => shop.runJob('expireSlashCampaigns');

test('an active campaign cannot be bought', async () => {
  await assertRefused(buyCampaign(), 'slashNotBuyable');
});

test('an expired campaign is bought at its current price', async () => {
  await shop.cutCampaign(campaign, [helper]);
  shop.clock.advanceTime(48 * HOUR_MS);
  assertFields(await buyCampaign(), { subtotal: 90_000 });
});

describe('a completed campaign', () => {
  beforeEach(async () => shop.cutCampaign(campaign, await shop.createShoppers(4)));

  test('is bought at the floor, while the seller is owed the full price', async () => {
    const [parcel] = await shop.getParcels(await buyCampaign());
    assertFields(parcel.lines[0], {
      unitPrice: 60_000,
      sellerAmount: 100_000 + parcel.deliveryFee,
    });
  });

  test('cannot be bought by another shopper', async () => {
    await assertRefused(shop.placeOrder(helper, { lines }), 'slashNotBuyable');
  });

  test('cannot be bought twice', async () => {
    await buyCampaign();
    await assertRefused(buyCampaign(), 'slashNotBuyable');
  });

  test('case "Lost reply": a repeated purchase gives the same order, one unit and one gateway call', async () => {
    const request = await shop.buildOrderRequest(owner, { lines });
    const { orderId } = await shop.call(owner, 'placeOrder', request);

    assert.equal((await shop.call(owner, 'placeOrder', request)).orderId, orderId);
    assert.equal(shop.services.gateway.startedPayments.length, 1);
    await shop.payOrder({ id: orderId });
    assertFields(await shop.getDocument(`products/${product.id}`), { stock: 99, reserved: 0 });
  });

  test('can be bought again after its order is cancelled', async () => {
    await cancelOrder(await shop.payOrder(await buyCampaign()));
    assert.deepEqual(await getHeldCounts(), { reserved: 1, quotaUsed: 1 });
    assertFields(await buyCampaign(), { subtotal: 60_000 });
  });

  test('releases its unit when its order is cancelled after the purchase window', async () => {
    const order = await shop.payOrder(await buyCampaign());
    shop.clock.advanceTime(72 * HOUR_MS);
    await cancelOrder(order);
    assert.deepEqual(await getHeldCounts(), NOTHING_HELD);
  });

  test('blocks a second campaign while cancelling its order could reopen it', async () => {
    await buyCampaign();
    await assertRefused(shop.createCampaign(owner, product), 'slashOrderOpen');
  });
});

test('a cancelled order leaves its campaign no unit if the listing has gained variants', async () => {
  product = await createOffer({ stock: 1 });
  campaign = await shop.createCompletedCampaign(owner, product);
  lines = [{ productId: product.id, slashId: campaign.id, qty: 1 }];
  const order = await shop.placeOrder(owner, { lines, paymentMethod: 'cod' });
  await shop.createProduct(seller, { productId: product.id, variants: [{ name: 'S', stock: 2 }] });

  await shop.call(owner, 'cancelOrder', { orderId: order.id });
  await shop.assertAuditIsClean();
  assertFields(await getCampaign(), { holdsUnit: false });
});

describe('cancelSlash', () => {
  test('releases the unit and the quota once', async () => {
    await Promise.all([cancelSlash(owner), cancelSlash(owner)]);
    assert.deepEqual(await getHeldCounts(), NOTHING_HELD);
  });

  test('leaves nothing to buy', async () => {
    await cancelSlash(owner);
    await assertRefused(buyCampaign(), 'slashNotBuyable');
  });

  test("refuses another shopper's campaign", async () => {
    await assertRefused(cancelSlash(helper), 'notFound');
  });
});

describe('expireSlashCampaigns', () => {
  test('expires a campaign at 48 hours and keeps its unit', async () => {
    shop.clock.advanceTime(48 * HOUR_MS);
    await runExpiryJob();
    assertFields(await getCampaign(), { status: 'expired', holdsUnit: true });
  });

  test('lapses a campaign once when two runs overlap', async () => {
    shop.clock.advanceTime(72 * HOUR_MS);
    await Promise.all([runExpiryJob(), runExpiryJob()]);
    assert.deepEqual(await getHeldCounts(), NOTHING_HELD);
    const items = await shop.listDocuments(`profiles/${owner.id}/inbox`);
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ['slashLapsed'],
    );
  });
});

import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MAX_CODE_GUESSES_PER_ACCOUNT_PER_HOUR } from '@fyeka/domain/slash';
import { formatCode } from '@fyeka/domain/text';
import { HOUR_MS } from '@fyeka/domain/time';
import { getContactPath } from '../../functions/features/accounts/profiles.js';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';
import { createSlashScenario } from '../support/slashScenario.js';

let shop, operator, owner, helper, product, campaign;

beforeEach(async () => {
  ({ shop, operator, owner, helper, product } = await createSlashScenario());
  campaign = await shop.createCampaign(owner, product);
});

const cutPrice = (account) => shop.call(account, 'slash', { campaignId: campaign.id });
const addCuts = async (cutCount) => shop.cutCampaign(campaign, await shop.createShoppers(cutCount));

describe('slash', () => {
  test('the first cut takes 100,000 to 90,000', async () => {
    assert.deepEqual(await cutPrice(helper), {
      amount: 10_000,
      currentPrice: 90_000,
      status: 'active',
    });
  });

  test('the fourth cut completes the campaign at the floor', async () => {
    assertFields(await addCuts(4), { currentPrice: 60_000, status: 'completed' });
  });

  test('a public cut holds a first name and no contact or hash', async () => {
    await cutPrice(helper);
    assert.deepEqual(await shop.listDocuments(`slashCampaigns/${campaign.id}/cuts`), [
      {
        id: helper.id,
        campaignId: campaign.id,
        helperId: helper.id,
        firstName: 'Neema',
        amount: 10_000,
        createdAt: shop.clock.getTime(),
      },
    ]);
  });

  test('the owner is told of a cut', async () => {
    await cutPrice(helper);
    const [item] = await shop.listDocuments(`profiles/${owner.id}/inbox`);
    assert.equal(item.text.en.title, 'Neema cut TSh 10,000');
  });

  test('a repeated cut is "already slashed" after completion too', async () => {
    await cutPrice(helper);
    await addCuts(3);
    await assertRefused(cutPrice(helper), 'alreadySlashed');
  });

  test('a new account with the same phone gets no second cut', async () => {
    await cutPrice(helper);
    await shop.db.doc(getContactPath(helper.phone)).delete();
    await assertRefused(
      cutPrice(await shop.createShopper({ contact: helper.phone })),
      'alreadySlashed',
    );
  });

  test('the owner cannot cut', async () => {
    await assertRefused(cutPrice(owner), 'ownSlash');
  });

  test('a helper needs a phone', async () => {
    await assertRefused(
      cutPrice(await shop.createShopper({ contact: 'imani@example.com' })),
      'slashNeedsPhone',
    );
  });

  test('a helper must have the minimum account age', async () => {
    await shop.setSettings({ minHelperAgeMinutes: 30 });
    await assertRefused(cutPrice(helper), 'helperTooNew', { minutes: 30 });
  });

  test('a helper has a daily limit of cuts', async () => {
    await shop.setSettings({ maxCutsPerDay: 1 });
    await shop.cutCampaign(await shop.createCampaign(operator, product), [helper]);
    await assertRefused(cutPrice(helper), 'tooManyCuts');
  });

  test('a cut is refused at 48 hours, before the job has run', async () => {
    shop.clock.advanceTime(48 * HOUR_MS);
    await assertRefused(cutPrice(helper), 'slashEnded');
  });

  test('concurrent calls of one helper cut once', async () => {
    const outcomes = await countOutcomes([helper, helper, helper].map(cutPrice));
    assert.deepEqual(outcomes, { ok: 1, alreadySlashed: 2 });
  });

  test('one of five concurrent helpers makes the last cut', async () => {
    await addCuts(3);
    const outcomes = await countOutcomes((await shop.createShoppers(5)).map(cutPrice));
    assert.deepEqual(outcomes, { ok: 1, slashCompleted: 4 });
    assertFields(await shop.getDocument(`slashCampaigns/${campaign.id}`), { currentPrice: 60_000 });
  });

  test('two server instances make the last cut once', async () => {
    await addCuts(3);
    const otherInstance = createTestShop({ projectId: shop.projectId, services: shop.services });
    const outcomes = await countOutcomes([
      cutPrice(helper),
      otherInstance.cutCampaign(campaign, [operator]),
    ]);
    assert.deepEqual(outcomes, { ok: 1, slashCompleted: 1 });
  });
});

describe('findSlash', () => {
  test('finds a code typed in lower case with a dash and spaces', async () => {
    const code = ` ${formatCode(campaign.code).toLowerCase()} `;
    assert.deepEqual(await shop.call(null, 'findSlash', { code }), { campaignId: campaign.id });
  });

  test('refuses a malformed code under its field', async () => {
    await assertRefused(shop.call(null, 'findSlash', { code: 'AB/CD/EF' }), 'slashCodeInvalid', {
      field: 'code',
    });
  });

  test('refuses even a correct code after too many wrong ones', async () => {
    for (let guessCount = 0; guessCount < MAX_CODE_GUESSES_PER_ACCOUNT_PER_HOUR; guessCount += 1) {
      await assertRefused(
        shop.call(helper, 'findSlash', { code: '00000000' }),
        'slashCodeNotFound',
      );
    }
    await assertRefused(shop.call(helper, 'findSlash', { code: campaign.code }), 'rateLimited');
  });
});

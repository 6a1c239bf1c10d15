import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_REFERRAL_GUESSES_PER_HOUR } from '@fyeka/domain/commission';
import { assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

let shop, earner;

beforeEach(async () => {
  shop = createTestShop();
  earner = await shop.createEarner();
});

const checkReferralCode = (referralCode) => shop.call(null, 'checkReferralCode', { referralCode });

test('joining twice grants the earner role once, in the claims too', async () => {
  await shop.call(earner, 'joinEarningProgramme');
  const { customClaims } = await shop.server.auth.getUser(earner.id);
  assert.deepEqual(customClaims.roles, ['shopper', 'earner']);
});

test("an earner's code is accepted in any letter case and spacing", async () => {
  assert.deepEqual(await checkReferralCode(` ${earner.referralCode.toLowerCase()} `), {});
});

test('the code of a shopper who has not joined is unknown', async () => {
  const { referralCode } = await shop.createShopper();
  await assertRefused(checkReferralCode(referralCode), 'referralCodeUnknown', {
    field: 'referralCode',
  });
});

test('a code that is not a valid document id is unknown', async () => {
  await assertRefused(checkReferralCode('AB/CD/'), 'referralCodeUnknown');
});

test('past the limit of unknown codes, a correct code is refused too', async () => {
  await assertRefused(checkReferralCode('000000'), 'referralCodeUnknown');
  const [{ id }] = await shop.listDocuments('rateLimits');
  await shop.db.doc(`rateLimits/${id}`).update({ useCount: MAX_REFERRAL_GUESSES_PER_HOUR });
  await assertRefused(checkReferralCode(earner.referralCode), 'tooManyReferralGuesses');
});

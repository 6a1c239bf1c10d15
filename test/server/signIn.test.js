import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { MINUTE_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const PHONE = '0754 000 101';
let shop;

beforeEach(() => {
  shop = createTestShop();
});

async function requestCode(contact = PHONE, ip = '127.0.0.1') {
  const { challengeId } = await shop.server.call('requestCode', { contact }, { ip });
  const sender = contact.includes('@') ? shop.services.mail : shop.services.sms;
  return { challengeId, code: sender.sentMessages.at(-1).body.match(/\d{6}/)[0] };
}

function verifyCode(challenge) {
  return shop.call(null, 'verifyCode', challenge);
}

function verifyWrongCode({ challengeId, code }) {
  return verifyCode({ challengeId, code: code === '000000' ? '000001' : '000000' });
}

function verifyWrongCodes(challenge, attemptCount) {
  return countOutcomes(Array.from({ length: attemptCount }, () => verifyWrongCode(challenge)));
}

describe('signing in', () => {
  test('creates a shopper profile whose id is the uid', async () => {
    const { profile } = await verifyCode(await requestCode());
    assertFields(await shop.getDocument(`profiles/${profile.id}`), {
      authId: profile.id,
      phone: '+255754000101',
      roles: ['shopper'],
    });
  });

  test('puts roles in the custom claims and not in the token', async () => {
    const { token, profile } = await verifyCode(await requestCode());
    const payload = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
    assert.equal(payload.claims, undefined);
    const user = await shop.server.auth.getUser(profile.id);
    assert.deepEqual(user.customClaims, { roles: ['shopper'] });
  });

  test('gives the same account for another spelling of the number', async () => {
    const first = await verifyCode(await requestCode('0754000101'));
    const second = await verifyCode(await requestCode('+255 754-000-101'));
    assert.equal(second.profile.id, first.profile.id);
  });

  test('stores no code in clear text', async () => {
    const { challengeId } = await requestCode();
    const challenge = await shop.getDocument(`signInCodes/${challengeId}`);
    assert.deepEqual(Object.keys(challenge).sort(), [
      'codeHash',
      'contact',
      'deleteAt',
      'expiresAt',
      'id',
    ]);
    assert.match(challenge.codeHash, /^[0-9a-f]{32}$/);
  });

  test('accepts a code once', async () => {
    const challenge = await requestCode();
    await verifyCode(challenge);
    await assertRefused(verifyCode(challenge), 'codeExpired');
  });

  test('refuses a code after 5 minutes', async () => {
    const challenge = await requestCode();
    shop.clock.advanceTime(5 * MINUTE_MS);
    await assertRefused(verifyCode(challenge), 'codeExpired', { field: 'code' });
  });

  test('refuses phone sign-in when there is no SMS provider', async () => {
    shop = createTestShop({ services: { sms: undefined } });
    await assertRefused(requestCode(), 'phoneSignInUnavailable');
  });
});

describe('the lock', () => {
  test('allows only five guesses among simultaneous wrong codes', async () => {
    const outcomes = await verifyWrongCodes(await requestCode(), 20);
    assert.deepEqual(outcomes, { codeWrong: 4, contactLocked: 16 });
  });

  test('refuses the correct code while it lasts', async () => {
    const challenge = await requestCode();
    await verifyWrongCodes(challenge, 5);
    await assertRefused(verifyCode(challenge), 'contactLocked', { minutes: 10 });
  });

  test('ends after 10 minutes', async () => {
    await verifyWrongCodes(await requestCode(), 5);
    shop.clock.advanceTime(10 * MINUTE_MS);
    const { profile } = await verifyCode(await requestCode());
    assert.equal(profile.phone, '+255754000101');
  });

  test('counts failures across codes', async () => {
    await verifyWrongCodes(await requestCode(), 4);
    shop.clock.advanceTime(MINUTE_MS);
    await assertRefused(verifyWrongCode(await requestCode()), 'contactLocked');
  });
});

describe('sending limits', () => {
  test('a second code waits 60 seconds after an unused one', async () => {
    await requestCode();
    await assertRefused(requestCode(), 'codeRecentlySent', { seconds: 60 });
  });

  test("a stranger's IP address cannot use up a contact's daily allowance", async () => {
    await shop.setSettings({ maxCodesPerContactPerDay: 1 });
    await requestCode(PHONE, '127.0.0.2');
    shop.clock.advanceTime(MINUTE_MS);
    await assertRefused(requestCode(PHONE, '127.0.0.2'), 'tooManyCodes');
    await requestCode(PHONE, '127.0.0.1');
    assert.equal(shop.services.sms.sentMessages.length, 2);
  });

  test('one IP address has an hourly limit across contacts', async () => {
    await shop.setSettings({ maxCodesPerIpPerHour: 1 });
    await requestCode('0754000101');
    await assertRefused(requestCode('0754000102'), 'rateLimited');
  });

  test('the daily SMS limit does not stop e-mail', async () => {
    await shop.setSettings({ maxSmsPerDay: 1 });
    await requestCode('0754000101');
    await assertRefused(requestCode('0754000102'), 'smsLimitReached');
    await requestCode('neema@example.com');
    assert.equal(shop.services.mail.sentMessages.length, 1);
  });
});

describe('adding a phone', () => {
  test('lets an e-mail account sign in by that phone', async () => {
    const shopper = await shop.createShopper({ contact: 'neema@example.com' });
    await shop.call(shopper, 'addPhone', await requestCode());
    const { profile } = await verifyCode(await requestCode());
    assert.equal(profile.id, shopper.id);
  });

  test("refuses another account's number", async () => {
    await shop.createShopper({ contact: PHONE });
    const shopper = await shop.createShopper({ contact: 'neema@example.com' });
    await assertRefused(shop.call(shopper, 'addPhone', await requestCode()), 'phoneTaken');
  });
});

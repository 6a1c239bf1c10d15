import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { runTransaction } from '../../functions/core/transaction.js';
import { notifyProfile } from '../../functions/features/inbox/notifyProfile.js';
import { MAX_DEVICES_PER_PROFILE } from '../../functions/features/inbox/pushDevices.js';
import { pushInboxItem } from '../../functions/features/inbox/pushInboxItem.js';
import { assertFields } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const NOTIFICATION = {
  kind: 'parcelShipped',
  topic: 'orders',
  link: '/orders/first',
  text: { en: { title: 'Shipped', body: 'By bus' }, sw: { title: 'Iko njiani', body: 'Kwa basi' } },
};
const HANGING_PUSH = { send: () => new Promise(() => {}) };

async function createScenario(services) {
  const shop = createTestShop({ services });
  const shopper = await shop.createShopper({ language: 'sw' });
  return {
    shop,
    shopper,
    sentPushes: shop.services.push.sentMessages,
    notifyShopper: async (fields) =>
      runTransaction(await shop.createContext(), (transaction) =>
        notifyProfile(transaction, shopper.id, { ...NOTIFICATION, ...fields }),
      ),
    registerDevice: (account, token) =>
      shop.call(account, 'registerDevice', { token, platform: 'android' }),
    async listTokens() {
      const devices = await shop.listDocuments('pushDevices', { profileId: shopper.id });
      return devices.map(({ token }) => token).sort();
    },
    listUnreadItems: () => shop.listDocuments(`profiles/${shopper.id}/inbox`, { read: false }),
  };
}

describe('a push', { concurrency: true }, () => {
  test("has the account's language and devices", async () => {
    const { shopper, sentPushes, notifyShopper, registerDevice } = await createScenario();
    await registerDevice(shopper, 'token/1');
    await notifyShopper();
    assertFields(sentPushes[0], {
      profileId: shopper.id,
      title: 'Iko njiani',
      link: '/orders/first',
      devices: [{ token: 'token/1', platform: 'android' }],
    });
  });

  test('is skipped for a disabled topic, which still reaches the inbox', async () => {
    const { shop, shopper, sentPushes, notifyShopper, listUnreadItems } = await createScenario();
    await shop.db.doc(`profiles/${shopper.id}`).update({ 'notifications.orders': false });
    await notifyShopper();
    assert.deepEqual(sentPushes, []);
    assert.equal((await listUnreadItems()).length, 1);
  });

  test('is skipped for marketing by default', async () => {
    const { sentPushes, notifyShopper } = await createScenario();
    await notifyShopper({ topic: 'marketing' });
    assert.deepEqual(sentPushes, []);
  });

  test('that fails does not fail the action', async () => {
    const push = { send: () => Promise.reject(new Error('Provider is unavailable.')) };
    const { notifyShopper, listUnreadItems } = await createScenario({ push });
    await notifyShopper();
    assert.equal((await listUnreadItems()).length, 1);
  });

  test('that hangs does not hang the action', async () => {
    const { notifyShopper, listUnreadItems } = await createScenario({ push: HANGING_PUSH });
    await notifyShopper();
    assert.equal((await listUnreadItems()).length, 1);
  });

  test('is not awaited after another one timed out in the same request', async () => {
    const { shop, shopper } = await createScenario({ push: HANGING_PUSH });
    const context = await shop.createContext();
    await pushInboxItem(context, shopper.id, { ...NOTIFICATION, id: 'first' });
    const secondPush = pushInboxItem(context, shopper.id, { ...NOTIFICATION, id: 'second' });
    const state = await Promise.race([secondPush.then(() => 'resolved'), setImmediate('pending')]);
    assert.equal(state, 'resolved');
  });
});

describe('a device token', { concurrency: true }, () => {
  test('belongs only to the account that registered it last', async () => {
    const { shop, shopper, registerDevice, listTokens } = await createScenario();
    await registerDevice(shopper, 'shared');
    await registerDevice(await shop.createShopper(), 'shared');
    assert.deepEqual(await listTokens(), []);
  });

  test('can be removed after sign-out', async () => {
    const { shop, shopper, registerDevice, listTokens } = await createScenario();
    await registerDevice(shopper, 'phone');
    await shop.call(null, 'unregisterDevice', { token: 'phone', profileId: shopper.id });
    assert.deepEqual(await listTokens(), []);
  });

  test("survives a late removal for the phone's previous account", async () => {
    const { shop, shopper, registerDevice, listTokens } = await createScenario();
    await registerDevice(shopper, 'phone');
    await shop.call(null, 'unregisterDevice', { token: 'phone', profileId: 'previous' });
    assert.deepEqual(await listTokens(), ['phone']);
  });

  test('evicts the oldest one above the limit', async () => {
    const { shop, shopper, registerDevice, listTokens } = await createScenario();
    const tokens = Array.from(
      { length: MAX_DEVICES_PER_PROFILE + 1 },
      (_, index) => `phone${index}`,
    );
    for (const token of tokens) {
      await registerDevice(shopper, token);
      shop.clock.advanceTime(1);
    }
    assert.deepEqual(await listTokens(), tokens.slice(1));
  });
});

test('markInboxRead leaves no unread item', async () => {
  const { shop, shopper, notifyShopper, listUnreadItems } = await createScenario();
  await Promise.all([notifyShopper(), notifyShopper()]);
  await shop.call(shopper, 'markInboxRead');
  assert.deepEqual(await listUnreadItems(), []);
});

test('markInboxRead accepts an empty inbox', async () => {
  const { shop, shopper } = await createScenario();
  assert.deepEqual(await shop.call(shopper, 'markInboxRead'), { hasMore: false });
});

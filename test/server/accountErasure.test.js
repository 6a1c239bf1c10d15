import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';
import { assertFields, assertRefused } from '../support/assertions.js';
import { findMatchingPaths } from '../support/databaseScan.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { uploadPhoto } from '../support/photos.js';
import { createTestShop } from '../support/shop.js';

const NAME = 'Upendo Kimaro';
const PHONE = '+255688123987';
const STREET = '77 Mpingo Lane';
const NOTE = `Ask for ${NAME} at ${STREET}, ${PHONE}`;
const PERSONAL_DATA = /upendo|kimaro|688123987|mpingo/i;

const shop = createTestShop();
const { operator, seller, earner, createLines, advanceTime } = await createMoneyScenario(shop);
const person = await shop.createSeller({
  name: NAME,
  contact: PHONE,
  referralCode: earner.referralCode,
});
await shop.db.doc(`addresses/${person.addressId}`).update({ street: STREET });
await shop.db.doc(`storeContacts/${person.storeId}`).update({ phone: PHONE });
await shop.call(person, 'joinEarningProgramme');
const friend = await shop.createShopper({ referralCode: person.referralCode });
const lines = await createLines([100_000]);
const ownLines = await createLines([400_000], person);

async function buyReviewAndReturn() {
  const order = await shop.createDeliveredOrder(person, { lines });
  const [parcelId] = order.parcelIds;
  const review = { parcelId, lineId: order.lines[0].id, stars: 4, text: NOTE };
  const { reviewId } = await shop.call(person, 'submitReview', review);
  const { reportId } = await shop.call(friend, 'submitReport', {
    kind: 'review',
    targetId: reviewId,
    reason: 'other',
    note: NOTE,
  });
  await shop.call(operator, 'resolveReport', { reportId, decision: 'dismiss', note: NOTE });

  const photos = [await uploadPhoto(shop, person, { purpose: 'return' })];
  const returnRequest = await shop.requestReturn(parcelId, { note: NOTE, photos });
  await shop.appealReturn(await shop.rejectReturn(returnRequest, NOTE), NOTE);
  await shop.call(operator, 'decideDispute', {
    returnId: returnRequest.id,
    decision: 'refund',
    note: NOTE,
  });
  const { refundId } = await shop.getDocument(`returns/${returnRequest.id}`);
  await shop.settleRefund(refundId, { operator });
  return order;
}

async function sellAndWithdraw() {
  await shop.createDeliveredOrder(friend, { lines: ownLines });
  await advanceTime(RETURN_WINDOW_MS);
  await shop.settlePayout(await shop.requestPayout(person, { role: 'seller' }), { operator });
}

async function exchangeCuts() {
  const product = await shop.getDocument(`products/${lines[0].productId}`);
  await shop.cutCampaign(await shop.createCampaign(friend, product), [person]);
  return shop.cutCampaign(await shop.createCampaign(person, product), [friend]);
}

const order = await buyReviewAndReturn();
await sellAndWithdraw();
const campaign = await exchangeCuts();
const { threadId } = await shop.call(person, 'openStoreThread', { storeId: seller.storeId });
await shop.call(person, 'sendMessage', { threadId, messageId: 'first', text: NOTE });
await shop.call(person, 'registerDevice', { token: 'upendo-device-token', platform: 'android' });
await shop.call(null, 'requestCode', { contact: PHONE });
await shop.addCartLine(person, lines[0]);

const pathsBeforeDeletion = await findMatchingPaths(shop.db, PERSONAL_DATA);
await shop.call(person, 'deleteAccount');

test('the scan finds personal data in subcollections before the deletion', () => {
  assert.ok(pathsBeforeDeletion.includes(`threads/${threadId}/messages/first`));
});

test("no document holds a deleted account's name, phone or street", async () => {
  assert.deepEqual(await findMatchingPaths(shop.db, PERSONAL_DATA), []);
});

test('its order is kept without the buyer', async () => {
  assertFields(await shop.getDocument(`orders/${order.id}`), { total: 103_000, buyerName: '' });
});

test('its campaign gives back the unit', async () => {
  assertFields(await shop.getDocument(`slashCampaigns/${campaign.id}`), {
    status: 'expired',
    holdsUnit: false,
  });
});

test('its store takes no order', async () => {
  await assertRefused(shop.placeOrder(friend, { lines: ownLines }), 'productUnavailable');
});

test('a shopper whom it referred earns it no further commission', async () => {
  const { id } = await shop.createConfirmedOrder(friend, { lines });
  assert.equal(await shop.getDocument(`commissions/${id}`), null);
});

test('the next media job deletes its photos', async () => {
  await shop.runJob('removeUnusedMedia');
  assert.deepEqual(await shop.listDocuments('media'), []);
});

test('its Auth user is deleted', async () => {
  await assert.rejects(shop.server.auth.getUser(person.id), { code: 'auth/user-not-found' });
});

test('its token is refused', async () => {
  await assertRefused(shop.call(person, 'saveName', { name: NAME }), 'signInRequired');
});

test('the audit stays clean', () => shop.assertAuditIsClean());

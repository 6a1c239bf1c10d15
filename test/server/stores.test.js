import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { uploadPhoto } from '../support/photos.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const operator = await shop.createOperator();

const APPLICATION = { name: 'Mama Jiko', region: 'Dodoma', phone: '0712 345 678' };
const DETAILS = { ...APPLICATION, logo: null, banner: null };

async function createApplicant() {
  const shopper = await shop.createShopper();
  return { ...shopper, ...(await shop.call(shopper, 'applyForStore', APPLICATION)) };
}

function reviewStore({ storeId }, changes) {
  return shop.call(operator, 'reviewStore', { storeId, ...changes });
}

test('an applicant cannot list before approval', async () => {
  const applicant = await createApplicant();
  assertFields(await shop.getDocument(`stores/${applicant.storeId}`), { status: 'pending' });
  await assertRefused(shop.createProduct(applicant), 'forbidden');
});

test("a store's phone number stays out of its public document", async () => {
  const { storeId } = await createApplicant();
  assertFields(await shop.getDocument(`stores/${storeId}`), { phone: undefined });
  assertFields(await shop.getDocument(`storeContacts/${storeId}`), { phone: '+255712345678' });
});

test('concurrent applications of one account create one store', async () => {
  const shopper = await shop.createShopper();
  const calls = [1, 2].map(() => shop.call(shopper, 'applyForStore', APPLICATION));
  assert.deepEqual(await countOutcomes(calls), { ok: 1, storeExists: 1 });
});

test('approval grants the seller role, but not the official mark', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'active' });
  const { customClaims } = await shop.server.auth.getUser(applicant.id);
  assert.deepEqual(customClaims.roles, ['shopper', 'seller']);
  assertFields(await shop.getDocument(`stores/${applicant.storeId}`), { isOfficial: false });
});

test('the owner is told of each change of status once', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'active' });
  await reviewStore(applicant, { status: 'active', isOfficial: true, brand: 'Jiko' });
  await reviewStore(applicant, { status: 'suspended' });
  const items = await shop.listDocuments(`profiles/${applicant.id}/inbox`);
  assert.deepEqual(items.map(({ kind }) => kind).sort(), ['storeApproved', 'storeSuspended']);
});

test('a declined applicant is notified', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'declined', note: 'No answer.' });
  const [item] = await shop.listDocuments(`profiles/${applicant.id}/inbox`);
  assertFields(item, { kind: 'storeDeclined' });
});

test('the note of a declined application stays out of the public store', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'declined', note: 'No answer.' });
  assertFields(await shop.getDocument(`stores/${applicant.storeId}`), {
    status: 'declined',
    note: undefined,
    declineNote: undefined,
  });
});

test('suspending an application declines it', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'suspended' });
  assertFields(await shop.getDocument(`stores/${applicant.storeId}`), { status: 'declined' });
});

test('a declined applicant applies again', async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'declined' });
  await shop.call(applicant, 'applyForStore', { ...APPLICATION, name: 'Jiko Bora' });
  assertFields(await shop.getDocument(`stores/${applicant.storeId}`), {
    name: 'Jiko Bora',
    status: 'pending',
  });
});

test('a suspended seller cannot apply again', async () => {
  const seller = await shop.createSeller();
  await reviewStore(seller, { status: 'suspended' });
  await assertRefused(shop.call(seller, 'applyForStore', APPLICATION), 'storeExists');
});

test('an approved store cannot be declined', async () => {
  const seller = await shop.createSeller();
  await assertRefused(reviewStore(seller, { status: 'declined' }), 'storeAlreadyApproved');
});

test('a declined applicant cannot be messaged as a store', async () => {
  const { storeId } = await createApplicant();
  await reviewStore({ storeId }, { status: 'declined' });
  await assertRefused(shop.call(operator, 'openStoreThread', { storeId }), 'notFound');
});

test("deleting a declined applicant's account erases the operator's note", async () => {
  const applicant = await createApplicant();
  await reviewStore(applicant, { status: 'declined', note: 'Upendo did not answer.' });
  await shop.call(applicant, 'deleteAccount');
  const [action] = await shop.listDocuments('operatorActions', {
    'input.storeId': applicant.storeId,
  });
  assert.equal(action.input.note, '');
});

test('a suspended store cannot sell', async () => {
  const [seller, shopper] = await Promise.all([shop.createSeller(), shop.createShopper()]);
  const product = await shop.createProduct(seller);
  await reviewStore(seller, { status: 'suspended' });
  const lines = [{ productId: product.id, qty: 1 }];
  await assertRefused(
    shop.placeOrder(shopper, { lines, expectedTotal: 8000 }),
    'productUnavailable',
  );
});

test('a seller cannot make their own store official', async () => {
  const seller = await shop.createSeller();
  const review = { storeId: seller.storeId, status: 'active', isOfficial: true };
  await assertRefused(shop.call(seller, 'reviewStore', review), 'forbidden');
  await assertRefused(
    shop.call(seller, 'saveStore', { ...DETAILS, isOfficial: true }),
    'invalidInput',
  );
});

test("a seller saves the store's details", async () => {
  const seller = await shop.createSeller();
  const logo = await uploadPhoto(shop, seller, { purpose: 'store' });
  await shop.call(seller, 'saveStore', { ...DETAILS, logo });
  assertFields(await shop.getDocument(`stores/${seller.storeId}`), {
    name: 'Mama Jiko',
    region: 'Dodoma',
    logo,
  });
  assertFields(await shop.getDocument(`storeContacts/${seller.storeId}`), {
    phone: '+255712345678',
  });
});

test('a banner outside the accepted prefixes is refused', async () => {
  const details = { ...DETAILS, banner: 'https://photos.example/banner.jpg' };
  await assertRefused(
    shop.call(await shop.createSeller(), 'saveStore', details),
    'photoNotAccepted',
    { field: 'banner' },
  );
});

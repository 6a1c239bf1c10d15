import { createImage } from '../photos.js';
import { createTestShop } from '../shop.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { createFixtureAccounts, PRIVATE_VALUES } from './fixtureAccounts.js';
import { createFixtureCatalog, createFixtureDeals } from './fixtureCatalog.js';
import {
  createFixtureEarnings,
  createFixtureOrders,
  createFixtureReturns,
} from './fixtureOrders.js';

const BANK_ACCOUNT = { bankName: 'Pwani Bank', accountName: 'Fyeka', accountNumber: '0150123456' };

async function createChat(shop, { owner, seller }) {
  const thread = await shop.openThread(owner, seller.storeId);
  await shop.sendMessage(owner, thread);
  const message = await shop.sendMessage(seller, thread);
  const { reportId } = await shop.call(owner, 'submitReport', {
    kind: 'message',
    targetId: message.id,
    threadId: thread.id,
    reason: 'scam',
    note: PRIVATE_VALUES.reportNote,
  });
  return { thread, message: await shop.sendMessage(seller, thread), reportId };
}

async function createOwnerDocuments(shop, { owner }, { product, dealProduct, deliveredParcelId }) {
  const savedItem = { id: product.id, categoryId: product.categoryId, createdAt: 1 };
  const review = { parcelId: deliveredParcelId, lineId: dealProduct.id, stars: 5 };
  const [{ reviewId }] = await Promise.all([
    shop.call(owner, 'submitReview', review),
    shop.call(owner, 'registerDevice', { token: PRIVATE_VALUES.pushToken, platform: 'android' }),
    shop.addCartLine(owner, { productId: product.id, qty: 1 }),
    shop.db.doc(`profiles/${owner.id}/savedItems/${product.id}`).set(savedItem),
  ]);
  return { reviewId };
}

async function requestSignInCode(shop) {
  const { challengeId } = await shop.call(null, 'requestCode', { contact: '0754000777' });
  const [code] = shop.services.sms.sentMessages.at(-1).body.match(/\d{6}/);
  return { challengeId, code };
}

/**
 * Builds, through the real handlers, one shop with every kind of document that a client can read
 * and a valid target for every callable. `restoreDatabase` undoes what a test changed.
 */
export async function createAccessFixture() {
  const shop = createTestShop();
  await shop.setSettings({ bankAccount: BANK_ACCOUNT });
  const accounts = await createFixtureAccounts(shop);
  const records = {};
  for (const createRecords of [
    createFixtureCatalog,
    createFixtureEarnings,
    createFixtureDeals,
    createFixtureOrders,
    createFixtureReturns,
    createChat,
    createOwnerDocuments,
  ]) {
    Object.assign(records, await createRecords(shop, accounts, records));
  }
  const csvBase64 = Buffer.from('Name,Price,Stock\nKettle,25000,4\n').toString('base64');
  const importInput = { fileName: 'stock.csv', base64: csvBase64, categoryId: 'electronics' };
  await shop.call(accounts.seller, 'importListings', importInput);
  await shop.runJob('auditBooks');

  return {
    shop,
    accounts,
    ...accounts,
    ...records,
    csvBase64,
    photoBase64: (await createImage()).toString('base64'),
    challenge: await requestSignInCode(shop),
    now: shop.clock.getTime(),
    ...(await createDatabaseSnapshot(shop.projectId)),
  };
}

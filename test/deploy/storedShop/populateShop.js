import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { DAY_MS } from '@fyeka/domain/time';
import { uploadPhoto } from '../../support/photos.js';

const BANK_ACCOUNT = { bankName: 'Test Bank', accountName: 'Fyeka', accountNumber: '0150000000' };

async function createAccounts(shop) {
  const earner = await shop.createEarner();
  return {
    earner,
    operator: await shop.createOperator({ contact: 'operator@fyeka.test' }),
    seller: await shop.createSeller(),
    buyer: await shop.createShopper({ referralCode: earner.referralCode }),
  };
}

async function createCatalog(shop, { operator, seller }) {
  await shop.call(operator, 'saveSettings', { bankAccount: BANK_ACCOUNT });
  await shop.call(operator, 'saveCategory', { name: 'Tools', nameSw: 'Zana' });
  const images = [await uploadPhoto(shop, seller)];
  const product = await shop.createProduct(seller, { images, retailPrice: 200_000 });
  await shop.call(seller, 'adjustStock', {
    productId: product.id,
    requestId: randomUUID(),
    changes: [{ difference: 5 }],
  });
  await shop.call(seller, 'importListings', {
    fileName: 'listings.csv',
    base64: Buffer.from('title,price,stock\nSteel kettle,30000,12\n').toString('base64'),
    categoryId: 'kitchen-dining',
    requestId: randomUUID(),
  });
  return product;
}

/** Completes a sale and lets its return window close, so that seller and earner have balances. */
async function createPayouts(shop, { operator, seller, earner, buyer }, product) {
  const lines = [{ productId: product.id, qty: 2 }];
  const [parcel] = await shop.getParcels(await shop.createDeliveredOrder(buyer, { lines }));
  const review = { parcelId: parcel.id, lineId: parcel.lines[0].id, stars: 5, text: 'Nzuri sana.' };
  await shop.call(buyer, 'submitReview', review);
  shop.clock.advanceTime(8 * DAY_MS);
  await shop.runJobs();

  await shop.settlePayout(await shop.requestPayout(seller), { operator });
  return { openPayoutId: (await shop.requestPayout(earner)).id };
}

async function createDeals(shop, { operator, buyer, earner }, product) {
  await shop.createVoucher({ operator, repeatDaily: true });
  await shop.createFlashSale(product, { operator, limitPerBuyer: 10 });
  await shop.createSlashRule(product, { operator, helpersNeeded: 2, floorPrice: 100_000 });
  const campaign = await shop.createCampaign(buyer, product);
  await shop.cutCampaign(campaign, [earner]);
  return { campaignId: campaign.id };
}

async function createOpenOrders(shop, { operator, buyer }, product) {
  const lines = [{ productId: product.id, qty: 2 }];
  const unpaidOrder = await shop.placeOrder(buyer, { lines, voucherCode: 'LEO5000' });
  const cashOrder = await shop.placeOrder(buyer, { lines, paymentMethod: 'cod' });
  await shop.call(buyer, 'closeOrderRequest', { requestId: randomUUID() });

  const bankOrder = await shop.placeOrder(buyer, { lines, paymentMethod: 'bank' });
  const transfer = {
    orderId: bankOrder.id,
    amount: bankOrder.total,
    bankReference: 'FT2707700001',
  };
  await shop.call(operator, 'confirmBankTransfer', transfer);
  await shop.deliverOrder(bankOrder);
  const [parcelId] = bankOrder.parcelIds;
  const receivedReturn = await shop.createReceivedReturn(parcelId, { qty: 1 });
  const openReturn = await shop.requestReturn(parcelId, { qty: 1 });

  return {
    unpaidOrderId: unpaidOrder.id,
    cashOrderId: cashOrder.id,
    dueRefundId: receivedReturn.refundId,
    openReturnId: openReturn.id,
  };
}

async function createBuyerActivity(shop, { buyer, seller }, { id: productId, categoryId }) {
  await shop.addCartLine(buyer, { productId, qty: 1 });
  const savedItem = { id: productId, categoryId, createdAt: shop.clock.getTime() };
  await shop.db.doc(`profiles/${buyer.id}/savedItems/${productId}`).set(savedItem);
  await shop.call(buyer, 'registerDevice', { token: 'device-token', platform: 'android' });
  await shop.call(buyer, 'submitReport', { kind: 'listing', targetId: productId, reason: 'scam' });
  await shop.call(null, 'requestCode', { contact: buyer.phone });
  const thread = await shop.openThread(buyer, seller.storeId);
  await shop.sendMessage(buyer, thread);
  return { threadId: thread.id };
}

async function createInterruptedDeletion(shop) {
  const shopper = await shop.createShopper();
  const failDeletion = () => Promise.reject(new Error('Erasure is interrupted for the export.'));
  mock.method(shop.db, 'recursiveDelete', failDeletion, { times: 1 });
  await shop.call(shopper, 'deleteAccount');
}

/**
 * Gives `shop` a document in every collection, through the server's own calls, and leaves work
 * unfinished. Returns the ids that storedShop.test.js continues with.
 */
export async function populateShop(shop) {
  const accounts = await createAccounts(shop);
  const product = await createCatalog(shop, accounts);
  const ids = {
    operatorId: accounts.operator.id,
    sellerId: accounts.seller.id,
    buyerId: accounts.buyer.id,
    productId: product.id,
    ...(await createPayouts(shop, accounts, product)),
    ...(await createDeals(shop, accounts, product)),
    ...(await createOpenOrders(shop, accounts, product)),
    ...(await createBuyerActivity(shop, accounts, product)),
  };
  await createInterruptedDeletion(shop);
  return ids;
}

// `npm run record-app-shop`: rewrites recordedShop.json with the real server's documents and responses.
import { writeFile } from 'node:fs/promises';
import { runCommand } from '../../../dev/lib/command.js';
import { getBasePort, getEmulatorVariables, TEST_BASE_PORT } from '../../../dev/lib/environment.js';
import { populateShop } from '../../deploy/storedShop/populateShop.js';
import { getCollectionName, readAllDocuments } from '../../deploy/storedShop/storedDocuments.js';
import { SERVER_ONLY_COLLECTIONS } from '../../rules/serverOnlyCollections.js';
import { ensureEmulators } from '../../runner/servers.js';
import { createTestShop } from '../../support/shop.js';

const OUTPUT_URL = new URL('recordedShop.json', import.meta.url);

/** Adds a bank transfer, a dispute and a store in debt, so that no operator queue is empty. */
async function populateQueues(shop) {
  const buyer = await shop.createShopper({ name: 'Baraka Said' });
  const seller = await shop.createSeller({ storeName: 'Ziwa Wholesale' });
  const product = await shop.createProduct(seller, { title: 'Rice, 25 kg', retailPrice: 60_000 });
  const lines = [{ productId: product.id, qty: 1 }];

  await shop.placeOrder(buyer, { lines, paymentMethod: 'bank' });
  const cashOrder = await shop.createDeliveredOrder(buyer, {
    lines: [{ productId: product.id, qty: 5 }],
    paymentMethod: 'cod',
  });
  await shop.createReceivedReturn(cashOrder.parcelIds[0]);
  const paidOrder = await shop.createDeliveredOrder(buyer, { lines });
  const dispute = await shop.requestReturn(paidOrder.parcelIds[0]);
  await shop.appealReturn(await shop.rejectReturn(dispute));
  const returnableOrder = await shop.createDeliveredOrder(buyer, { lines });
  return { disputeId: dispute.id, returnableParcelId: returnableOrder.parcelIds[0] };
}

/** Returns the response of each call that a screen makes when it opens, by name. */
async function recordResponses(shop, ids) {
  const { buyerId, earnerId, sellerId, operatorId, productId, storeId } = ids;
  const calls = [
    [buyerId, 'checkAccountDeletion'],
    [buyerId, 'getCartCatalog', { lines: [{ productId }] }],
    [buyerId, 'getHome'],
    [buyerId, 'getProductPage', { productId }],
    [buyerId, 'getShopConfig'],
    [buyerId, 'listCategories'],
    [buyerId, 'listDeals'],
    [buyerId, 'listSavedProducts'],
    [buyerId, 'listSlashOffers'],
    [buyerId, 'openStoreThread', { storeId }],
    [buyerId, 'recommend'],
    [buyerId, 'search'],
    [earnerId, 'getEarnerSummary'],
    [sellerId, 'getSellerSummary'],
    [sellerId, 'listStoreListings', { storeId }],
    [operatorId, 'findOrders', { text: '' }],
    [operatorId, 'getOverview'],
    [operatorId, 'listActivity'],
    [operatorId, 'listOperatorDeals', { type: 'flashSales', status: 'live' }],
  ];
  const responses = {};
  for (const [id, name, input = {}] of calls)
    responses[name] = await shop.call({ id }, name, input);
  return responses;
}

async function readClientDocuments(db) {
  const serverOnlyNames = SERVER_ONLY_COLLECTIONS.map((path) => path.split('/').at(-1));
  const entries = (await readAllDocuments(db))
    .filter(({ path }) => !serverOnlyNames.includes(getCollectionName(path)))
    .map(({ path, data }) => [path, data]);
  return Object.fromEntries(entries);
}

runCommand(async () => {
  const basePort = getBasePort(TEST_BASE_PORT);
  await ensureEmulators({ basePort });
  Object.assign(process.env, getEmulatorVariables(basePort));

  const shop = createTestShop();
  const ids = { ...(await populateShop(shop)), ...(await populateQueues(shop)) };
  ids.storeId = (await shop.getDocument(`profiles/${ids.sellerId}`)).storeId;
  ids.earnerId = (await shop.getDocument(`profiles/${ids.buyerId}`)).referredBy;
  const recording = {
    recordedAt: shop.clock.getTime(),
    ids,
    responses: await recordResponses(shop, ids),
    documents: await readClientDocuments(shop.db),
  };
  await writeFile(OUTPUT_URL, `${JSON.stringify(recording)}\n`);
  console.log(`Wrote ${OUTPUT_URL.pathname}.`);
});

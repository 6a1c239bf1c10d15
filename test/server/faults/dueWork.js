import { DAY_MS, MINUTE_MS } from '@fyeka/domain/time';
import { createMoneyScenario } from '../../support/moneyScenario.js';
import { uploadPhoto } from '../../support/photos.js';

const ITEM_INDEXES = [0, 1];

/** Stores what an interrupted `deleteAccount` leaves: no profile, and an order that names it. */
async function createUnfinishedDeletion(shop, lines) {
  const shopper = await shop.createShopper();
  const order = await shop.placeOrder(shopper, { lines, paymentMethod: 'cod' });
  await shop.call(shopper, 'cancelOrder', { orderId: order.id });
  await shop.db.doc(`profiles/${shopper.id}`).delete();
  await shop.db
    .doc(`accountDeletions/${shopper.id}`)
    .set({ storeId: null, createdAt: order.createdAt });
}

/** Stores what `settlePayout` leaves when there are more commissions than it can mark. */
async function createUnmarkedCommission({ db }, earnerId) {
  await db
    .doc(`payouts/${earnerId}`)
    .set({ earnerId, status: 'paid', sequence: 1, hasUnmarkedCommissions: true });
  await db.doc(`commissions/${earnerId}`).set({ earnerId, status: 'confirmed', payoutSequence: 1 });
}

/** Fills `shop` so that every job has at least two items due. */
export async function createDueWork(shop) {
  const { operator, seller, buyer, createLines, deliverGoods } = await createMoneyScenario(shop);
  const lines = await createLines([5000]);

  for (const index of ITEM_INDEXES) {
    const product = await shop.createProduct(seller);
    await shop.createSlashRule(product, { operator });
    await Promise.all([
      shop.createCampaign(buyer, product),
      shop.createFlashSale(product, { operator, repeatDaily: true }),
      shop.placeOrder(buyer, { lines }),
      uploadPhoto(shop, seller),
      createUnfinishedDeletion(shop, lines),
      createUnmarkedCommission(shop, `earner${index}`),
    ]);
    await deliverGoods([100_000]);
  }

  shop.clock.advanceTime(4 * DAY_MS);
  for (const retailPrice of [20_000, 30_000]) {
    const parcel = await deliverGoods([retailPrice]);
    await shop.rejectReturn(await shop.requestReturn(parcel.id));
  }

  shop.clock.advanceTime(4 * DAY_MS);
  const paidOrders = await Promise.all(ITEM_INDEXES.map(() => shop.placeOrder(buyer, { lines })));
  for (const { paymentId, total } of paidOrders) {
    shop.services.gateway.resultsByReference.set(paymentId, { status: 'paid', amount: total });
  }
  await shop.createVoucher({ operator });
  for (const { id } of [buyer, seller]) {
    await shop.db.doc(`profiles/${id}`).update({ 'notifications.marketing': true });
  }
  shop.clock.advanceTime(MINUTE_MS);
}

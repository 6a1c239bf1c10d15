// Each step takes the market and the generated `choices`, and acts on a document in a suitable state.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getCancelReasons } from '@fyeka/domain/orderStatus';
import { findReturnBlocker, getReturnableQty } from '@fyeka/domain/returnRequest';
import { getOperatorDecisions } from '@fyeka/domain/returnStatus';

export const SKIPPED = Symbol('skipped');

const TRADING_JOBS = [
  'cancelUnpaidOrders',
  'expireSlashCampaigns',
  'closeRejectedReturns',
  'confirmCommissions',
  'releaseSellerFunds',
];

const selectItem = (items, index) => items[index % items.length];
const hasStatus =
  (...statuses) =>
  (document) =>
    statuses.includes(document.status);

function selectProduct({ products }, { productIndex, variantIndex }) {
  const { id, variants } = selectItem(products, productIndex);
  return { productId: id, variantId: selectItem(variants, variantIndex)?.id };
}

/** Builds a step that runs on one document of `collection`, or gives SKIPPED if none is eligible. */
function createDocumentStep(collection, isEligible, run) {
  return async (market, choices) => {
    const { db, clock } = market.shop;
    // Ids are random, so only creation order selects the same document when a seed is replayed.
    const documents = (await db.collection(collection).get()).docs
      .sort((first, second) => first.createTime - second.createTime)
      .map((snapshot) => snapshot.data())
      .filter((document) => isEligible(document, clock.getTime()));
    if (documents.length === 0) return SKIPPED;
    return run(market, selectItem(documents, choices.index), choices);
  };
}

async function placeOrder(market, { index, items, paymentMethod, voucherCode, hasSlash }) {
  const { shop, earner } = market;
  const buyer = selectItem(market.buyers, index);
  const lines = items.map((item) => ({ ...selectProduct(market, item), qty: item.qty }));
  if (hasSlash) {
    const product = selectProduct(market, items[0]);
    const { campaignId } = await shop.call(buyer, 'startSlash', product);
    await shop.cutCampaign({ id: campaignId }, [earner, ...(await shop.createShoppers(3))]);
    lines.push({ ...product, slashId: campaignId, qty: 1 });
  }
  return shop.placeOrder(buyer, { lines, paymentMethod, voucherCode });
}

function receiveMoney({ shop, operator }, order, amount) {
  if (order.paymentMethod !== 'bank') {
    return shop.sendCallback(order.paymentId, { status: 'paid', amount });
  }
  const transfer = { orderId: order.id, amount, bankReference: randomUUID() };
  return shop.call(operator, 'confirmBankTransfer', transfer);
}

async function placePaidOrder(market, choices) {
  const order = await placeOrder(market, choices);
  if (order.status === 'placed') await receiveMoney(market, order, order.total);
  return order;
}

function requestReturn({ shop }, parcel, { index, isPartial }, reason = 'damaged') {
  if (!isPartial) return shop.requestReturn(parcel.id, { reason });
  const line = selectItem(parcel.lines.filter(getReturnableQty), index);
  const lines = [{ lineId: line.id, qty: Math.ceil(getReturnableQty(line) / 2) }];
  return shop.requestReturn(parcel.id, { reason, lines });
}

const isReturnable = (parcel, now) => findReturnBlocker(parcel, now) === null;
const isPayable = (order) => order.paymentMethod !== 'cod' && order.total > 1;

export const STEPS = {
  placeOrder,
  placePaidOrder,
  placeDeliveredOrder: async (market, choices) =>
    market.shop.deliverOrder(await placePaidOrder(market, choices)),
  startSlash: (market, { index, items }) =>
    market.shop.call(
      selectItem(market.buyers, index),
      'startSlash',
      selectProduct(market, items[0]),
    ),
  // Any order is eligible, so the money is also late, repeated or short.
  receiveMoney: createDocumentStep('orders', isPayable, (market, order, { isPartial }) =>
    receiveMoney(market, order, isPartial ? order.total - 1 : order.total),
  ),
  payTwoAttempts: createDocumentStep(
    'orders',
    (order) => order.status === 'placed' && order.paymentMethod !== 'bank',
    async (market, order) => {
      await market.shop.payOrder(order, 'failed');
      await market.shop.call({ id: order.profileId }, 'retryPayment', { orderId: order.id });
      await market.shop.payOrder(order);
      await receiveMoney(market, order, order.total);
    },
  ),
  cancelOrder: createDocumentStep('orders', hasStatus('placed', 'confirmed'), ({ shop }, order) =>
    shop.call({ id: order.profileId }, 'cancelOrder', { orderId: order.id }),
  ),
  cancelParcel: createDocumentStep(
    'parcels',
    hasStatus('placed', 'confirmed', 'shipped'),
    ({ shop, operator }, parcel, { restock }) => {
      const [reason] = getCancelReasons(parcel);
      return shop.call(operator, 'cancelParcel', { parcelId: parcel.id, reason, restock });
    },
  ),
  advanceParcel: createDocumentStep(
    'parcels',
    hasStatus('confirmed', 'shipped'),
    ({ shop }, { id, sellerId, profileId, status }) =>
      status === 'confirmed'
        ? shop.call({ id: sellerId }, 'shipParcels', { parcelIds: [id] })
        : shop.call({ id: profileId }, 'confirmReceived', { parcelId: id }),
  ),
  requestReturn: createDocumentStep('parcels', isReturnable, requestReturn),
  reportNeverArrived: createDocumentStep('parcels', isReturnable, (market, parcel, choices) =>
    requestReturn(market, parcel, choices, 'neverArrived'),
  ),
  acceptReturn: createDocumentStep(
    'returns',
    hasStatus('requested', 'approved'),
    async ({ shop }, returnRequest, { restock }) =>
      shop.receiveReturn(await shop.approveReturn(returnRequest), { restock }),
  ),
  rejectReturn: createDocumentStep('returns', hasStatus('requested'), ({ shop }, returnRequest) =>
    shop.rejectReturn(returnRequest),
  ),
  decideDispute: createDocumentStep(
    'returns',
    (returnRequest, now) => getOperatorDecisions(returnRequest, now).length > 0,
    ({ shop, operator }, returnRequest, { index }) => {
      const decision = selectItem(getOperatorDecisions(returnRequest, shop.clock.getTime()), index);
      return shop.call(operator, 'decideDispute', {
        returnId: returnRequest.id,
        decision,
        note: 'Final.',
      });
    },
  ),
  settleRefund: createDocumentStep('refunds', hasStatus('due'), ({ shop, operator }, { id }) =>
    shop.settleRefund(id, { operator, receipt: randomUUID(), confirmAdvance: true }),
  ),
  async advanceTime({ shop }, { durationMs }) {
    shop.clock.advanceTime(durationMs);
    for (const name of TRADING_JOBS) assert.equal((await shop.runJob(name)).failedCount, 0, name);
  },
  requestEarnerPayout: ({ shop, earner, sellers }, { index }) =>
    shop.requestPayout(selectItem([earner, sellers[0]], index), { role: 'earner' }),
  requestSellerPayout: ({ shop, sellers }, { index }) =>
    shop.requestPayout(selectItem(sellers, index), { role: 'seller' }),
  settlePayout: createDocumentStep(
    'payouts',
    hasStatus('requested'),
    ({ shop, operator }, payout) => shop.settlePayout(payout, { operator, receipt: randomUUID() }),
  ),
  failPayout: createDocumentStep('payouts', hasStatus('requested'), ({ shop, operator }, { id }) =>
    shop.call(operator, 'failPayout', { payoutId: id, note: 'Unregistered number.' }),
  ),
  repayDebt: createDocumentStep(
    'storeBalances',
    (balance) => balance.net < 0,
    ({ shop, operator }, { id, net }) =>
      shop.call(operator, 'recordRepayment', { storeId: id, amount: -net, receipt: randomUUID() }),
  ),
};

import { randomInt } from 'node:crypto';
import { groupBy } from '@fyeka/domain/collections';
import { DEMO_ORDERS } from '../orderHistory.js';

async function payOrder(demo, order) {
  if (order.paymentMethod === 'cod') return;
  if (order.paymentMethod === 'bank') {
    const transfer = { orderId: order.id, amount: order.total, bankReference: `FT${order.number}` };
    await demo.call(demo.accounts.operator, 'confirmBankTransfer', transfer);
  } else {
    await demo.payOrder(order);
  }
}

function shipParcel(demo, { id, sellerId }) {
  const shipment = { carrier: 'Ruvu Express bus', waybill: String(randomInt(20_000, 30_000)) };
  return demo.call({ id: sellerId }, 'shipParcels', { parcelIds: [id], ...shipment });
}

async function shipOrder(demo, order) {
  for (const parcel of await demo.getParcels(order)) await shipParcel(demo, parcel);
}

async function shipFirstParcel(demo, order) {
  const [parcel] = await demo.getParcels(order);
  await shipParcel(demo, parcel);
}

function cancelOrder(demo, order) {
  return demo.call({ id: order.profileId }, 'cancelOrder', { orderId: order.id });
}

/** Returns a step in which the seller of each parcel calls `callableName`. */
function createSellerStep(delayHours, callableName, input) {
  async function callAsSellers(demo, order) {
    for (const { id, sellerId } of await demo.getParcels(order)) {
      await demo.call({ id: sellerId }, callableName, { parcelId: id, ...input });
    }
  }
  return { delayHours, run: callAsSellers };
}

const PAY_STEP = { delayHours: 0.05, run: payOrder };
const SHIP_STEP = { delayHours: 19, run: shipOrder };

const STEPS_BY_OUTCOME = {
  unpaid: [],
  confirmed: [PAY_STEP],
  cancelled: [PAY_STEP, { delayHours: 1, run: cancelOrder }],
  outOfStock: [PAY_STEP, createSellerStep(2, 'cancelParcel', { reason: 'outOfStock' })],
  partlyShipped: [PAY_STEP, { ...SHIP_STEP, run: shipFirstParcel }],
  shipped: [PAY_STEP, SHIP_STEP],
  delivered: [PAY_STEP, SHIP_STEP, createSellerStep(44, 'markDelivered')],
  refused: [
    PAY_STEP,
    SHIP_STEP,
    createSellerStep(45, 'cancelParcel', { reason: 'refused', restock: true }),
  ],
  lost: [PAY_STEP, SHIP_STEP, createSellerStep(94, 'cancelParcel', { reason: 'lost' })],
};

function buildLines(product, quantity) {
  if (!Array.isArray(quantity)) return [{ productId: product.id, qty: quantity }];
  return quantity
    .map((qty, index) => ({ productId: product.id, variantId: product.variants[index].id, qty }))
    .filter(({ qty }) => qty > 0);
}

function listEvents(demo, key, { daysAgo, buyer, method, items, outcome = 'delivered' }) {
  const placedHoursAgo = daysAgo * 24 + 0.5;
  async function placeOrder() {
    const lines = Object.entries(items).flatMap(([productKey, quantity]) =>
      buildLines(demo.products[productKey], quantity),
    );
    demo.orders[key] = await demo.placeOrder(demo.accounts[buyer], {
      lines,
      paymentMethod: method,
    });
  }
  const laterEvents = STEPS_BY_OUTCOME[outcome].map(({ delayHours, run }) => ({
    hoursAgo: placedHoursAgo - delayHours,
    run: () => run(demo, demo.orders[key]),
  }));
  return [{ hoursAgo: placedHoursAgo, run: placeOrder }, ...laterEvents];
}

/** Fills `demo.orders` with two weeks of orders, by the keys in dev/demo/orderHistory.js. */
export async function seedDemoData(demo) {
  demo.orders = {};
  const events = Object.entries(DEMO_ORDERS)
    .flatMap(([key, order]) => listEvents(demo, key, order))
    .sort((first, second) => second.hoursAgo - first.hoursAgo);
  for (const [hours, concurrentEvents] of groupBy(events, (event) => event.hoursAgo)) {
    await demo.runInPast({ hours }, () => Promise.all(concurrentEvents.map(({ run }) => run())));
  }
  for (const [key, { id }] of Object.entries(demo.orders)) {
    demo.orders[key] = await demo.getDocument(`orders/${id}`);
  }
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CANCELLATIONS_PER_DAY } from '@fyeka/domain/limits';
import { DAY_MS } from '@fyeka/domain/time';
import { getRateLimitPath } from '../../../functions/core/rateLimit.js';
import { getCancellationLimit } from '../../../functions/features/orders/cancellationLimit.js';
import { assertRefused } from '../../support/assertions.js';
import { createDealShop } from '../../support/dealShop.js';

const { shop, buildLines } = await createDealShop();

const placeOrder = (buyer) => shop.placeOrder(buyer, { lines: buildLines(1) });
const cancelOrder = (buyer, { id }) => shop.call(buyer, 'cancelOrder', { orderId: id });

/** Returns a buyer who has just made the day's last cancellation, and their open order. */
async function createBuyerAtLimit() {
  const buyer = await shop.createShopper();
  const counterPath = getRateLimitPath(await shop.createContext(), getCancellationLimit(buyer.id));
  await shop.db.doc(counterPath).set({ useCount: MAX_CANCELLATIONS_PER_DAY - 1 });
  const openOrder = await placeOrder(buyer);
  await cancelOrder(buyer, await placeOrder(buyer));
  return { buyer, openOrder };
}

test('a buyer at the cancellation limit cannot order until the next day', async () => {
  const { buyer } = await createBuyerAtLimit();
  await assertRefused(placeOrder(buyer), 'tooManyCancellations', {
    limit: MAX_CANCELLATIONS_PER_DAY,
  });
  shop.clock.advanceTime(DAY_MS);
  assert.equal((await placeOrder(buyer)).status, 'placed');
});

test('a buyer at the cancellation limit can still cancel an open order', async () => {
  const { buyer, openOrder } = await createBuyerAtLimit();
  await cancelOrder(buyer, openOrder);
  assert.equal((await shop.getDocument(`orders/${openOrder.id}`)).status, 'cancelled');
});

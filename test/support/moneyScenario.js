import { RETURN_WINDOW_MS } from '@fyeka/domain/limits';

/** Fills `shop` with an operator, a seller, an earner and a `buyer` whom the earner referred. */
export async function createMoneyScenario(shop) {
  const [operator, seller, earner] = await Promise.all([
    shop.createOperator(),
    shop.createSeller(),
    shop.createEarner(),
  ]);
  const buyer = await shop.createShopper({ referralCode: earner.referralCode });

  /** Lists a product at each of `prices`, and returns lines for one unit of each. */
  function createLines(prices, owner = seller) {
    return Promise.all(
      prices.map(async (retailPrice) => {
        const product = await shop.createProduct(owner, { retailPrice });
        return { productId: product.id, qty: 1 };
      }),
    );
  }

  /** Delivers goods at `prices` to `buyer`, with a delivery fee of 3,000, and returns the parcel. */
  async function deliverGoods(prices, fields) {
    const lines = await createLines(prices);
    const order = await shop.createDeliveredOrder(buyer, { lines, ...fields });
    return shop.getDocument(`parcels/${order.parcelIds[0]}`);
  }

  function runMoneyJobs() {
    return Promise.all([shop.runJob('confirmCommissions'), shop.runJob('releaseSellerFunds')]);
  }

  async function advanceTime(durationMs) {
    // A browser test's shop shares its clock with the emulated functions.
    await (shop.moveClock ?? shop.clock.advanceTime)(durationMs);
    await runMoneyJobs();
  }

  /** Like `deliverGoods`, and lets the return window close. */
  async function completeSale(prices, fields) {
    const parcel = await deliverGoods(prices, fields);
    await advanceTime(RETURN_WINDOW_MS);
    return parcel;
  }

  return {
    operator,
    seller,
    earner,
    buyer,
    createLines,
    deliverGoods,
    completeSale,
    advanceTime,
    runMoneyJobs,
    getCommission: ({ orderId }) => shop.getDocument(`commissions/${orderId}`),
    getEarnerBalance: () => shop.getDocument(`earnerBalances/${earner.id}`),
    getStoreBalance: () => shop.getDocument(`storeBalances/${seller.storeId}`),
  };
}

/** Returns the `lines` of a return request for the line of `parcel` at `unitPrice`. */
export function selectReturnLines(parcel, unitPrice) {
  return [{ lineId: parcel.lines.find((line) => line.unitPrice === unitPrice).id, qty: 1 }];
}

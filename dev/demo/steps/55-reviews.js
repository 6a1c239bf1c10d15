import { getAvailableStock } from '@fyeka/domain/stock';
import { DEMO_REVIEWS } from '../reviewTexts.js';

// Each buyer has one older order of every `productInterval`th product.
const OLDER_ORDERS = [
  { buyer: 'shopper4', daysAgo: 62, productInterval: 1 },
  { buyer: 'shopper5', daysAgo: 51, productInterval: 2 },
  { buyer: 'shopper6', daysAgo: 38, productInterval: 3 },
];
const MAX_LINE_VALUE = 60_000;
const MIN_AVAILABLE_STOCK = 10;
const REVIEWED_ORDERS_BY_DAYS_AGO = {
  9: ['television', 'salonRestock', 'kitchenware', 'groceries', 'phone', 'handbag'],
  3: ['nursery', 'skinCare', 'gadgets'],
};

function buildLines(product) {
  const variantId = product.variants[0]?.id;
  const isEligible =
    product.active &&
    !product.wholesaleOnly &&
    product.retailPrice <= MAX_LINE_VALUE &&
    getAvailableStock(product, variantId) >= MIN_AVAILABLE_STOCK;
  return isEligible ? [{ productId: product.id, variantId, qty: 1 }] : [];
}

/** Reviews every line of `orders`. `offset` varies the reviews between calls. */
async function reviewOrders(demo, orders, offset) {
  const parcels = (await Promise.all(orders.map(demo.getParcels))).flat();
  const purchases = parcels.flatMap((parcel) => parcel.lines.map((line) => ({ parcel, line })));
  await Promise.all(
    purchases.map(({ parcel, line }, index) =>
      demo.call({ id: parcel.profileId }, 'submitReview', {
        parcelId: parcel.id,
        lineId: line.id,
        ...DEMO_REVIEWS[(index + offset) % DEMO_REVIEWS.length],
      }),
    ),
  );
}

export async function seedDemoData(demo) {
  const allLines = Object.values(demo.products).flatMap(buildLines);
  for (const { buyer, daysAgo, productInterval } of OLDER_ORDERS) {
    const lines = allLines.filter((_line, index) => index % productInterval === 0);
    await demo.runInPast({ days: daysAgo }, async () => {
      const order = await demo.createDeliveredOrder(demo.accounts[buyer], { lines });
      await reviewOrders(demo, [order], daysAgo);
    });
  }
  for (const [daysAgo, orderKeys] of Object.entries(REVIEWED_ORDERS_BY_DAYS_AGO)) {
    const orders = orderKeys.map((key) => demo.orders[key]);
    await demo.runInPast({ days: Number(daysAgo) }, () => reviewOrders(demo, orders, 0));
  }
}

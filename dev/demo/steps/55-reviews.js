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

/** Returns a function that gives a product's next review, so that it gets none twice. */
function createReviewSource(products) {
  const nextIndexes = new Map(products.map(({ id }, index) => [id, index]));
  return function getNextReview(productId) {
    const index = nextIndexes.get(productId);
    nextIndexes.set(productId, index + 1);
    return DEMO_REVIEWS[index % DEMO_REVIEWS.length];
  };
}

async function reviewOrders(demo, orders, getNextReview) {
  const parcels = (await Promise.all(orders.map(demo.getParcels))).flat();
  const purchases = parcels.flatMap((parcel) => parcel.lines.map((line) => ({ parcel, line })));
  await Promise.all(
    purchases.map(({ parcel, line }) =>
      demo.call({ id: parcel.profileId }, 'submitReview', {
        parcelId: parcel.id,
        lineId: line.id,
        ...getNextReview(line.productId),
      }),
    ),
  );
}

export async function seedDemoData(demo) {
  const products = Object.values(demo.products);
  const getNextReview = createReviewSource(products);
  const allLines = products.flatMap(buildLines);
  for (const { buyer, daysAgo, productInterval } of OLDER_ORDERS) {
    const lines = allLines.filter((_line, index) => index % productInterval === 0);
    await demo.runInPast({ days: daysAgo }, async () => {
      const order = await demo.createDeliveredOrder(demo.accounts[buyer], { lines });
      await reviewOrders(demo, [order], getNextReview);
    });
  }
  for (const [daysAgo, orderKeys] of Object.entries(REVIEWED_ORDERS_BY_DAYS_AGO)) {
    const orders = orderKeys.map((key) => demo.orders[key]);
    await demo.runInPast({ days: Number(daysAgo) }, () =>
      reviewOrders(demo, orders, getNextReview),
    );
  }
}

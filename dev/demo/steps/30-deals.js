import { DAY_MS, getStartOfDay, HOUR_MS } from '@fyeka/domain/time';

// All-day repeats keep deals live at any hour; the shorter ones keep one coming up.
const DAILY_SALES = {
  headset: { salePrice: 24_000, qtyLimit: 20 },
  runningShoes: { salePrice: 31_500, qtyLimit: 25 },
  solarRadio: { salePrice: 18_000, qtyLimit: 12 },
  teapot: { salePrice: 12_000, qtyLimit: 15 },
  teddyBear: { salePrice: 15_000, qtyLimit: 30 },
  backpack: { salePrice: 17_500, qtyLimit: 20, startHour: 6, endHour: 12 },
  coconutOil: { salePrice: 7500, qtyLimit: 40, startHour: 12, endHour: 18 },
  torch: { salePrice: 6000, qtyLimit: 40, startHour: 18, endHour: 24 },
  sunglasses: { salePrice: 10_500, qtyLimit: 20, startHour: 8, endHour: 16 },
};

const DAILY_VOUCHER = { code: 'LEO5000', kind: 'fixed', value: 5000, minSpend: 50_000 };
const MONTH_VOUCHERS = [
  { code: 'KARIBU10', kind: 'percent', value: 10, minSpend: 20_000, maxDiscount: 8000 },
  { code: 'RAFIKI2000', kind: 'fixed', value: 2000, minSpend: 10_000, listed: false },
];

const FLASH_PURCHASES = {
  shopper3: { headset: 4, solarRadio: 5, runningShoes: 2 },
  shopper4: { headset: 5, teapot: 4, runningShoes: 3 },
  shopper5: { headset: 3, solarRadio: 3, teddyBear: 5 },
};

/** Delivers an order at a past flash price and voucher, so that promotions have a cost. */
async function createPastPromotion(demo) {
  const { operator, shopper4: buyer } = demo.accounts;
  const { teapot } = demo.products;
  const order = await demo.runInPast({ days: 4 }, async () => {
    await demo.createFlashSale(teapot, { operator, ...DAILY_SALES.teapot, limitPerBuyer: 5 });
    const { code } = await demo.createVoucher({ operator, code: 'JIKONI3000', value: 3000 });
    const lines = [{ productId: teapot.id, variantId: teapot.variants[0]?.id, qty: 2 }];
    return demo.createConfirmedOrder(buyer, { lines, voucherCode: code });
  });
  await demo.runInPast({ days: 2 }, () => demo.deliverOrder(order));
}

async function createDeals(demo) {
  const { operator } = demo.accounts;
  const startAt = getStartOfDay(demo.clock.getTime());
  for (const [key, { startHour = 0, endHour = 24, ...terms }] of Object.entries(DAILY_SALES)) {
    await demo.createFlashSale(demo.products[key], {
      operator,
      ...terms,
      limitPerBuyer: 5,
      startAt: startAt + startHour * HOUR_MS,
      endAt: startAt + endHour * HOUR_MS,
      repeatDaily: true,
    });
  }
  const scheduledStartAt = startAt + 4 * DAY_MS + 10 * HOUR_MS;
  await demo.createFlashSale(demo.products.plates, { operator, startAt: scheduledStartAt });

  await demo.createVoucher({ operator, ...DAILY_VOUCHER, startAt, repeatDaily: true });
  for (const terms of MONTH_VOUCHERS) {
    await demo.createVoucher({ operator, ...terms, startAt, endAt: startAt + 30 * DAY_MS });
  }
}

async function placeFlashOrders(demo) {
  for (const [accountKey, quantities] of Object.entries(FLASH_PURCHASES)) {
    const lines = Object.entries(quantities).map(([productKey, qty]) => {
      const { id, variants } = demo.products[productKey];
      return { productId: id, variantId: variants[0]?.id, qty };
    });
    await demo.createConfirmedOrder(demo.accounts[accountKey], { lines });
  }
}

export async function seedDemoData(demo) {
  await createPastPromotion(demo);
  await demo.runInPast({ days: 1 }, () => createDeals(demo));
  await demo.runJob('repeatDailyDeals');
  await placeFlashOrders(demo);
}

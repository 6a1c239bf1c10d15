import { DAY_MS } from '@fyeka/domain/time';
import { createTestShop } from '../../support/shop.js';

const DEAL_DURATION_MS = 7 * DAY_MS;
const BANK_ACCOUNT = { bankName: 'Ruvu Bank', accountName: 'Fyeka', accountNumber: '0150' };

// The largest voucher exceeds many totals, so some orders cost the buyer nothing.
export const VOUCHERS = [
  { code: 'PERCENT15', kind: 'percent', value: 15 },
  { code: 'FIXED1001', kind: 'fixed', value: 1001 },
  { code: 'FIXED20000', kind: 'fixed', value: 20_000 },
];

/** Returns a shop with two stores, deals and referred buyers. One seller is also an earner. */
export async function createMarket() {
  const shop = createTestShop();
  const [operator, earner, localSeller, distantSeller] = await Promise.all([
    shop.createOperator(),
    shop.createEarner(),
    shop.createSeller(),
    shop.createSeller({ storeName: 'Ziwa Wholesale', region: 'Mwanza' }),
    shop.setSettings({ bankAccount: BANK_ACCOUNT }),
  ]);
  await shop.call(localSeller, 'joinEarningProgramme');

  const buyers = await Promise.all(
    [earner, localSeller].map(({ referralCode }) => shop.createShopper({ referralCode })),
  );
  // Prices that do not divide evenly exercise every rounding rule.
  const variants = ['Red', 'Blue'].map((name) => ({ name, stock: 50 }));
  const wholesaleTiers = [{ minQty: 3, unitPrice: 2999 }];
  const products = await Promise.all([
    shop.createProduct(localSeller, { retailPrice: 3333, wholesaleTiers }),
    shop.createProduct(localSeller, { retailPrice: 41_111, variants }),
    shop.createProduct(distantSeller, { retailPrice: 177_777 }),
    shop.createProduct(distantSeller, { retailPrice: 10_001, stock: 12 }),
  ]);
  const now = shop.clock.getTime();
  const voucherTerms = { operator, usesPerUser: 100, endAt: now + 300 * DAY_MS };
  await Promise.all([
    ...VOUCHERS.map((voucher) => shop.createVoucher({ ...voucherTerms, ...voucher })),
    ...products.map((product) => shop.createSlashRule(product, { operator })),
    shop.createFlashSale(products[2], { operator, startAt: now, endAt: now + DEAL_DURATION_MS }),
  ]);
  return { shop, operator, earner, sellers: [localSeller, distantSeller], buyers, products };
}

import { PRIVATE_VALUES } from '../../../support/access/fixtureAccounts.js';
import { ANYONE } from './policies.js';

export const PUBLIC_CALLS = [
  ['getShopConfig', ANYONE],
  ['getHome', ANYONE],
  ['listCategories', ANYONE],
  ['requestCode', ANYONE, () => ({ contact: '0754000888', language: 'sw' })],
  [
    'verifyCode',
    ANYONE,
    ({ challenge, owner }) => ({ ...challenge, referralCode: owner.referralCode, language: 'sw' }),
  ],
  ['checkReferralCode', ANYONE, ({ owner }) => ({ referralCode: owner.referralCode })],
  [
    'search',
    ANYONE,
    ({ seller }) => ({
      text: 'lotion',
      categoryId: 'health-beauty',
      storeId: seller.storeId,
      minPrice: 100,
      maxPrice: 9000,
      minRating: 0,
      mode: 'retail',
      sort: 'priceAsc',
      cursor: '100:a',
      pageSize: 10,
    }),
  ],
  ['search', ANYONE, ({ product }) => ({ similarToId: product.id })],
  [
    'recommend',
    { ...ANYONE, outcomes: { owner: 'ok', guest: 'ok' } },
    () => ({ cursor: [['health-beauty', [1000, 'a']]] }),
  ],
  ['getProductPage', ANYONE, ({ dealProduct }) => ({ productId: dealProduct.id })],
  [
    'getCartCatalog',
    ANYONE,
    ({ dealProduct, hiddenProduct, campaign }) => ({
      lines: [
        { productId: dealProduct.id, slashId: campaign.id, variantId: 'large' },
        { productId: hiddenProduct.id },
      ],
    }),
  ],
  ['listDeals', ANYONE],
  ['listDeals', ANYONE, ({ flashSale }) => ({ cursor: flashSale.id })],
  ['listSlashOffers', ANYONE, ({ now }) => ({ cursor: [now + 1, 'a'] })],
  ['findSlash', ANYONE, ({ campaign }) => ({ code: campaign.code })],
  [
    'unregisterDevice',
    ANYONE,
    ({ owner }) => ({ token: PRIVATE_VALUES.pushToken, profileId: owner.id }),
  ],
];

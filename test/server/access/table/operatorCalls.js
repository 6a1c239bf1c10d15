import { getLocalDate, HOUR_MS, DAY_MS } from '@fyeka/domain/time';
import { OPERATOR } from './policies.js';

const buildSchedule = (now) => ({
  startAt: now,
  endAt: now + HOUR_MS,
  repeatDaily: true,
  repeatUntil: now + 3 * DAY_MS,
});

export const OPERATOR_CALLS = [
  ['getOverview', OPERATOR],
  ['listActivity', OPERATOR, ({ now }) => ({ cursor: [now + 1, 'a'] })],
  ['findOrders', OPERATOR, ({ confirmedOrder }) => ({ text: confirmedOrder.number })],
  ['findOrders', OPERATOR, ({ now }) => ({ cursor: [now + 1, 'a'] })],
  [
    'exportLedger',
    OPERATOR,
    ({ now }) => ({
      fromDate: getLocalDate(now),
      toDate: getLocalDate(now),
      cursor: [now - 1, 'a'],
    }),
  ],
  [
    'saveSettings',
    OPERATOR,
    () => ({
      sameRegionDeliveryFee: 2000,
      regionDeliveryFees: [{ region: 'Mwanza', fee: 9000 }],
      bankAccount: { bankName: 'Ziwa Bank', accountName: 'Fyeka', accountNumber: '0150999999' },
      platformFeePercent: 6,
      supportPhone: '0754000999',
      supportEmail: 'help@example.com',
      termsUrl: 'https://example.com/terms',
      maxUnpaidOrders: 4,
    }),
  ],
  ['blockAccount', OPERATOR, ({ friend }) => ({ profileId: friend.id, blocked: true })],
  [
    'reviewStore',
    OPERATOR,
    ({ seller }) => ({
      storeId: seller.storeId,
      status: 'active',
      isOfficial: true,
      brand: 'Pwani',
    }),
  ],
  [
    'moderateListing',
    OPERATOR,
    ({ product }) => ({ productId: product.id, isHidden: true, reason: 'Prohibited.' }),
  ],
  [
    'resolveReport',
    OPERATOR,
    ({ reportId }) => ({ reportId, decision: 'blockSender', note: 'A scam.' }),
  ],
  ['saveCategory', OPERATOR, () => ({ parentId: 'fashion', name: 'Shoes', nameSw: 'Viatu' })],
  ['moveCategoryUp', OPERATOR, ({ categoryId }) => ({ categoryId })],
  ['deleteCategory', OPERATOR, ({ categoryId }) => ({ categoryId })],
  [
    'listOperatorDeals',
    OPERATOR,
    ({ flashSale }) => ({ type: 'flashSales', status: 'live', cursor: flashSale.id }),
  ],
  [
    'saveFlashSale',
    OPERATOR,
    ({ product, now }) => ({
      productId: product.id,
      salePrice: 3000,
      qtyLimit: 10,
      limitPerBuyer: 2,
      ...buildSchedule(now),
    }),
  ],
  ['stopFlashSale', OPERATOR, ({ flashSale }) => ({ id: flashSale.id })],
  [
    'saveVoucher',
    OPERATOR,
    ({ now }) => ({
      code: 'KARIBU',
      kind: 'percent',
      value: 10,
      minSpend: 0,
      maxDiscount: 5000,
      usesPerUser: 1,
      totalUses: 50,
      listed: true,
      ...buildSchedule(now),
    }),
  ],
  ['stopVoucher', OPERATOR, ({ voucher }) => ({ id: voucher.id })],
  ['listSlashRules', OPERATOR, ({ now }) => ({ cursor: [now + 1, 'a'] })],
  [
    'saveSlashRule',
    OPERATOR,
    ({ product }) => ({ productId: product.id, floorPrice: 3000, helpersNeeded: 4, quota: 5 }),
  ],
  ['stopSlashRule', OPERATOR, ({ dealProduct }) => ({ productId: dealProduct.id })],
  [
    'confirmBankTransfer',
    OPERATOR,
    ({ bankOrder }) => ({
      orderId: bankOrder.id,
      amount: bankOrder.total,
      bankReference: 'FT2231',
    }),
  ],
  [
    'decideDispute',
    OPERATOR,
    ({ disputedReturn }) => ({ returnId: disputedReturn.id, decision: 'refund', note: 'Lost.' }),
  ],
  [
    'settleRefund',
    OPERATOR,
    ({ refundId }) => ({ refundId, receipt: 'QGH7K2', confirmAdvance: false }),
  ],
  ['settlePayout', OPERATOR, ({ payout }) => ({ payoutId: payout.id, receipt: 'QGH7K3' })],
  ['failPayout', OPERATOR, ({ payout }) => ({ payoutId: payout.id, note: 'Wrong number.' })],
  [
    'recordRepayment',
    OPERATOR,
    ({ seller }) => ({
      storeId: seller.storeId,
      amount: 1000,
      receipt: 'QGH7K4',
      confirmExcess: true,
    }),
  ],
];

import { ANY_ACCOUNT, overrideOutcomes, OWNER } from './policies.js';

const ADDRESS_OWNER = overrideOutcomes(OWNER, {
  stranger: 'addressNotFound',
  seller: 'addressNotFound',
  otherSeller: 'addressNotFound',
  operator: 'addressNotFound',
});

export const PURCHASE_CALLS = [
  ['checkVoucher', ANY_ACCOUNT, ({ voucher }) => ({ voucherCode: voucher.code })],
  [
    'placeOrder',
    ADDRESS_OWNER,
    ({ owner, product, voucher }) => ({
      requestId: 'request1',
      lines: [{ productId: product.id, qty: 2 }],
      addressId: owner.addressId,
      paymentMethod: 'mobile',
      expectedTotal: 8000,
      voucherCode: voucher.code,
      payerPhone: '0754000999',
    }),
  ],
  ['closeOrderRequest', ANY_ACCOUNT, () => ({ requestId: 'request1' })],
  [
    'retryPayment',
    OWNER,
    ({ unpaidOrder }) => ({
      orderId: unpaidOrder.id,
      paymentMethod: 'mobile',
      payerPhone: '0754000999',
    }),
  ],
  ['cancelOrder', OWNER, ({ confirmedOrder }) => ({ orderId: confirmedOrder.id })],
  ['confirmReceived', OWNER, ({ shippedParcelId }) => ({ parcelId: shippedParcelId })],
  [
    'submitReview',
    OWNER,
    ({ deliveredParcelId, product }) => ({
      parcelId: deliveredParcelId,
      lineId: product.id,
      stars: 4,
      text: 'Nzuri.',
    }),
  ],
  [
    'requestReturn',
    OWNER,
    ({ deliveredParcelId, product, returnPhotoUrl }) => ({
      requestId: 'request1',
      parcelId: deliveredParcelId,
      lines: [{ lineId: product.id, qty: 1 }],
      reason: 'damaged',
      note: 'It leaks.',
      photos: [returnPhotoUrl],
      mobileNumber: '0754000999',
    }),
  ],
  ['withdrawReturn', OWNER, ({ requestedReturn }) => ({ returnId: requestedReturn.id })],
  [
    'appealReturn',
    OWNER,
    ({ rejectedReturn }) => ({ returnId: rejectedReturn.id, note: 'It came open.' }),
  ],
  ['startSlash', ANY_ACCOUNT, ({ dealProduct }) => ({ productId: dealProduct.id })],
  [
    'slash',
    overrideOutcomes(ANY_ACCOUNT, { owner: 'ownSlash', friend: 'alreadySlashed' }),
    ({ campaign }) => ({ campaignId: campaign.id }),
  ],
  ['cancelSlash', OWNER, ({ campaign }) => ({ campaignId: campaign.id })],
];

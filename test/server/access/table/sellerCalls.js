import {
  ANY_SELLER,
  overrideOutcomes,
  STORE_SELLER,
  STORE_SELLER_OR_OPERATOR,
} from './policies.js';

const PHOTO_OWNER = overrideOutcomes(STORE_SELLER, { otherSeller: 'photoNotAccepted' });

const LISTING = {
  title: 'Cotton shirt',
  description: 'Short sleeves.',
  categoryId: 'fashion',
  images: [],
  retailPrice: 12_000,
  wholesaleTiers: [{ minQty: 10, unitPrice: 9000 }],
};

export const SELLER_CALLS = [
  [
    'saveStore',
    PHOTO_OWNER,
    ({ listingPhotoUrl }) => ({
      name: 'Pwani',
      region: 'Tanga',
      phone: '0754000999',
      logo: listingPhotoUrl,
      banner: listingPhotoUrl,
    }),
  ],
  [
    'uploadMedia',
    ANY_SELLER,
    ({ photoBase64 }) => ({ purpose: 'listing', full: photoBase64, thumbnail: photoBase64 }),
  ],
  [
    'saveListing',
    PHOTO_OWNER,
    ({ listingPhotoUrl }) => ({
      ...LISTING,
      requestId: 'request1',
      images: [listingPhotoUrl],
      stock: 0,
      sku: 'CS-1',
      unit: 'piece',
      wholesaleOnly: false,
      variants: [{ name: 'Large', stock: 5 }],
    }),
  ],
  ['saveListing', STORE_SELLER, ({ product }) => ({ ...LISTING, productId: product.id })],
  [
    'adjustStock',
    STORE_SELLER,
    ({ product }) => ({
      productId: product.id,
      requestId: 'request1',
      changes: [{ difference: 5 }],
    }),
  ],
  ['setListingHidden', STORE_SELLER, ({ product }) => ({ productId: product.id, isHidden: true })],
  ['deleteListing', STORE_SELLER, ({ product }) => ({ productId: product.id })],
  [
    'listStoreListings',
    STORE_SELLER_OR_OPERATOR,
    ({ seller, now }) => ({
      storeId: seller.storeId,
      text: 'watch',
      filter: 'hidden',
      cursor: [now, 'a'],
    }),
  ],
  [
    'importListings',
    ANY_SELLER,
    ({ csvBase64 }) => ({
      fileName: 'stock.csv',
      base64: csvBase64,
      categoryId: 'baby',
      columns: { title: 'Name' },
      updateStock: true,
      dryRun: false,
      requestId: 'request1',
    }),
  ],
  ['getImportTemplate', ANY_SELLER],
  [
    'exportListings',
    ANY_SELLER,
    ({ now }) => ({ format: 'csv', cursor: { part: 2, after: [now + 1, 'a'] } }),
  ],
  [
    'exportOrders',
    ANY_SELLER,
    ({ now }) => ({ format: 'csv', dayCount: 30, cursor: { part: 2, after: [now + 1, 'a'] } }),
  ],
  ['getSellerSummary', ANY_SELLER],
  [
    'shipParcels',
    STORE_SELLER,
    ({ confirmedParcelId }) => ({ parcelIds: [confirmedParcelId], carrier: 'Bus', waybill: 'W1' }),
  ],
  ['markDelivered', STORE_SELLER, ({ shippedParcelId }) => ({ parcelId: shippedParcelId })],
  [
    'cancelParcel',
    STORE_SELLER_OR_OPERATOR,
    ({ shippedParcelId }) => ({
      parcelId: shippedParcelId,
      reason: 'lost',
      note: 'On the bus.',
      restock: false,
    }),
  ],
  ['openBuyerThread', STORE_SELLER, ({ confirmedParcelId }) => ({ parcelId: confirmedParcelId })],
  [
    'decideReturn',
    STORE_SELLER,
    ({ requestedReturn }) => ({ returnId: requestedReturn.id, decision: 'reject', note: 'Used.' }),
  ],
  [
    'receiveReturn',
    STORE_SELLER,
    ({ approvedReturn }) => ({ returnId: approvedReturn.id, restock: true }),
  ],
  [
    'requestPayout',
    overrideOutcomes(ANY_SELLER, { otherSeller: 'payoutBelowMinimum' }),
    () => ({ role: 'seller', mobileNumber: '0754000999' }),
  ],
];

export const ACTORS = ['guest', 'stranger', 'owner', 'seller', 'otherSeller', 'operator'];

const ANYONE = ACTORS;
const OWNER = ['owner'];
const OPERATOR = ['operator'];
const OWNER_AND_OPERATOR = ['owner', 'operator'];
const SELLER_AND_OPERATOR = ['seller', 'operator'];
const OWNER_AND_SELLER = ['owner', 'seller'];

const PUBLIC_POLICY = { get: ANYONE, list: ANYONE };
const OPERATOR_POLICY = { get: OPERATOR, list: OPERATOR };
const OWNER_WRITE_POLICY = { get: OWNER, create: OWNER, update: OWNER, delete: OWNER };
const OWNER_READ_POLICY = { get: OWNER_AND_OPERATOR, list: OPERATOR };
const BUYER_POLICY = { ...OWNER_READ_POLICY, listBy: { profileId: OWNER_AND_OPERATOR } };
const STORE_POLICY = { get: SELLER_AND_OPERATOR, list: OPERATOR };
const BUYER_AND_SELLER_POLICY = {
  get: ['owner', 'seller', 'operator'],
  list: OPERATOR,
  listBy: { profileId: OWNER_AND_OPERATOR, sellerId: SELLER_AND_OPERATOR, orderId: OPERATOR },
};

/**
 * Who may do what to one document of the access fixture. An omitted operation is denied to everyone.
 * @typedef {object} CollectionRow
 * @property {string} collection
 * @property {string} [variant] Tells apart the rows of one collection.
 * @property {(fixture: object) => string} getPath
 * @property {string[]} [get] Likewise `create`, `update` and `delete`.
 * @property {string[]} [list] A page of the collection, without a filter.
 * @property {Object<string, string[]>} [listBy] A page filtered by the document's value of a field.
 * @property {object} [changes] The fields that `update` writes.
 */

/** @type {CollectionRow[]} */
export const COLLECTION_TABLE = [
  // Accounts
  {
    collection: 'profiles',
    getPath: ({ owner }) => `profiles/${owner.id}`,
    ...OWNER_READ_POLICY,
    listBy: { phone: OPERATOR },
    update: OWNER,
    changes: { language: 'sw', interests: ['fashion'] },
  },
  {
    collection: 'inbox',
    getPath: ({ owner, findPaths }) => findPaths(new RegExp(`${owner.id}/inbox/`))[0],
    get: OWNER,
    list: OWNER,
    update: OWNER,
    changes: { read: true },
  },
  {
    collection: 'savedItems',
    getPath: ({ owner, product }) => `profiles/${owner.id}/savedItems/${product.id}`,
    ...OWNER_WRITE_POLICY,
    list: OWNER,
    changes: { createdAt: 2 },
  },
  {
    collection: 'addresses',
    getPath: ({ owner }) => `addresses/${owner.addressId}`,
    ...OWNER_WRITE_POLICY,
    listBy: { profileId: OWNER },
    changes: { label: 'Work' },
  },
  {
    collection: 'lines',
    getPath: ({ owner, product }) => `carts/${owner.id}/lines/${product.id}`,
    ...OWNER_WRITE_POLICY,
    list: OWNER,
    changes: { qty: 2 },
  },

  // Catalogue and deals
  { collection: 'settings', getPath: () => 'settings/shop', get: ANYONE },
  { collection: 'categories', getPath: () => 'categories/fashion', ...PUBLIC_POLICY },
  {
    collection: 'stores',
    variant: 'active',
    getPath: ({ seller }) => `stores/${seller.storeId}`,
    get: ANYONE,
    list: OPERATOR,
    listBy: { status: ANYONE },
  },
  {
    collection: 'stores',
    variant: 'pending',
    getPath: ({ applicant }) => `stores/${applicant.storeId}`,
    get: ANYONE,
    list: OPERATOR,
    listBy: { status: OPERATOR },
  },
  {
    collection: 'storeContacts',
    getPath: ({ seller }) => `storeContacts/${seller.storeId}`,
    ...STORE_POLICY,
  },
  {
    collection: 'listingImports',
    getPath: ({ seller }) => `listingImports/${seller.storeId}`,
    ...STORE_POLICY,
  },
  {
    collection: 'products',
    variant: 'active',
    getPath: ({ product }) => `products/${product.id}`,
    get: ANYONE,
    list: OPERATOR,
    listBy: { active: ANYONE },
  },
  {
    collection: 'products',
    variant: 'hidden',
    getPath: ({ hiddenProduct }) => `products/${hiddenProduct.id}`,
    ...STORE_POLICY,
    listBy: { active: OPERATOR, storeId: SELLER_AND_OPERATOR },
  },
  { collection: 'reviews', getPath: ({ reviewId }) => `reviews/${reviewId}`, ...PUBLIC_POLICY },
  {
    collection: 'flashSales',
    getPath: ({ flashSale }) => `flashSales/${flashSale.id}`,
    ...PUBLIC_POLICY,
  },
  {
    collection: 'vouchers',
    variant: 'listed',
    getPath: ({ voucher }) => `vouchers/${voucher.id}`,
    get: ANYONE,
    list: OPERATOR,
    listBy: { listed: ANYONE },
  },
  {
    collection: 'vouchers',
    variant: 'unlisted',
    getPath: ({ unlistedVoucher }) => `vouchers/${unlistedVoucher.id}`,
    ...OPERATOR_POLICY,
    listBy: { listed: OPERATOR, code: OPERATOR },
  },
  {
    collection: 'slashRules',
    getPath: ({ dealProduct }) => `slashRules/${dealProduct.id}`,
    ...PUBLIC_POLICY,
  },
  {
    collection: 'slashCampaigns',
    getPath: ({ campaign }) => `slashCampaigns/${campaign.id}`,
    get: ANYONE,
    list: OPERATOR,
    listBy: { profileId: OWNER_AND_OPERATOR, code: OPERATOR },
  },
  {
    collection: 'cuts',
    getPath: ({ campaign, friend }) => `slashCampaigns/${campaign.id}/cuts/${friend.id}`,
    ...PUBLIC_POLICY,
  },

  // Orders
  {
    collection: 'orders',
    getPath: ({ confirmedOrder }) => `orders/${confirmedOrder.id}`,
    ...BUYER_POLICY,
  },
  {
    collection: 'payments',
    getPath: ({ confirmedOrder }) => `payments/${confirmedOrder.paymentId}`,
    ...BUYER_POLICY,
  },
  {
    collection: 'parcels',
    getPath: ({ confirmedParcelId }) => `parcels/${confirmedParcelId}`,
    ...BUYER_AND_SELLER_POLICY,
  },
  {
    collection: 'returns',
    getPath: ({ requestedReturn }) => `returns/${requestedReturn.id}`,
    ...BUYER_AND_SELLER_POLICY,
  },
  {
    collection: 'returnContacts',
    getPath: ({ requestedReturn }) => `returnContacts/${requestedReturn.id}`,
    ...BUYER_POLICY,
  },
  { collection: 'refunds', getPath: ({ refundId }) => `refunds/${refundId}`, ...BUYER_POLICY },

  // Chat
  {
    collection: 'threads',
    getPath: ({ thread }) => `threads/${thread.id}`,
    get: OWNER_AND_SELLER,
    listBy: { participantIds: OWNER, storeId: [] },
  },
  {
    collection: 'messages',
    getPath: ({ thread, message }) => `threads/${thread.id}/messages/${message.id}`,
    get: OWNER_AND_SELLER,
    list: OWNER_AND_SELLER,
  },

  // Money
  {
    collection: 'commissions',
    getPath: ({ referredOrder }) => `commissions/${referredOrder.id}`,
    ...OWNER_READ_POLICY,
    listBy: { earnerId: OWNER_AND_OPERATOR },
  },
  {
    collection: 'earnerBalances',
    getPath: ({ owner }) => `earnerBalances/${owner.id}`,
    ...OWNER_READ_POLICY,
  },
  {
    collection: 'storeBalances',
    getPath: ({ seller }) => `storeBalances/${seller.storeId}`,
    ...STORE_POLICY,
  },
  { collection: 'payouts', getPath: ({ payout }) => `payouts/${payout.id}`, ...BUYER_POLICY },
  {
    collection: 'ledger',
    variant: 'of a store',
    getPath: ({ deliveredParcelId }) => `ledger/deliveredPrepaid_${deliveredParcelId}`,
    ...STORE_POLICY,
    listBy: { storeId: SELLER_AND_OPERATOR },
  },
  {
    collection: 'ledger',
    variant: 'of no store',
    getPath: ({ confirmedOrder }) => `ledger/payment_${confirmedOrder.paymentId}`,
    ...OPERATOR_POLICY,
    listBy: { storeId: OPERATOR },
  },
  { collection: 'audits', getPath: () => 'audits/latest', ...OPERATOR_POLICY },

  // Operator console
  { collection: 'reports', getPath: ({ reportId }) => `reports/${reportId}`, ...OPERATOR_POLICY },
  {
    collection: 'operatorActions',
    getPath: ({ findPaths }) => findPaths(/operatorActions\//)[0],
    ...OPERATOR_POLICY,
  },
];

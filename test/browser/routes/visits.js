import {
  MESSAGE_TEXT,
  PRODUCT_TITLE,
  SHOPPER_NAME,
  STORE_NAME,
  VOUCHER_CODE,
} from './populateShop.js';

const LARGE_AMOUNT = /TSh\s\d+,\d{3},\d{3}/;

async function requestSignInCode(page) {
  const contactField = page.getByRole('textbox').first();
  await contactField.fill(`guest${page.viewportSize().width}@example.com`);
  await contactField.press('Enter');
}

/**
 * The screens of each role. `route` is a file of mobile/app without its groups and extension.
 * `getParam(fixture)` gives its dynamic segment or, with `query`, that query parameter. `text` shows
 * that the screen's data has loaded, in either language. `open(page)` replaces opening the link.
 */
export const VISITS = {
  guest: [
    { route: '/profile' },
    { route: '/cart' },
    { route: '/orders' },
    { route: '/slash/[id]', getParam: ({ campaign }) => campaign.id, text: PRODUCT_TITLE },
    { route: '/+not-found' },
    { route: '/sign-in' },
    { route: '/verify', open: requestSignInCode, text: '@example.com' },
  ],
  shopper: [
    { route: '/', text: PRODUCT_TITLE },
    { route: '/search' },
    { route: '/deals', text: PRODUCT_TITLE },
    { route: '/cart', text: PRODUCT_TITLE },
    { route: '/profile', text: SHOPPER_NAME },
    { route: '/category/[id]', getParam: () => 'electronics', text: PRODUCT_TITLE },
    { route: '/store/[id]', getParam: ({ seller }) => seller.storeId, text: PRODUCT_TITLE },
    { route: '/product/[id]', getParam: ({ product }) => product.id, text: STORE_NAME },
    { route: '/reviews/[productId]', getParam: ({ product }) => product.id, text: 'Sumbawanga' },
    {
      route: '/quick-order',
      query: 'storeId',
      getParam: ({ seller }) => seller.storeId,
      text: PRODUCT_TITLE,
    },
    { route: '/saved', text: PRODUCT_TITLE },
    { route: '/checkout', text: LARGE_AMOUNT },
    { route: '/payment/[orderId]', getParam: ({ bankOrder }) => bankOrder.id, text: LARGE_AMOUNT },
    { route: '/orders', text: LARGE_AMOUNT },
    {
      route: '/orders/[id]',
      getParam: ({ deliveredOrder }) => deliveredOrder.id,
      text: STORE_NAME,
    },
    {
      route: '/returns/new',
      query: 'parcelId',
      getParam: ({ deliveredParcel }) => deliveredParcel.id,
      text: PRODUCT_TITLE,
    },
    { route: '/returns/[id]', getParam: ({ openReturn }) => openReturn.id, text: PRODUCT_TITLE },
    { route: '/slash', text: PRODUCT_TITLE },
    { route: '/slash/offers', text: PRODUCT_TITLE },
    { route: '/slash/[id]', getParam: ({ campaign }) => campaign.id, text: PRODUCT_TITLE },
    { route: '/earn', text: LARGE_AMOUNT },
    { route: '/chat', text: STORE_NAME },
    { route: '/chat/[id]', getParam: ({ thread }) => thread.id, text: MESSAGE_TEXT },
    { route: '/inbox', text: LARGE_AMOUNT },
    {
      route: '/chat/new',
      query: 'storeId',
      getParam: ({ otherStoreProduct }) => otherStoreProduct.storeId,
      text: 'Meru Mitindo',
    },
    { route: '/addresses', text: 'Uhuru Street' },
    { route: '/interests' },
    { route: '/notification-settings' },
    { route: '/open-store' },
    { route: '/help' },
    { route: '/account' },
  ],
  emailShopper: [{ route: '/welcome' }, { route: '/add-phone' }],
  seller: [
    { route: '/seller', text: LARGE_AMOUNT },
    { route: '/seller/listings', text: PRODUCT_TITLE },
    { route: '/seller/orders', text: 'Ilala' },
    { route: '/seller/money', text: LARGE_AMOUNT },
    { route: '/seller/more', text: STORE_NAME },
    { route: '/seller/listing/[id]', getParam: ({ product }) => product.id },
    {
      route: '/seller/parcel/[id]',
      getParam: ({ confirmedOrder }) => confirmedOrder.parcelIds[0],
      text: PRODUCT_TITLE,
    },
    { route: '/seller/returns', text: LARGE_AMOUNT },
    {
      route: '/seller/return/[id]',
      getParam: ({ openReturn }) => openReturn.id,
      text: PRODUCT_TITLE,
    },
    { route: '/seller/store' },
    { route: '/seller/import' },
    { route: '/seller/export' },
  ],
  operator: [
    { route: '/admin', text: LARGE_AMOUNT },
    { route: '/admin/queues' },
    { route: '/admin/deals', text: PRODUCT_TITLE },
    { route: '/admin/stores', text: 'Neema Vitenge' },
    { route: '/admin/settings' },
    { route: '/admin/queue/transfers', text: LARGE_AMOUNT },
    { route: '/admin/queue/refunds', text: LARGE_AMOUNT },
    { route: '/admin/queue/disputes', text: LARGE_AMOUNT },
    { route: '/admin/queue/payouts', text: LARGE_AMOUNT },
    { route: '/admin/queue/debts', text: 'Meru Mitindo' },
    { route: '/admin/queue/reports', text: PRODUCT_TITLE },
    {
      route: '/admin/return/[id]',
      getParam: ({ disputedReturn }) => disputedReturn.id,
      text: PRODUCT_TITLE,
    },
    { route: '/admin/deal/flash-sale' },
    { route: '/admin/deal/voucher' },
    { route: '/admin/deal/slash-rule', query: 'productId', getParam: ({ product }) => product.id },
    { route: '/admin/store/[id]', getParam: ({ seller }) => seller.storeId, text: STORE_NAME },
    { route: '/admin/categories' },
    { route: '/admin/accounts' },
    { route: '/admin/orders' },
    {
      route: '/admin/order/[id]',
      getParam: ({ deliveredOrder }) => deliveredOrder.id,
      text: STORE_NAME,
    },
    { route: '/admin/ledger' },
    { route: '/admin/activity', text: VOUCHER_CODE },
    ...['delivery', 'bank', 'fee', 'support', 'legal', 'limits'].map((section) => ({
      route: '/admin/setting/[section]',
      getParam: () => section,
    })),
  ],
};

export function getVisitPath({ route, query, getParam }, fixture) {
  const param = getParam?.(fixture);
  return query ? `${route}?${query}=${param}` : route.replace(/\[\w+\]/, param);
}

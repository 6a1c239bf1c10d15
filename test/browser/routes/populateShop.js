import {
  renderBanner,
  renderLogo,
  renderProductPhotos,
} from '../../../dev/demo/catalog/pictures.js';
import { createDemoContext } from '../../../dev/demo/demoContext.js';

export const PRODUCT_TITLE =
  'Twiga Ultra HD smart television with built-in decoder, wall bracket and two-year warranty, 85 inch';
export const STORE_NAME = 'Kariakoo International Electronics Wholesalers';
export const SHOPPER_NAME = 'Mwanahamisi Abdulrahman Mwakalinga';
export const MESSAGE_TEXT =
  'Habari, mnaweza kusafirisha televisheni kumi hadi Sumbawanga wiki hii?';
export const VOUCHER_CODE = 'KARIBUSIKUKUU';

const SETTINGS = {
  regionDeliveryFees: [{ region: 'Kigoma', fee: 120_000 }],
  bankAccount: {
    bankName: 'Ruvu Commercial Bank of Tanzania',
    accountName: 'Fyeka Marketplace Limited',
    accountNumber: '0150000123456',
  },
  supportPhone: '0754 000 900',
  supportEmail: 'support@fyeka.example',
  termsUrl: 'https://fyeka.example/terms',
  privacyUrl: 'https://fyeka.example/privacy',
};

async function createAccounts(shop) {
  const operator = await shop.createOperator();
  await shop.call(operator, 'saveSettings', SETTINGS);
  const seller = await shop.createSeller({ storeName: STORE_NAME, isOfficial: true });
  const shopper = await shop.createEarner({ name: SHOPPER_NAME });
  const friend = await shop.createShopper({ referralCode: shopper.referralCode });
  const application = { name: 'Neema Vitenge', region: 'Kilimanjaro', phone: friend.phone };
  await shop.call(friend, 'applyForStore', application);
  const emailShopper = await shop.createShopper({ contact: 'imani@example.com' });
  return { operator, seller, shopper, friend, emailShopper };
}

async function uploadPhotos(shop, account, purpose, photos) {
  const uploads = photos.map((photo) => shop.call(account, 'uploadMedia', { purpose, ...photo }));
  return (await Promise.all(uploads)).map(({ url }) => url);
}

async function createCatalog(shop, { operator, seller }) {
  const [logo, banner] = await uploadPhotos(shop, seller, 'store', [
    await renderLogo({ logoEmoji: '1f992', color: 'amber' }),
    await renderBanner({ bannerEmojis: ['1f3a7', '1f4fa', '1f4f1'], color: 'blue' }),
  ]);
  const store = { name: STORE_NAME, region: 'Dar es Salaam', phone: seller.phone, logo, banner };
  await shop.call(seller, 'saveStore', store);

  const { categoryId } = await shop.call(operator, 'saveCategory', {
    parentId: 'electronics',
    name: 'Televisions and home cinema',
    nameSw: 'Televisheni na sinema za nyumbani',
  });
  const photos = await renderProductPhotos({ emoji: '1f4fa', color: 'blue', photoCount: 2 });
  const product = await shop.createProduct(seller, {
    title: PRODUCT_TITLE,
    description: 'A bright, sharp screen for a hall or a hotel lounge. We deliver and mount it.',
    categoryId,
    images: await uploadPhotos(shop, seller, 'listing', photos),
    retailPrice: 12_850_000,
    wholesaleTiers: [
      { minQty: 10, unitPrice: 11_950_000 },
      { minQty: 50, unitPrice: 10_750_000 },
    ],
    stock: 2500,
  });
  const lowStockProduct = await shop.createProduct(seller, { stock: 4 });
  return { product, lowStockProduct };
}

/** Orders this large exceed the limits of every payment method but bank transfer. */
async function createPaidOrder(shop, operator, buyer, lines) {
  const order = await shop.placeOrder(buyer, { lines, paymentMethod: 'bank' });
  const transfer = { orderId: order.id, amount: order.total, bankReference: `FT${order.number}` };
  await shop.call(operator, 'confirmBankTransfer', transfer);
  return order;
}

/** Each sale's return window has closed, so it pays the seller and the referring shopper. */
async function createBalances(shop, { operator, seller, shopper, friend, product }) {
  const lines = [{ productId: product.id, qty: 7 }];
  for (const payoutStatus of ['paid', 'requested', null]) {
    await shop.runInPast({ days: 9 }, async () =>
      shop.deliverOrder(await createPaidOrder(shop, operator, friend, lines)),
    );
    await shop.runJob('confirmCommissions');
    await shop.runJob('releaseSellerFunds');
    for (const account of payoutStatus ? [seller, shopper] : []) {
      const payout = await shop.requestPayout(account);
      if (payoutStatus === 'paid') await shop.settlePayout(payout, { operator });
    }
  }
}

/** The platform's fee on a cash sale leaves a second store in debt. */
async function createIndebtedStore(shop, { shopper }) {
  const seller = await shop.createSeller({ storeName: 'Meru Mitindo', region: 'Arusha' });
  const listing = { title: 'Kitenge dress', categoryId: 'fashion', retailPrice: 9000, stock: 500 };
  const product = await shop.createProduct(seller, listing);
  const order = { lines: [{ productId: product.id, qty: 100 }], paymentMethod: 'cod' };
  await shop.runInPast({ days: 9 }, () => shop.createDeliveredOrder(shopper, order));
  return { otherStoreProduct: product };
}

async function createOrders(shop, fixture) {
  const { operator, shopper, product, lowStockProduct, otherStoreProduct } = fixture;
  const lines = [{ productId: product.id, qty: 4 }];
  const twoStoreLines = [...lines, { productId: otherStoreProduct.id, qty: 2 }];
  const deliveredOrder = await shop.runInPast({ days: 2 }, async () =>
    shop.deliverOrder(await createPaidOrder(shop, operator, shopper, twoStoreLines)),
  );
  const cashLines = [{ productId: lowStockProduct.id, qty: 1 }];
  await shop.placeOrder(shopper, { lines: cashLines, paymentMethod: 'cod' });
  return {
    deliveredOrder,
    confirmedOrder: await createPaidOrder(shop, operator, shopper, lines),
    bankOrder: await shop.placeOrder(shopper, { lines, paymentMethod: 'bank' }),
  };
}

async function createReturns(shop, { shopper, seller, deliveredOrder }) {
  const parcels = await shop.getParcels(deliveredOrder);
  const parcel = parcels.find(({ sellerId }) => sellerId === seller.id);
  const text = 'Picha ni nzuri sana, na ilifika Sumbawanga ndani ya siku mbili.';
  const review = { parcelId: parcel.id, lineId: parcel.lines[0].id, stars: 4, text };
  await shop.call(shopper, 'submitReview', review);

  const fields = { qty: 1, note: 'The screen was cracked when we opened the carton.' };
  await shop.createReceivedReturn(parcel.id, fields);
  const rejectedReturn = await shop.rejectReturn(await shop.requestReturn(parcel.id, fields));
  const pictures = await renderProductPhotos({ emoji: '1f4fa', color: 'amber' });
  const photos = await uploadPhotos(shop, shopper, 'return', pictures);
  return {
    deliveredParcel: parcel,
    disputedReturn: await shop.appealReturn(rejectedReturn),
    openReturn: await shop.requestReturn(parcel.id, { ...fields, photos }),
  };
}

async function createDeals(shop, { operator, shopper, friend, product }) {
  const voucher = { code: VOUCHER_CODE, value: 1_500_000, minSpend: 25_000_000 };
  await shop.createVoucher({ operator, ...voucher });
  await shop.createFlashSale(product, { operator, salePrice: 10_500_000, limitPerBuyer: 5 });
  await shop.createSlashRule(product, { operator, floorPrice: 10_000_000 });
  const campaign = await shop.createCampaign(shopper, product);
  await shop.cutCampaign(campaign, [friend]);
  return { campaign };
}

async function createShopperActivity(shop, { shopper, seller, product }) {
  const { id: productId, categoryId } = product;
  await shop.addCartLine(shopper, { productId, qty: 3 });
  const savedItem = { id: productId, categoryId, createdAt: shop.clock.getTime() };
  await shop.db.doc(`profiles/${shopper.id}/savedItems/${productId}`).set(savedItem);
  const report = { kind: 'listing', targetId: productId, reason: 'misleading' };
  await shop.call(shopper, 'submitReport', report);

  const thread = await shop.openThread(shopper, seller.storeId);
  await shop.sendMessage(shopper, thread, { text: 'Habari za leo?', productId });
  await shop.sendMessage(seller, thread, { text: 'Nzuri, karibu sana.' });
  await shop.sendMessage(shopper, thread, { text: MESSAGE_TEXT });
  return { thread };
}

const STEPS = [
  createAccounts,
  createCatalog,
  createIndebtedStore,
  createBalances,
  createOrders,
  createReturns,
  createDeals,
  createShopperActivity,
];

/** Gives every screen content with long names and eight-digit amounts, and returns the documents. */
export async function populateShop(emptyShop) {
  const shop = createDemoContext(emptyShop);
  const fixture = {};
  for (const runStep of STEPS) Object.assign(fixture, await runStep(shop, fixture));
  await shop.runJob('writeDailySummaries');
  await shop.runJob('auditBooks');
  return fixture;
}

import { indexById } from '@fyeka/domain/collections';
import { getDocuments, listDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { omitInternalFields } from '../checkout/cartCatalog.js';
import { getFlashPurchasePath } from '../stock/orderStock.js';

const REVIEW_COUNT = 3;
// The live sale and the next one, so that a sale can start on screen without another request.
const FLASH_SALE_COUNT = 2;

async function listLatestReviews(db, product) {
  if (product.ratingCount === 0) return [];
  const query = db
    .collection('reviews')
    .where('productId', '==', product.id)
    .orderBy('createdAt', 'desc')
    .select('firstName', 'stars', 'text', 'createdAt')
    .limit(REVIEW_COUNT);
  return listDocuments(query);
}

async function loadFlashSales({ db, caller, now }, product) {
  const saleIds = product.flashWindows
    .filter(({ endAt }) => endAt > now)
    .sort((first, second) => first.startAt - second.startAt)
    .slice(0, FLASH_SALE_COUNT)
    .map(({ id }) => id);
  const salePaths = saleIds.map((id) => `flashSales/${id}`);
  const purchasePaths = caller ? saleIds.map((id) => getFlashPurchasePath(id, caller.id)) : [];
  const [sales, purchases] = await Promise.all([
    getDocuments(db, salePaths),
    getDocuments(db, purchasePaths),
  ]);
  return {
    flashSales: indexById(sales),
    flashPurchasedQty: Object.fromEntries(
      saleIds.map((id, index) => [id, purchases[index]?.qty ?? 0]),
    ),
  };
}

/** Returns everything that the product screen shows. A product not for sale is `notFound`. */
export async function getProductPage(context, { productId }) {
  const { db } = context;
  const [product] = await getDocuments(db, [`products/${productId}`]);
  if (!product?.active) throw createRefusal('notFound');

  const [[store, slashRule], sales, reviews] = await Promise.all([
    getDocuments(db, [`stores/${product.storeId}`, `slashRules/${productId}`]),
    loadFlashSales(context, product),
    listLatestReviews(db, product),
  ]);
  if (store.status !== 'active') throw createRefusal('notFound');
  return {
    product: omitInternalFields(product),
    store: omitInternalFields(store),
    ...sales,
    slashRule: slashRule?.active ? slashRule : null,
    reviews,
  };
}

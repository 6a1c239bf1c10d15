import { isDefaultCategory } from '@fyeka/domain/categories';
import { findListingProblems } from '@fyeka/domain/listing';
import { deriveId, generateId } from '../../core/ids.js';
import { checkMediaUrls } from '../../core/mediaUrls.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { markCoverPhoto, replacePhotos } from '../media/photoReferences.js';
import { getMatchKeys, getProductDefaults } from './productRecord.js';
import { runListingTransaction } from './runListingTransaction.js';
import { findSaleConflict } from './saleConflict.js';
import { getSkuLockPath, lockStoreSkus } from './skuLock.js';
import { applyVariantEdit } from './variantStock.js';

async function checkCategory(transaction, categoryId) {
  if (isDefaultCategory(categoryId) || (await transaction.get(`categories/${categoryId}`))) return;
  throw createRefusal('categoryUnknown', { field: 'categoryId' });
}

async function savePhotos(transaction, previousUrls, urls) {
  await replacePhotos(transaction, { previousUrls, urls, field: 'images' });
  const [coverUrl] = urls;
  if (coverUrl && coverUrl !== previousUrls[0]) await markCoverPhoto(transaction, coverUrl);
}

async function checkSkuIsUnique(transaction, { storeId, skuKey }) {
  await lockStoreSkus(transaction, storeId);
  const query = transaction.context.db
    .collection('products')
    .where('storeId', '==', storeId)
    .where('skuKey', '==', skuKey)
    .where('deleted', '==', false);
  const [otherProduct] = await transaction.list(query.limit(1));
  if (otherProduct) throw createRefusal('skuTaken', { field: 'sku', title: otherProduct.title });
}

async function writeListing(transaction, baseProduct, { variants, ...fields }) {
  const listing = { ...baseProduct, ...fields, variants: variants ?? baseProduct.variants };
  throwIfProblem(findListingProblems(listing)[0]);
  const product = {
    ...listing,
    ...applyVariantEdit(baseProduct, listing.variants),
    ...getMatchKeys(listing),
  };
  throwIfProblem(await findSaleConflict(transaction, product));
  if (product.skuKey && product.skuKey !== baseProduct.skuKey) {
    await checkSkuIsUnique(transaction, product);
  }
  await checkCategory(transaction, product.categoryId);
  await savePhotos(transaction, baseProduct.images, product.images);
  transaction.set(`products/${product.id}`, product);
}

async function createListing(context, { requestId, stock, fields }) {
  const { storeId } = context.caller;
  // The content is part of the id, so a retry that was edited first is not dropped as a repeat.
  const productId = requestId ? deriveId(storeId, requestId, stock, fields) : generateId();
  const path = `products/${productId}`;

  async function writeNewListing(transaction) {
    const isRepeatedRequest = requestId && (await transaction.get(path));
    if (isRepeatedRequest) return;
    const baseProduct = {
      ...getProductDefaults(storeId, context.now),
      id: productId,
      stock: fields.variants?.length ? 0 : stock,
    };
    await writeListing(transaction, baseProduct, fields);
  }

  const queueKeys = fields.sku ? [path, getSkuLockPath(storeId)] : [path];
  await runTransaction(context, writeNewListing, { queueKeys });
  return { productId };
}

/** Creates a listing or, with `productId`, edits one. `stock` applies only to a new listing. */
export async function saveListing(context, { productId, requestId, stock = 0, ...fields }) {
  checkMediaUrls(context.config, fields.images, 'images');
  if (!productId) return createListing(context, { requestId, stock, fields });

  await runListingTransaction(context, productId, (transaction, product) =>
    writeListing(transaction, product, fields),
  );
  return { productId };
}

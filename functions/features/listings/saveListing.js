import { findListingProblems } from '@fyeka/domain/listing';
import { deriveId, generateId } from '../../core/ids.js';
import { checkMediaUrls } from '../../core/mediaUrls.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { listCategories } from '../categories/listCategories.js';
import { getMatchKeys, getProductDefaults } from './productRecord.js';
import { findSaleConflict } from './saleConflict.js';
import { applyVariantEdit } from './variantStock.js';

async function checkCategory(db, categoryId) {
  const categories = await listCategories(db);
  if (!categories.some(({ id }) => id === categoryId)) {
    throw createRefusal('categoryUnknown', { field: 'categoryId' });
  }
}

async function checkSkuIsUnique(transaction, { storeId, skuKey }) {
  const query = transaction.context.db
    .collection('products')
    .where('storeId', '==', storeId)
    .where('skuKey', '==', skuKey)
    .where('deleted', '==', false);
  const [otherProduct] = await transaction.list(query.limit(1));
  if (otherProduct) throw createRefusal('skuTaken', { field: 'sku', title: otherProduct.title });
}

async function writeListing(transaction, path, baseProduct, { variants, ...fields }) {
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
  transaction.set(path, product);
}

/** Creates a listing or, with `productId`, edits one. `stock` applies only to a new listing. */
export async function saveListing(context, { productId, requestId, stock = 0, ...fields }) {
  const { storeId } = context.caller;
  checkMediaUrls(context.config, fields.images, 'images');
  await checkCategory(context.db, fields.categoryId);
  const id = productId ?? (requestId ? deriveId(storeId, requestId) : generateId());
  const path = `products/${id}`;

  async function createListing(transaction) {
    const isRepeatedRequest = requestId && (await transaction.get(path));
    if (isRepeatedRequest) return;
    const initialStock = fields.variants?.length ? 0 : stock;
    const baseProduct = { ...getProductDefaults(storeId, context.now), stock: initialStock };
    await writeListing(transaction, path, baseProduct, fields);
  }

  async function editListing(transaction) {
    const isEditable = (product) => product.storeId === storeId && !product.deleted;
    await writeListing(transaction, path, await transaction.getRequired(path, isEditable), fields);
  }

  await runTransaction(context, productId ? editListing : createListing, { queueKeys: [path] });
  return { productId: id };
}

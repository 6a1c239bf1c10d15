import { getUniqueValues, indexById } from '@fyeka/domain/collections';
import { findLiveFlashWindow } from '@fyeka/domain/pricing';
import { canAcceptCash } from '@fyeka/domain/store';
import { getDocuments } from '../../core/documents.js';
import { getFlashPurchasePath } from '../stock/orderStock.js';

/** Reads several lists of paths in one round trip, and returns a list of documents for each. */
async function readPathGroups(getAll, pathGroups) {
  const documents = await getAll(pathGroups.flat());
  return pathGroups.map((paths) => documents.splice(0, paths.length));
}

function getPaths(collection, ids) {
  return getUniqueValues(ids).map((id) => `${collection}/${id}`);
}

/**
 * Loads the documents that price `lines` for the caller.
 * @param {(paths: string[]) => Promise<object[]>} getAll Reads in or outside a transaction.
 * @returns {Promise<import('@fyeka/domain/cartLines').CartCatalog>}
 */
export async function loadCartCatalog({ caller, now, settings }, getAll, lines) {
  const productIds = lines.map((line) => line.productId);
  const campaignIds = lines.map((line) => line.slashId);
  const [productDocuments, campaigns] = await readPathGroups(getAll, [
    getPaths('products', productIds),
    getPaths('slashCampaigns', campaignIds),
  ]);
  const products = productDocuments.filter(Boolean);
  const storeIds = products.map((product) => product.storeId);
  const saleIds = getUniqueValues(products.map((product) => findLiveFlashWindow(product, now)?.id));

  const [stores, balances, flashSales, flashPurchases] = await readPathGroups(getAll, [
    getPaths('stores', storeIds),
    getPaths('storeBalances', storeIds),
    getPaths('flashSales', saleIds),
    caller ? saleIds.map((saleId) => getFlashPurchasePath(saleId, caller.id)) : [],
  ]);

  return {
    products: indexById(products),
    stores: indexById(
      stores.map((store, index) => ({
        ...store,
        acceptsCash: canAcceptCash(balances[index], settings),
      })),
    ),
    flashSales: indexById(flashSales),
    flashPurchasedQty: Object.fromEntries(
      saleIds.map((saleId, index) => [saleId, flashPurchases[index]?.qty ?? 0]),
    ),
    campaigns: indexById(campaigns.filter((campaign) => campaign?.profileId === caller?.id)),
  };
}

/** Returns a product or store without its index keys and moderation details. */
export function omitInternalFields({
  titleKey,
  skuKey,
  searchKeys,
  changedAt,
  hiddenBy,
  moderation,
  ...document
}) {
  return document;
}

/** A hidden listing is private to its seller, so a cart gets only what names its line. */
function redactHiddenProduct({ id, storeId, title, categoryId, unit }) {
  return {
    id,
    storeId,
    title,
    categoryId,
    unit,
    active: false,
    images: [],
    variants: [],
    wholesaleTiers: [],
    flashWindows: [],
    stock: 0,
    reserved: 0,
  };
}

// The cart shows no description and one photo, and data is costly.
function trimProduct({ description, ratingCounts, ...product }) {
  if (!product.active) return redactHiddenProduct(product);
  return { ...omitInternalFields(product), images: product.images.slice(0, 1) };
}

export async function getCartCatalog(context, { lines }) {
  const catalog = await loadCartCatalog(context, (paths) => getDocuments(context.db, paths), lines);
  return {
    ...catalog,
    products: indexById(Object.values(catalog.products).map(trimProduct)),
    stores: indexById(Object.values(catalog.stores).map(omitInternalFields)),
  };
}

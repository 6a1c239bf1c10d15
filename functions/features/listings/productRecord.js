import { getQueryKey } from '@fyeka/domain/listing';
import { getSearchKeys } from './searchKeys.js';

/** Returns the initial values of every product field that a new listing may leave out. */
export function getProductDefaults(storeId, now) {
  return {
    storeId,
    description: '',
    images: [],
    wholesaleTiers: [],
    wholesaleOnly: false,
    unit: 'piece',
    sku: null,
    stock: 0,
    reserved: 0,
    variants: [],
    soldCount: 0,
    ratingAvg: 0,
    ratingCount: 0,
    ratingCounts: [0, 0, 0, 0, 0],
    flashWindows: [],
    active: true,
    hiddenBy: null,
    moderation: null,
    deleted: false,
    createdAt: now,
  };
}

/** Returns the keys by which an import or the seller's search matches `listing`. */
export function getMatchKeys({ title, sku }) {
  return {
    titleKey: getQueryKey(title),
    skuKey: sku ? getQueryKey(sku) : null,
    searchKeys: getSearchKeys({ title, sku }),
  };
}

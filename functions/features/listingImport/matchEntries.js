import { groupBy } from '@fyeka/domain/collections';
import { getQueryKey } from '@fyeka/domain/listing';

/** Returns the keys of an ImportEntry, named as on a product. A missing one is undefined. */
export function getEntryKeys({ values: { productId, sku, title } }) {
  return {
    id: productId && getQueryKey(productId),
    skuKey: sku && getQueryKey(sku),
    titleKey: title && getQueryKey(title),
  };
}

/** Returns a function that lists the `records` whose `id`, `skuKey` or `titleKey` has a value. */
export function createKeyLookup(records) {
  const groups = {
    id: groupBy(records, ({ id }) => id),
    skuKey: groupBy(records, ({ skuKey }) => skuKey),
    titleKey: groupBy(records, ({ titleKey }) => titleKey),
  };
  return (field, value) => (value ? (groups[field].get(value) ?? []) : []);
}

function matchByTitle({ skuKey, titleKey }, { findListings, findEntries }) {
  const sameTitleEntries = findEntries('titleKey', titleKey);
  // A listing that another row names by its id or SKU belongs to that row.
  const candidates = findListings('titleKey', titleKey).filter(
    (listing) =>
      findEntries('id', listing.id).length === 0 &&
      findEntries('skuKey', listing.skuKey).length === 0,
  );
  const candidatesWithoutSku = candidates.filter((listing) => !listing.skuKey);

  // A new SKU goes to the listing of the same title that has none, if only one row can mean it.
  if (skuKey && sameTitleEntries.length > 1) return {};
  const matches = skuKey || candidatesWithoutSku.length > 0 ? candidatesWithoutSku : candidates;
  const entriesWithoutSku = sameTitleEntries.filter((entry) => !entry.skuKey);
  if (matches.length > 1 || entriesWithoutSku.length > 1) {
    return { problem: { reason: 'importTitleAmbiguous', field: 'title' } };
  }
  return { listing: matches[0] };
}

/**
 * Finds the `listing` that `entry` refers to, by id, then SKU, then title. Gives a `problem` if
 * that is ambiguous, and neither for a new listing. No two entries get the same listing.
 * @param {{ findListings: Function, findEntries: Function }} lookups Of the store and of the file.
 */
export function matchEntry(entry, lookups) {
  const keys = getEntryKeys(entry);
  const [listingWithId] = lookups.findListings('id', keys.id);
  const [listingWithSku] = lookups.findListings('skuKey', keys.skuKey);

  if (listingWithSku && listingWithSku !== listingWithId) {
    const isSkuTaken = listingWithId || lookups.findEntries('id', listingWithSku.id).length > 0;
    if (isSkuTaken)
      return { problem: { reason: 'skuTaken', field: 'sku', title: listingWithSku.title } };
  }
  const listing = listingWithId ?? listingWithSku;
  return listing ? { listing } : matchByTitle(keys, lookups);
}

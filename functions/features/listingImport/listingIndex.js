import { getUniqueValues } from '@fyeka/domain/collections';
import { Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { readSnapshot } from '../../core/documents.js';
import { getProductDefaults } from '../listings/productRecord.js';
import { createKeyLookup, getEntryKeys } from './matchEntries.js';

// Leaves out `searchKeys`, which is most of a product's values and which no plan depends on.
const INDEX_FIELDS = [
  ...Object.keys(getProductDefaults()),
  ...['title', 'categoryId', 'retailPrice', 'titleKey', 'skuKey'],
];
const MAX_DISJUNCTIONS = 30;
// Firestore's limit on an indexed value. No valid listing has a longer key.
const MAX_KEY_BYTES = 1500;
const QUERY_CONCURRENCY = 8;
// Up to this ratio, one query for the whole store is cheaper than queries by key.
const MAX_SCANNED_LISTINGS_PER_ENTRY = 2;

/**
 * Every listing that a file can refer to, as of `readTime`.
 * @typedef {{ listings: Map<string, object>, findListings: Function, readTime: Timestamp }} ListingIndex
 */

function createListingIndex(listings, readTime) {
  const findListings = createKeyLookup([...listings.values()].filter(({ deleted }) => !deleted));
  return { listings, findListings, readTime };
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function getStoreQuery({ db, caller }) {
  return db.collection('products').where('storeId', '==', caller.storeId);
}

function buildKeyQueries(query, entries) {
  const entryKeys = entries.map(getEntryKeys);
  return ['id', 'skuKey', 'titleKey'].flatMap((field) => {
    const values = getUniqueValues(entryKeys.map((keys) => keys[field])).filter(
      (key) => Buffer.byteLength(key) <= MAX_KEY_BYTES,
    );
    return splitIntoBatches(values, MAX_DISJUNCTIONS).map((batch) =>
      query.where(field, 'in', batch),
    );
  });
}

/** Loads the ListingIndex for `entries`. Its reads are bounded by the size of the file, not of the store. */
export async function loadListingIndex(context, entries) {
  const query = getStoreQuery(context).where('deleted', '==', false);
  const maxScanCount = entries.length * MAX_SCANNED_LISTINGS_PER_ENTRY;
  const countSnapshot = await query
    .limit(maxScanCount + 1)
    .count()
    .get();
  const queries =
    countSnapshot.data().count <= maxScanCount ? [query] : buildKeyQueries(query, entries);

  const snapshots = await pMap(queries, (keyQuery) => keyQuery.select(...INDEX_FIELDS).get(), {
    concurrency: QUERY_CONCURRENCY,
  });
  const listings = snapshots.flatMap(({ docs }) => docs.map(readSnapshot));
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  return createListingIndex(listingsById, countSnapshot.readTime);
}

/** Returns `index` with the listings written since it was read. `soldCount` keeps its first value. */
export async function refreshListingIndex(context, index) {
  // A change stamp has millisecond precision.
  const changedSince = Timestamp.fromMillis(index.readTime.toMillis());
  const { docs, readTime } = await getStoreQuery(context)
    .where('changedAt', '>=', changedSince)
    .select(...INDEX_FIELDS)
    .get();

  const listings = new Map(index.listings);
  for (const listing of docs.map(readSnapshot)) {
    const { soldCount } = listings.get(listing.id) ?? listing;
    listings.set(listing.id, { ...listing, soldCount });
  }
  return createListingIndex(listings, readTime);
}

import { SECOND_MS } from '@fyeka/domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { readSnapshot } from '../../core/documents.js';
import { createEntry } from './SearchCatalog.js';

const PAGE_SIZE = 2000;
// A write can become visible slightly later than its `changedAt`, so consecutive passes overlap.
const OVERLAP_MS = 2 * SECOND_MS;

/** Passes each document changed since `syncedAt` to `applyDocument`; returns the new `syncedAt`. */
async function readChanges(collection, syncedAt, applyDocument) {
  const query = collection
    .where('changedAt', '>', Timestamp.fromMillis(syncedAt - OVERLAP_MS))
    .orderBy('changedAt')
    .limit(PAGE_SIZE);

  function applySnapshot(snapshot) {
    try {
      applyDocument(readSnapshot(snapshot));
    } catch (error) {
      // One malformed document must not stop search for the whole shop.
      logger.error(`Failed to index ${snapshot.ref.path}.`, error);
    }
  }

  let page = await query.get();
  const readTime = page.readTime.toMillis();
  page.docs.forEach(applySnapshot);
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).get();
    page.docs.forEach(applySnapshot);
  }
  return readTime;
}

/** Applies the product and store changes since `catalog.syncedAt`, and counts them. */
export async function applyChanges(db, catalog) {
  let changeCount = 0;

  function applyProduct(product) {
    changeCount += 1;
    if (product.active) catalog.setEntry(createEntry(product));
    else catalog.removeEntry(product.id);
  }

  function applyStore(store) {
    changeCount += 1;
    catalog.setStore(store);
  }

  const readTimes = await Promise.all([
    readChanges(db.collection('products'), catalog.syncedAt, applyProduct),
    readChanges(db.collection('stores'), catalog.syncedAt, applyStore),
  ]);
  catalog.syncedAt = Math.min(...readTimes);
  return changeCount;
}

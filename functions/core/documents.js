import { getUniqueValues, indexById } from '@fyeka/domain/collections';
import { AggregateField } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { createBatchedReader } from './batchedReader.js';
import { createRefusal } from './refusal.js';

const JOB_PAGE_SIZE = 100;

const batchedReadersByDatabase = new WeakMap();

function getBatchedReader(db) {
  if (!batchedReadersByDatabase.has(db)) {
    const getAll = (references) => db.getAll(...references);
    batchedReadersByDatabase.set(db, createBatchedReader(getAll));
  }
  return batchedReadersByDatabase.get(db);
}

/** Returns the data of `snapshot` with its id, or null if the document does not exist. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Reads `paths` in one round trip, shared with concurrent calls. A missing document is null. */
export async function getDocuments(db, paths) {
  const readSnapshots = getBatchedReader(db);
  const snapshots = await readSnapshots(paths.map((path) => db.doc(path)));
  return snapshots.map(readSnapshot);
}

export async function getDocument(db, path) {
  return readSnapshot(await db.doc(path).get());
}

/** Reads `path`, refusing with `notFound` if it is missing or `isAccessible` rejects it. */
export async function getRequiredDocument(db, path, isAccessible = () => true) {
  const document = await getDocument(db, path);
  if (!document || !isAccessible(document)) throw createRefusal('notFound');
  return document;
}

/** Returns an object from id to document, without the missing ones. `ids` may repeat or be null. */
export async function getDocumentsById(db, collection, ids) {
  const paths = getUniqueValues(ids).map((id) => `${collection}/${id}`);
  return indexById(await getDocuments(db, paths));
}

export async function listDocuments(query) {
  return (await query.get()).docs.map(readSnapshot);
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

// One field per query: an aggregation over several skips the documents that lack any of them.
export async function sumField(query, field) {
  const snapshot = await query.aggregate({ sum: AggregateField.sum(field) }).get();
  return snapshot.data().sum;
}

/**
 * Calls `processDocument(document, path)` for every result of `query`, a page at a time. A failure
 * is logged and skipped, so one bad document cannot stop a job. The document may be stale by the
 * time it is processed: read it again inside the transaction.
 */
export async function processDocuments(query, processDocument, { concurrency = 1 } = {}) {
  const counts = { processedCount: 0, failedCount: 0 };
  async function processSnapshot(snapshot) {
    try {
      await processDocument(readSnapshot(snapshot), snapshot.ref.path);
      counts.processedCount += 1;
    } catch (error) {
      counts.failedCount += 1;
      logger.error(`Failed to process ${snapshot.ref.path}.`, error);
    }
  }

  let pageQuery = query.limit(JOB_PAGE_SIZE);
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    await pMap(docs, processSnapshot, { concurrency });
    pageQuery = docs.length === JOB_PAGE_SIZE ? pageQuery.startAfter(docs.at(-1)) : null;
  }
  return counts;
}

import { gunzipSync, gzipSync } from 'node:zlib';
import { HOUR_MS } from '@fyeka/domain/time';
import { getDocument, getDocuments, processDocuments } from '../../core/documents.js';
import { generateId } from '../../core/ids.js';
import { SearchCatalog } from './SearchCatalog.js';

const SNAPSHOT_FORMAT = 1;
const MANIFEST_PATH = `searchSnapshots/format-${SNAPSHOT_FORMAT}`;
const CHUNK_COLLECTION = 'searchSnapshotChunks';
// A document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;
// Longer than a job can run, so that the chunks of a concurrent run are never deleted.
const CHUNK_RETENTION_MS = HOUR_MS;

/** Returns the catalogue of the latest snapshot, or an empty one if there is no whole snapshot. */
export async function loadSnapshot(db) {
  const catalog = new SearchCatalog();
  const manifest = await getDocument(db, MANIFEST_PATH);
  if (!manifest) return catalog;
  const chunks = await getDocuments(db, manifest.chunkPaths);
  if (chunks.includes(null)) return catalog;

  const json = gunzipSync(Buffer.concat(chunks.map((chunk) => chunk.bytes))).toString();
  const { entries, stores, syncedAt } = JSON.parse(json);
  for (const entry of entries) catalog.setEntry(entry);
  for (const store of stores) catalog.setStore(store);
  catalog.syncedAt = syncedAt;
  return catalog;
}

/** Writes new chunks and then points the manifest at them, so a reader never sees a mixture. */
export async function saveSnapshot({ db, now }, { entries, stores, syncedAt }) {
  const bytes = gzipSync(
    JSON.stringify({ entries: [...entries.values()], stores: [...stores.values()], syncedAt }),
  );
  const chunkPaths = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const reference = db.collection(CHUNK_COLLECTION).doc(generateId());
    const chunkBytes = bytes.subarray(offset, offset + CHUNK_BYTES);
    await reference.set({ id: reference.id, bytes: chunkBytes, createdAt: now });
    chunkPaths.push(reference.path);
  }
  const manifest = db.doc(MANIFEST_PATH);
  await manifest.set({ id: manifest.id, chunkPaths, createdAt: now });
}

/** Call it only after `saveSnapshot`, when the manifest points at recent chunks. */
export function deleteExpiredChunks({ db, now }) {
  const chunks = db.collection(CHUNK_COLLECTION);
  const query = chunks.where('createdAt', '<', now - CHUNK_RETENTION_MS).select('createdAt');
  return processDocuments(query, ({ id }) => chunks.doc(id).delete());
}

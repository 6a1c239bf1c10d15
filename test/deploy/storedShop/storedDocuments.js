import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';

/** Raise it when a stored shape changes after a release, so that the older export is kept. */
export const DATA_FORMAT_VERSION = 1;

export function getExportPath(formatVersion) {
  return path.join(import.meta.dirname, `format-${formatVersion}.jsonl`);
}

export function getCollectionName(documentPath) {
  return documentPath.split('/').at(-2);
}

/** Returns `{ path, data }` for every document under `parent`, a database or a document. */
export async function readAllDocuments(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (snapshot.exists) documents.push({ path: reference.path, data: snapshot.data() });
      documents.push(...(await readAllDocuments(reference)));
    }
  }
  return documents;
}

export function writeDocuments(db, documents) {
  const batch = db.batch();
  for (const document of documents) batch.create(db.doc(document.path), document.data);
  return batch.commit();
}

function encodeValue(_key, value) {
  if (value instanceof Timestamp) return { $timestamp: value.toMillis() };
  // JSON.stringify has already called the buffer's toJSON.
  if (value?.type === 'Buffer') return { $bytes: Buffer.from(value.data).toString('base64') };
  return value;
}

function decodeValue(_key, value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  if (value?.$bytes) return Buffer.from(value.$bytes, 'base64');
  return value;
}

/** Returns JSON Lines: `header`, then one line for each document. */
export function serializeExport({ documents, ...header }) {
  return [header, ...documents].map((line) => `${JSON.stringify(line, encodeValue)}\n`).join('');
}

export function parseExport(text) {
  const lines = text.trim().split('\n');
  const [header, ...documents] = lines.map((line) => JSON.parse(line, decodeValue));
  return { ...header, documents };
}

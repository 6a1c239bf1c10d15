// Imported only by firestore.js, which documents these functions and loads them on first use.
import { onlineManager } from '@tanstack/react-query';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getFirebase } from './firebase';
import { getRuntime } from './runtime';

const DEFAULT_PAGE_SIZE = 20;

const { emulators } = getRuntime();
const database = initializeFirestore(getFirebase().app, { ignoreUndefinedProperties: true });
if (emulators) connectFirestoreEmulator(database, emulators.firestoreHost, emulators.firestorePort);

// On a phone the SDK gets no connectivity events, and would back off for up to a minute.
if (!onlineManager.isOnline()) disableNetwork(database);
onlineManager.subscribe((isOnline) =>
  isOnline ? enableNetwork(database) : disableNetwork(database),
);

/** `id` can come from a link, so a slash in it is escaped instead of being read as a path. */
function getReference(path, id) {
  return doc(database, path, id.replaceAll('/', '%2F'));
}

function readSnapshot(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

function buildOrderedQuery({ collection: path, where: filters = [], orderBy: orderings = [] }) {
  // The id breaks ties in the last ordering's direction, which needs no additional index.
  const idDirection = orderings.at(-1)?.[1] ?? 'asc';
  return query(
    collection(database, path),
    ...filters.map((filter) => where(...filter)),
    ...orderings.map((ordering) => orderBy(...ordering)),
    orderBy(documentId(), idDirection),
  );
}

/** Skips snapshots from the SDK's cache, which report unloaded documents as missing. */
function watchServerSnapshots(target, onServerSnapshot, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
  };
  return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
}

export async function getDocument(path, id) {
  return readSnapshot(await getDocFromServer(getReference(path, id)));
}

export async function listDocuments(listQuery, cursor) {
  const { limit: pageSize = DEFAULT_PAGE_SIZE, orderBy: orderings = [] } = listQuery;
  const firstPage = query(buildOrderedQuery(listQuery), limit(pageSize));
  const page = cursor ? query(firstPage, startAfter(...cursor)) : firstPage;
  const { docs } = await getDocsFromServer(page);
  const items = docs.map(readSnapshot);
  if (docs.length < pageSize) return { items, cursor: null };

  const last = docs.at(-1);
  return { items, cursor: [...orderings.map(([field]) => last.get(field)), last.id] };
}

export async function countDocuments({ collection: path, where: filters = [], limit: maxCount }) {
  const matches = query(collection(database, path), ...filters.map((filter) => where(...filter)));
  const snapshot = await getCountFromServer(maxCount ? query(matches, limit(maxCount)) : matches);
  return snapshot.data().count;
}

export function watchDocument(path, id, onData, onError) {
  const handleSnapshot = (snapshot) => onData(readSnapshot(snapshot));
  return watchServerSnapshots(getReference(path, id), handleSnapshot, onError);
}

export function watchDocuments(listQuery, onData, onError) {
  const page = query(buildOrderedQuery(listQuery), limit(listQuery.limit ?? DEFAULT_PAGE_SIZE));
  return watchServerSnapshots(page, ({ docs }) => onData(docs.map(readSnapshot)), onError);
}

export function setDocument(path, id, data) {
  return setDoc(getReference(path, id), data);
}

export function updateDocument(path, id, changes) {
  return updateDoc(getReference(path, id), changes);
}

export function deleteDocument(path, id) {
  return deleteDoc(getReference(path, id));
}

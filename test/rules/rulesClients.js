import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

const RULES = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
const PAGE_SIZE = 20;

/** Returns a Firestore client per account of `fixture`. Its token keeps the roles that it has now. */
export async function createRulesClients({ shop, accounts }) {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: shop.projectId,
    firestore: { rules: RULES },
  });
  const clients = {};
  for (const [actor, account] of Object.entries(accounts)) {
    const context = account
      ? environment.authenticatedContext(account.id, { roles: account.roles })
      : environment.unauthenticatedContext();
    clients[actor] = context.firestore();
  }
  return { clients, closeClients: () => environment.cleanup() };
}

/** Resolves to false if the rules deny `request`. Any other error is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

function getCollectionPath(documentPath) {
  return documentPath.slice(0, documentPath.lastIndexOf('/'));
}

export function listDocuments(client, collectionPath, ...constraints) {
  return getDocsFromServer(query(collection(client, collectionPath), ...constraints));
}

function createFilter(field, value) {
  return Array.isArray(value)
    ? where(field, 'array-contains', value[0])
    : where(field, '==', value);
}

/** Each takes a client and `{ path, data, changes, field }`, which describes a stored document. */
export const OPERATIONS = {
  get: (client, { path }) => getDocFromServer(doc(client, path)),
  list: (client, { path }) => listDocuments(client, getCollectionPath(path), limit(PAGE_SIZE)),
  listBy: (client, { path, data, field }) =>
    listDocuments(
      client,
      getCollectionPath(path),
      createFilter(field, data[field]),
      limit(PAGE_SIZE),
    ),
  create(client, { path, data, changes }) {
    const reference = doc(collection(client, getCollectionPath(path)));
    return setDoc(reference, { ...data, id: reference.id, ...changes });
  },
  update: (client, { path, data, changes }) =>
    updateDoc(doc(client, path), changes ?? { id: data.id }),
  delete: (client, { path }) => deleteDoc(doc(client, path)),
};

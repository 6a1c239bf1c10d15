import { recheckConnection } from './connection';
import { ServerError } from './errors';

/**
 * @typedef {object} ListQuery Plain data, so that it can be part of a query key.
 * @property {string} collection A path such as `orders` or `threads/<id>/messages`.
 * @property {[field: string, operator: string, value: unknown][]} [where]
 * @property {[field: string, direction: 'asc' | 'desc'][]} [orderBy]
 * @property {number} [limit] The page size, 20 by default.
 */

const REASONS_BY_CODE = {
  'not-found': 'notFound',
  'permission-denied': 'forbidden',
  unauthenticated: 'signInRequired',
  unavailable: 'offline',
};

function toServerError(error, reason = REASONS_BY_CODE[error.code] ?? 'unknown') {
  if (reason === 'offline') recheckConnection();
  if (reason === 'unknown') console.error(error);
  return new ServerError({ reason }, error);
}

/** Runs `operation` on the SDK wrapper, whose dynamic import keeps it out of the first web load. */
async function runOperation(operation) {
  const client = await import('./firestoreClient').catch((error) => {
    throw toServerError(error, 'offline');
  });
  try {
    return await operation(client);
  } catch (error) {
    throw toServerError(error);
  }
}

function startListener(listen, onError) {
  let isStopped = false;
  let unsubscribe;
  runOperation((client) => {
    if (!isStopped) unsubscribe = listen(client, (error) => onError(toServerError(error)));
  }).catch((error) => {
    if (!isStopped) onError(error);
  });
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

/** Resolves to the document, or to null if it does not exist. */
export function getDocument(collection, id) {
  return runOperation((client) => client.getDocument(collection, id));
}

/** Resolves to the page `{ items, cursor }` after `cursor`. The last page's cursor is null. */
export function listDocuments(listQuery, cursor) {
  return runOperation((client) => client.listDocuments(listQuery, cursor));
}

/** Counts the matches of `listQuery`, up to its `limit` if it has one. */
export function countDocuments(listQuery) {
  return runOperation((client) => client.countDocuments(listQuery));
}

/** Calls `onData` with the document, or null, on each change. Returns the unsubscribe function. */
export function watchDocument(collection, id, onData, onError) {
  return startListener(
    (client, onFailure) => client.watchDocument(collection, id, onData, onFailure),
    onError,
  );
}

/** Calls `onData` with the first page's items on each change. Returns the unsubscribe function. */
export function watchDocuments(listQuery, onData, onError) {
  return startListener(
    (client, onFailure) => client.watchDocuments(listQuery, onData, onFailure),
    onError,
  );
}

// A write made offline is queued by the SDK, and its promise stays pending until it is sent.

export function setDocument(collection, id, data) {
  return runOperation((client) => client.setDocument(collection, id, data));
}

export function updateDocument(collection, id, changes) {
  return runOperation((client) => client.updateDocument(collection, id, changes));
}

export function deleteDocument(collection, id) {
  return runOperation((client) => client.deleteDocument(collection, id));
}

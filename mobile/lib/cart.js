import { MAX_ORDER_LINES } from '@fyeka/domain/limits';

import { deleteDocument, setDocument, watchDocuments } from './firestore';

const getLinesPath = (uid) => `carts/${uid}/lines`;

export function watchCartLines(uid, onLines, onError) {
  // Merging a full guest cart into a full saved cart can double the limit.
  const listQuery = {
    collection: getLinesPath(uid),
    orderBy: [['createdAt', 'asc']],
    limit: 2 * MAX_ORDER_LINES,
  };
  return watchDocuments(listQuery, onLines, onError);
}

export const saveCartLine = (uid, line) => setDocument(getLinesPath(uid), line.id, line);

export const deleteCartLine = (uid, lineId) => deleteDocument(getLinesPath(uid), lineId);

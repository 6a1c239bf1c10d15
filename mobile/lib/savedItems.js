import { getServerTime } from './clock';
import { deleteDocument, setDocument } from './firestore';
import { callServer } from './server';

export const getSavedItemsPath = (uid) => `profiles/${uid}/savedItems`;

export const fetchSavedProducts = (cursor) => callServer('listSavedProducts', { cursor });

export function addSavedItem(uid, { id, categoryId }) {
  const createdAt = Math.round(getServerTime());
  return setDocument(getSavedItemsPath(uid), id, { id, categoryId, createdAt });
}

export const removeSavedItem = (uid, id) => deleteDocument(getSavedItemsPath(uid), id);

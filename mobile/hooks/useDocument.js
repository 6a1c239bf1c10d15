import { getDocument } from '../lib/firestore';
import { useServerQuery } from './useServerQuery';

export const getDocumentKey = (collection, id) => [collection, 'document', id];

/** Reads one document; `data` is null if it does not exist. Idle while `id` is missing. */
export function useDocument(collection, id, { enabled = true, ...options } = {}) {
  return useServerQuery(getDocumentKey(collection, id), () => getDocument(collection, id), {
    enabled: Boolean(id && enabled),
    ...options,
  });
}

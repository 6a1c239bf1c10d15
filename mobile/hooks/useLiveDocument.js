import { watchDocument } from '../lib/firestore';
import { getDocumentKey } from './useDocument';
import { useLiveQuery } from './useLiveQuery';

/** Like `useDocument`, and updated on each change while the component is mounted. */
export function useLiveDocument(collection, id, { enabled = true, ...options } = {}) {
  return useLiveQuery(
    getDocumentKey(collection, id),
    (onData, onError) => watchDocument(collection, id, onData, onError),
    { enabled: Boolean(id && enabled), ...options },
  );
}

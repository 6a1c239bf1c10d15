import { listDocuments } from '../lib/firestore';
import { usePagedCall } from './usePagedCall';

/** Pages through a Firestore `listQuery`. Idle while `listQuery` is missing. */
export function usePagedList(listQuery, { enabled = true, ...options } = {}) {
  return usePagedCall(
    [listQuery?.collection, 'pages', listQuery],
    (cursor) => listDocuments(listQuery, cursor),
    { enabled: Boolean(listQuery && enabled), ...options },
  );
}

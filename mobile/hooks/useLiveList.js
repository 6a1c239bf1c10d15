import { watchDocuments } from '../lib/firestore';
import { useLiveQuery } from './useLiveQuery';

/** The first page of `listQuery`, updated on each change. Idle while `listQuery` is missing. */
export function useLiveList(listQuery, { enabled = true, ...options } = {}) {
  return useLiveQuery(
    [listQuery?.collection, 'live', listQuery],
    (onData, onError) => watchDocuments(listQuery, onData, onError),
    { enabled: Boolean(listQuery && enabled), ...options },
  );
}

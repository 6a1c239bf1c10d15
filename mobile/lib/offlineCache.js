import { DAY_MS } from '@fyeka/domain/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';
import { deviceStorage } from './storage';

/** Increase this when the shape of a persisted query's data changes. Older caches are discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 14 * DAY_MS;
// Android cannot read an AsyncStorage value above 2 MB, and the cache is parsed before first paint.
const MAX_CACHE_CHARACTERS = 400_000;

/** Keeps a query's last good data, and only the first page of a paged list. */
function toStoredQuery(query) {
  const { data } = query.state;
  const storedData = data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  const state = { data: storedData, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...state } };
}

/** Orders queries of mounted screens first, then the most recently fetched. */
function compareByPriority(first, second) {
  const isActive = ({ queryHash }) =>
    queryClient.getQueryCache().get(queryHash)?.isActive() ?? false;
  return (
    isActive(second) - isActive(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeCache(cache) {
  const queries = [];
  let characterCount = 0;
  for (const query of cache.clientState.queries.map(toStoredQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CACHE_CHARACTERS) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: deviceStorage,
  key: 'fyeka.queries',
  serialize: serializeCache,
});

const persistOptions = {
  queryClient,
  persister,
  buster: CACHE_VERSION,
  maxAge: MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/**
 * Query options that keep a result across restarts.
 *
 * @param {'public' | 'private' | undefined} persist Only `public` results outlive a sign-out.
 */
export function getPersistOptions(persist) {
  return persist ? { meta: { persist }, gcTime: Infinity } : {};
}

/** Loads the stored queries and saves every later change. */
export async function restoreOfflineCache() {
  const [, restoration] = persistQueryClient(persistOptions);
  try {
    await restoration;
  } catch (error) {
    // The library has deleted the unreadable cache, but saves only after a successful restore.
    console.warn('The offline cache was unreadable and has been discarded.', error);
    await persistQueryClient(persistOptions)[1];
  }
}

/** Erases every result that is not marked `public`, in memory and on disk. */
export async function clearPrivateQueries() {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ predicate: ({ meta }) => meta?.persist !== 'public' })) {
    if (query.getObserversCount() > 0) query.reset();
    else queryCache.remove(query);
  }
  queryClient.getMutationCache().clear();
  await persister.removeClient();
  persistQueryClientSave(persistOptions);
}

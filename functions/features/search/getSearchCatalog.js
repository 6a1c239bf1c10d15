import { MINUTE_MS, SECOND_MS } from '@fyeka/domain/time';
import { getDocuments } from '../../core/documents.js';
import { listCategories } from '../categories/listCategories.js';
import { applyChanges } from './applyChanges.js';
import { loadSnapshot } from './snapshot.js';

const CACHE_KEY = 'searchCatalog';
const CHANGES_MAX_AGE_MS = 3 * SECOND_MS;
const CATEGORIES_MAX_AGE_MS = 30 * MINUTE_MS;

// The absolute difference also covers a clock that was set back.
function isExpired(readAt, now, maxAgeMs) {
  return Math.abs(now - readAt) >= maxAgeMs;
}

async function refreshProducts({ db, now }, state) {
  if (!isExpired(state.changesReadAt, now, CHANGES_MAX_AGE_MS)) return;
  await applyChanges(db, state.catalog);
  state.changesReadAt = now;
}

async function refreshCategoryNames({ db, now }, state) {
  if (!isExpired(state.categoriesReadAt, now, CATEGORIES_MAX_AGE_MS)) return;
  state.catalog.categories = await listCategories(db);
  state.categoriesReadAt = now;
}

async function loadLiveSales({ db, now }, catalog) {
  const paths = catalog.listMissingSaleIds(now).map((saleId) => `flashSales/${saleId}`);
  const sales = await getDocuments(db, paths);
  for (const sale of sales.filter(Boolean)) catalog.setSale(sale);
}

/** Returns this instance's catalogue, at most CHANGES_MAX_AGE_MS behind the database. */
export function getSearchCatalog(context) {
  const { db, queue, instanceCache } = context;
  // Concurrent requests wait for one load or refresh instead of each running its own.
  return queue.runExclusive([CACHE_KEY], async () => {
    let state = instanceCache.get(CACHE_KEY);
    if (!state) {
      state = { catalog: await loadSnapshot(db), changesReadAt: 0, categoriesReadAt: 0 };
      instanceCache.set(CACHE_KEY, state);
    }
    await Promise.all([refreshProducts(context, state), refreshCategoryNames(context, state)]);
    await loadLiveSales(context, state.catalog);
    return state.catalog;
  });
}

const CACHE_KEY = 'fyeka.queries';
const SAVE_INTERVAL_MS = 1000;

/** Loads fresh modules, as a restart does, with `storedCache` on disk. */
async function startApp(storedCache) {
  jest.resetModules();
  const storage = require('@react-native-async-storage/async-storage');
  const offlineCache = require('../../mobile/lib/offlineCache');
  const { queryClient } = require('../../mobile/lib/queryClient');
  if (storedCache) await storage.setItem(CACHE_KEY, storedCache);
  await offlineCache.restoreOfflineCache();

  return {
    storage,
    clearPrivateQueries: offlineCache.clearPrivateQueries,
    getData: (name) => queryClient.getQueryData([name]),
    fetchData: (name, data, persist) =>
      queryClient.fetchQuery({
        queryKey: [name],
        queryFn: () => data,
        ...offlineCache.getPersistOptions(persist),
      }),
    async readStoredCache() {
      await jest.advanceTimersByTimeAsync(3 * SAVE_INTERVAL_MS);
      return storage.getItem(CACHE_KEY);
    },
  };
}

async function restartApp(app) {
  return startApp(await app.readStoredCache());
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

test('only queries marked with persist survive a restart', async () => {
  const app = await startApp();
  await app.fetchData('home', 'feed', 'public');
  await app.fetchData('ledger', 'entries');
  const restarted = await restartApp(app);
  expect(['home', 'ledger'].map(restarted.getData)).toEqual(['feed', undefined]);
});

test('signing out erases restored private queries and keeps public ones', async () => {
  const app = await startApp();
  await app.fetchData('home', 'feed', 'public');
  await app.fetchData('orders', 'my orders', 'private');
  const restarted = await restartApp(app);
  await restarted.clearPrivateQueries();
  expect(['home', 'orders'].map(restarted.getData)).toEqual(['feed', undefined]);
  expect(await restarted.readStoredCache()).not.toContain('my orders');
});

test('a paged list is stored with its first page only', async () => {
  const app = await startApp();
  await app.fetchData('list', { pages: ['first', 'second'], pageParams: [null, 'a'] }, 'public');
  expect((await restartApp(app)).getData('list')).toEqual({ pages: ['first'], pageParams: [null] });
});

test('the oldest query is dropped when the cache exceeds its size limit', async () => {
  const app = await startApp();
  await app.fetchData('older', 'x'.repeat(300_000), 'public');
  jest.advanceTimersByTime(1);
  await app.fetchData('newer', 'x'.repeat(300_000), 'public');
  const restarted = await restartApp(app);
  expect(restarted.getData('older')).toBeUndefined();
  expect(restarted.getData('newer')).toHaveLength(300_000);
});

test('a cache of another version is discarded', async () => {
  const app = await startApp();
  await app.fetchData('home', 'feed', 'public');
  const outdatedCache = { ...JSON.parse(await app.readStoredCache()), buster: '0' };
  expect((await startApp(JSON.stringify(outdatedCache))).getData('home')).toBeUndefined();
});

test('a corrupt cache is replaced by a working one', async () => {
  const app = await startApp('{"timestamp":');
  await app.fetchData('home', 'feed', 'public');
  expect((await restartApp(app)).getData('home')).toBe('feed');
});

test('a full disk does not fail a query', async () => {
  const app = await startApp();
  app.storage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await app.fetchData('home', 'feed', 'public');
  expect(await app.readStoredCache()).toBeNull();
  expect(app.getData('home')).toBe('feed');
});

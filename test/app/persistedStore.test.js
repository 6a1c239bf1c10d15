import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPersistedStore,
  restorePersistedStores,
} from '../../mobile/store/createPersistedStore';

async function createStoreAfterStartup(storedValue) {
  await AsyncStorage.setItem('fyeka.store.sample', storedValue);
  await restorePersistedStores();
  return createPersistedStore('sample', { count: 0 });
}

test('a store created after start-up has its stored state at once', async () => {
  const store = await createStoreAfterStartup('{"state":{"count":3},"version":0}');
  expect(store.getState()).toEqual({ count: 3 });
});

test('corrupt stored state leaves the initial state', async () => {
  const store = await createStoreAfterStartup('{"state":');
  expect(store.getState()).toEqual({ count: 0 });
});

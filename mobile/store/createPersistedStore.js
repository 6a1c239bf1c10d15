import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '../lib/storage';

const KEY_PREFIX = 'fyeka.store.';

const restorations = [];
let preloadedValues = null;

// A store is created when its module is first imported, which can be while its screen renders.
// Reading from preloaded values makes that restore synchronous.
const storeStorage = {
  getItem: (key) =>
    preloadedValues ? (preloadedValues.get(key) ?? null) : deviceStorage.getItem(key),
  setItem(key, value) {
    preloadedValues?.set(key, value);
    return deviceStorage.setItem(key, value);
  },
  removeItem(key) {
    preloadedValues?.delete(key);
    return deviceStorage.removeItem(key);
  },
};

/**
 * Creates a zustand store that survives a restart. Unreadable stored state leaves `initialState`.
 * `persistOptions` are those of zustand's `persist`, such as `version` and `partialize`.
 */
export function createPersistedStore(name, initialState, persistOptions) {
  const store = create(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      storage: createJSONStorage(() => storeStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  restorations.push(store.persist.rehydrate());
  return store;
}

/** After this resolves, every persisted store has its stored state from its first render. */
export async function restorePersistedStores() {
  const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = keys.map(async (key) => [key, await deviceStorage.getItem(key)]);
  preloadedValues = new Map(await Promise.all(entries));
  await Promise.all(restorations);
}

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '../lib/storage';

const restorations = [];

/**
 * Creates a zustand store that survives a restart. Unreadable stored state leaves `initialState`.
 * `persistOptions` are those of zustand's `persist`, such as `version` and `partialize`.
 */
export function createPersistedStore(name, initialState, persistOptions) {
  const store = create(
    persist(() => initialState, {
      name: `fyeka.${name}`,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  restorations.push(store.persist.rehydrate());
  return store;
}

/** Resolves when every store created so far has loaded its stored state. */
export function waitForPersistedStores() {
  return Promise.all(restorations);
}

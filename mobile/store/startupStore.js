// Modules are evaluated on first use, but these must erase their stored state at every sign-out.
import './alertStore';
import './carrierStore';
import './cartStore';
import './chatStore';
import './checkoutStore';
import './draftStore';
import './historyStore';
import './signInStore';

import { create } from 'zustand';

import { watchUid } from '../lib/account';
import { deleteCachedFiles } from '../lib/cachedFiles';
import { startConnectionMonitor } from '../lib/connection';
import { restoreOfflineCache } from '../lib/offlineCache';
import { queryClient } from '../lib/queryClient';
import { prefetchShopConfig } from '../lib/shopConfig';
import { addSignOutListener, applyUid } from './accountStore';
import { restorePersistedStores } from './createPersistedStore';
import { startLanguageTracking } from './languageStore';
import { startReferralCapture } from './referralStore';

const BACKGROUND_WORK_DELAY_MS = 1500;
const MAX_DELAY_COUNT = 4;

/**
 * `isRestored`: stored state is loaded and the first screen can render.
 * `canStartBackgroundWork`: the first screen has had the network and the CPU to itself.
 */
export const useStartupStore = create(() => ({ isRestored: false, canStartBackgroundWork: false }));

addSignOutListener(() => deleteCachedFiles());

/** On a slow connection, the delay repeats while the first screen is still waiting for its data. */
function scheduleBackgroundWork(delayCount = 1) {
  setTimeout(() => {
    const isLoading =
      queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
    if (isLoading && delayCount < MAX_DELAY_COUNT) {
      scheduleBackgroundWork(delayCount + 1);
      return;
    }
    useStartupStore.setState({ canStartBackgroundWork: true });
    prefetchShopConfig();
  }, BACKGROUND_WORK_DELAY_MS);
}

/** `onRestored` runs once stored state is loaded, before the first screen renders. */
export async function runStartup({ onRestored }) {
  startConnectionMonitor();
  await Promise.all([restorePersistedStores(), restoreOfflineCache()]);
  onRestored();
  watchUid(applyUid);
  startLanguageTracking();
  startReferralCapture();
  useStartupStore.setState({ isRestored: true });

  scheduleBackgroundWork();
}

import { create } from 'zustand';

import { watchUid } from '../lib/account';
import { startConnectionMonitor } from '../lib/connection';
import { restoreOfflineCache } from '../lib/offlineCache';
import { prefetchShopConfig } from '../lib/shopConfig';
import { applyUid } from './accountStore';
import { restorePersistedStores } from './createPersistedStore';
import { startLanguageTracking } from './languageStore';
import { startReferralCapture } from './referralStore';

const BACKGROUND_WORK_DELAY_MS = 1500;

/**
 * `isRestored`: stored state is loaded and the first screen can render.
 * `canStartBackgroundWork`: the first screen has had the network and the CPU to itself.
 */
export const useStartupStore = create(() => ({ isRestored: false, canStartBackgroundWork: false }));

export async function runStartup() {
  startConnectionMonitor();
  await Promise.all([restorePersistedStores(), restoreOfflineCache()]);
  watchUid(applyUid);
  startLanguageTracking();
  startReferralCapture();
  useStartupStore.setState({ isRestored: true });

  setTimeout(() => {
    useStartupStore.setState({ canStartBackgroundWork: true });
    prefetchShopConfig();
  }, BACKGROUND_WORK_DELAY_MS);
}

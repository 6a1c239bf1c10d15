import { useEffect } from 'react';

import { useAccountStore } from '../store/accountStore';
import { startCartSync } from '../store/cartSync';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useIsOnline } from './useIsOnline';

export function useCartSync() {
  const isOnline = useIsOnline();
  const canStartBackgroundWork = useCanStartBackgroundWork();
  const uid = useAccountStore((state) => (state.isAuthResolved ? state.uid : null));
  const shouldSync = Boolean(uid) && isOnline && canStartBackgroundWork;
  useEffect(() => (shouldSync ? startCartSync(uid) : undefined), [uid, shouldSync]);
}

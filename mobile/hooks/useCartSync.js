import { useEffect } from 'react';

import { startCartSync } from '../store/cartSync';
import { useResolvedUid } from './useAccount';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useIsOnline } from './useIsOnline';

export function useCartSync() {
  const isOnline = useIsOnline();
  const canStartBackgroundWork = useCanStartBackgroundWork();
  const uid = useResolvedUid();
  const shouldSync = Boolean(uid) && isOnline && canStartBackgroundWork;
  useEffect(() => (shouldSync ? startCartSync(uid) : undefined), [uid, shouldSync]);
}

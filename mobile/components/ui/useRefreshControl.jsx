import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '../../constants/theme';
import { usePendingAction } from './usePendingAction';

/** Returns a RefreshControl that spins until the promise returned by `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const [handleRefresh, isRefreshing] = usePendingAction(onRefresh);
  // An offline refetch is paused, and its promise stays pending until the connection returns.
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[COLORS.brand]}
      tintColor={COLORS.brand}
    />
  );
}

import { RefreshControl } from 'react-native';
import { COLORS } from '../../constants/theme';
import { usePendingAction } from './usePendingAction';

/** Returns a RefreshControl that spins until the promise returned by `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const [handleRefresh, isRefreshing] = usePendingAction(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[COLORS.brand]}
      tintColor={COLORS.brand}
    />
  );
}

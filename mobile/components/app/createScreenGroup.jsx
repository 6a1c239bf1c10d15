import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsOnline } from '../../hooks/useIsOnline';
import ErrorState from '../ui/ErrorState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import OfflineState from '../ui/OfflineState';
import Screen from '../ui/Screen';

function LoadingScreen({ hasFailed, onLoad }) {
  const isOnline = useIsOnline();
  useEffect(() => {
    onLoad();
  }, [onLoad, isOnline]);

  return (
    <Screen header={<Header showBack={hasFailed} />}>
      {!hasFailed && <ListSkeleton />}
      {hasFailed && isOnline && <ErrorState onRetry={onLoad} />}
      {hasFailed && !isOnline && <OfflineState />}
    </Screen>
  );
}

/**
 * Makes route components from the `SCREEN_LOADERS` of `importScreens()`, which on web is a separate
 * download. Each loader evaluates its screen's module on first use. Unlike `React.lazy`, a route
 * retries a failed import on request and after a reconnection.
 */
export function createScreenGroup(importScreens) {
  const useGroupStore = create(() => ({ loaders: null, hasFailed: false }));

  async function loadScreens() {
    useGroupStore.setState({ hasFailed: false });
    try {
      const { SCREEN_LOADERS } = await importScreens();
      useGroupStore.setState({ loaders: SCREEN_LOADERS });
    } catch (error) {
      console.warn('A screen module failed to load.', error);
      useGroupStore.setState({ hasFailed: true });
    }
  }

  function createScreen(screenName) {
    return function LazyScreen(props) {
      const { loaders, hasFailed } = useGroupStore();
      if (!loaders) return <LoadingScreen hasFailed={hasFailed} onLoad={loadScreens} />;
      const LoadedScreen = loaders[screenName]().default;
      return <LoadedScreen {...props} />;
    };
  }

  return { createScreen, loadScreens };
}

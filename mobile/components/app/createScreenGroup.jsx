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
 * Makes route components of the screens that `importScreens()` exports, which on web are a separate
 * download. Unlike `React.lazy`, they retry a failed import on request and after a reconnection.
 */
export function createScreenGroup(importScreens) {
  const useGroupStore = create(() => ({ screens: null, hasFailed: false }));

  async function loadScreens() {
    useGroupStore.setState({ hasFailed: false });
    try {
      useGroupStore.setState({ screens: await importScreens() });
    } catch (error) {
      console.warn('A screen module failed to load.', error);
      useGroupStore.setState({ hasFailed: true });
    }
  }

  function createScreen(screenName) {
    return function LazyScreen(props) {
      const { screens, hasFailed } = useGroupStore();
      if (!screens) return <LoadingScreen hasFailed={hasFailed} onLoad={loadScreens} />;
      const LoadedScreen = screens[screenName];
      return <LoadedScreen {...props} />;
    };
  }

  return { createScreen, loadScreens };
}

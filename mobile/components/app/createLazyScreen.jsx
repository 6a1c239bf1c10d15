import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import ErrorState from '../ui/ErrorState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import OfflineState from '../ui/OfflineState';
import Screen from '../ui/Screen';

/**
 * Returns a route component for the default export of `importScreen()`, which on web is a separate
 * download. Unlike `React.lazy`, it retries a failed import on request and after a reconnection.
 */
export function createLazyScreen(importScreen) {
  let importedModule = null;

  return function LazyScreen(props) {
    const isOnline = useIsOnline();
    const [screenModule, setScreenModule] = useState(importedModule);
    const [attempt, setAttempt] = useState(0);
    const [failedAttempt, setFailedAttempt] = useState(null);

    useEffect(() => {
      if (screenModule) return;
      importScreen().then(
        (result) => {
          importedModule = result;
          setScreenModule(result);
        },
        (error) => {
          console.warn('A screen module failed to load.', error);
          setFailedAttempt(attempt);
        },
      );
    }, [screenModule, attempt, isOnline]);

    if (screenModule) return <screenModule.default {...props} />;

    const hasFailed = failedAttempt === attempt;
    return (
      <Screen header={<Header showBack={hasFailed} />}>
        {!hasFailed && <ListSkeleton />}
        {hasFailed && isOnline && <ErrorState onRetry={() => setAttempt(attempt + 1)} />}
        {hasFailed && !isOnline && <OfflineState />}
      </Screen>
    );
  };
}

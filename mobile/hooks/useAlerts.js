import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { showAlert, subscribeToAlertTaps } from '../lib/alerts';
import { i18n } from '../lib/i18n';
import { markItemRead } from '../lib/inbox';
import { useAccountStore } from '../store/accountStore';
import { syncPushRegistration, useAlertStore } from '../store/alertStore';
import { useAccount } from './useAccount';
import { useAlertPermission } from './useAlertPermission';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useUnreadDocuments } from './useUnread';

// A push passes through a provider, so its link is followed only if it is a route of this app.
const APP_ROUTE_PATTERN = /^\/\w/;

function openAlert({ link, itemId }) {
  const { uid } = useAccountStore.getState();
  if (uid && itemId) markItemRead(uid, itemId);
  router.push(APP_ROUTE_PATTERN.test(link) ? link : '/inbox');
}

function usePushRegistration(isPermitted) {
  const uid = useAccountStore((state) => state.uid);
  const isAuthResolved = useAccountStore((state) => state.isAuthResolved);
  const canStartBackgroundWork = useCanStartBackgroundWork();
  const isOnline = useIsOnline();
  const canSync = isAuthResolved && canStartBackgroundWork && isOnline;

  useEffect(() => {
    if (canSync) syncPushRegistration(isPermitted);
  }, [canSync, uid, isPermitted]);
}

/** Calls `onItem` for each unread inbox item that arrives after the account's first snapshot. */
function useNewInboxItems(onItem) {
  const items = useUnreadDocuments('inbox');
  const history = useRef(null);
  const handleItem = useEffectEvent(onItem);

  useEffect(() => {
    if (!items) {
      history.current = null;
      return;
    }
    history.current ??= { baselineAt: items[0]?.createdAt ?? 0, seenKeys: new Set() };
    const { baselineAt, seenKeys } = history.current;
    for (const item of items) {
      // A thread's item keeps its id when a new message replaces it.
      const key = `${item.id}:${item.createdAt}`;
      if (item.createdAt > baselineAt && !seenKeys.has(key)) handleItem(item);
      seenKeys.add(key);
    }
  }, [items]);
}

function useLocalAlerts(isPermitted) {
  const { profile } = useAccount();
  const pathname = usePathname();
  const isAppActive = useIsAppActive();
  const hasPush = useAlertStore((state) => state.registration !== null);

  useNewInboxItems(({ id, topic, link, text }) => {
    const isOnScreen = isAppActive && [link, '/inbox'].includes(pathname);
    const isDeliveredByPush = !isAppActive && hasPush;
    if (!isPermitted || !profile?.notifications[topic] || isOnScreen || isDeliveredByPush) return;
    showAlert({ itemId: id, link, ...text[i18n.language] }).catch((error) =>
      console.warn(`The alert for inbox item ${id} failed.`, error),
    );
  });
}

/** Registers this phone for push, raises local alerts and opens the subject of a tapped one. */
export function useAlerts() {
  const isPermitted = useAlertPermission().permission === 'granted';
  usePushRegistration(isPermitted);
  useLocalAlerts(isPermitted);
  useEffect(() => subscribeToAlertTaps(openAlert), []);
}

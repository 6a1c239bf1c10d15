import { useEffect } from 'react';

import { signOutUser, watchProfile } from '../lib/account';
import { applyProfile, useAccountStore } from '../store/accountStore';
import { syncLanguage, useLanguageStore } from '../store/languageStore';
import { useResolvedUid } from './useAccount';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useIsOnline } from './useIsOnline';

function logSyncFailure(error) {
  console.warn('Profile sync failed. It restarts with the next connection.', error);
}

function handleProfile(profile) {
  // A missing profile means that the account was deleted, possibly from another device.
  const update = profile ? applyProfile(profile) : signOutUser();
  update.catch(logSyncFailure);
}

/** Keeps the stored profile, and the language in it, in sync with the server. */
export function useProfileSync() {
  const isOnline = useIsOnline();
  const canStartBackgroundWork = useCanStartBackgroundWork();
  const uid = useResolvedUid();
  const hasProfile = useAccountStore((state) => state.profile !== null);
  const profileLanguage = useAccountStore((state) => state.profile?.language);
  const language = useLanguageStore((state) => state.language);

  const shouldWatch = Boolean(uid) && isOnline && (canStartBackgroundWork || !hasProfile);
  useEffect(
    () => (shouldWatch ? watchProfile(uid, handleProfile, logSyncFailure) : undefined),
    [uid, shouldWatch],
  );

  useEffect(() => {
    if (uid && profileLanguage && isOnline)
      syncLanguage(uid, profileLanguage).catch(logSyncFailure);
  }, [uid, profileLanguage, language, isOnline]);
}

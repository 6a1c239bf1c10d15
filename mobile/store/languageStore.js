import { updateProfile } from '../lib/account';
import { i18n } from '../lib/i18n';
import { patchProfile } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/** A null `language` follows the device. `isUnsynced` marks a choice that the profile lacks. */
export const useLanguageStore = createPersistedStore('language', {
  language: null,
  isUnsynced: false,
});

function applyLanguage({ language }) {
  if (language && language !== i18n.language) i18n.changeLanguage(language);
}

/** Makes the translations follow the stored language. */
export function startLanguageTracking() {
  applyLanguage(useLanguageStore.getState());
  useLanguageStore.subscribe(applyLanguage);
}

export function chooseLanguage(language) {
  useLanguageStore.setState({ language, isUnsynced: true });
}

/** Writes an unsynced choice to the profile of `uid`; otherwise adopts `profileLanguage`. */
export async function syncLanguage(uid, profileLanguage) {
  const { language, isUnsynced } = useLanguageStore.getState();
  if (!isUnsynced) {
    useLanguageStore.setState({ language: profileLanguage });
    return;
  }
  await updateProfile(uid, { language });
  if (useLanguageStore.getState().language === language) {
    patchProfile({ language });
    useLanguageStore.setState({ isUnsynced: false });
  }
}

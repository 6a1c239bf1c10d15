import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { reportError } from './errors';

const copyListeners = new Set();

/** Calls `listener(isCopied)` when a link goes to the clipboard instead of a share sheet. */
export function subscribeToLinkCopies(listener) {
  copyListeners.add(listener);
  return () => copyListeners.delete(listener);
}

async function copyLink(url) {
  const isCopied = await setStringAsync(url);
  copyListeners.forEach((listener) => listener(isCopied));
}

/** Opens the share sheet with `text` and `url`. A browser without one copies `url`. */
export async function shareLink(text, url) {
  const hasShareSheet = Platform.OS !== 'web' || Boolean(window.navigator.share);
  try {
    // Android ignores Share's `url` field, so the link is part of `message`.
    if (hasShareSheet) await Share.share({ message: `${text}\n${url}` });
    else await copyLink(url);
  } catch (error) {
    // A browser rejects with AbortError when its sheet is dismissed.
    if (error.name !== 'AbortError') reportError(error);
  }
}

import { openURL } from 'expo-linking';

import { reportError, ServerError } from './errors';

/** Opens `url` in another app, or shows `address` on a device that has no app for it. */
export async function openLink(url, address = url) {
  try {
    await openURL(url);
  } catch (error) {
    reportError(new ServerError({ reason: 'linkNotOpened', address }, error));
  }
}

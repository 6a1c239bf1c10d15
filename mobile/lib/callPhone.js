import { openURL } from 'expo-linking';

import { reportError, ServerError } from './errors';

/** Opens the dialler with `phone`, or shows the number on a device that cannot call. */
export async function callPhone(phone) {
  try {
    await openURL(`tel:${phone}`);
  } catch (error) {
    reportError(new ServerError({ reason: 'callNotStarted', phone }, error));
  }
}

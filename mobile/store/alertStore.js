import { dismissAlerts } from '../lib/alerts';
import { registerDevice, unregisterDevice } from '../lib/inbox';
import { getRuntime } from '../lib/runtime';
import { addSignOutListener, useAccountStore } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/**
 * `registration` is the `{ profileId, token }` that the server may hold for this phone. It outlasts
 * a sign-out until the server has deleted it.
 */
export const useAlertStore = createPersistedStore('alerts', {
  hasRequestedPermission: false,
  registration: null,
});

addSignOutListener(() =>
  dismissAlerts().catch((error) => console.warn('Alerts were not dismissed.', error)),
);

let lastSync = Promise.resolve();

async function updateRegistration(isPermitted) {
  const { uid } = useAccountStore.getState();
  const { registration } = useAlertStore.getState();
  if (registration && registration.profileId !== uid) await removeRegistration(registration);
  if (!uid || !isPermitted) return;

  const token = await getRuntime().services.pushService?.register();
  if (!token || uid !== useAccountStore.getState().uid) return;
  const hasTokenChanged = registration?.profileId === uid && registration.token !== token;
  if (hasTokenChanged) await removeRegistration(registration);
  // Stored first, so that a registration whose response is lost is still removed at sign-out.
  useAlertStore.setState({ registration: { profileId: uid, token } });
  await registerDevice(token);
}

async function removeRegistration(registration) {
  await unregisterDevice(registration);
  useAlertStore.setState({ registration: null });
}

/** Makes the server's push token for this phone match the signed-in account. Calls run in order. */
export function syncPushRegistration(isPermitted) {
  lastSync = lastSync
    .then(() => updateRegistration(isPermitted))
    .catch((error) => console.warn('Push registration failed. It retries on reconnection.', error));
}

import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

/** @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} AlertPermission */

// In the foreground the inbox listener raises a local alert, so a push would be a duplicate.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isLocal = request.trigger?.type !== 'push';
    return {
      shouldShowBanner: isLocal,
      shouldShowList: isLocal,
      shouldPlaySound: isLocal,
      shouldSetBadge: false,
    };
  },
});

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('inbox.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android's `status` can be 'denied' before the first prompt, so `canAskAgain` decides.
function toAlertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** @returns {Promise<AlertPermission>} */
export async function getAlertPermission() {
  // A push needs the channel too, and Android 13 shows no permission prompt until one exists.
  await createChannel();
  return toAlertPermission(await Notifications.getPermissionsAsync());
}

/** @returns {Promise<AlertPermission>} */
export async function requestAlertPermission() {
  return toAlertPermission(await Notifications.requestPermissionsAsync());
}

/** Shows a system notification now, replacing an earlier one with the same `itemId`. */
export async function showAlert({ itemId, title, body, link }) {
  await Notifications.scheduleNotificationAsync({
    identifier: itemId,
    content: { title, body, sound: true, data: { itemId, link } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export const dismissAlerts = () => Notifications.dismissAllNotificationsAsync();

/**
 * Calls `onTap` with the data of each tapped notification, including the one that launched the app.
 * Returns the unsubscribe function.
 */
export function subscribeToAlertTaps(onTap) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    onTap(notification.request.content.data ?? {});
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

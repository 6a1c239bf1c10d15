import { updateProfile } from '../lib/account';
import { reportError } from '../lib/errors';
import { patchProfile, useAccountStore } from '../store/accountStore';
import { useAccount } from './useAccount';

function showTopicSetting(topic, isEnabled) {
  const notifications = useAccountStore.getState().profile?.notifications;
  patchProfile({ notifications: { ...notifications, [topic]: isEnabled } });
}

/** Gives the setting of each topic and `setTopicEnabled(topic, isEnabled)`, which saves at once. */
export function useNotificationSettings() {
  const { uid, profile } = useAccount();

  async function setTopicEnabled(topic, isEnabled) {
    showTopicSetting(topic, isEnabled);
    try {
      await updateProfile(uid, { [`notifications.${topic}`]: isEnabled });
    } catch (error) {
      showTopicSetting(topic, !isEnabled);
      reportError(error);
    }
  }

  return { settings: profile.notifications, setTopicEnabled };
}

import { Platform } from 'react-native';

/** The app's half of the local PushService: it registers without contacting a provider. */
export function createLocalPushService() {
  return { register: async () => `local-${Platform.OS}` };
}

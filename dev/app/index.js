import { startApp } from '@fyeka/mobile/start';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPorts } from '../ports';
import { FIREBASE_CONFIG, getUrls } from '../project';
import { createLocalMediaStore } from './services/localMediaStore';
import { createLocalPushService } from './services/localPushService';

const isWeb = Platform.OS === 'web';

// The emulators run on the host that served the bundle, and the app's port is the base port.
const [host, port] = (isWeb ? window.location.host : Constants.expoConfig.hostUri).split(':');
const basePort = Number(port);
const urls = getUrls(basePort, host);

const hasLocalMedia = !isWeb && Constants.expoConfig.extra.hasLocalMedia;

startApp({
  firebaseConfig: FIREBASE_CONFIG,
  functionsUrl: urls.functions,
  emulators: {
    authUrl: urls.auth,
    firestoreHost: host,
    firestorePort: getPorts(basePort).firestore,
  },
  services: {
    mediaStore: hasLocalMedia ? createLocalMediaStore() : undefined,
    pushService: createLocalPushService(),
  },
});

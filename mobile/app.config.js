const path = require('node:path');

const { version } = require('./package.json');

const ASSETS_DIRECTORY = path.join(path.dirname(require.resolve('./package.json')), 'assets');
const BRAND_COLOR = '#4C3FBF';
const CAMERA_PERMISSION = 'Fyeka uses the camera to photograph items that you sell or return.';
const PHOTOS_PERMISSION = 'Fyeka uses the photos that you choose for listings and returns.';

/** Permissions that libraries add to the Android manifest and that the app never requests. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Environment variables that are embedded in the app. They are public, so none is a secret. */
const SETTING_NAMES = [
  'FYEKA_FIREBASE_API_KEY',
  'FYEKA_FIREBASE_PROJECT_ID',
  'FYEKA_FIREBASE_APP_ID',
  'FYEKA_FUNCTIONS_URL',
  'FYEKA_MEDIA_URL',
  'FYEKA_APP_MEDIA_STORE',
  'FYEKA_APP_PUSH_SERVICE',
];

function createIntentFilter(host) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host }],
  };
}

module.exports = ({ projectRoot }) => {
  const { env } = process;
  const applicationId = env.FYEKA_APPLICATION_ID || 'tz.fyeka.app';
  const buildNumber = env.FYEKA_BUILD_NUMBER || '1';
  const linkDomains = env.FYEKA_LINK_DOMAINS?.split(/[\s,]+/).filter(Boolean) ?? [];

  // Expo resolves asset paths from `projectRoot`, which differs for a project that extends this one.
  const getAssetPath = (fileName) =>
    `./${path.relative(projectRoot, path.join(ASSETS_DIRECTORY, fileName))}`;

  return {
    name: 'Fyeka',
    slug: 'fyeka',
    scheme: 'fyeka',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      associatedDomains: linkDomains.map((domain) => `applinks:${domain}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
      intentFilters: linkDomains.map(createIntentFilter),
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: BRAND_COLOR },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', 'sw'] }],
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_PERMISSION,
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
    ],
    extra: {
      settings: Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name]?.trim() ?? ''])),
    },
  };
};

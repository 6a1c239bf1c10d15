const path = require('node:path');

const { version } = require('./package.json');
const { PERMISSION_TEXTS, UNUSED_PERMISSIONS } = require('./permissions.config');

const ASSETS_DIRECTORY = path.join(path.dirname(require.resolve('./package.json')), 'assets');
const BRAND_COLOR = '#4C3FBF';
const SHARE_PATH_PREFIXES = ['/slash/', '/product/', '/join'];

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

/** Claims only share links, so that a host's other pages, such as the terms, open in a browser. */
function createIntentFilter(host) {
  const pathPrefixes = SHARE_PATH_PREFIXES.flatMap((prefix) => [prefix, `/link${prefix}`]);
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: pathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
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
    primaryColor: BRAND_COLOR,
    icon: getAssetPath('icon.png'),
    locales: { en: { ios: PERMISSION_TEXTS.en }, sw: { ios: PERMISSION_TEXTS.sw } },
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
      googleServicesFile: env.FYEKA_GOOGLE_SERVICES_FILE || undefined,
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
          cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
          cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getAssetPath('notification-icon.png'),
          color: BRAND_COLOR,
          defaultChannel: 'default',
        },
      ],
    ],
    extra: {
      settings: Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name]?.trim() ?? ''])),
    },
  };
};

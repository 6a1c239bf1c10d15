/** The iOS permission prompts, by language and Info.plist key. Android supplies its own. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Fyeka uses the camera to photograph items that you return.',
    NSPhotoLibraryUsageDescription:
      'Fyeka uses the photos that you choose for listings and returns.',
  },
  sw: {
    NSCameraUsageDescription: 'Fyeka hutumia kamera kupiga picha za bidhaa unazorudisha.',
    NSPhotoLibraryUsageDescription:
      'Fyeka hutumia picha unazochagua za bidhaa unazouza au unazorudisha.',
  },
};

/** Added by ShortcutBadger, a dependency of expo-notifications. The app sets no icon badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Permissions that libraries add to the Android manifest and that the app never uses. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];

module.exports = { PERMISSION_TEXTS, UNUSED_PERMISSIONS };

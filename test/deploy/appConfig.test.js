import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { buildShareUrl } from '@fyeka/domain/shareLinks';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { introspectConfig } from '../../dev/lib/expo.js';
import { readProjectFile } from '../support/sourceFiles.js';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const PERMISSION_PATTERN = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;

const config = await introspectConfig(APP_DIRECTORY, {
  FYEKA_APPLICATION_ID: 'test.fyeka.shop',
  FYEKA_BUILD_NUMBER: '7',
  FYEKA_LINK_DOMAINS: 'link.fyeka.test',
});
const { android, ios } = config._internal.modResults;

/** Returns the permissions that Gradle merges in from the manifests of installed packages. */
function listLibraryPermissions() {
  return Object.keys(JSON.parse(readProjectFile('package-lock.json')).packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

function isClaimedByAndroidApp(url) {
  return config.android.intentFilters
    .flatMap(({ data }) => data)
    .some(({ scheme, host, pathPrefix = '' }) =>
      url.startsWith(`${scheme}://${host}${pathPrefix}`),
    );
}

test('both stores get the configured identifier and build number', () => {
  assert.deepEqual([config.android.package, config.android.versionCode], ['test.fyeka.shop', 7]);
  assert.deepEqual([config.ios.bundleIdentifier, config.ios.buildNumber], ['test.fyeka.shop', '7']);
});

test('Android gets only the permissions that the app uses', () => {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  assert.deepEqual([...names].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

test('iOS describes only the camera and photos, in English and Swahili', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  for (const key of keys) {
    assert.equal(ios.infoPlist[key], config.locales.en.ios[key]);
    assert.match(config.locales.sw.ios[key], /^Fyeka hutumia /);
  }
});

test('Android opens every kind of share link in the app', () => {
  for (const kind of ['slash', 'product', 'join']) {
    const url = buildShareUrl({ linkBaseUrl: 'https://link.fyeka.test' }, { kind, id: 'first' });
    assert.ok(isClaimedByAndroidApp(url), `No intent filter matches ${url}.`);
  }
});

test("Android leaves the link domain's other pages to the browser", () => {
  assert.equal(isClaimedByAndroidApp('https://link.fyeka.test/terms'), false);
});

test('iOS is associated with the link domain', () => {
  const domains = ios.entitlements['com.apple.developer.associated-domains'];
  assert.deepEqual(domains, ['applinks:link.fyeka.test']);
});

test("the phone's dark mode leaves system dialogs and bars light", () => {
  const isStyleString = ({ $: { name } }) => name === 'expo_system_ui_user_interface_style';
  assert.equal(android.strings.resources.string.find(isStyleString)?._, 'light');
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Light');
});

test('the store icon is an opaque square of 1024 pixels', async () => {
  const icon = sharp(path.join(APP_DIRECTORY, config.icon));
  const { width, height } = await icon.metadata();
  assert.deepEqual([width, height, (await icon.stats()).isOpaque], [1024, 1024, true]);
});

test('the launcher, splash and notification images exist', () => {
  const pluginOptions = Object.fromEntries(config.plugins.filter(Array.isArray));
  const imagePaths = [
    config.android.adaptiveIcon.foregroundImage,
    pluginOptions['expo-splash-screen'].image,
    pluginOptions['expo-notifications'].icon,
  ];
  const isMissing = (imagePath) => !existsSync(path.join(APP_DIRECTORY, imagePath));
  assert.deepEqual(imagePaths.filter(isMissing), []);
});

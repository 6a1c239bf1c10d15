const PROVIDER_INTERFACES = {
  FYEKA_APP_MEDIA_STORE: { interfaceName: 'MediaStore', methodNames: ['upload', 'remove'] },
  FYEKA_APP_PUSH_SERVICE: { interfaceName: 'PushService', methodNames: ['register'] },
};

function requireSetting(settings, settingName) {
  if (!settings[settingName]) {
    throw new Error(`${settingName} is not set. Set it in the environment and rebuild the app.`);
  }
  return settings[settingName];
}

function parseBaseUrl(settings, settingName) {
  const url = requireSetting(settings, settingName);
  if (!/^https?:\/\/[^/\s]+/.test(url)) {
    throw new Error(`${settingName} must be an http or https URL, but is "${url}".`);
  }
  return url.replace(/\/+$/, '');
}

function loadProvider(settings, settingName, providerContext) {
  const moduleName = settings[settingName];
  if (!moduleName) return undefined;

  const modulePath = `./${moduleName}.js`;
  const description = `${settingName} names mobile/providers/${moduleName}.js`;
  if (!providerContext.keys().includes(modulePath)) {
    throw new Error(`${description}, which does not exist.`);
  }
  const createProvider = providerContext(modulePath).default;
  if (typeof createProvider !== 'function') {
    throw new Error(`${description}, whose default export is not a function.`);
  }

  const provider = createProvider();
  const { interfaceName, methodNames } = PROVIDER_INTERFACES[settingName];
  const missingMethod = methodNames.find((name) => typeof provider?.[name] !== 'function');
  if (missingMethod) {
    throw new Error(`${description}, which lacks the ${interfaceName} method ${missingMethod}().`);
  }
  return provider;
}

/**
 * Builds the argument of `startApp` from the `settings` that app.config.js embeds.
 * `providerContext` is a `require.context` over mobile/providers.
 *
 * @returns {import('./runtime').Runtime}
 */
export function createRuntimeFromSettings(settings, providerContext) {
  return {
    firebaseConfig: {
      apiKey: requireSetting(settings, 'FYEKA_FIREBASE_API_KEY'),
      projectId: requireSetting(settings, 'FYEKA_FIREBASE_PROJECT_ID'),
      appId: requireSetting(settings, 'FYEKA_FIREBASE_APP_ID'),
    },
    functionsUrl: parseBaseUrl(settings, 'FYEKA_FUNCTIONS_URL'),
    mediaUrl: settings.FYEKA_MEDIA_URL ? parseBaseUrl(settings, 'FYEKA_MEDIA_URL') : undefined,
    services: {
      mediaStore: loadProvider(settings, 'FYEKA_APP_MEDIA_STORE', providerContext),
      pushService: loadProvider(settings, 'FYEKA_APP_PUSH_SERVICE', providerContext),
    },
  };
}

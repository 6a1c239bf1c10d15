/** Deployment configuration that an entry point may override. */
export const DEFAULT_CONFIG = {
  // Key of the hashes of sign-in codes and contacts.
  hashSecret: null,
  region: 'africa-south1',
  // Cloud Scheduler is not offered in africa-south1.
  scheduleRegion: 'europe-west1',
  // Per function. A new project's CPU quota can be too low for Cloud Run's default of 100.
  maxInstances: 10,
  // Secret Manager secrets that every function can read.
  secretNames: [],
  // Base URL of the HTTP functions.
  functionsUrl: null,
  // A domain that forwards to the `link` function. Without it, links use that function's own URL.
  linkBaseUrl: null,
  // Origin of the web build.
  webAppUrl: null,
  // The app's store pages, offered on the link page.
  androidAppUrl: null,
  iosAppUrl: null,
  // Identify the app that may open the links of `linkBaseUrl`.
  applicationId: 'tz.fyeka.app',
  androidCertFingerprints: [],
  appleTeamId: null,
  // Accepted prefixes of photo URLs; '/media/' is the built-in store.
  mediaPrefixes: ['/media/'],
  providerTimeoutMs: 10_000,
  // How long a transaction may wait for others on the same documents before it is refused.
  queueTimeoutMs: 8000,
  // Proxies between the client and Google's front end, such as a CDN.
  trustedProxyCount: 0,
};

function splitList(text = '') {
  return text.split(/[\s,]+/).filter(Boolean);
}

export function readInteger(env, name, defaultValue) {
  if (!env[name]) return defaultValue;
  if (!/^\d+$/.test(env[name])) {
    throw new Error(`${name} must be a non-negative integer, but is "${env[name]}".`);
  }
  return Number(env[name]);
}

function readUrl(env, name) {
  if (!env[name]) return null;
  if (!/^https?:\/\/[^/\s]+/.test(env[name])) {
    throw new Error(`${name} must be an http or https URL, but is "${env[name]}".`);
  }
  return env[name].replace(/\/+$/, '');
}

/** Reads the production configuration from the environment variables in `env`. */
export function readConfig(env) {
  const region = env.SERVER_REGION || DEFAULT_CONFIG.region;
  return {
    // A secret that was read from a file ends in a newline; a typed one does not.
    hashSecret: env.HASH_SECRET?.trim(),
    region,
    scheduleRegion: env.SCHEDULE_REGION || DEFAULT_CONFIG.scheduleRegion,
    maxInstances: readInteger(env, 'MAX_INSTANCES', DEFAULT_CONFIG.maxInstances),
    secretNames: [
      'HASH_SECRET',
      ...(env.SMTP_USER ? ['SMTP_PASSWORD'] : []),
      ...splitList(env.PROVIDER_SECRETS),
    ],
    functionsUrl: `https://${region}-${env.GCLOUD_PROJECT}.cloudfunctions.net`,
    linkBaseUrl: readUrl(env, 'LINK_BASE_URL'),
    webAppUrl: readUrl(env, 'WEB_APP_URL'),
    androidAppUrl: readUrl(env, 'ANDROID_APP_URL'),
    iosAppUrl: readUrl(env, 'IOS_APP_URL'),
    applicationId: env.APPLICATION_ID || DEFAULT_CONFIG.applicationId,
    androidCertFingerprints: splitList(env.ANDROID_CERT_FINGERPRINTS),
    appleTeamId: env.APPLE_TEAM_ID || null,
    mediaPrefixes: [...DEFAULT_CONFIG.mediaPrefixes, ...splitList(env.MEDIA_URL_PREFIXES)],
    trustedProxyCount: readInteger(env, 'TRUSTED_PROXY_COUNT', DEFAULT_CONFIG.trustedProxyCount),
  };
}

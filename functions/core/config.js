/** Deployment configuration that an entry point may override. */
export const DEFAULT_CONFIG = {
  // Key of the hashes of sign-in codes and contacts.
  hashSecret: null,
  region: 'africa-south1',
  // Cloud Scheduler is not offered in africa-south1.
  scheduleRegion: 'europe-west1',
  // Secret Manager secrets that every function can read.
  secretNames: [],
  // Origin of shared https links.
  linkBaseUrl: null,
  // Origin of the web build.
  webAppUrl: null,
  // Accepted prefixes of photo URLs; '/media/' is the built-in store.
  mediaPrefixes: ['/media/'],
  providerTimeoutMs: 10_000,
  // Proxies between the client and Google's front end, such as a CDN.
  trustedProxyCount: 0,
};

function splitList(text = '') {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Reads the production configuration from the environment variables in `env`. */
export function readConfig(env) {
  return {
    hashSecret: env.HASH_SECRET,
    region: env.SERVER_REGION || DEFAULT_CONFIG.region,
    scheduleRegion: env.SCHEDULE_REGION || DEFAULT_CONFIG.scheduleRegion,
    secretNames: [
      'HASH_SECRET',
      ...(env.SMTP_USER ? ['SMTP_PASSWORD'] : []),
      ...splitList(env.PROVIDER_SECRETS),
    ],
    linkBaseUrl: env.LINK_BASE_URL || null,
    webAppUrl: env.WEB_APP_URL || null,
    mediaPrefixes: [...DEFAULT_CONFIG.mediaPrefixes, ...splitList(env.MEDIA_URL_PREFIXES)],
    trustedProxyCount: Number(env.TRUSTED_PROXY_COUNT || 0),
  };
}

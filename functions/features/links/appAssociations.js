function describeAndroidApp({ applicationId, androidCertFingerprints }) {
  if (androidCertFingerprints.length === 0) return null;
  const target = {
    namespace: 'android_app',
    package_name: applicationId,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

function describeIosApp({ applicationId, appleTeamId }) {
  if (!appleTeamId) return null;
  const components = ['*/slash/*', '*/product/*', '*/join'].map((pattern) => ({ '/': pattern }));
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] } };
}

/** Returns the JSON file at `path` by which a phone verifies that the app owns this domain, or null. */
export function findAppAssociation(config, path) {
  if (path === '/.well-known/assetlinks.json') return describeAndroidApp(config);
  if (path === '/.well-known/apple-app-site-association') return describeIosApp(config);
  return null;
}

import { getPorts } from './ports.js';

export const PROJECT_ID = 'demo-fyeka';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators accept any API key. */
export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

const FUNCTIONS_REGION = 'africa-south1';

/** Returns the URLs of the app server and the emulators that listen from `basePort` on `host`. */
export function getUrls(basePort, host = LOOPBACK_HOST) {
  const ports = getPorts(basePort);
  const functions = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  return {
    app: `http://${host}:${ports.app}`,
    auth: `http://${host}:${ports.auth}`,
    firestore: `http://${host}:${ports.firestore}`,
    hub: `http://${host}:${ports.hub}`,
    functions,
    desk: `${functions}/devDesk`,
  };
}

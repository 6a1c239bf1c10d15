import { readConfig } from '../functions/core/config.js';
import { createContext } from '../functions/core/context.js';
import { createServer } from '../functions/server.js';

/**
 * Connects an operator command to Firebase: to the emulators if FIRESTORE_EMULATOR_HOST is set,
 * otherwise to GOOGLE_CLOUD_PROJECT with application default credentials.
 */
export function createOperatorContext() {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  if (Boolean(FIRESTORE_EMULATOR_HOST) !== Boolean(FIREBASE_AUTH_EMULATOR_HOST)) {
    exitWithError('Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.');
  }
  if (FIRESTORE_EMULATOR_HOST) {
    // Without this, Google's libraries probe the cloud metadata address for credentials.
    process.env.METADATA_SERVER_DETECTION = 'none';
    process.env.GOOGLE_CLOUD_PROJECT ??= process.env.GCLOUD_PROJECT ?? 'demo-fyeka';
  } else if (!process.env.GOOGLE_CLOUD_PROJECT) {
    exitWithError(
      'Set GOOGLE_CLOUD_PROJECT, or FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.',
    );
  }

  const services = { clock: { getTime: Date.now } };
  return createContext(createServer({ services, config: readConfig(process.env) }));
}

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

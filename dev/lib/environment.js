import { fileURLToPath } from 'node:url';
import { getPorts } from '../ports.js';
import { LOOPBACK_HOST } from '../project.js';

// Without this, Google's libraries probe the cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Differs from the dev shop's base port, so that `npm test` can run beside `npm run dev`. */
export const TEST_BASE_PORT = 8500;

/** An expected failure of a command, which is printed without a stack trace. */
export class CommandError extends Error {}

/** Returns FYEKA_BASE_PORT, or `defaultPort` when the variable is not set. */
export function getBasePort(defaultPort) {
  const value = process.env.FYEKA_BASE_PORT;
  if (!value) return defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65000) {
    throw new CommandError(
      `FYEKA_BASE_PORT must be an integer from 1024 to 65000, not "${value}".`,
    );
  }
  return port;
}

/** Returns the environment variables that point the Firebase SDKs at the set on `basePort`. */
export function getEmulatorVariables(basePort) {
  const ports = getPorts(basePort);
  return {
    FYEKA_BASE_PORT: String(basePort),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  };
}

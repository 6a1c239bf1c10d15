import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const MIN_HASH_SECRET_LENGTH = 32;

/** Whether the Firebase CLI has loaded the server only to list its functions, without secrets. */
export function isDiscovery(env) {
  return env.FUNCTIONS_CONTROL_API === 'true';
}

/**
 * Returns `env` as a deployed function will see it. The Firebase CLI applies the dotenv files only
 * after discovery, but they decide the regions and secrets that discovery reports.
 */
export function readEnvironment(env) {
  if (!isDiscovery(env)) return env;
  const fileVariables = ['.env', `.env.${env.GCLOUD_PROJECT}`]
    .map((fileName) => new URL(`../${fileName}`, import.meta.url))
    .filter((fileUrl) => existsSync(fileUrl))
    // trimStart removes the byte order mark that some editors write.
    .map((fileUrl) => parseEnv(readFileSync(fileUrl, 'utf8').trimStart()));
  return Object.assign({}, ...fileVariables, env);
}

/** Stops the start-up of a deployed function that lacks one of `secretNames`. */
export function assertSecrets(env, secretNames) {
  if (isDiscovery(env)) return;
  const missingName = secretNames.find((name) => !env[name]);
  if (missingName) {
    throw new Error(
      `The secret ${missingName} is not set: run "firebase functions:secrets:set ${missingName}" and deploy again.`,
    );
  }
  if (env.HASH_SECRET.trim().length < MIN_HASH_SECRET_LENGTH) {
    throw new Error(`HASH_SECRET must have at least ${MIN_HASH_SECRET_LENGTH} characters.`);
  }
}

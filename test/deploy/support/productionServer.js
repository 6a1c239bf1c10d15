import path from 'node:path';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../../../dev/lib/environment.js';
import { createProjectId } from '../../support/projectIds.js';

const HOST_PATH = path.join(import.meta.dirname, 'hostFunctions.js');

/** Returns `settings` and the variables that Firebase sets for functions/index.cjs. */
export function getEntryEnvironment(projectId, settings) {
  return {
    FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
    FIREBASE_AUTH_EMULATOR_HOST: process.env.FIREBASE_AUTH_EMULATOR_HOST,
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
    HASH_SECRET: 'test-hash-secret-of-32-characters',
    ...settings,
  };
}

function spawnEntry(t, projectId, settings) {
  const subprocess = execa(process.execPath, [HOST_PATH], {
    ipc: true,
    reject: false,
    extendEnv: false,
    env: getEntryEnvironment(projectId, settings),
  });
  t.after(() => subprocess.kill());
  return subprocess;
}

/** Runs the production entry on an empty emulator project for the duration of the test `t`. */
export async function startProductionServer(t, settings) {
  const projectId = createProjectId();
  const subprocess = spawnEntry(t, projectId, settings);
  const port = await subprocess.getOneMessage().catch(async () => {
    throw new Error((await subprocess).stderr);
  });
  // The modules in test/deploy/providers report each call that they receive.
  const providerCalls = [];
  subprocess.on('message', (message) => providerCalls.push(message));

  function grantAdmin(contact) {
    return execa('npm', ['run', 'grant-admin', '--', contact], {
      cwd: ROOT_DIRECTORY,
      env: { GOOGLE_CLOUD_PROJECT: projectId },
    });
  }

  return { projectId, url: `http://127.0.0.1:${port}`, grantAdmin, providerCalls };
}

/** Resolves to the `exitCode` and `stderr` of a production entry that fails to start. */
export function getStartupFailure(t, settings) {
  const subprocess = spawnEntry(t, createProjectId(), settings);
  subprocess.once('message', () => subprocess.kill());
  return subprocess;
}

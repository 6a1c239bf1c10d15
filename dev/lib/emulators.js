import { EventEmitter } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEFAULT_BASE_PORT, getPorts } from '../ports.js';
import { PROJECT_ID } from '../project.js';
import { addCleanup } from './command.js';
import { ROOT_DIRECTORY } from './environment.js';
import { assertEmulatorPrerequisites } from './prerequisites.js';
import { assertPortsFree, startServerProcess } from './processes.js';
import { exportProjectData, importProjectData } from './savedData.js';

const CONFIG_FILE = 'firebase.dev.json';
const CLIENT_EMULATORS = ['auth', 'firestore', 'functions'];
const INTERNAL_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'];

// The CLI prefixes the functions' own output with ">", and its warnings with "⚠" or "⬢".
const SERVER_OUTPUT_PATTERN = /^(>|[⚠⬢]\s+(functions|firestore)|Error)/;
// A request during a reload starts a second runtime, which works without the inspector's port.
const IGNORED_OUTPUT_PATTERN =
  /Callable request verification passed|Env variable override|Starting inspector on|Debugger (listening|ending)|For help, see|requested "node" version/;

/** Emits each `line` that the Firebase CLI prints once the emulators are ready. */
export const emulatorOutput = new EventEmitter();

/** Returns the config file for `basePort`, generating one unless the committed file fits. */
async function prepareConfigFile(basePort, isLan) {
  if (basePort === DEFAULT_BASE_PORT && !isLan) return CONFIG_FILE;

  const ports = getPorts(basePort);
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, CONFIG_FILE), 'utf8'));
  for (const name of [...CLIENT_EMULATORS, ...INTERNAL_EMULATORS]) {
    config.emulators[name].port = ports[name];
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  if (isLan) {
    for (const name of CLIENT_EMULATORS) config.emulators[name].host = '0.0.0.0';
  }

  // The CLI resolves paths against the config's directory, so the file must be in the root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.dev.${basePort}.json`);
  await writeFile(configPath, JSON.stringify(config, null, 2));
  addCleanup(() => rm(configPath, { force: true }));
  return configPath;
}

function handleServerOutput(line) {
  emulatorOutput.emit('line', line);
  if (SERVER_OUTPUT_PATTERN.test(line) && !IGNORED_OUTPUT_PATTERN.test(line)) {
    console.log(`[server] ${line.replace(/^>\s{1,2}/, '')}`);
  }
}

/**
 * Starts the Auth and Firestore emulators, and stops them when the command exits.
 *
 * @param {object} options
 * @param {number} options.basePort
 * @param {boolean} [options.withFunctions] Also runs dev/server in the Functions emulator.
 * @param {string} [options.dataDirectory] Existing directory, imported now and exported on exit.
 * @param {boolean} [options.isLan] Listens on every interface instead of loopback.
 * @param {object} [options.env] Additional environment variables for dev/server.
 */
export async function startEmulators({ basePort, withFunctions, dataDirectory, isLan, env }) {
  assertEmulatorPrerequisites();
  const ports = getPorts(basePort);
  const names = withFunctions ? CLIENT_EMULATORS : ['auth', 'firestore'];
  await assertPortsFree([...names, 'hub'].map((name) => ports[name]));

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', names.join(',')];
  args.push('--config', await prepareConfigFile(basePort, isLan));
  // Inspect mode runs all functions in one process instead of one process per function.
  if (withFunctions) args.push('--inspect-functions', String(ports.inspector));

  // The hub's locator file is named after the project, so each set needs its own TMPDIR.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'fyeka-'));
  addCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  await startServerProcess({
    name: 'The Firebase CLI',
    file: 'firebase',
    args,
    env: {
      TMPDIR: temporaryDirectory,
      NO_UPDATE_NOTIFIER: '1',
      // Otherwise each reload of the server blocks on an npm query for the latest SDK version.
      npm_config_offline: 'true',
      npm_config_cache: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Discovery through a file. The default polls, without pause, a server on a random port from
      // 8000 to 9000, which can be one of ours.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FYEKA_BASE_PORT: String(basePort),
      ...env,
    },
    readyPattern: /All emulators ready/,
    onLine: handleServerOutput,
  });

  if (!dataDirectory) return;
  await importProjectData(basePort, dataDirectory);
  // Only after the import, so that an interrupted start cannot overwrite the saved data.
  addCleanup(() => exportProjectData(basePort, dataDirectory));
}

import path from 'node:path';
import { execa } from 'execa';
import { getPorts } from '../ports.js';
import { LOOPBACK_HOST } from '../project.js';
import { CommandError, ROOT_DIRECTORY } from './environment.js';
import { assertPortsFree, startServerProcess } from './processes.js';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');

// Expo needs no account, download or network announcement to serve the app.
const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const PROGRESS_LINE_PATTERN = /^\s*$|[░▓]|Logs for your project/;

function getWorkerArguments() {
  const workerCount = process.env.FYEKA_MAX_WORKERS;
  return workerCount ? ['--max-workers', workerCount] : [];
}

function printAppOutput(line) {
  if (!PROGRESS_LINE_PATTERN.test(line)) console.log(`[app] ${line}`);
}

/** Starts Expo's dev server for dev/app, and stops it when the command exits. */
export async function startExpo({ basePort, host }) {
  const port = getPorts(basePort).app;
  await assertPortsFree([port]);
  await startServerProcess({
    name: 'Expo',
    file: 'expo',
    args: [
      'start',
      host === LOOPBACK_HOST ? '--localhost' : '--lan',
      '--port',
      String(port),
      ...getWorkerArguments(),
    ],
    cwd: APP_DIRECTORY,
    env: { ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    readyPattern: /Waiting on/,
    onLine: printAppOutput,
  });
}

/** Runs `expo export` with `args` in the Expo project at `projectDirectory`. */
export async function exportProject(projectDirectory, args) {
  const result = await execa('expo', ['export', ...args, ...getWorkerArguments()], {
    cwd: projectDirectory,
    preferLocal: true,
    env: EXPO_ENV,
    all: true,
    reject: false,
  });
  if (result.failed) throw new CommandError(`${result.all}\n\nThe export failed.`);
}

/** Writes a production-mode web build of dev/app to `outputDirectory`. */
export function exportWebApp(outputDirectory) {
  return exportProject(APP_DIRECTORY, ['--platform', 'web', '--output-dir', outputDirectory]);
}

/** Returns the app config of `projectDirectory` with its plugins applied, under the variables `env`. */
export async function introspectConfig(projectDirectory, env) {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...EXPO_ENV, ...env },
  });
  return JSON.parse(stdout);
}

// `npm run dev -- [--empty] [--reset] [--lan]`: runs the emulators and the app until Ctrl-C.
import { mkdir, rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand, waitForInterrupt } from './lib/command.js';
import { startEmulators } from './lib/emulators.js';
import {
  CommandError,
  getBasePort,
  getEmulatorVariables,
  ROOT_DIRECTORY,
} from './lib/environment.js';
import { startExpo } from './lib/expo.js';
import { spawnProcess } from './lib/processes.js';
import { reloadServerOnChange } from './lib/serverReload.js';
import { DEFAULT_BASE_PORT } from './ports.js';
import { getUrls, LOOPBACK_HOST } from './project.js';

const OPTIONS = {
  empty: { type: 'boolean' },
  reset: { type: 'boolean' },
  lan: { type: 'boolean' },
};

function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.FYEKA_LAN_HOST ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new CommandError('--lan needs a network connection, and this machine has none.');
  return host;
}

/** The empty shop has its own directory, so `--empty` never touches the demo shop's data. */
async function prepareDataDirectory({ empty, reset }) {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.dev-data', empty ? 'empty' : 'demo');
  if (reset) await rm(dataDirectory, { recursive: true, force: true });
  await mkdir(dataDirectory, { recursive: true });
  return dataDirectory;
}

/** Runs in a subprocess, so that an error in the server's code leaves the emulators running. */
async function seedDemoShop(basePort, host) {
  const { failed } = await spawnProcess('node', ['dev/demo/seed.js'], {
    env: { ...getEmulatorVariables(basePort), FYEKA_PUBLIC_HOST: host },
    stdout: 'inherit',
    stderr: 'inherit',
  });
  if (failed)
    console.error('The demo shop is incomplete: refill it with `npm run dev -- --reset`.');
}

async function startBackend(basePort, host, options) {
  await startEmulators({
    basePort,
    withFunctions: true,
    dataDirectory: await prepareDataDirectory(options),
    isLan: options.lan,
    env: { FYEKA_PUBLIC_HOST: host },
  });
  if (!options.empty) await seedDemoShop(basePort, host);
  reloadServerOnChange();
}

runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const basePort = getBasePort(DEFAULT_BASE_PORT);
  const host = options.lan ? getLanHost() : LOOPBACK_HOST;

  console.log('Starting the emulators and Expo.');
  await Promise.all([startBackend(basePort, host, options), startExpo({ basePort, host })]);

  const urls = getUrls(basePort, host);
  console.log(`\nFyeka is running.\n  App:      ${urls.app}\n  Dev desk: ${urls.desk}`);
  if (options.lan) console.log(`  Expo Go:  ${urls.app.replace('http:', 'exp:')}`);
  console.log('Ctrl-C saves the data and stops everything.\n');
  await waitForInterrupt();
});

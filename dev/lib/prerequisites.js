import which from 'which';
import { CommandError } from './environment.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(names, missingMessage) {
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new CommandError(missingMessage);
  return executablePath;
}

export function assertEmulatorPrerequisites() {
  // The server entries load ES modules with require().
  if (!process.features.require_module) {
    throw new CommandError(
      `Node ${process.versions.node} is not supported: install Node 20.19.4+ or 22.13+.`,
    );
  }
  findExecutable(['java'], 'Java is not on PATH: install Java 17 or later for the emulators.');
  findExecutable(
    ['firebase'],
    'The Firebase CLI is not on PATH: install it with `npm install --global firebase-tools@14`.',
  );
}

export function findChromium() {
  const configuredPath = process.env.FYEKA_CHROMIUM_PATH;
  return findExecutable(
    configuredPath ? [configuredPath] : CHROMIUM_NAMES,
    'Chromium was not found: put it on PATH, or set FYEKA_CHROMIUM_PATH to its executable.',
  );
}

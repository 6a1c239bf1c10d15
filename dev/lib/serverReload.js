import { stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { watch } from 'chokidar';
import { getUrls } from '../project.js';
import { CommandError, ROOT_DIRECTORY } from './environment.js';

const ENTRY_PATH = path.join(ROOT_DIRECTORY, 'dev/server/index.cjs');
const POLL_INTERVAL_MS = 1000;
const RELOAD_TIMEOUT_MS = 60_000;

/** The Functions emulator watches only dev/server, so a change in functions/ touches its entry. */
export function reloadServerOnChange() {
  const watcher = watch(path.join(ROOT_DIRECTORY, 'functions'), {
    ignored: /node_modules/,
    ignoreInitial: true,
  });
  watcher.on('all', () => utimes(ENTRY_PATH, new Date(), new Date()));
}

async function isServerCurrent(basePort) {
  const response = await fetch(`${getUrls(basePort).desk}/status`);
  return response.ok && (await response.json()).startedAt > (await stat(ENTRY_PATH)).mtimeMs;
}

/** Waits until the Functions emulator runs the server's latest code. */
export async function waitForServerReload(basePort) {
  const deadline = Date.now() + RELOAD_TIMEOUT_MS;
  while (!(await isServerCurrent(basePort))) {
    if (Date.now() > deadline) {
      throw new CommandError('The server did not load: run `node dev/server` to see the error.');
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

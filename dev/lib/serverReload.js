import { stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { watch } from 'chokidar';
import { getUrls } from '../project.js';
import { emulatorOutput } from './emulators.js';
import { CommandError, ROOT_DIRECTORY } from './environment.js';

const ENTRY_PATH = path.join(ROOT_DIRECTORY, 'dev/server/index.cjs');
const POLL_INTERVAL_MS = 1000;
const RELOAD_TIMEOUT_MS = 60_000;

/** Resolves to the next line of the emulators that matches `pattern`, or to '' on a timeout. */
function waitForOutput(pattern) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, RELOAD_TIMEOUT_MS, '');
    function handleLine(line) {
      if (pattern.test(line)) stopWaiting(line);
    }
    function stopWaiting(line) {
      clearTimeout(timeoutId);
      emulatorOutput.off('line', handleLine);
      resolve(line);
    }
    emulatorOutput.on('line', handleLine);
  });
}

/** The Functions emulator watches only dev/server, so touching its entry reloads functions/ too. */
async function reloadServer() {
  await utimes(ENTRY_PATH, new Date(), new Date());
  const line = await waitForOutput(/(Loaded functions|Failed to load function) definition/);
  if (line.includes('Loaded functions')) await waitForOutput(/The server has loaded/);
}

/**
 * Reloads the server after each change in functions/, one reload at a time. An overlapping reload
 * kills the runtime that is starting, and the emulator never answers the request that waits for it.
 */
export function reloadServerOnChange() {
  let lastReload = Promise.resolve();
  let isReloadQueued = false;
  const watcher = watch(path.join(ROOT_DIRECTORY, 'functions'), {
    ignored: /node_modules/,
    ignoreInitial: true,
  });
  watcher.on('all', () => {
    if (isReloadQueued) return;
    isReloadQueued = true;
    lastReload = lastReload.then(() => {
      isReloadQueued = false;
      return reloadServer();
    });
  });
}

async function isServerCurrent(basePort) {
  const signal = AbortSignal.timeout(RELOAD_TIMEOUT_MS);
  const response = await fetch(`${getUrls(basePort).desk}/status`, { signal });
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

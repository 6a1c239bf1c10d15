import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { LOOPBACK_HOST } from '../project.js';
import { addCleanup, failCommand } from './command.js';
import { CommandError, ROOT_DIRECTORY } from './environment.js';

const STOP_TIMEOUT_MS = 60_000;
const RECENT_LINE_COUNT = 30;

/** Stops the children that a subprocess left, such as a server that was reloading at its exit. */
function killProcessGroup(groupId) {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    const isGroupEmpty = ['ESRCH', 'EPERM'].includes(error.code);
    if (!isGroupEmpty) throw error;
  }
}

/** Spawns a subprocess that is stopped when the command exits. Its promise never rejects. */
export function spawnProcess(file, args, options = {}) {
  const subprocess = execa(file, args, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    localDir: ROOT_DIRECTORY,
    reject: false,
    stdin: 'ignore',
    // In its own process group it does not receive the terminal's SIGINT, which would stop the
    // emulators before their data is saved.
    detached: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: STOP_TIMEOUT_MS,
    ...options,
  });
  addCleanup(async () => {
    subprocess.kill();
    await subprocess;
  });
  subprocess.once('exit', () => killProcessGroup(subprocess.pid));
  return subprocess;
}

/**
 * Spawns a long-running server and resolves when a line of its output matches `readyPattern`.
 * `onLine` receives each later line. If the server exits by itself, the command fails.
 */
export function startServerProcess({ name, file, args, readyPattern, onLine, ...options }) {
  const subprocess = spawnProcess(file, args, { all: true, buffer: false, ...options });
  const recentLines = [];
  subprocess.then(() => {
    failCommand(new CommandError(`${recentLines.join('\n')}\n\n${name} exited unexpectedly.`));
  });

  return new Promise((resolve) => {
    let isReady = false;
    createInterface({ input: subprocess.all }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      recentLines.push(line);
      if (recentLines.length > RECENT_LINE_COUNT) recentLines.shift();
      if (isReady) {
        onLine(line);
      } else if (readyPattern.test(line)) {
        isReady = true;
        resolve();
      }
    });
  });
}

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortsFree(ports) {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new CommandError(
        `Port ${port} is in use: stop the process that listens on it, or set FYEKA_BASE_PORT.`,
      );
    }
  }
}

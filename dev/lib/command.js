import { CommandError } from './environment.js';

const INTERRUPTED_EXIT_CODE = 130;
const PARENT_CHECK_INTERVAL_MS = 1000;

const cleanups = [];
let exitPromise = null;

/** Registers `cleanup` to run before the command exits. Cleanups run in reverse order. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

function printError(error) {
  const isExpected = error instanceof CommandError || /^ERR_PARSE_ARGS/.test(error.code);
  console.error(isExpected ? error.message : error);
}

async function runCleanups() {
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()();
    } catch (error) {
      printError(error);
      process.exitCode ||= 1;
    }
  }
}

function exitCommand(exitCode) {
  process.exitCode ||= exitCode;
  exitPromise ??= runCleanups().then(() => process.exit());
}

/** Prints `error`, runs the cleanups and exits. Errors that the shutdown causes are dropped. */
export function failCommand(error) {
  if (exitPromise) return;
  printError(error);
  exitCommand(1);
}

/** npm forwards SIGTERM to the script's shell, which exits without passing it on. */
function exitWithParentShell() {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) exitCommand(INTERRUPTED_EXIT_CODE);
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

/** Runs `main`, which may return an exit code. The cleanups also run on an error or a signal. */
export function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitCommand(INTERRUPTED_EXIT_CODE));
  }
  if (process.env.npm_lifecycle_event) exitWithParentShell();
  process.on('uncaughtException', failCommand);
  main().then((exitCode = 0) => exitCommand(exitCode), failCommand);
}

/** Never resolves, so the command keeps running until it receives a signal. */
export function waitForInterrupt() {
  return new Promise(() => {});
}

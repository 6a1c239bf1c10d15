import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError, ROOT_DIRECTORY } from '../../dev/lib/environment.js';

const TEST_FILE_PATTERN = /\.(test|spec)\.jsx?$/;
const FILE_TIMEOUT_MS = 300_000;

function formatOption(name, value) {
  return value ? [`${name}=${value}`] : [];
}

function getNodeCommand({ titlePattern, workerCount }) {
  return [
    'node',
    '--test',
    '--test-reporter=spec',
    `--test-timeout=${FILE_TIMEOUT_MS}`,
    // The files mostly wait for the emulators, so two run at once even on two cores.
    `--test-concurrency=${workerCount ?? 2}`,
    ...formatOption('--test-name-pattern', titlePattern),
  ];
}

/** For each suite, the command line that its test files are appended to. */
export const SUITE_COMMANDS = {
  domain: getNodeCommand,
  server: getNodeCommand,
  app: ({ titlePattern, workerCount }) => [
    'jest',
    ...formatOption('--maxWorkers', workerCount),
    ...formatOption('--testNamePattern', titlePattern),
    '--runTestsByPath',
  ],
  browser: ({ titlePattern }) => ['playwright', 'test', ...formatOption('--grep', titlePattern)],
};

function listTestFiles(targetPath) {
  const stats = statSync(targetPath, { throwIfNoEntry: false });
  if (!stats) throw new CommandError(`${targetPath} does not exist.`);
  const filePaths = stats.isDirectory()
    ? readdirSync(targetPath, { recursive: true }).map((name) => path.join(targetPath, name))
    : [targetPath];
  const testFiles = filePaths.filter((filePath) => TEST_FILE_PATTERN.test(filePath));
  if (testFiles.length === 0) {
    throw new CommandError(`${targetPath} contains no *.test.js or *.spec.js file.`);
  }
  return testFiles.map((filePath) => path.relative(ROOT_DIRECTORY, filePath)).sort();
}

/** Groups the test files under `targetPaths` by suite. Rules tests run with the server's. */
export function groupTestFiles(targetPaths) {
  const filesBySuite = { domain: [], server: [], app: [], browser: [] };
  for (const filePath of new Set(targetPaths.flatMap(listTestFiles))) {
    const [, directoryName] = filePath.split(path.sep);
    (filesBySuite[directoryName] ?? filesBySuite.server).push(filePath);
  }
  return filesBySuite;
}

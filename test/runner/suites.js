import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError, ROOT_DIRECTORY } from '../../dev/lib/environment.js';

const TEST_FILE_PATTERN = /\.(test|spec)\.jsx?$/;
const FILE_TIMEOUT_MS = 900_000;

function formatOption(name, value) {
  return value ? [`${name}=${value}`] : [];
}

function createNodeSuite(defaultWorkerCount) {
  return {
    getCommand: ({ titlePattern, workerCount = defaultWorkerCount, reportPath }) => [
      'node',
      '--test',
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${reportPath}`],
      `--test-timeout=${FILE_TIMEOUT_MS}`,
      `--test-concurrency=${workerCount}`,
      ...formatOption('--test-name-pattern', titlePattern),
    ],
    parseReport(report) {
      const getCount = (label) => Number(report.match(new RegExp(`^# ${label} (\\d+)$`, 'm'))[1]);
      return {
        passedCount: getCount('pass'),
        failedCount: getCount('fail') + getCount('cancelled'),
      };
    },
  };
}

const jestSuite = {
  // Other suites run beside this one, and each further worker compiles React Native again.
  getCommand: ({ titlePattern, workerCount = 1, reportPath }) => [
    'jest',
    ...['--json', `--outputFile=${reportPath}`],
    `--maxWorkers=${workerCount}`,
    ...formatOption('--testNamePattern', titlePattern),
    '--runTestsByPath',
  ],
  parseReport(report) {
    const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = JSON.parse(report);
    return { passedCount: numPassedTests, failedCount: numFailedTests + numRuntimeErrorTestSuites };
  },
};

const playwrightSuite = {
  getCommand: ({ titlePattern }) => [
    'playwright',
    'test',
    '--reporter=list,json',
    ...formatOption('--grep', titlePattern),
  ],
  getEnv: ({ reportPath }) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath }),
  parseReport(report) {
    const { stats } = JSON.parse(report);
    return { passedCount: stats.expected, failedCount: stats.unexpected };
  },
};

/** A suite's test files are appended to its command, which writes a report to `reportPath`. */
export const SUITES = {
  domain: createNodeSuite(1),
  // The files mostly wait for the emulators, so two run at once even on two cores.
  server: createNodeSuite(2),
  deploy: createNodeSuite(1),
  app: jestSuite,
  browser: playwrightSuite,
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
  const filesBySuite = Object.fromEntries(Object.keys(SUITES).map((name) => [name, []]));
  for (const filePath of new Set(targetPaths.flatMap(listTestFiles))) {
    const [, directoryName] = filePath.split(path.sep);
    (filesBySuite[directoryName] ?? filesBySuite.server).push(filePath);
  }
  return filesBySuite;
}

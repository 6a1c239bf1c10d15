// `npm test -- [--grep <title pattern>] [--update-indexes] [paths]`: starts what the given tests
// need, runs them, and checks that firestore.indexes.json has every index that their queries used.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { sumBy } from '@fyeka/domain/collections';
import { addCleanup, runCommand } from '../dev/lib/command.js';
import { getBasePort, getEmulatorVariables, TEST_BASE_PORT } from '../dev/lib/environment.js';
import { findChromium } from '../dev/lib/prerequisites.js';
import { PROJECT_ID } from '../dev/project.js';
import { addIndexes, findMissingIndexes, formatIndex, readIndexFile } from './runner/indexCheck.js';
import { runSuite } from './runner/runSuite.js';
import { ensureAppServer, ensureEmulators } from './runner/servers.js';
import { groupTestFiles } from './runner/suites.js';

const OPTIONS = { grep: { type: 'string', short: 'g' }, 'update-indexes': { type: 'boolean' } };

/** Runs the suites in two parallel sequences, one for each core of the smallest CI machine. */
async function runSuites(files, { basePort, needsEmulators, ...suiteOptions }) {
  const needsBrowser = files.browser.length > 0;
  if (needsBrowser) findChromium();
  // Suites overlap, so the output of each is buffered unless it is the only one.
  const isBuffered = Object.values(files).filter((suiteFiles) => suiteFiles.length > 0).length > 1;
  const results = [];

  async function runSuiteAfter(name, ...prerequisites) {
    await Promise.all(prerequisites);
    if (files[name].length === 0) return;
    results.push(await runSuite(name, files[name], { ...suiteOptions, isBuffered }));
  }

  const emulators = needsEmulators && ensureEmulators({ basePort, withFunctions: needsBrowser });
  const appServer = needsBrowser && ensureAppServer(basePort);

  const domain = runSuiteAfter('domain');
  const server = runSuiteAfter('server', domain, emulators);
  const browser = runSuiteAfter('browser', server, appServer);

  const app = runSuiteAfter('app', appServer);
  const deploy = runSuiteAfter('deploy', app, emulators);

  await Promise.all([browser, deploy]);
  return results;
}

async function checkIndexes({ basePort, projectLogPath, shouldUpdate }) {
  const projectIds = (await readFile(projectLogPath, 'utf8')).split('\n').filter(Boolean);
  const indexFile = await readIndexFile();
  const missingIndexes = await findMissingIndexes({ basePort, projectIds, indexFile });
  const label = 'index check';
  if (missingIndexes.length === 0) return { label, passedCount: 1, failedCount: 0 };

  const list = missingIndexes.map((index) => `  ${formatIndex(index)}`).join('\n');
  if (shouldUpdate) {
    await addIndexes(missingIndexes);
    console.log(`\nAdded to firestore.indexes.json:\n${list}`);
    return { label, passedCount: 1, failedCount: 0 };
  }
  console.log(`\nfirestore.indexes.json lacks indexes that queries need:\n${list}`);
  console.log('To add them, run the same command with --update-indexes.');
  return { label, passedCount: 0, failedCount: 1 };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: OPTIONS });
  const basePort = getBasePort(TEST_BASE_PORT);
  const files = groupTestFiles(positionals.length > 0 ? positionals : ['test']);
  const needsEmulators = [...files.server, ...files.deploy, ...files.browser].length > 0;

  const reportDirectory = await mkdtemp(path.join(tmpdir(), 'fyeka-reports-'));
  addCleanup(() => rm(reportDirectory, { recursive: true }));
  const projectLogPath = path.join(reportDirectory, 'projects');
  await writeFile(projectLogPath, files.browser.length > 0 ? `${PROJECT_ID}\n` : '');

  const results = await runSuites(files, {
    basePort,
    needsEmulators,
    titlePattern: values.grep,
    reportDirectory,
    env: { ...getEmulatorVariables(basePort), FYEKA_PROJECT_LOG: projectLogPath },
  });
  if (needsEmulators) {
    const shouldUpdate = values['update-indexes'];
    results.push(await checkIndexes({ basePort, projectLogPath, shouldUpdate }));
  }

  console.log();
  for (const { label, passedCount, failedCount } of results) {
    console.log(`${label}: ${passedCount} of ${passedCount + failedCount} passed`);
  }
  const passedCount = sumBy(results, (result) => result.passedCount);
  const failedCount = sumBy(results, (result) => result.failedCount);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  return failedCount > 0 ? 1 : 0;
});

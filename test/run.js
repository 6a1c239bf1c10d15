// `npm test -- [--grep <title pattern>] [paths]`: starts what the given tests need and runs them.
import { parseArgs } from 'node:util';
import { runCommand } from '../dev/lib/command.js';
import { getBasePort, getEmulatorVariables, TEST_BASE_PORT } from '../dev/lib/environment.js';
import { findChromium } from '../dev/lib/prerequisites.js';
import { spawnProcess } from '../dev/lib/processes.js';
import { ensureAppServer, ensureEmulators } from './runner/servers.js';
import { groupTestFiles, SUITE_COMMANDS } from './runner/suites.js';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { grep: { type: 'string', short: 'g' } },
  });
  const basePort = getBasePort(TEST_BASE_PORT);
  const files = groupTestFiles(positionals.length > 0 ? positionals : ['test']);
  const needsBrowser = files.browser.length > 0;
  const needsEmulators = needsBrowser || files.server.length > 0;
  if (needsBrowser) findChromium();

  const suiteCount = Object.values(files).filter((suiteFiles) => suiteFiles.length > 0).length;
  const results = [];

  async function runSuite(name) {
    if (files[name].length === 0) return;
    const [file, ...args] = SUITE_COMMANDS[name]({
      titlePattern: values.grep,
      workerCount: process.env.FYEKA_MAX_WORKERS,
    });
    // Suites overlap, so the output of each is buffered unless it is the only one.
    const output = suiteCount === 1 ? { stdout: 'inherit', stderr: 'inherit' } : { all: true };
    const result = await spawnProcess(file, [...args, ...files[name]], {
      env: getEmulatorVariables(basePort),
      ...output,
    });
    if (result.all) console.log(`\n=== ${name} tests ===\n${result.all}`);
    results.push({ name, failed: result.failed, seconds: Math.round(result.durationMs / 1000) });
  }

  async function runServerSuite() {
    if (needsEmulators) await ensureEmulators({ basePort, withFunctions: needsBrowser });
    await runSuite('server');
  }

  const appServerReady = needsBrowser ? ensureAppServer(basePort) : Promise.resolve();
  await Promise.all([
    runSuite('domain'),
    appServerReady.then(() => runSuite('app')),
    Promise.all([appServerReady, runServerSuite()]).then(() => runSuite('browser')),
  ]);

  console.log();
  for (const { name, failed, seconds } of results) {
    console.log(`${name} tests ${failed ? 'FAILED' : 'passed'} in ${seconds} s`);
  }
  return results.some((result) => result.failed) ? 1 : 0;
});

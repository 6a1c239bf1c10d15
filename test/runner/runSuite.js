import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { spawnProcess } from '../../dev/lib/processes.js';
import { SUITES } from './suites.js';

/**
 * Runs `files` with the runner of the suite `name`.
 * @returns {Promise<{ label: string, passedCount: number, failedCount: number }>}
 */
export async function runSuite(name, files, { titlePattern, reportDirectory, env, isBuffered }) {
  const suite = SUITES[name];
  const reportPath = path.join(reportDirectory, name);
  const options = { titlePattern, reportPath, workerCount: process.env.FYEKA_MAX_WORKERS };
  const [file, ...args] = suite.getCommand(options);
  const result = await spawnProcess(file, [...args, ...files], {
    env: { ...env, ...suite.getEnv?.(options) },
    ...(isBuffered ? { all: true } : { stdout: 'inherit', stderr: 'inherit' }),
  });
  if (result.all) console.log(`\n=== ${name} tests ===\n${result.all}`);

  const { passedCount, failedCount } =
    existsSync(reportPath) && !result.isTerminated
      ? suite.parseReport(readFileSync(reportPath, 'utf8'))
      : { passedCount: 0, failedCount: 1 };
  return {
    label: `${name} tests (${Math.round(result.durationMs / 1000)} s)`,
    passedCount,
    // A runner can also fail outside any test.
    failedCount: result.failed ? Math.max(failedCount, 1) : failedCount,
  };
}

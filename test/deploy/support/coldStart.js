import assert from 'node:assert/strict';
import { getCallPath } from '@fyeka/domain/callPaths';
import { execaNode } from 'execa';
import { createProjectId } from '../../support/projectIds.js';
import { getEntryEnvironment } from './productionServer.js';

const SCRIPT_URL = new URL('coldStartProcess.js', import.meta.url);

/**
 * Starts the production entry as an instance of the function that serves `callName`, and calls it
 * once. Returns `{ loadMs, firstResponseMs, cpuMs, scriptUrls }`.
 */
export async function measureColdStart(callName, input, settings) {
  const requestPath = getCallPath(callName);
  const [, functionName] = requestPath.split('/');
  const { ipcOutput } = await execaNode(SCRIPT_URL, [requestPath, JSON.stringify(input)], {
    nodeOptions: [],
    extendEnv: false,
    env: getEntryEnvironment(createProjectId(), { FUNCTION_TARGET: functionName, ...settings }),
  });
  const [{ statusCode, ...measurements }] = ipcOutput;
  assert.equal(statusCode, 200);
  return measurements;
}

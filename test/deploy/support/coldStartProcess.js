// The process that coldStart.js starts. It serves one request to FUNCTION_TARGET and reports on it.
import { once } from 'node:events';
import { request } from 'node:http';
import { Session } from 'node:inspector/promises';
import { createRequire } from 'node:module';
import express from 'express';

const [requestPath, inputJson] = process.argv.slice(2);
const [, functionName] = requestPath.split('/');

/** The debugger reports every script that is loaded, whether it was required or imported. */
async function listScriptUrls() {
  const scriptUrls = [];
  const session = new Session();
  session.connect();
  session.on('Debugger.scriptParsed', ({ params }) => scriptUrls.push(params.url));
  await session.post('Debugger.enable');
  session.disconnect();
  return scriptUrls.filter((url) => url.startsWith('file:'));
}

async function postInput(port) {
  const options = { method: 'POST', headers: { 'content-type': 'application/json' } };
  const clientRequest = request(`http://127.0.0.1:${port}${requestPath}`, options);
  const [response] = await once(clientRequest.end(`{"data":${inputJson}}`), 'response');
  return response.statusCode;
}

const app = express().use(express.json());
const listener = app.listen(0, '127.0.0.1');
await once(listener, 'listening');

const startUsage = process.cpuUsage();
const startTime = performance.now();
const cloudFunctions = createRequire(import.meta.url)('../../../functions/index.cjs');
const loadMs = performance.now() - startTime;
app.use(`/${functionName}`, cloudFunctions[functionName]);
const statusCode = await postInput(listener.address().port);
const firstResponseMs = performance.now() - startTime;
const { user, system } = process.cpuUsage(startUsage);

const report = { statusCode, loadMs, firstResponseMs, cpuMs: (user + system) / 1000 };
process.send({ ...report, scriptUrls: await listScriptUrls() }, () => process.exit());

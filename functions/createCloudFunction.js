import { DEDICATED_CALL_NAMES, ROUTER_FUNCTION_NAME } from '@fyeka/domain/callPaths';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createRefusal } from './core/refusal.js';
import { findHandler } from './featureLoader.js';

const JOB_TIMEOUT_SECONDS = 540;

// Each proxy appends to X-Forwarded-For, so only its last entries cannot be forged by the client.
function getClientIp(request, trustedProxyCount) {
  const addresses = request.get('x-forwarded-for')?.split(',') ?? [];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? request.socket.remoteAddress;
}

function getRoutedCallName(request) {
  const name = request.path.split('/').at(-1);
  if (!findHandler('callables', name) || DEDICATED_CALL_NAMES.includes(name)) {
    throw createRefusal('notFound');
  }
  return name;
}

/** Returns the Cloud Function `name` of `server`: the router, a callable, an endpoint or a job. */
export function createCloudFunction(server, name) {
  const { region, scheduleRegion, secretNames, maxInstances, trustedProxyCount } = server.config;
  const sharedOptions = { region, secrets: secretNames, maxInstances, memory: '512MiB' };

  function handleCall(callName, { data, auth, rawRequest }) {
    const ip = getClientIp(rawRequest, trustedProxyCount);
    return server.call(callName, data, { uid: auth?.uid, ip });
  }

  if (name === ROUTER_FUNCTION_NAME) {
    return onCall(sharedOptions, (request) =>
      handleCall(getRoutedCallName(request.rawRequest), request),
    );
  }
  const callable = findHandler('callables', name);
  if (callable) {
    return onCall({ ...sharedOptions, ...callable.options }, (request) =>
      handleCall(name, request),
    );
  }
  const endpoint = findHandler('endpoints', name);
  if (endpoint) {
    return onRequest({ ...sharedOptions, ...endpoint.options }, (request, response) =>
      server.handleRequest(name, request, response),
    );
  }
  const job = findHandler('jobs', name);
  if (!job) throw new Error(`No Cloud Function is named "${name}".`);
  const scheduleOptions = {
    ...sharedOptions,
    region: scheduleRegion,
    schedule: job.schedule,
    timeZone: 'Africa/Dar_es_Salaam',
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
    ...job.options,
  };
  return onSchedule(scheduleOptions, () => server.runJob(name));
}

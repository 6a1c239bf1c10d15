import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { callables, endpoints, jobs } from './registry.js';

const JOB_TIMEOUT_SECONDS = 540;

// Each proxy appends to X-Forwarded-For, so only its last entries cannot be forged by the client.
function getClientIp(request, trustedProxyCount) {
  const addresses = request.get('x-forwarded-for')?.split(',') ?? [];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? request.socket.remoteAddress;
}

/** Returns every callable, endpoint and job of `server` as a Cloud Function, by name. */
export function createCloudFunctions(server) {
  const { region, scheduleRegion, secretNames, trustedProxyCount } = server.config;
  const sharedOptions = { region, secrets: secretNames };
  const cloudFunctions = {};

  for (const [name, { options }] of Object.entries(callables)) {
    cloudFunctions[name] = onCall({ ...sharedOptions, ...options }, ({ data, auth, rawRequest }) =>
      server.call(name, data, { uid: auth?.uid, ip: getClientIp(rawRequest, trustedProxyCount) }),
    );
  }
  for (const [name, { options }] of Object.entries(endpoints)) {
    cloudFunctions[name] = onRequest({ ...sharedOptions, ...options }, (request, response) =>
      server.handleRequest(name, request, response),
    );
  }
  for (const [name, { schedule, options }] of Object.entries(jobs)) {
    const scheduleOptions = {
      ...sharedOptions,
      region: scheduleRegion,
      schedule,
      timeZone: 'Africa/Dar_es_Salaam',
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      ...options,
    };
    cloudFunctions[name] = onSchedule(scheduleOptions, () => server.runJob(name));
  }
  return cloudFunctions;
}

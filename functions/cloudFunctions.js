import { DEDICATED_CALL_NAMES, ROUTER_FUNCTION_NAME } from '@fyeka/domain/callPaths';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createRefusal } from './core/refusal.js';
import { callables, endpoints, jobs } from './registry.js';

const JOB_TIMEOUT_SECONDS = 540;

/** Other clients call these by name, so each is also a Cloud Function of its own. */
const PUBLISHED_CALL_NAMES = [
  'applyForStore',
  'cancelOrder',
  'recommend',
  'requestCode',
  'requestPayout',
  'reviewStore',
  'saveFlashSale',
  'saveListing',
  'saveSlashRule',
  'saveVoucher',
  'settleRefund',
  'slash',
  'startSlash',
  'verifyCode',
];

// Each proxy appends to X-Forwarded-For, so only its last entries cannot be forged by the client.
function getClientIp(request, trustedProxyCount) {
  const addresses = request.get('x-forwarded-for')?.split(',') ?? [];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? request.socket.remoteAddress;
}

function getRoutedCallName(request) {
  const name = request.path.split('/').at(-1);
  if (!Object.hasOwn(callables, name) || DEDICATED_CALL_NAMES.includes(name)) {
    throw createRefusal('notFound');
  }
  return name;
}

/**
 * Returns the Cloud Functions of `server`, by name. Each is a Cloud Run service with its own cold
 * start and its own share of the region's CPU quota, which is why most calls share the router.
 */
export function createCloudFunctions(server) {
  const { region, scheduleRegion, secretNames, maxInstances, trustedProxyCount } = server.config;
  const sharedOptions = { region, secrets: secretNames, maxInstances, memory: '512MiB' };

  function handleCall(name, { data, auth, rawRequest }) {
    const ip = getClientIp(rawRequest, trustedProxyCount);
    return server.call(name, data, { uid: auth?.uid, ip });
  }

  const cloudFunctions = {
    [ROUTER_FUNCTION_NAME]: onCall(sharedOptions, (request) =>
      handleCall(getRoutedCallName(request.rawRequest), request),
    ),
  };
  for (const [name, { options }] of Object.entries(callables)) {
    if (!DEDICATED_CALL_NAMES.includes(name) && !PUBLISHED_CALL_NAMES.includes(name)) continue;
    cloudFunctions[name] = onCall({ ...sharedOptions, ...options }, (request) =>
      handleCall(name, request),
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

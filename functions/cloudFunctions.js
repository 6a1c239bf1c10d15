import { DEDICATED_CALL_NAMES, ROUTER_FUNCTION_NAME } from '@fyeka/domain/callPaths';
import { createCloudFunction } from './createCloudFunction.js';
import { endpoints, jobs } from './registry.js';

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

/**
 * Returns the Cloud Functions of `server`, by name. Each is a Cloud Run service with its own cold
 * start and its own share of the region's CPU quota, which is why most calls share the router.
 */
export function createCloudFunctions(server) {
  const names = [
    ROUTER_FUNCTION_NAME,
    ...DEDICATED_CALL_NAMES,
    ...PUBLISHED_CALL_NAMES,
    ...Object.keys(endpoints),
    ...Object.keys(jobs),
  ];
  return Object.fromEntries(names.map((name) => [name, createCloudFunction(server, name)]));
}

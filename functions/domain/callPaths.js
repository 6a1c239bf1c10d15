/** The Cloud Function that serves most calls, so that one warm instance answers every screen. */
export const ROUTER_FUNCTION_NAME = 'api';

/** Calls that need memory or instances of their own. The router does not serve them. */
export const DEDICATED_CALL_NAMES = [
  'exportListings',
  'exportOrders',
  'importListings',
  'placeOrder',
  'search',
];

/** Returns the path of the call `name` under the base URL of the Cloud Functions. */
export function getCallPath(name) {
  return DEDICATED_CALL_NAMES.includes(name) ? `/${name}` : `/${ROUTER_FUNCTION_NAME}/${name}`;
}

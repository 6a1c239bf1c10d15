import { HOUR_MS } from '@fyeka/domain/time';
import { commitRateLimitUse } from '../../core/rateLimit.js';

const MAX_EXPORTS_PER_HOUR = 30;

/** Counts one export against the store's hourly limit, or refuses. */
export function countExport(context) {
  const key = `sellerExports:${context.caller.storeId}`;
  return commitRateLimitUse(context, { key, limit: MAX_EXPORTS_PER_HOUR, windowMs: HOUR_MS });
}

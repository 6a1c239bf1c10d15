import { HOUR_MS } from '@fyeka/domain/time';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { runTransaction } from '../../core/transaction.js';

const MAX_EXPORTS_PER_HOUR = 30;

/** Counts one export against the store's hourly limit, or refuses. */
export function countExport(context) {
  const key = `sellerExports:${context.caller.storeId}`;
  const rateLimit = { key, limit: MAX_EXPORTS_PER_HOUR, windowMs: HOUR_MS };
  return runTransaction(context, (transaction) => consumeRateLimit(transaction, rateLimit), {
    queueKeys: [key],
  });
}

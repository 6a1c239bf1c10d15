import { getMinutesUntil, getStartOfDay } from '@fyeka/domain/time';
import { computeKeyedHash } from './ids.js';
import { createRefusal } from './refusal.js';
import { runTransaction } from './transaction.js';

/**
 * @typedef {object} RateLimit
 * @property {string} key What is counted and for whom. Only its keyed hash is stored.
 * @property {number} limit Uses allowed per window.
 * @property {number} windowMs A divisor of one day; windows start at midnight East Africa Time.
 * @property {string} [reason] The refusal reason, by default 'rateLimited'.
 */

function getWindow({ now, config }, { key, windowMs }) {
  const startAt = now - ((now - getStartOfDay(now)) % windowMs);
  const path = `rateLimits/${computeKeyedHash(config, `${key}:${startAt}`)}`;
  return { path, endAt: startAt + windowMs };
}

/** Returns the path of the current counter of `rateLimit`, for prefetching. */
export function getRateLimitPath(context, rateLimit) {
  return getWindow(context, rateLimit).path;
}

/** Refuses if the current window of `rateLimit` is full, without counting a use. */
export async function checkRateLimit(transaction, rateLimit) {
  const { limit, reason = 'rateLimited' } = rateLimit;
  const { path, endAt } = getWindow(transaction.context, rateLimit);
  const useCount = (await transaction.get(path))?.useCount ?? 0;
  if (useCount >= limit) {
    const minutes = getMinutesUntil(endAt, transaction.now);
    throw createRefusal(reason, { limit, retryAt: endAt, minutes });
  }
}

/** Counts one use of `rateLimit`, even if its window is full. */
export async function countRateLimitUse(transaction, rateLimit) {
  const { path, endAt } = getWindow(transaction.context, rateLimit);
  const useCount = (await transaction.get(path))?.useCount ?? 0;
  transaction.set(path, { useCount: useCount + 1, deleteAt: new Date(endAt) });
}

/** Counts one use of `rateLimit`, or refuses. The count rolls back with the transaction. */
export async function consumeRateLimit(transaction, rateLimit) {
  await checkRateLimit(transaction, rateLimit);
  await countRateLimitUse(transaction, rateLimit);
}

/** Like `consumeRateLimit`, in a transaction of its own. */
export function commitRateLimitUse(context, rateLimit) {
  return runTransaction(context, (transaction) => consumeRateLimit(transaction, rateLimit), {
    queueKeys: [rateLimit.key],
  });
}

/** Counts only a wrong guess. Past the limit a correct one is refused too, or guessing could continue. */
export function checkGuessLimit(transaction, rateLimit, { isCorrect }) {
  return isCorrect
    ? checkRateLimit(transaction, rateLimit)
    : consumeRateLimit(transaction, rateLimit);
}

/** Releases a use of `rateLimit` that this request consumed. */
export function releaseRateLimit(transaction, rateLimit) {
  transaction.increment(getWindow(transaction.context, rateLimit).path, { useCount: -1 });
}

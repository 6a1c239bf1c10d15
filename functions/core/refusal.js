import { HttpsError } from 'firebase-functions/https';

const STATUS_CODES = {
  accountBlocked: 'permission-denied',
  busy: 'unavailable',
  forbidden: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  signInRequired: 'unauthenticated',
  timeout: 'deadline-exceeded',
};

/**
 * Creates the error for a refused call. The app translates `reason` with `values`,
 * and shows it under the form field `values.field` if that is set.
 */
export function createRefusal(reason, values = {}) {
  const code = STATUS_CODES[reason] ?? (values.field ? 'invalid-argument' : 'failed-precondition');
  return new HttpsError(code, `Call refused with reason "${reason}".`, { ...values, reason });
}

/** Throws `problem`, the result of a domain check, unless it is null. */
export function throwIfProblem(problem, values = {}) {
  if (problem) throw createRefusal(problem.reason, { ...problem, ...values });
}

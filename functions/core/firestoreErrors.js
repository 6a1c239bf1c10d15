import { setTimeout } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createRefusal } from './refusal.js';

const MAX_ATTEMPTS = 5;
const RETRY_BASE_DELAY_MS = 50;
const MAX_RETRY_DELAY_MS = 2000;

const CONTENTION_CODES = [GrpcStatus.ABORTED, GrpcStatus.RESOURCE_EXHAUSTED];
// Production and the emulator report a transaction that lost its locks as INVALID_ARGUMENT.
const CLOSED_TRANSACTION_PATTERN = /transaction (has expired|is invalid or closed)/i;
const CONNECTION_CODES = [
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.UNAUTHENTICATED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
];

/** After such an error, a commit may or may not have been applied. */
export function isConnectionError({ code }) {
  return CONNECTION_CODES.includes(code);
}

function isContentionError({ code, message }) {
  if (code === GrpcStatus.INVALID_ARGUMENT) return CLOSED_TRANSACTION_PATTERN.test(message);
  return CONTENTION_CODES.includes(code);
}

export function isTransientError(error) {
  return isContentionError(error) || isConnectionError(error);
}

/** Logs the Firestore `error` of a transaction that changed nothing, and returns its refusal. */
export function createBusyRefusal(error) {
  logger.warn(`Transaction abandoned: ${error.message}`);
  return createRefusal('busy');
}

/**
 * Repeats `runAttempt` after a transient error, and finally refuses with `busy`. It replaces the
 * SDK's retries, which also repeat a commit whose outcome is unknown.
 */
export async function retryTransientErrors(runAttempt) {
  for (let attempt = 1; ; attempt += 1) {
    const startTime = performance.now();
    try {
      return await runAttempt();
    } catch (error) {
      if (!isTransientError(error)) throw error;
      if (attempt === MAX_ATTEMPTS) throw createBusyRefusal(error);
      // Jitter shorter than an attempt would let two instances collide again.
      const attemptMs = Math.min(performance.now() - startTime, MAX_RETRY_DELAY_MS);
      await setTimeout(Math.random() * Math.max(attemptMs, RETRY_BASE_DELAY_MS * 2 ** attempt));
    }
  }
}

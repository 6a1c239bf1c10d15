import { getCallPath } from '@fyeka/domain/callPaths';
import { httpsCallableFromURL } from 'firebase/functions';

import { recheckConnection } from './connection';
import { ServerError } from './errors';
import { getFirebase, getGuestFunctions } from './firebase';
import { getRuntime } from './runtime';

const MAX_ATTEMPTS = 4;
const RETRY_BASE_DELAY_MS = 250;

function toServerError(error) {
  if (error.details?.reason) return new ServerError(error.details, error);
  if (error.code === 'functions/deadline-exceeded') {
    return new ServerError({ reason: 'timeout' }, error);
  }
  // The SDK ends its message with the HTTP status, which is 0 when no response arrived.
  if (error.message.endsWith('[0]')) {
    recheckConnection();
    return new ServerError({ reason: 'offline' }, error);
  }
  return new ServerError({ reason: 'unknown' }, error);
}

/** Exponential backoff with jitter, so that contending clients do not retry simultaneously. */
function waitBeforeRetry(attempt) {
  const delayMs = RETRY_BASE_DELAY_MS * 2 ** (attempt - 1) * (1 + Math.random());
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Calls the Cloud Function `name` and resolves to its result, or rejects with a `ServerError`.
 * `unavailable` means that the call changed nothing, so it is retried with the same `input`.
 * `asGuest` omits the account, which saves a public call the round trips of Auth's start-up.
 */
export async function callServer(name, input = {}, { timeoutMs, asGuest } = {}) {
  const url = `${getRuntime().functionsUrl}${getCallPath(name)}`;
  const functions = asGuest ? getGuestFunctions() : getFirebase().functions;
  const callable = httpsCallableFromURL(functions, url, { timeout: timeoutMs });
  // The SDK encodes undefined as null, which the server's schemas refuse. JSON omits it.
  const payload = JSON.parse(JSON.stringify(input));

  for (let attempt = 1; ; attempt += 1) {
    try {
      return (await callable(payload)).data;
    } catch (error) {
      const canRetry = error.code === 'functions/unavailable' && attempt < MAX_ATTEMPTS;
      if (!canRetry) throw toServerError(error);
      await waitBeforeRetry(attempt);
    }
  }
}

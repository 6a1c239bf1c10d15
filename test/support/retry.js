import { setTimeout } from 'node:timers/promises';

const MAX_ATTEMPTS = 4;
const RETRY_BASE_DELAY_MS = 250;

/** Repeats `sendCall` while the server answers `busy`, on the app's schedule. */
export async function retryWhileBusy(sendCall) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sendCall();
    } catch (error) {
      if (error.details?.reason !== 'busy' || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(RETRY_BASE_DELAY_MS * 2 ** (attempt - 1) * (1 + Math.random()));
    }
  }
}

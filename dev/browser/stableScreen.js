import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_POLL_INTERVAL_MS = 200;
const REQUIRED_STABLE_POLLS = 4;
const TIMEOUT_MS = 15_000;

/** Runs in the page. Returns its element count, or null while it is blank or loading. */
function countLoadedElements() {
  const indicatorSelector = '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])';
  const isLoading =
    document.body.innerText.trim() === '' ||
    [...document.querySelectorAll(indicatorSelector)].some((node) => node.checkVisibility()) ||
    [...document.images].some((image) => !image.complete && image.loading !== 'lazy') ||
    document.fonts.status === 'loading';
  return isLoading ? null : document.querySelectorAll('*').length;
}

/**
 * Waits until `page` has loaded and stopped changing, and returns false on timeout. Firestore's
 * listeners keep a request open, so the network is never idle.
 */
export async function waitForStableScreen(page, pollIntervalMs = DEFAULT_POLL_INTERVAL_MS) {
  const deadline = Date.now() + TIMEOUT_MS;
  let previousCount = null;
  let stablePolls = 0;
  while (stablePolls < REQUIRED_STABLE_POLLS) {
    if (Date.now() > deadline) return false;
    await sleep(pollIntervalMs);
    const count = await page.evaluate(countLoadedElements);
    stablePolls = count !== null && count === previousCount ? stablePolls + 1 : 0;
    previousCount = count;
  }
  return true;
}

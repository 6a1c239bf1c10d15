let offsetMs = null;

/** Records how far the phone's clock is from `serverTime`, which has just been received. */
export function syncClock(serverTime) {
  offsetMs = serverTime - Date.now();
}

export function isClockSynced() {
  return offsetMs !== null;
}

/** The server's current time in epoch milliseconds. Use it for every deadline and countdown. */
export function getServerTime() {
  return Date.now() + (offsetMs ?? 0);
}

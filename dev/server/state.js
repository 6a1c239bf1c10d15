/**
 * The dev server's state is a Firestore document, so it survives a restart with the data, and the
 * demo runner and the tests can change it from their own processes.
 *
 * @typedef {object} DevState
 * @property {number} clockOffsetMs Added to the system time.
 * @property {boolean} isSchedulerEnabled Whether the scheduled jobs run on a timer.
 * @property {string | null} datasetId A new value makes the server drop its in-memory caches.
 */

const DOCUMENT_PATH = 'devState/server';
const DEFAULT_STATE = { clockOffsetMs: 0, isSchedulerEnabled: true, datasetId: null };

/** @returns {Promise<DevState>} */
export async function readDevState(db) {
  const snapshot = await db.doc(DOCUMENT_PATH).get();
  return { ...DEFAULT_STATE, ...snapshot.data() };
}

/** @param {Partial<DevState>} changes */
export async function updateDevState(db, changes) {
  await db.doc(DOCUMENT_PATH).set(changes, { merge: true });
}

/** Moves the clock of `server`, and of every other dev server on its database, by `durationMs`. */
export async function moveClock({ db, services: { clock } }, durationMs) {
  clock.offsetMs += durationMs;
  await updateDevState(db, { clockOffsetMs: clock.offsetMs });
}

/**
 * @typedef {object} MediaStore
 * @property {(uri: string, photo: { purpose: string, base64: string }) => Promise<string>} upload
 *   Stores a shrunk local photo and resolves to its URL. The purpose 'return' marks a private one.
 * @property {(url: string) => Promise<void>} remove
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Resolves to the device's push token.
 *
 * @typedef {object} Runtime What an entry point passes to `startApp`.
 * @property {{ apiKey: string, projectId: string, appId?: string }} firebaseConfig
 * @property {string} functionsUrl Base URL of the Cloud Functions, without a trailing slash.
 * @property {string} [mediaUrl] Base URL of a CDN in front of the built-in media store.
 * @property {{ authUrl: string, firestoreHost: string, firestorePort: number }} [emulators]
 * @property {{ mediaStore?: MediaStore, pushService?: PushService }} services
 */

let currentRuntime;

/** @param {Runtime} runtime */
export function setRuntime(runtime) {
  currentRuntime = runtime;
}

/** @returns {Runtime} */
export function getRuntime() {
  if (!currentRuntime) throw new Error('getRuntime() was called before startApp().');
  return currentRuntime;
}

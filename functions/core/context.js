import { getDocuments } from './documents.js';
import { applyDefaultSettings, SETTINGS_PATH } from './settings.js';

/**
 * What every callable, endpoint and job receives.
 * @typedef {object} Context
 * @property {FirebaseFirestore.Firestore} db
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {import('../services/interfaces.js').Services} services
 * @property {object} config Deployment configuration; see config.js.
 * @property {object} queue The instance's keyed queue, used by `runTransaction`.
 * @property {Map<string, *>} instanceCache State that lasts as long as this server instance.
 * @property {number} now The request's time.
 * @property {object} settings The operator's settings.
 * @property {object | null} caller The caller's profile.
 * @property {string | null} ip
 */

/** Creates the context of one request from the server's long-lived `dependencies`. */
export async function createContext(dependencies, { uid = null, ip = null } = {}) {
  const paths = uid ? [SETTINGS_PATH, `profiles/${uid}`] : [SETTINGS_PATH];
  const [storedSettings, caller = null] = await getDocuments(dependencies.db, paths);
  return {
    ...dependencies,
    now: dependencies.services.clock.getTime(),
    settings: applyDefaultSettings(storedSettings),
    caller,
    ip,
  };
}

import { randomUUID } from 'node:crypto';
import { getCallPath } from '@fyeka/domain/callPaths';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';
import { requestEmulator } from '../../../dev/lib/emulatorApi.js';

/** Posts `input` to `path` with Firebase's callable protocol. */
export async function postCall(server, path, input, idToken) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data: input }),
  });
  const { result, error } = await response.json();
  if (error)
    throw Object.assign(new Error(`${path}: ${error.message}`), { details: error.details });
  return result;
}

// The Auth SDK can reach only the emulator's default project; its REST API takes any.
async function exchangeCustomToken(projectId, token) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken`;
  const { idToken } = await requestEmulator('POST', url, { token, targetProjectId: projectId });
  return idToken;
}

function connectFirestore(projectId, idToken) {
  const db = getFirestore(initializeApp({ projectId }, randomUUID()));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(db, host, Number(port), { mockUserToken: idToken });
  return db;
}

/**
 * Signs in through the code flow, and returns a client that is subject to the security rules.
 * @param {() => string | Promise<string>} readMessage Returns the text sent to `contact`.
 */
export async function signIn(server, contact, readMessage) {
  const { challengeId } = await postCall(server, '/requestCode', { contact });
  const [, code] = (await readMessage()).match(/(\d{6}) is your Fyeka code/);
  const { token } = await postCall(server, '/verifyCode', { challengeId, code });
  const idToken = await exchangeCustomToken(server.projectId, token);
  const db = connectFirestore(server.projectId, idToken);

  const client = {
    uid: JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).sub,
    call: (name, input = {}) => postCall(server, getCallPath(name), input, idToken),
    getDocument: async (path) => (await getDoc(doc(db, path))).data(),
    setDocument: (path, data) => setDoc(doc(db, path), data),
  };
  await client.call('saveName', { name: 'Neema Mushi' });
  return client;
}

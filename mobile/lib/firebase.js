import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';
import { getRuntime } from './runtime';

let firebase;
let guestFunctions;

function initializeFirebase() {
  const { firebaseConfig, emulators } = getRuntime();
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: authPersistence });
  if (emulators) connectAuthEmulator(auth, emulators.authUrl, { disableWarnings: true });
  return { app, auth, functions: getFunctions(app) };
}

export function getFirebase() {
  firebase ??= initializeFirebase();
  return firebase;
}

/** Returns a Functions client that sends no ID token, and so does not wait for Auth to start. */
export function getGuestFunctions() {
  guestFunctions ??= getFunctions(initializeApp(getRuntime().firebaseConfig, 'guest'));
  return guestFunctions;
}

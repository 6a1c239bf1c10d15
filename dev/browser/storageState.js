import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { FIREBASE_CONFIG } from '../project.js';

/** Returns the browser storage that Firebase Auth holds after a sign-in with `customToken`. */
export async function createSignedInState(urls, customToken) {
  const app = initializeApp(FIREBASE_CONFIG, crypto.randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  const entry = {
    name: `firebase:authUser:${FIREBASE_CONFIG.apiKey}:[DEFAULT]`,
    value: JSON.stringify(user),
  };
  await deleteApp(app);
  return { cookies: [], origins: [{ origin: urls.app, localStorage: [entry] }] };
}

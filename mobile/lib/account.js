import { parseContact } from '@fyeka/domain/contact';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { ServerError } from './errors';
import { getFirebase } from './firebase';
import { updateDocument, watchDocument } from './firestore';
import { i18n } from './i18n';
import { callServer } from './server';

/** Sends a code to `contact` and resolves to `{ challengeId, resendAt, contact }`. */
export async function requestCode({ contact }) {
  const challenge = await callServer('requestCode', { contact, language: i18n.language });
  return { ...challenge, contact: parseContact(contact).value };
}

export const verifyCode = (input) =>
  callServer('verifyCode', { ...input, language: i18n.language });

export const checkReferralCode = (input) => callServer('checkReferralCode', input);

export const addPhone = (input) => callServer('addPhone', input);

export const saveName = (input) => callServer('saveName', input);

export const watchProfile = (uid, onData, onError) =>
  watchDocument('profiles', uid, onData, onError);

/** The rules accept only `language`, `interests` and `notifications` in `changes`. */
export const updateProfile = (uid, changes) => updateDocument('profiles', uid, changes);

export async function signInWithToken(token) {
  try {
    await signInWithCustomToken(getFirebase().auth, token);
  } catch (error) {
    const reason = error.code === 'auth/network-request-failed' ? 'offline' : 'unknown';
    throw new ServerError({ reason }, error);
  }
}

export const signOutUser = () => signOut(getFirebase().auth);

/** Calls `onUid` with the signed-in uid, or null, at start-up and on each change. */
export const watchUid = (onUid) =>
  onAuthStateChanged(getFirebase().auth, (user) => onUid(user?.uid ?? null));

/** Fetches a new ID token, and resolves to the roles in its claims. */
export async function refreshTokenRoles() {
  const token = await getFirebase().auth.currentUser?.getIdTokenResult(true);
  return token?.claims.roles ?? [];
}

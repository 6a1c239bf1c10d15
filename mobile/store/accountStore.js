import { refreshTokenRoles, signInWithToken, verifyCode } from '../lib/account';
import { clearPrivateQueries } from '../lib/offlineCache';
import { queryClient } from '../lib/queryClient';
import { createPersistedStore } from './createPersistedStore';

/** `uid` and `profile` are stored, so that the first paint waits for neither Auth nor Firestore. */
export const useAccountStore = createPersistedStore(
  'account',
  { uid: null, profile: null, isAuthResolved: false, isProfileCurrent: false },
  { partialize: ({ uid, profile }) => ({ uid, profile }) },
);

const signOutListeners = new Set();
let latestProfile = null;

/** Registers `listener` to erase a store's private state when the account signs out. */
export function addSignOutListener(listener) {
  signOutListeners.add(listener);
}

/** Applies the `uid` that Firebase Auth reports, or null for a guest. */
export function applyUid(uid) {
  const previousUid = useAccountStore.getState().uid;
  if (uid === previousUid) {
    useAccountStore.setState({ isAuthResolved: true });
    return;
  }

  useAccountStore.setState({ uid, profile: null, isAuthResolved: true, isProfileCurrent: false });
  if (previousUid) {
    signOutListeners.forEach((listener) => listener());
    clearPrivateQueries();
  }
  // Deferred until React has unmounted the previous account's queries, which would be refused.
  setTimeout(() => queryClient.invalidateQueries());
}

/** The server sets `claimedRoles` once the custom claims hold the changed `roles`. */
function getRolesSignature({ roles, claimedRoles }) {
  return JSON.stringify([roles, claimedRoles]);
}

/** Applies a `profile` from the server, refreshing the token first if its roles have changed. */
export async function applyProfile(profile) {
  const storedProfile = useAccountStore.getState().profile;
  latestProfile = profile;
  let { roles } = profile;
  if (storedProfile && getRolesSignature(storedProfile) !== getRolesSignature(profile)) {
    // A new role reaches the profile before the claims, and until then the rules refuse its reads.
    const tokenRoles = await refreshTokenRoles();
    roles = roles.filter((role) => tokenRoles.includes(role));
    queryClient.invalidateQueries();
  }
  if (profile === latestProfile && useAccountStore.getState().uid === profile.id) {
    useAccountStore.setState({ profile: { ...profile, roles }, isProfileCurrent: true });
  }
}

/** Shows `changes` that the server has accepted, ahead of the profile listener. */
export function patchProfile(changes) {
  useAccountStore.setState(({ profile }) => ({ profile: profile && { ...profile, ...changes } }));
}

/** Exchanges `{ challengeId, code, referralCode? }` for a session and resolves to its profile. */
export async function signInWithCode(input) {
  const { token, profile } = await verifyCode(input);
  await signInWithToken(token);
  applyUid(profile.id);
  await applyProfile(profile);
  return profile;
}

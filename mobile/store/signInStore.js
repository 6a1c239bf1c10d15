import { createPersistedStore } from './createPersistedStore';

/**
 * `challenge` is the sign-in that awaits its code: `{ challengeId, contact, resendAt }`.
 * It is stored because a phone that is low on memory closes the app while the SMS is being read.
 */
export const useSignInStore = createPersistedStore('signIn', { challenge: null });

export function setSignInChallenge(challenge) {
  useSignInStore.setState({ challenge });
}

import { getCodeExpiry } from '@fyeka/domain/signIn';

import { getServerTime } from '../lib/clock';
import { addSignOutListener } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

const INITIAL_STATE = { challenge: null, addPhoneChallenge: null };

/**
 * The sign-in and the phone number that await their codes, each `{ challengeId, contact, resendAt }`.
 * They are stored because a phone that is low on memory closes the app while the SMS is being read.
 */
export const useSignInStore = createPersistedStore('signIn', INITIAL_STATE);

addSignOutListener(() => useSignInStore.setState(INITIAL_STATE));

export function setSignInChallenge(challenge) {
  useSignInStore.setState({ challenge });
}

export function setAddPhoneChallenge(addPhoneChallenge) {
  useSignInStore.setState({ addPhoneChallenge });
}

/** Returns the stored `addPhoneChallenge`, or null once its code has expired. */
export function findAddPhoneChallenge() {
  const { addPhoneChallenge } = useSignInStore.getState();
  if (!addPhoneChallenge) return null;
  return getServerTime() < getCodeExpiry(addPhoneChallenge) ? addPhoneChallenge : null;
}

import { getMinutesUntil } from '@fyeka/domain/time';
import { computeKeyedHash } from '../../core/ids.js';
import { createRefusal } from '../../core/refusal.js';

const INITIAL_STATE = { failureCount: 0, lockedUntil: 0, resendAt: 0 };

export function getSignInStatePath(config, contact) {
  return `signInStates/${computeKeyedHash(config, contact.value)}`;
}

export function hashCode(config, challengeId, code) {
  return computeKeyedHash(config, `${challengeId}:${code}`);
}

/** Returns the failure count and resend time of `contact`. Refuses on `field` while it is locked. */
export async function getUnlockedState(transaction, contact, field) {
  const { config, now } = transaction.context;
  const state = (await transaction.get(getSignInStatePath(config, contact))) ?? INITIAL_STATE;
  if (now < state.lockedUntil) throw createLockRefusal(state.lockedUntil, now, field);
  return state;
}

/** Stores `state` for `contact`; a field that is left out returns to its initial value. */
export function saveSignInState(transaction, contact, state) {
  const path = getSignInStatePath(transaction.context.config, contact);
  transaction.set(path, { ...INITIAL_STATE, ...state });
}

export function createLockRefusal(lockedUntil, now, field) {
  const minutes = getMinutesUntil(lockedUntil, now);
  return createRefusal('contactLocked', { field, retryAt: lockedUntil, minutes });
}

import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_LOCK_MS, SIGN_IN_MAX_FAILURES } from '@fyeka/domain/limits';
import { getDocument } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import {
  createLockRefusal,
  getSignInStatePath,
  getUnlockedState,
  hashCode,
  saveSignInState,
} from './signInState.js';

/** Counts a wrong code and returns the refusal for it. */
function recordFailure(transaction, contact, state) {
  const failureCount = state.failureCount + 1;
  if (failureCount < SIGN_IN_MAX_FAILURES) {
    saveSignInState(transaction, contact, { ...state, failureCount });
    const attemptsLeft = SIGN_IN_MAX_FAILURES - failureCount;
    return createRefusal('codeWrong', { field: 'code', attemptsLeft });
  }
  const lockedUntil = transaction.now + SIGN_IN_LOCK_MS;
  saveSignInState(transaction, contact, { lockedUntil });
  return createLockRefusal(lockedUntil, transaction.now, 'code');
}

/**
 * Consumes a one-time code, and returns the result of `onVerified(transaction, contact)`,
 * which runs in the same transaction.
 */
export async function redeemCode(context, { challengeId, code }, onVerified) {
  const { config, db, now } = context;
  const challengePath = `signInCodes/${challengeId}`;
  const contact = (await getDocument(db, challengePath))?.contact;
  if (!contact) throw createRefusal('codeExpired', { field: 'code' });

  async function verifyChallenge(transaction) {
    const state = await getUnlockedState(transaction, contact, 'code');
    const challenge = await transaction.get(challengePath);
    if (!challenge || now >= challenge.expiresAt) {
      throw createRefusal('codeExpired', { field: 'code' });
    }
    const codeHash = hashCode(config, challengeId, code);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) {
      // Returned, not thrown: throwing would roll the failure count back.
      return { refusal: recordFailure(transaction, contact, state) };
    }
    transaction.delete(challengePath);
    transaction.delete(getSignInStatePath(config, contact));
    return { result: await onVerified(transaction, contact) };
  }

  const queueKeys = [getSignInStatePath(config, contact)];
  const { refusal, result } = await runTransaction(context, verifyChallenge, { queueKeys });
  if (refusal) throw refusal;
  return result;
}

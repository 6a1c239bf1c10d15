import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_RESEND_DELAY_MS,
} from '@fyeka/domain/limits';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@fyeka/domain/time';
import * as logger from 'firebase-functions/logger';
import { customAlphabet } from 'nanoid';
import { TimeoutError } from 'p-timeout';
import { generateId } from '../../core/ids.js';
import { awaitProvider } from '../../core/providerCall.js';
import { consumeRateLimit, releaseRateLimit } from '../../core/rateLimit.js';
import { createRefusal } from '../../core/refusal.js';
import { getShopConfig } from '../../core/settings.js';
import { runTransaction } from '../../core/transaction.js';
import { getCodeMessage } from './codeMessages.js';
import { getSignInStatePath, getUnlockedState, hashCode, saveSignInState } from './signInState.js';

const generateSignInCode = customAlphabet('0123456789', SIGN_IN_CODE_LENGTH);

function getSendingLimits({ settings, ip }, contact) {
  const limits = [
    // Per IP address too, so that a stranger cannot use up a contact's allowance.
    {
      key: `codes:${contact.value}:${ip}`,
      limit: settings.maxCodesPerContactPerDay,
      windowMs: DAY_MS,
      reason: 'tooManyCodes',
    },
    { key: `codes:${ip}`, limit: settings.maxCodesPerIpPerHour, windowMs: HOUR_MS },
  ];
  const smsLimit = {
    key: 'sms',
    limit: settings.maxSmsPerDay,
    windowMs: DAY_MS,
    reason: 'smsLimitReached',
  };
  return contact.kind === 'phone' ? [...limits, smsLimit] : limits;
}

async function storeChallenge(transaction, { contact, challengeId, code, limits }) {
  const { config, now } = transaction.context;
  const state = await getUnlockedState(transaction, contact, 'contact');
  if (now < state.resendAt) {
    const seconds = Math.ceil((state.resendAt - now) / SECOND_MS);
    throw createRefusal('codeRecentlySent', { field: 'contact', retryAt: state.resendAt, seconds });
  }
  await Promise.all(limits.map((limit) => consumeRateLimit(transaction, limit)));

  const resendAt = now + SIGN_IN_RESEND_DELAY_MS;
  const expiresAt = now + SIGN_IN_CODE_LIFETIME_MS;
  saveSignInState(transaction, contact, { ...state, resendAt });
  transaction.create(`signInCodes/${challengeId}`, {
    contact,
    codeHash: hashCode(config, challengeId, code),
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  return resendAt;
}

/** Clears `resendAt`, and releases the daily limits so that an outage does not exhaust them. */
function allowResend(context, contact, { mayBeDelivered }) {
  const statePath = getSignInStatePath(context.config, contact);
  const dailyLimits = getSendingLimits(context, contact).filter(
    ({ windowMs }) => windowMs === DAY_MS,
  );
  const releasedLimits = mayBeDelivered ? [] : dailyLimits;

  function resetLimits(transaction) {
    transaction.update(statePath, { resendAt: 0 });
    for (const limit of releasedLimits) releaseRateLimit(transaction, limit);
  }
  const queueKeys = [statePath, ...releasedLimits.map(({ key }) => key)];
  return runTransaction(context, resetLimits, { queueKeys, canGroup: true });
}

async function sendCode(context, contact, { subject, body }) {
  const { config, services } = context;
  try {
    await awaitProvider(
      config,
      contact.kind === 'phone'
        ? services.sms.send(contact.value, body)
        : services.mail.send(contact.value, subject, body),
    );
  } catch (error) {
    logger.error(`Failed to send a sign-in code by ${contact.kind}.`, error);
    await allowResend(context, contact, { mayBeDelivered: error instanceof TimeoutError });
    throw createRefusal('codeNotSent', { field: 'contact' });
  }
}

/** Sends a one-time code. The reply does not depend on whether `contact` has an account. */
export async function requestCode(context, { contact, language }) {
  if (!getShopConfig(context).signInMethods.includes(contact.kind)) {
    const reason = contact.kind === 'phone' ? 'phoneSignInUnavailable' : 'emailSignInUnavailable';
    throw createRefusal(reason, { field: 'contact' });
  }

  const challengeId = generateId();
  const code = generateSignInCode();
  const limits = getSendingLimits(context, contact);
  const resendAt = await runTransaction(
    context,
    (transaction) => storeChallenge(transaction, { contact, challengeId, code, limits }),
    {
      queueKeys: [getSignInStatePath(context.config, contact), ...limits.map(({ key }) => key)],
      canGroup: true,
    },
  );
  await sendCode(context, contact, getCodeMessage(code, language));
  return { challengeId, resendAt };
}

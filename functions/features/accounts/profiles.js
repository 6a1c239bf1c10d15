import {
  DEFAULT_NOTIFICATION_SETTINGS,
  isReferralCode,
  REFERRAL_CODE_LENGTH,
} from '@fyeka/domain/profile';
import { generateCode, generateId } from '../../core/ids.js';

/** @param {string} contactValue A normalized phone number or e-mail address. */
export function getContactPath(contactValue) {
  return `contacts/contact:${contactValue}`;
}

export async function findProfileByContact(transaction, contact) {
  const entry = await transaction.get(getContactPath(contact.value));
  return entry && transaction.get(`profiles/${entry.profileId}`);
}

/** Returns the profile of the enrolled earner who owns `referralCode`, or null. */
export async function findReferrer(transaction, referralCode) {
  if (!isReferralCode(referralCode)) return null;
  const entry = await transaction.get(`referralCodes/${referralCode}`);
  const profile = entry && (await transaction.get(`profiles/${entry.profileId}`));
  return profile?.roles.includes('earner') && !profile.blocked ? profile : null;
}

async function reserveReferralCode(transaction, profileId) {
  const code = generateCode(REFERRAL_CODE_LENGTH);
  if (await transaction.get(`referralCodes/${code}`)) {
    return reserveReferralCode(transaction, profileId);
  }
  transaction.create(`referralCodes/${code}`, { profileId });
  return code;
}

export async function createProfile(transaction, { contact, language = 'en', referralCode = '' }) {
  const profileId = generateId();
  const referrer = await findReferrer(transaction, referralCode);
  transaction.create(getContactPath(contact.value), { profileId });
  return transaction.create(`profiles/${profileId}`, {
    authId: profileId,
    name: '',
    phone: contact.kind === 'phone' ? contact.value : null,
    email: contact.kind === 'email' ? contact.value : null,
    roles: ['shopper'],
    blocked: false,
    storeId: null,
    language,
    interests: [],
    notifications: DEFAULT_NOTIFICATION_SETTINGS,
    referralCode: await reserveReferralCode(transaction, profileId),
    referredBy: referrer?.id ?? null,
    createdAt: transaction.now,
  });
}

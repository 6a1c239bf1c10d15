import { createRefusal } from '../../core/refusal.js';
import { createProfile, findProfileByContact } from '../accounts/profiles.js';
import { syncRoleClaims } from '../accounts/roles.js';
import { redeemCode } from './redeemCode.js';

/** Exchanges a one-time code for a custom token, creating the profile on first sign-in. */
export async function verifyCode(context, { challengeId, code, referralCode, language }) {
  const profile = await redeemCode(context, { challengeId, code }, async (transaction, contact) => {
    const existingProfile = await findProfileByContact(transaction, contact);
    if (existingProfile?.blocked) throw createRefusal('accountBlocked');
    return (
      existingProfile ??
      createProfile(transaction, { contact, language, referralCode: referralCode ?? '' })
    );
  });
  // Claims inside the custom token would override later role changes.
  await syncRoleClaims(context.auth, profile);
  return { token: await context.auth.createCustomToken(profile.id), profile };
}

import { runTransaction } from '../../core/transaction.js';
import { createProfile, findProfileByContact } from './profiles.js';
import { setRole } from './roles.js';

/**
 * Grants or revokes the admin role of `contact`. Granting creates the account if needed.
 * Returns the profile, or null if there is no account to revoke it from.
 */
export function setOperator(context, contact, isGranted) {
  return runTransaction(context, async (transaction) => {
    const existingProfile = await findProfileByContact(transaction, contact);
    if (!existingProfile && !isGranted) return null;
    const profile = existingProfile ?? (await createProfile(transaction, { contact }));
    return setRole(transaction, profile, 'admin', isGranted);
  });
}

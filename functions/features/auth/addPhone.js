import { createRefusal } from '../../core/refusal.js';
import { getContactPath } from '../accounts/profiles.js';
import { redeemCode } from './redeemCode.js';

/** Adds the phone number that a one-time code verifies to the caller's e-mail account. */
export function addPhone(context, input) {
  return redeemCode(context, input, async (transaction, contact) => {
    if (contact.kind !== 'phone') throw createRefusal('phoneInvalid');
    const profilePath = `profiles/${context.caller.id}`;
    const contactPath = getContactPath(contact.value);
    const [profile, existingContact] = await transaction.getAll([profilePath, contactPath]);
    if (profile.phone) throw createRefusal('phoneAlreadySet');
    if (existingContact) throw createRefusal('phoneTaken');

    transaction.create(contactPath, { profileId: profile.id });
    transaction.update(profilePath, { phone: contact.value });
    return { phone: contact.value };
  });
}

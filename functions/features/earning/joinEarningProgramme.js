import { runTransaction } from '../../core/transaction.js';
import { setRole } from '../accounts/roles.js';

/** Grants the caller the earner role, which activates their referral code. A repeat does nothing. */
export function joinEarningProgramme(context) {
  const path = `profiles/${context.caller.id}`;
  async function enrolCaller(transaction) {
    const profile = await transaction.getRequired(path);
    if (profile.roles.includes('earner')) return { roles: profile.roles };
    return { roles: setRole(transaction, profile, 'earner', true).roles };
  }
  return runTransaction(context, enrolCaller, { queueKeys: [path] });
}
